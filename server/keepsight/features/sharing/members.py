"""Adds, lists and removes the viewers of a device."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, raiseload

from keepsight.clock import get_current_time
from keepsight.errors import ConflictError, NotFoundError
from keepsight.features.commands.lifecycle import lock_commands, set_command_state
from keepsight.features.commands.models import Command, CommandError, CommandState
from keepsight.features.devices.access import lock_device, require_owner
from keepsight.features.devices.models import Device, DeviceShare, Role
from keepsight.features.devices.signals import members_changed
from keepsight.features.phone_entries.models import PhoneEntry, PhoneEntryKind
from keepsight.features.sharing.models import AccessRequest, Invite
from keepsight.features.sharing.schemas import ShareRead, SharingSummaryRead
from keepsight.features.users.models import User

MAX_VIEWER_COUNT = 20


class ViewerLimitError(ConflictError):
    code = "viewer_limit"


class OwnerRemovalError(ConflictError):
    code = "owner_removal"


def list_member_shares(session: Session, *, reader_share: DeviceShare) -> list[ShareRead]:
    rows = session.execute(
        select(DeviceShare, User)
        .join(User)
        .options(raiseload(DeviceShare.device))
        .where(DeviceShare.device_id == reader_share.device_id)
        .order_by(DeviceShare.role != Role.OWNER, DeviceShare.created_at, User.display_name)
    )
    return [
        ShareRead(
            device_id=share.device_id,
            user_id=user.id,
            role=share.role,
            created_at=share.created_at,
            display_name=user.display_name,
            address=user.addresses[0] if reader_share.role is Role.OWNER or user.id == reader_share.user_id else None,
        )
        for share, user in rows
    ]


def list_sharing_summaries(session: Session, *, owner: User) -> list[SharingSummaryRead]:
    viewer_count = select(func.count()).where(DeviceShare.device_id == Device.id, DeviceShare.role == Role.VIEWER)
    invite_count = select(func.count()).where(Invite.device_id == Device.id, Invite.expires_at > get_current_time())
    rows = session.execute(
        select(
            Device.id.label("device_id"),
            viewer_count.scalar_subquery().label("viewer_count"),
            invite_count.scalar_subquery().label("invite_count"),
        ).where(Device.owner_id == owner.id)
    )
    return [SharingSummaryRead.model_validate(row) for row in rows]


def check_viewer_limit(session: Session, device: Device) -> None:
    """The caller holds the lock of `device`."""
    viewers = select(func.count()).where(DeviceShare.device_id == device.id, DeviceShare.role == Role.VIEWER)
    if session.execute(viewers).scalar_one() >= MAX_VIEWER_COUNT:
        raise ViewerLimitError(f"device_id={device.id} already has MAX_VIEWER_COUNT={MAX_VIEWER_COUNT} viewers")


def admit_viewer(session: Session, *, pending: Invite | AccessRequest, user: User) -> DeviceShare:
    """Consume `pending` and make `user` a viewer of its device. An existing member keeps their role."""
    device, model = pending.device, type(pending)
    lock_device(session, device)
    if session.scalar(delete(model).where(model.id == pending.id).returning(model.id)) is None:
        raise NotFoundError(f"id={pending.id} was answered or withdrawn by a concurrent request")
    _delete_pending_access(session, device, user)
    if share := session.get(DeviceShare, (device.id, user.id)):
        return share
    check_viewer_limit(session, device)
    share = DeviceShare(device=device, user_id=user.id, role=Role.VIEWER)
    session.add(share)
    session.flush()
    members_changed.send(session, device)
    return share


def remove_member(session: Session, *, caller_share: DeviceShare, user_id: UUID) -> None:
    """The owner removes any viewer. A viewer removes only their own share."""
    if user_id != caller_share.user_id:
        require_owner(caller_share)
    share = session.get(DeviceShare, (caller_share.device_id, user_id))
    if share is None:
        raise NotFoundError(f"user_id={user_id} is not a member of device_id={caller_share.device_id}")
    if share.role is Role.OWNER:
        raise OwnerRemovalError(f"the owner of device_id={share.device_id} can only unbind it")
    remove_viewer(session, share=share)


def remove_viewer(session: Session, *, share: DeviceShare) -> None:
    device, user = share.device, session.get_one(User, share.user_id)
    lock_device(session, device)
    session.execute(delete(DeviceShare).filter_by(device_id=device.id, user_id=user.id))
    # A contact with the same number would keep it on the watch.
    session.execute(delete(PhoneEntry).filter_by(device_id=device.id, kind=PhoneEntryKind.CONTACT, number=user.phone))
    _delete_pending_access(session, device, user)
    _cancel_unsent_commands(session, device, user)
    members_changed.send(session, device)


def _cancel_unsent_commands(session: Session, device: Device, user: User) -> None:
    """Expired commands count too, because a watch gets its expired messages when it reconnects."""
    is_unsent = Command.sent_at.is_(None) & Command.state.in_([CommandState.QUEUED, CommandState.EXPIRED])
    for command in lock_commands(session, Command.device_id == device.id, Command.sender_id == user.id, is_unsent):
        set_command_state(session, command, CommandState.FAILED, error=CommandError.CANCELLED)


def _delete_pending_access(session: Session, device: Device, user: User) -> None:
    """An invite to the user's other address would let them rejoin after a removal."""
    session.execute(delete(Invite).where(Invite.device_id == device.id, Invite.address.in_(user.addresses)))
    session.execute(delete(AccessRequest).filter_by(device_id=device.id, user_id=user.id))

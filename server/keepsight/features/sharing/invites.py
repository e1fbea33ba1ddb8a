"""Invites, as their sender and as their recipient handle them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import ConflictError, NotFoundError, RateLimitError, UnavailableError
from keepsight.features.devices.access import list_members, lock_device
from keepsight.features.devices.models import Device
from keepsight.features.sharing.members import check_viewer_limit
from keepsight.features.sharing.models import PENDING_LIFETIME, Invite
from keepsight.features.sharing.schemas import ReceivedInviteRead
from keepsight.features.users.addresses import send_to_address
from keepsight.features.users.models import User
from keepsight.jobs.queue import enqueue_job
from keepsight.rate_limits import RateLimit

MAX_INVITE_COUNT = 20
NOTICE_JOB = "send_invite_notice"

INVITES_PER_OWNER = RateLimit("invites_per_owner", max_count=50, window=timedelta(days=1))
NOTICES_PER_ADDRESS = RateLimit("invite_notices_per_address", max_count=3, window=timedelta(days=1))

logger = structlog.get_logger(__name__)


class AlreadyMemberError(ConflictError):
    code = "already_member"


class InviteLimitError(ConflictError):
    code = "invite_limit"


def list_device_invites(session: Session, *, device: Device) -> Sequence[Invite]:
    return _list_valid_invites(session, Invite.device_id == device.id)


def create_invite(session: Session, *, device: Device, address: str) -> Invite:
    """Inviting `address` again renews its invite, so that a card that was shared earlier keeps working."""
    lock_device(session, device)
    if any(address in member.addresses for member in list_members(session, device_id=device.id)):
        raise AlreadyMemberError(f"the address belongs to a member of device_id={device.id}")
    check_viewer_limit(session, device)
    if sum(invite.address != address for invite in list_device_invites(session, device=device)) >= MAX_INVITE_COUNT:
        raise InviteLimitError(f"device_id={device.id} already has MAX_INVITE_COUNT={MAX_INVITE_COUNT} open invites")
    INVITES_PER_OWNER.consume(str(device.owner_id))

    invite = session.scalar(select(Invite).filter_by(device_id=device.id, address=address))
    invite = invite or Invite(device_id=device.id, address=address)
    invite.expires_at = get_current_time() + PENDING_LIFETIME
    session.add(invite)
    session.flush()
    enqueue_job(session, NOTICE_JOB, invite.id)
    return invite


def delete_invite(session: Session, *, device: Device, invite_id: UUID) -> None:
    if session.scalar(delete(Invite).filter_by(id=invite_id, device_id=device.id).returning(Invite.id)) is None:
        raise NotFoundError(f"invite_id={invite_id} does not exist")


def send_invite_notice(session: Session, *, invite_id: UUID) -> None:
    """Best effort, since the invite also shows in the app. The text omits the device name, often a child's."""
    invite = session.get(Invite, invite_id)
    if invite is None:
        return
    owner = session.get_one(User, invite.device.owner_id)
    text = (
        f"{owner.display_name} invited you to be a co-guardian in the Keepsight app. Sign in with this address "
        f"within {PENDING_LIFETIME.days} days to accept: keepsight://invites/{invite.id}"
    )
    try:
        NOTICES_PER_ADDRESS.consume(invite.address)
        send_to_address(invite.address, subject="You're invited to Keepsight", text=text)
    except (RateLimitError, UnavailableError) as error:
        logger.warning("invite_notice_skipped", invite_id=str(invite.id), reason=error.code)


def list_received_invites(session: Session, *, user: User) -> Sequence[Invite]:
    return _list_valid_invites(session, Invite.address.in_(user.addresses))


def load_received_invite(session: Session, *, invite_id: UUID, user: User) -> Invite:
    """Raise the same error for an absent invite, an expired one, and one for another address."""
    invites = _list_valid_invites(session, Invite.id == invite_id, Invite.address.in_(user.addresses))
    if not invites:
        raise NotFoundError(f"invite_id={invite_id} does not exist")
    return invites[0]


def build_received_invite(session: Session, invite: Invite) -> ReceivedInviteRead:
    return ReceivedInviteRead(
        id=invite.id,
        owner_name=session.get_one(User, invite.device.owner_id).display_name,
        device_name=invite.device.name,
        device_type=invite.device.type,
        expires_at=invite.expires_at,
    )


def _list_valid_invites(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Invite]:
    return session.scalars(
        select(Invite)
        .where(Invite.expires_at > get_current_time(), *conditions)
        .order_by(Invite.expires_at, Invite.address)
    ).all()

"""Who may see and change a device."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.errors import ForbiddenError, NotFoundError
from keepsight.features.devices.models import Device, DeviceShare, Role
from keepsight.features.users.models import User


def load_share(session: Session, *, device_id: UUID, user_id: UUID) -> DeviceShare:
    """Raise the same error for a non-member as for an absent device, so that ids cannot be probed."""
    share = session.get(DeviceShare, (device_id, user_id))
    if share is None:
        raise NotFoundError(f"device_id={device_id} does not exist")
    return share


def require_owner(share: DeviceShare) -> None:
    if share.role is not Role.OWNER:
        raise ForbiddenError(f"role={share.role} cannot perform an owner action on device_id={share.device_id}")


def list_members(session: Session, *, device_id: UUID) -> Sequence[User]:
    """Return the owner, then the viewers in the order in which they joined."""
    return session.scalars(
        select(User)
        .join(DeviceShare)
        .where(DeviceShare.device_id == device_id)
        .order_by(DeviceShare.role != Role.OWNER, DeviceShare.created_at)
    ).all()


def reload_devices(session: Session, device_ids: Collection[UUID]) -> dict[UUID, Device]:
    """Return the devices as stored, also those that `session` loaded before a bulk update."""
    if not device_ids:
        return {}
    query = select(Device).where(equals_any(Device.id, device_ids)).execution_options(populate_existing=True)
    return {device.id: device for device in session.scalars(query)}


def lock_device(session: Session, device: Device) -> None:
    """Serialize this transaction with others that check a per-device limit. Inserts of child rows are not blocked."""
    session.execute(select(Device.id).where(Device.id == device.id).with_for_update(key_share=True))

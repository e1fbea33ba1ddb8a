from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.features.devices.capabilities import require_capability
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.devices.schemas import DeviceUpdate
from keepsight.features.devices.signals import caller_policy_changed, time_zone_changed
from keepsight.features.units.models import Capability
from keepsight.features.users.models import User


def list_shares(session: Session, *, user: User) -> Sequence[DeviceShare]:
    return session.scalars(
        select(DeviceShare).where(DeviceShare.user_id == user.id).order_by(DeviceShare.created_at)
    ).all()


def update_device(session: Session, *, device: Device, changes: DeviceUpdate) -> None:
    device.name = changes.name or device.name
    device.sim_number = changes.sim_number or device.sim_number
    device.overspeed_kmh = changes.overspeed_kmh or device.overspeed_kmh
    device.unit.command_dialect = changes.command_dialect or device.unit.command_dialect
    if changes.time_zone and changes.time_zone != device.time_zone:
        device.time_zone = changes.time_zone
        time_zone_changed.send(session, device)
    if changes.reject_unknown is not None and changes.reject_unknown != device.reject_unknown:
        require_capability(device, Capability.CONTACTS)
        device.reject_unknown = changes.reject_unknown
        caller_policy_changed.send(session, device)

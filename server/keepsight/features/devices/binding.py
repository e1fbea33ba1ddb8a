"""Binds a hardware unit to an account, and releases it."""

from datetime import timedelta

from sqlalchemy import and_, delete, func, or_, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import ConflictError, NotFoundError, RateLimitError
from keepsight.features.devices.capabilities import STOCK_CAPABILITIES
from keepsight.features.devices.imei import get_watch_wire_id
from keepsight.features.devices.models import Device, DeviceShare, DeviceState, Role
from keepsight.features.devices.schemas import DeviceCreate
from keepsight.features.devices.signals import device_bound, device_unbinding
from keepsight.features.monitoring.models import DeviceMonitor
from keepsight.features.purges.service import schedule_device_purge
from keepsight.features.units.models import HardwareUnit, WireProtocol, get_unit_id
from keepsight.features.users.models import User
from keepsight.rate_limits import RateLimit

MAX_DEVICE_COUNT = 200


class DeviceNotFoundError(NotFoundError):
    code = "device_not_found"


class DeviceOfflineError(ConflictError):
    code = "device_offline"


class DeviceAlreadyBoundError(ConflictError):
    code = "device_already_bound"


class DeviceTypeMismatchError(ConflictError):
    code = "device_type_mismatch"


class DeviceLimitError(ConflictError):
    code = "device_limit"


class BindingLockedError(RateLimitError):
    code = "binding_locked"


FAILED_BINDS = RateLimit("failed_binds", max_count=10, window=timedelta(hours=1), error_class=BindingLockedError)


def lock_unit_by_imei(session: Session, *, imei: str) -> HardwareUnit | None:
    """Find a unit by its full IMEI, or else by its 10-digit id unless it has reported a different IMEI."""
    matches_full_imei = or_(
        HardwareUnit.imei == imei, HardwareUnit.id.in_([get_unit_id(protocol, imei) for protocol in WireProtocol])
    )
    matches_short_id = and_(
        HardwareUnit.id == get_unit_id(WireProtocol.WATCH, get_watch_wire_id(imei)), HardwareUnit.imei.is_(None)
    )
    return session.scalar(
        select(HardwareUnit)
        .where(or_(matches_full_imei, matches_short_id))
        .order_by((HardwareUnit.wire_id == imei).desc(), HardwareUnit.imei.is_(None), HardwareUnit.connected_at.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )


def bind_device(session: Session, *, user: User, request: DeviceCreate) -> DeviceShare:
    FAILED_BINDS.consume(str(user.id), attempt_id=request.imei)
    _check_device_limit(session, user)
    unit = lock_unit_by_imei(session, imei=request.imei)
    if unit is None:
        raise DeviceNotFoundError("no unit with this imei has connected to the gateway")
    if session.scalar(select(Device.id).where(Device.unit_id == unit.id)):
        raise DeviceAlreadyBoundError("the unit with this imei is bound")
    if (unit.protocol, request.type) not in STOCK_CAPABILITIES:
        raise DeviceTypeMismatchError(f"a unit with protocol={unit.protocol} cannot be bound as type={request.type}")
    if not unit.online:
        raise DeviceOfflineError("the unit with this imei is not connected")

    device = Device(
        **request.model_dump(by_alias=False),
        owner_id=user.id,
        unit=unit,
        state=DeviceState(last_seen_at=get_current_time()),
        monitor=DeviceMonitor(),
    )
    share = DeviceShare(device=device, user_id=user.id, role=Role.OWNER)
    session.add(share)
    session.flush()
    device_bound.send(session, device)
    FAILED_BINDS.refund(str(user.id), attempt_id=request.imei)
    return share


def unbind_device(session: Session, *, device: Device) -> None:
    """Delete the device with everything that cascades from it. A job purges its positions and files."""
    device_unbinding.send(session, device)
    # Ingest and the fix check hold these rows while they insert an alarm, which needs the device row.
    for model in (DeviceState, DeviceMonitor):
        session.execute(select(model.device_id).where(model.device_id == device.id).with_for_update())
    session.execute(delete(Device).where(Device.id == device.id))
    schedule_device_purge(session, device_id=device.id)


def _check_device_limit(session: Session, user: User) -> None:
    session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    device_count = session.execute(select(func.count()).where(Device.owner_id == user.id)).scalar_one()
    if device_count >= MAX_DEVICE_COUNT:
        raise DeviceLimitError(f"user_id={user.id} already has MAX_DEVICE_COUNT={MAX_DEVICE_COUNT} devices")

"""Builds the API forms of a device, and publishes its live status."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from keepsight.features.devices.capabilities import get_capabilities
from keepsight.features.devices.models import Device, DeviceShare, DeviceState, DeviceType, Role
from keepsight.features.devices.schemas import DeviceRead, DeviceStatusRead, PlaceRead
from keepsight.features.events.service import Event, publish_device_events
from keepsight.features.positions.schemas import PositionRead, get_position_id

VISIBLE_DIGIT_COUNT = 4
POSITION_FIELD_NAMES = PositionRead.model_fields.keys() - {"id", "ts"}


def mask_digits(digits: str) -> str:
    return digits[-VISIBLE_DIGIT_COUNT:].rjust(len(digits), "•")


def get_photo_url(device: Device) -> str | None:
    return f"/devices/{device.id}/photos/{device.photo_id}" if device.photo_id else None


def build_last_position(state: DeviceState) -> PositionRead | None:
    if state.fix_at is None:
        return None
    fields = {name: getattr(state, name) for name in POSITION_FIELD_NAMES}
    return PositionRead(id=get_position_id(state.fix_at), ts=state.fix_at, **fields)


def build_device_status(device: Device) -> DeviceStatusRead:
    state, monitor = device.state, device.monitor
    place = None
    if monitor.place_name:
        place = PlaceRead(name=monitor.place_name, entered_at=monitor.place_entered_at, left_at=monitor.place_left_at)
    return DeviceStatusRead(
        online=device.online,
        last_seen_at=state.last_seen_at,
        battery=state.battery,
        signal=state.signal,
        gps_fixed=state.gps_fixed,
        ignition_on=state.ignition_on,
        armed=state.armed,
        fuel_cut=state.fuel_cut,
        external_power=state.external_power,
        place=place,
        lost_mode_until=device.lost_mode_until,
    )


def build_device_read(share: DeviceShare) -> DeviceRead:
    """Return the device as the member of `share` may see it. A viewer needs a watch's SIM number to call it."""
    device = share.device
    is_owner = share.role is Role.OWNER
    is_sim_number_visible = is_owner or device.type is DeviceType.WATCH
    return DeviceRead(
        **vars(build_device_status(device)),
        id=device.id,
        imei=device.imei if is_owner else mask_digits(device.imei),
        type=device.type,
        name=device.name,
        sim_number=device.sim_number if is_sim_number_visible else mask_digits(device.sim_number),
        owner_id=device.owner_id,
        role=share.role,
        created_at=device.created_at,
        time_zone=device.time_zone,
        report_interval=device.report_interval,
        overspeed_kmh=device.overspeed_kmh,
        reject_unknown=device.reject_unknown,
        command_dialect=device.command_dialect,
        capabilities=sorted(get_capabilities(device)),
        photo_url=get_photo_url(device),
        last_fix_at=device.state.fix_at,
        last_position=build_last_position(device.state),
    )


def publish_device_statuses(session: Session, devices: Iterable[Device]) -> None:
    publish_device_events(
        session, [Event(type="device", device_id=device.id, payload=build_device_status(device)) for device in devices]
    )

"""The one way in which an alarm is created."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.alarms.models import Alarm, AlarmType
from keepsight.features.devices.models import Device
from keepsight.signals import Signal

DEFAULT_REPEAT_INTERVAL = timedelta(seconds=60)
REPEAT_INTERVALS = {
    AlarmType.OVERSPEED: timedelta(minutes=10),
    # Some firmware sets this bit in every report until the battery is charged.
    AlarmType.LOW_BATTERY: timedelta(hours=1),
}

alarm_raised = Signal[Alarm]()


@dataclass(frozen=True, slots=True)
class AlarmLocation:
    lat: float
    lon: float
    fix_at: datetime


def raise_alarm(
    session: Session,
    *,
    device: Device,
    alarm_type: AlarmType,
    ts: datetime,
    location: AlarmLocation | None = None,
    place_name: str | None = None,
    speed_kmh: float | None = None,
) -> Alarm:
    """Store an alarm. `location` defaults to the last known position, and `place_name` to the fence around it."""
    # The fix check raises overspeed from fixes that can be far from the device's present fence.
    if place_name is None and alarm_type is not AlarmType.OVERSPEED and device.monitor.place_left_at is None:
        place_name = device.monitor.place_name
    alarm = Alarm(
        device_id=device.id,
        type=alarm_type,
        ts=ts,
        lat=location.lat if location else device.state.lat,
        lon=location.lon if location else device.state.lon,
        fix_at=location.fix_at if location else device.state.fix_at,
        place_name=place_name,
        speed_kmh=speed_kmh,
        last_seen_at=device.state.last_seen_at,
    )
    session.add(alarm)
    session.flush()
    alarm_raised.send(session, alarm)
    return alarm


def is_repeated_alarm(session: Session, *, device: Device, alarm_type: AlarmType) -> bool:
    """Return whether `device` raised `alarm_type` so recently that another report is the same alarm."""
    interval = REPEAT_INTERVALS.get(alarm_type, DEFAULT_REPEAT_INTERVAL)
    recent_alarms = select(Alarm.id).where(
        Alarm.device_id == device.id, Alarm.type == alarm_type, Alarm.created_at > get_current_time() - interval
    )
    return session.scalar(recent_alarms.limit(1)) is not None

"""The alarms of the seeded history."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.accounts import Family
from keepsight.clock import get_current_time
from keepsight.features.alarms.models import Alarm, AlarmType
from keepsight.features.alarms.raising import AlarmLocation, raise_alarm
from keepsight.features.alarms.read_state import mark_alarm_unread, mark_alarms_read
from keepsight.features.alarms.schemas import AlarmFilter
from keepsight.features.devices.models import Device
from keepsight.features.monitoring.service import check_new_fixes
from keepsight.features.positions.models import Position

UNREAD_ALARM_COUNT = 3


def create_alarms(session: Session, family: Family) -> None:
    """Run the real fence and school guard checks on the history, and add some alarms from the hardware."""
    session.flush()
    check_new_fixes(session, [device.id for device in family.devices])
    for device, alarm_type, age in [
        (family.car, AlarmType.POWER_CUT, timedelta(days=9, hours=3)),
        (family.collar, AlarmType.LOW_BATTERY, timedelta(days=4, hours=1)),
        (family.watch, AlarmType.LOW_BATTERY, timedelta(days=2, hours=5)),
        (family.car, AlarmType.VIBRATION, timedelta(hours=7)),
    ]:
        _raise_past_alarm(session, device, alarm_type, age)

    for user in (family.owner, family.viewer):
        mark_alarms_read(session, user_id=user.id, alarm_filter=AlarmFilter())
    for alarm_id in session.scalars(select(Alarm.id).order_by(Alarm.ts.desc()).limit(UNREAD_ALARM_COUNT)).all():
        mark_alarm_unread(session, alarm_id=alarm_id)


def _raise_past_alarm(session: Session, device: Device, alarm_type: AlarmType, age: timedelta) -> None:
    position = session.scalars(
        select(Position)
        .where(Position.device_id == device.id, Position.ts <= get_current_time() - age)
        .order_by(Position.ts.desc())
        .limit(1)
    ).one()
    location = AlarmLocation(position.lat, position.lon, position.ts)
    alarm = raise_alarm(session, device=device, alarm_type=alarm_type, ts=position.ts, location=location)
    # A recent `created_at` would make the same alarm from a simulator count as a repeat.
    alarm.created_at = position.ts

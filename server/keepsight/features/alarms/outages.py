"""Raises deviceOffline, once per outage."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import equals_any
from keepsight.features.alarms.models import Alarm, AlarmType
from keepsight.features.alarms.raising import raise_alarm
from keepsight.features.devices.models import Device, DeviceState

OFFLINE_TIMEOUT = timedelta(minutes=30)
MAX_BATCH_SIZE = 500
"""Bounds how long one run keeps device states locked against the gateway."""


def raise_offline_alarms(session: Session) -> None:
    now = get_current_time()
    is_reported = exists().where(
        Alarm.device_id == DeviceState.device_id,
        Alarm.type == AlarmType.DEVICE_OFFLINE,
        Alarm.ts > DeviceState.last_seen_at,
    )
    silent_ids = select(DeviceState.device_id).where(DeviceState.last_seen_at <= now - OFFLINE_TIMEOUT, ~is_reported)
    locked_ids = session.scalars(silent_ids.limit(MAX_BATCH_SIZE).with_for_update(skip_locked=True)).all()
    if not locked_ids:
        return
    # The second statement sees the alarms of a concurrent run that committed before the lock was taken.
    confirmed_ids = silent_ids.where(equals_any(DeviceState.device_id, locked_ids)).correlate(None)
    for device in session.scalars(select(Device).where(Device.id.in_(confirmed_ids))).all():
        raise_alarm(session, device=device, alarm_type=AlarmType.DEVICE_OFFLINE, ts=now)

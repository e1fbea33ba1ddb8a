"""The school guard's timed work: the schoolLate alarm, and fix requests around the start and end times."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import equals_any
from keepsight.features.alarms.models import AlarmType
from keepsight.features.alarms.raising import raise_alarm
from keepsight.features.commands.lifecycle import request_fix
from keepsight.features.devices.models import Device
from keepsight.features.monitoring.service import synchronize_monitors
from keepsight.features.school_guard.calendar import find_overdue_date, is_fix_request_due
from keepsight.features.school_guard.models import SCHOOL_NAME, SchoolGuard


def list_due_device_ids(session: Session) -> list[UUID]:
    now = get_current_time()
    enabled_guards = session.execute(select(SchoolGuard, Device.time_zone).join(Device).where(SchoolGuard.enabled))
    return [
        guard.device_id
        for guard, time_zone in enabled_guards
        if find_overdue_date(guard, now=now, time_zone=time_zone)
        or is_fix_request_due(guard, now=now, time_zone=time_zone)
    ]


def run_due_guards(session: Session, device_ids: Collection[UUID]) -> None:
    # An unchecked fix may show the arrival, so the decision is made again under the monitor locks.
    devices = synchronize_monitors(session, device_ids)
    now = get_current_time()
    due_guards = select(SchoolGuard).where(equals_any(SchoolGuard.device_id, devices))
    for guard in session.scalars(due_guards.execution_options(populate_existing=True)).all():
        _run_guard(session, guard, devices[guard.device_id], now)


def _run_guard(session: Session, guard: SchoolGuard, device: Device, now: datetime) -> None:
    if overdue_date := find_overdue_date(guard, now=now, time_zone=device.time_zone):
        guard.late_alarm_date = overdue_date
        raise_alarm(session, device=device, alarm_type=AlarmType.SCHOOL_LATE, ts=now, place_name=SCHOOL_NAME)
    if is_fix_request_due(guard, now=now, time_zone=device.time_zone):
        guard.fix_requested_at = now
        request_fix(session, device=device)

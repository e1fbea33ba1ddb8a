"""Reads and changes a school guard's settings."""

from datetime import date

from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time, get_local_date
from keepsight.errors import InvalidInputError
from keepsight.features.devices.capabilities import require_device_type
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.monitoring.fixes import load_recent_checked_fixes
from keepsight.features.monitoring.places import refresh_places
from keepsight.features.monitoring.presence import Presence
from keepsight.features.monitoring.service import synchronize_monitors
from keepsight.features.school_guard.calendar import get_day_kind, is_school_day
from keepsight.features.school_guard.check import apply_fix, reset_progress
from keepsight.features.school_guard.models import SchoolGuard
from keepsight.features.school_guard.schemas import SchoolDayRead, SchoolGuardRead, SchoolGuardWrite

PROGRESS_FIELDS = ("left_home_at", "arrived_at", "left_school_at", "returned_home_at")


def read_school_guard(session: Session, *, device: Device) -> SchoolGuardRead | None:
    guard = session.get(SchoolGuard, device.id)
    return _build_guard_read(guard, device) if guard else None


def save_school_guard(session: Session, *, device: Device, settings: SchoolGuardWrite) -> SchoolGuardRead:
    _validate_settings(device, settings)
    synchronize_monitors(session, [device.id])
    now = get_current_time()
    today = get_local_date(now, device.time_zone)
    values = settings.model_dump(by_alias=False)
    guard = session.get(SchoolGuard, device.id)
    if guard is None:
        guard = SchoolGuard(device_id=device.id, monitored_since=now, **values)
        _initialize_state(session, guard, device)
        session.add(guard)
    else:
        previous_points, previous_deadline = _get_points(guard), _get_deadline_settings(guard, today)
        for name, value in values.items():
            setattr(guard, name, value)
        if _get_deadline_settings(guard, today) != previous_deadline:
            guard.monitored_since = now
        if _get_points(guard) != previous_points:
            _initialize_state(session, guard, device, keep_progress=_get_points(guard)[1] == previous_points[1])
    refresh_places(session, [device])
    return _build_guard_read(guard, device)


def delete_school_guard(session: Session, *, device: Device) -> None:
    synchronize_monitors(session, [device.id])
    session.execute(delete(SchoolGuard).where(SchoolGuard.device_id == device.id))
    refresh_places(session, [device])


def restart_monitoring(session: Session, device: Device) -> None:
    """Prevent a schoolLate alarm for a start time that a new time zone has moved into the past."""
    if device.type is not DeviceType.WATCH:
        return
    synchronize_monitors(session, [device.id])
    if guard := session.get(SchoolGuard, device.id):
        guard.monitored_since = get_current_time()


def _validate_settings(device: Device, settings: SchoolGuardWrite) -> None:
    require_device_type(device, DeviceType.WATCH)
    if settings.end <= settings.start:
        raise InvalidInputError(f"end={settings.end} must be later than start={settings.start}", field="end")
    first_day, last_day = settings.holiday_start, settings.holiday_end
    if (first_day is None) != (last_day is None):
        raise InvalidInputError("holidayStart and holidayEnd must both be set or both be null", field="holidayEnd")
    if first_day and last_day and last_day < first_day:
        raise InvalidInputError(f"holidayEnd={last_day} precedes holidayStart={first_day}", field="holidayEnd")


def _get_points(guard: SchoolGuard) -> tuple[tuple[float, float], tuple[float, float]]:
    return (guard.home_lat, guard.home_lon), (guard.school_lat, guard.school_lon)


def _get_deadline_settings(guard: SchoolGuard, today: date) -> tuple[object, ...]:
    """Return the values that decide whether, when and where the child is expected on `today`."""
    return is_school_day(guard, today), guard.start, guard.school_lat, guard.school_lon


def _initialize_state(session: Session, guard: SchoolGuard, device: Device, *, keep_progress: bool = False) -> None:
    """Replay the recent fixes against the points of `guard`, without alarms."""
    previous_progress = {name: getattr(guard, name) for name in ("progress_date", *PROGRESS_FIELDS)}
    guard.home_presence = guard.school_presence = Presence.OUTSIDE
    reset_progress(guard, None)
    for fix in reversed(load_recent_checked_fixes(session, device_id=device.id)):
        apply_fix(guard, fix, time_zone=device.time_zone)
    # The replay starts at an arbitrary fix, so its crossing times are not the real ones.
    guard.home_crossed_at = guard.school_crossed_at = None
    if keep_progress:
        for name, value in previous_progress.items():
            setattr(guard, name, value)


def _build_guard_read(guard: SchoolGuard, device: Device) -> SchoolGuardRead:
    today = get_local_date(get_current_time(), device.time_zone)
    progress = {name: getattr(guard, name) if guard.progress_date == today else None for name in PROGRESS_FIELDS}
    return SchoolGuardRead(
        **dict(SchoolGuardWrite.model_validate(guard)),
        device_id=device.id,
        today=SchoolDayRead(
            date=today, kind=get_day_kind(guard, today), is_late=guard.late_alarm_date == today, **progress
        ),
    )

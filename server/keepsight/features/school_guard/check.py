"""The school guard's check of fixes. One fix confirms an arrival, and two confirm a departure."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_local_date
from keepsight.database import equals_any
from keepsight.features.alarms.models import AlarmType
from keepsight.features.monitoring.findings import DetectedAlarm, Findings
from keepsight.features.monitoring.fixes import MonitoredDevice, StoredFix
from keepsight.features.monitoring.presence import KNOWN_INSIDE_STATES, Presence, advance_presence, classify_fix
from keepsight.features.school_guard.calendar import convert_to_utc, is_school_day
from keepsight.features.school_guard.models import SCHOOL_NAME, SchoolGuard
from keepsight.geometry import compute_distance_m


def check_school_guards(
    session: Session, pages: Sequence[tuple[MonitoredDevice, list[StoredFix]]], findings: Findings
) -> None:
    pages_by_device_id = {device.id: (device, fixes) for device, fixes in pages if not device.is_vehicle}
    if not pages_by_device_id:
        return
    guards = select(SchoolGuard).where(equals_any(SchoolGuard.device_id, pages_by_device_id))
    for guard in session.scalars(guards.execution_options(populate_existing=True)).all():
        device, fixes = pages_by_device_id[guard.device_id]
        previous_crossing_times = (guard.home_crossed_at, guard.school_crossed_at)
        was_leaving_school = guard.school_presence is Presence.LEAVING
        for fix in fixes:
            if alarm_type := apply_fix(guard, fix, time_zone=device.time_zone):
                findings.alarms.append(DetectedAlarm(device.id, alarm_type, fix, SCHOOL_NAME))
        if (guard.home_crossed_at, guard.school_crossed_at) != previous_crossing_times:
            findings.relocated_device_ids.add(device.id)
        if guard.enabled and guard.school_presence is Presence.LEAVING and not was_leaving_school:
            findings.unconfirmed_device_ids.add(device.id)
    session.flush()


def apply_fix(guard: SchoolGuard, fix: StoredFix, *, time_zone: str) -> AlarmType | None:
    """Update the state and the day's progress of `guard`, and return the alarm that `fix` raises."""
    day = get_local_date(fix.ts, time_zone)
    if guard.progress_date != day:
        reset_progress(guard, day)
    is_at_home, is_at_school = _locate_fix(guard, fix)
    alarm_type = _track_school(guard, fix, is_at_school, is_at_home=is_at_home, day=day, time_zone=time_zone)
    _track_home(guard, fix, is_at_home, is_at_school=is_at_school)
    return alarm_type if is_school_day(guard, day) else None


def reset_progress(guard: SchoolGuard, day: date | None) -> None:
    guard.progress_date = day
    guard.left_home_at = guard.arrived_at = guard.left_school_at = guard.returned_home_at = None


def _locate_fix(guard: SchoolGuard, fix: StoredFix) -> tuple[bool | None, bool | None]:
    """Classify `fix` for home and for school. Where the two circles overlap, the nearer center counts."""
    is_at_home, is_at_school = classify_fix(guard.home_region, fix), classify_fix(guard.school_region, fix)
    if not (is_at_home and is_at_school):
        return is_at_home, is_at_school
    home_distance_m = compute_distance_m(guard.home_lat, guard.home_lon, fix.lat, fix.lon)
    is_home_nearer = home_distance_m < compute_distance_m(guard.school_lat, guard.school_lon, fix.lat, fix.lon)
    return is_home_nearer, not is_home_nearer


def _get_next_presence(presence: Presence, is_inside: bool | None, *, is_in_other_region: bool | None) -> Presence:
    if is_inside:
        return Presence.INSIDE
    return Presence.OUTSIDE if is_in_other_region else advance_presence(presence, is_inside)


def _track_school(
    guard: SchoolGuard, fix: StoredFix, is_at_school: bool | None, *, is_at_home: bool | None, day: date, time_zone: str
) -> AlarmType | None:
    was_inside = guard.school_presence in KNOWN_INSIDE_STATES
    guard.school_presence = _get_next_presence(guard.school_presence, is_at_school, is_in_other_region=is_at_home)
    if was_inside != (guard.school_presence in KNOWN_INSIDE_STATES):
        guard.school_crossed_at = fix.ts

    # Attendance follows the day's progress, because a watch that fell silent at school is still INSIDE the next day.
    is_attending = guard.arrived_at is not None and guard.left_school_at is None
    if is_at_school and not is_attending and fix.ts < convert_to_utc(day, guard.end, time_zone):
        guard.school_crossed_at = fix.ts
        guard.arrived_at = guard.arrived_at or fix.ts
        guard.left_school_at = guard.returned_home_at = None
        return AlarmType.SCHOOL_ARRIVE
    if is_attending and guard.school_presence is Presence.OUTSIDE:
        guard.left_school_at = fix.ts
        return AlarmType.SCHOOL_LEAVE
    return None


def _track_home(guard: SchoolGuard, fix: StoredFix, is_at_home: bool | None, *, is_at_school: bool | None) -> None:
    was_inside = guard.home_presence in KNOWN_INSIDE_STATES
    guard.home_presence = _get_next_presence(guard.home_presence, is_at_home, is_in_other_region=is_at_school)
    is_inside = guard.home_presence in KNOWN_INSIDE_STATES
    if is_inside == was_inside:
        return
    guard.home_crossed_at = fix.ts
    if guard.arrived_at is None:
        guard.left_home_at = None if is_inside else fix.ts
    elif is_inside and guard.returned_home_at is None:
        guard.returned_home_at = fix.ts

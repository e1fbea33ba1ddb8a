"""Which days are school days, and when the guard has work to do on them."""

from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from keepsight.clock import get_local_date
from keepsight.features.school_guard.models import SchoolGuard

LATE_GRACE_PERIOD = timedelta(minutes=15)
FIX_REQUEST_LEAD_TIME = timedelta(minutes=10)
DEPARTURE_PERIOD = timedelta(minutes=30)
FIX_REQUEST_INTERVAL = timedelta(minutes=3)


class SchoolDayKind(StrEnum):
    SCHOOL_DAY = "schoolDay"
    DISABLED = "disabled"
    HOLIDAY = "holiday"
    DAY_OFF = "dayOff"
    SKIPPED = "skipped"


def get_day_kind(guard: SchoolGuard, day: date) -> SchoolDayKind:
    if not guard.enabled:
        return SchoolDayKind.DISABLED
    if guard.holiday_start and guard.holiday_end and guard.holiday_start <= day <= guard.holiday_end:
        return SchoolDayKind.HOLIDAY
    if day.isoweekday() not in guard.days:
        return SchoolDayKind.DAY_OFF
    return SchoolDayKind.SKIPPED if day == guard.skipped_date else SchoolDayKind.SCHOOL_DAY


def is_school_day(guard: SchoolGuard, day: date) -> bool:
    return get_day_kind(guard, day) is SchoolDayKind.SCHOOL_DAY


def convert_to_utc(day: date, clock_time: str, time_zone: str) -> datetime:
    return datetime.combine(day, time.fromisoformat(clock_time), ZoneInfo(time_zone)).astimezone(UTC)


def has_arrived(guard: SchoolGuard, day: date) -> bool:
    return guard.progress_date == day and guard.arrived_at is not None


def find_overdue_date(guard: SchoolGuard, *, now: datetime, time_zone: str) -> date | None:
    """Return the school day for which a schoolLate alarm is due at `now`, if there is one."""
    day = get_local_date(now - LATE_GRACE_PERIOD, time_zone)
    if not is_school_day(guard, day) or has_arrived(guard, day) or guard.late_alarm_date == day:
        return None
    start = convert_to_utc(day, guard.start, time_zone)
    return day if guard.monitored_since <= start <= now - LATE_GRACE_PERIOD else None


def is_fix_request_due(guard: SchoolGuard, *, now: datetime, time_zone: str) -> bool:
    """Fixes are requested around the start until the child arrives, and around the end until the child leaves."""
    day = get_local_date(now, time_zone)
    if not is_school_day(guard, day):
        return False
    if guard.fix_requested_at and now - guard.fix_requested_at < FIX_REQUEST_INTERVAL:
        return False
    is_arrived = has_arrived(guard, day)
    if (
        not is_arrived
        and -FIX_REQUEST_LEAD_TIME <= now - convert_to_utc(day, guard.start, time_zone) < LATE_GRACE_PERIOD
    ):
        return True
    has_left = is_arrived and guard.left_school_at is not None
    return not has_left and -FIX_REQUEST_LEAD_TIME <= now - convert_to_utc(day, guard.end, time_zone) < DEPARTURE_PERIOD

"""Calendar days and their hours in a time zone. Every returned time is in UTC, where arithmetic ignores DST."""

from calendar import monthrange
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from keepsight.features.reports.schemas import ReportRange

ONE_DAY = timedelta(days=1)
ONE_HOUR = timedelta(hours=1)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    return get_day_start(day, time_zone), get_day_start(day + ONE_DAY, time_zone)


def list_hour_bounds(day: date, time_zone: str) -> list[datetime]:
    """Return the start of each hour of `day`, then the end of `day`."""
    start, end = get_day_bounds(day, time_zone)
    hour_count = -((start - end) // ONE_HOUR)
    return [*(start + index * ONE_HOUR for index in range(hour_count)), end]


def list_dates(first: date, last: date) -> list[date]:
    return [first + index * ONE_DAY for index in range((last - first).days + 1)]


def list_report_dates(report_range: ReportRange, day: date) -> list[date]:
    match report_range:
        case ReportRange.DAY:
            return [day]
        case ReportRange.WEEK:
            monday = day - day.weekday() * ONE_DAY
            return list_dates(monday, monday + 6 * ONE_DAY)
        case ReportRange.MONTH:
            return list_dates(day.replace(day=1), day.replace(day=monthrange(day.year, day.month)[1]))

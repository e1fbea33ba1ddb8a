"""The application clock. SQL never calls now(), so a frozen clock in a test applies everywhere."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(ts: datetime, time_zone: str) -> date:
    return ts.astimezone(ZoneInfo(time_zone)).date()

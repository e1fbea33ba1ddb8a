"""The application clock. SQL never calls now(), so a frozen clock in a test applies everywhere."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)

"""The positions table has one partition per week, named after its Monday (UTC)."""

from datetime import date, timedelta

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.positions.models import RETENTION, BatteryReading, Position

PARTITION_PREFIX = "positions_"
PARTITION_SPAN = timedelta(weeks=1)
LEAD_TIME = timedelta(weeks=8)


def get_partition_name(monday: date) -> str:
    return f"{PARTITION_PREFIX}{monday:%Y%m%d}"


def list_partition_mondays(session: Session) -> set[date]:
    names = session.scalars(
        text("SELECT inhrelid::regclass::text FROM pg_inherits WHERE inhparent = 'positions'::regclass")
    )
    return {date.fromisoformat(name.removeprefix(PARTITION_PREFIX)) for name in names}


def create_partitions(session: Session) -> None:
    """Create the partitions that are missing between the start of retention and LEAD_TIME from now."""
    today = get_current_time().date()
    existing_mondays = list_partition_mondays(session)
    first_day = today - RETENTION
    monday = first_day - timedelta(days=first_day.weekday())
    while monday <= today + LEAD_TIME:
        if monday not in existing_mondays:
            bounds = f"FROM ('{monday} 00:00Z') TO ('{monday + PARTITION_SPAN} 00:00Z')"
            name = get_partition_name(monday)
            session.execute(text(f"CREATE TABLE IF NOT EXISTS {name} PARTITION OF positions FOR VALUES {bounds}"))
        monday += PARTITION_SPAN


def drop_expired_positions(session: Session) -> None:
    cutoff = get_current_time() - RETENTION
    session.execute(delete(BatteryReading).where(BatteryReading.ts < cutoff))
    # The rows of the partition that contains the cutoff go first: DROP TABLE blocks ingest until the commit.
    cutoff_monday = cutoff.date() - timedelta(days=cutoff.weekday())
    session.execute(delete(Position).where(Position.ts >= cutoff_monday, Position.ts < cutoff))
    for monday in list_partition_mondays(session):
        if monday < cutoff_monday:
            session.execute(text(f"DROP TABLE IF EXISTS {get_partition_name(monday)}"))

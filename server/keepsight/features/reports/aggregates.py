"""Alarm and battery values per interval. `bounds` holds the start of each interval, then the end of the last one."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.alarms.models import Alarm
from keepsight.features.positions.models import BatteryReading

TIME_ARRAY = ARRAY(DateTime(timezone=True))


def count_alarms(session: Session, *, device_id: UUID, bounds: Sequence[datetime]) -> list[int]:
    bucket = func.width_bucket(Alarm.ts, literal(list(bounds), TIME_ARRAY)).label("bucket")
    rows = session.execute(
        select(bucket, func.count())
        .where(Alarm.device_id == device_id, Alarm.ts >= bounds[0], Alarm.ts < bounds[-1])
        .group_by(bucket)
    )
    counts: dict[int, int] = dict(rows.all())
    return [counts.get(number, 0) for number in range(1, len(bounds))]


def list_min_batteries(session: Session, *, device_id: UUID, bounds: Sequence[datetime]) -> list[int | None]:
    """Return each interval's lowest level, counting the level at its start. A future interval has none."""
    intervals = (
        func.unnest(literal(list(bounds[:-1]), TIME_ARRAY), literal(list(bounds[1:]), TIME_ARRAY))
        .table_valued("start_at", "end_at")
        .render_derived()
    )
    levels = select(BatteryReading.battery).where(BatteryReading.device_id == device_id)
    initial_level = levels.where(BatteryReading.ts <= intervals.c.start_at).order_by(BatteryReading.ts.desc()).limit(1)
    lowest_level = levels.with_only_columns(func.min(BatteryReading.battery)).where(
        BatteryReading.ts > intervals.c.start_at, BatteryReading.ts < intervals.c.end_at
    )
    rows = session.execute(
        select(intervals.c.start_at, func.least(initial_level.scalar_subquery(), lowest_level.scalar_subquery()))
        .select_from(intervals)
        .order_by(intervals.c.start_at)
    )
    now = get_current_time()
    return [level if start <= now else None for start, level in rows]

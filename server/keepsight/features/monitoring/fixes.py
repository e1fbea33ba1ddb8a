"""Reads the fixes that the checks consume, as plain rows."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from keepsight.features.monitoring.models import DeviceMonitor
from keepsight.features.positions.models import Position

FIX_PAGE_SIZE = 200
RECENT_FIX_COUNT = 20

# LATERAL makes one index scan per device, in only the partitions between its two bounds.
# The periods travel as JSON, which is several times faster to encode than three array parameters.
UNCHECKED_FIXES_QUERY = text("""
    SELECT period.index, fix.*
    FROM jsonb_to_recordset(CAST(:periods AS jsonb))
        AS period (index int, device_id uuid, start_ts timestamptz, end_ts timestamptz)
    CROSS JOIN LATERAL (
        SELECT ts, lat, lon, accuracy_m, speed_kmh
        FROM positions
        WHERE device_id = period.device_id
            AND ts > coalesce(period.start_ts, '-infinity') AND ts <= period.end_ts AND NOT is_late
        ORDER BY ts
        LIMIT :page_size
    ) AS fix
    ORDER BY period.index, fix.ts
""")


class StoredFix(NamedTuple):
    ts: datetime
    lat: float
    lon: float
    accuracy_m: int
    speed_kmh: float


class MonitoredDevice(NamedTuple):
    id: UUID
    checked_until: datetime | None
    latest_fix_at: datetime
    is_vehicle: bool
    overspeed_kmh: int
    time_zone: str


def load_unchecked_fixes(session: Session, devices: Sequence[MonitoredDevice]) -> list[list[StoredFix]]:
    """Return, for each of `devices`, up to FIX_PAGE_SIZE fixes after its cursor in time order."""
    periods = [
        {"index": index, "device_id": device.id, "start_ts": device.checked_until, "end_ts": device.latest_fix_at}
        for index, device in enumerate(devices)
    ]
    parameters = {"periods": to_json(periods).decode(), "page_size": FIX_PAGE_SIZE}
    pages: list[list[StoredFix]] = [[] for _ in devices]
    for row in session.connection().execute(UNCHECKED_FIXES_QUERY, parameters).all():
        pages[row[0]].append(StoredFix._make(row[1:]))
    return pages


def load_recent_checked_fixes(session: Session, *, device_id: UUID) -> list[StoredFix]:
    """Return the last fixes up to the device's cursor, newest first."""
    cursor = select(DeviceMonitor.checked_until).where(DeviceMonitor.device_id == device_id).scalar_subquery()
    rows = session.execute(
        select(Position.ts, Position.lat, Position.lon, Position.accuracy_m, Position.speed_kmh)
        .where(Position.device_id == device_id, Position.ts <= cursor, ~Position.is_late)
        .order_by(Position.ts.desc())
        .limit(RECENT_FIX_COUNT)
    )
    return [StoredFix(*row) for row in rows]

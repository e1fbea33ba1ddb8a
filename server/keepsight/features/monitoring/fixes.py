"""Reads the fixes that the checks consume, as plain rows."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from keepsight.features.monitoring.models import DeviceMonitor
from keepsight.features.positions.models import Position

FIX_PAGE_SIZE = 200
RECENT_FIX_COUNT = 20

# LATERAL makes one index scan per device, in only the partitions between its two bounds.
UNCHECKED_FIXES_QUERY = text("""
    SELECT period.number, fix.*
    FROM unnest(CAST(:device_ids AS uuid[]), CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[]))
        WITH ORDINALITY AS period (device_id, start_ts, end_ts, number)
    CROSS JOIN LATERAL (
        SELECT ts, lat, lon, accuracy_m, speed_kmh
        FROM positions
        WHERE device_id = period.device_id
            AND ts > coalesce(period.start_ts, '-infinity') AND ts <= period.end_ts AND NOT is_late
        ORDER BY ts
        LIMIT :page_size
    ) AS fix
    ORDER BY period.number, fix.ts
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
    is_speeding: bool
    is_vehicle: bool
    overspeed_kmh: int
    time_zone: str


def load_unchecked_fixes(session: Session, devices: Sequence[MonitoredDevice]) -> list[list[StoredFix]]:
    """Return, for each of `devices`, up to FIX_PAGE_SIZE fixes after its cursor in time order."""
    parameters = {
        "device_ids": [device.id for device in devices],
        "starts": [device.checked_until for device in devices],
        "ends": [device.latest_fix_at for device in devices],
        "page_size": FIX_PAGE_SIZE,
    }
    fixes_by_number: dict[int, list[StoredFix]] = defaultdict(list)
    for number, *columns in session.connection().execute(UNCHECKED_FIXES_QUERY, parameters).all():
        fixes_by_number[number].append(StoredFix(*columns))
    return [fixes_by_number[number] for number in range(1, len(devices) + 1)]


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

"""Writes positions in bulk: COPY into a staging table, then one INSERT that skips duplicates."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple, cast
from uuid import UUID

import psycopg
from sqlalchemy.orm import Session

from keepsight.database import run_after_commit
from keepsight.features.positions.models import MovementStatus, PositionSource
from keepsight.metrics import DROPPED_FIXES, STORED_FIXES


class PositionRow(NamedTuple):
    device_id: UUID
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float
    heading: int
    accuracy_m: int
    source: PositionSource
    status: MovementStatus
    is_late: bool


COLUMN_LIST = ", ".join(PositionRow._fields)
COLUMN_TYPES = ["uuid", "timestamptz", "float8", "float8", "float8", "int4", "int4", "text", "text", "bool"]


def write_positions(session: Session, rows: Sequence[PositionRow]) -> None:
    if not rows:
        return
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        cursor.execute("CREATE TEMP TABLE IF NOT EXISTS staged_positions (LIKE positions) ON COMMIT DELETE ROWS")
        with cursor.copy(f"COPY staged_positions ({COLUMN_LIST}) FROM STDIN (FORMAT BINARY)") as copy:
            copy.set_types(COLUMN_TYPES)
            for row in rows:
                copy.write_row(row)
        cursor.execute("INSERT INTO positions SELECT * FROM staged_positions ON CONFLICT DO NOTHING")
        stored_count = cursor.rowcount
    run_after_commit(session, lambda: STORED_FIXES.inc(stored_count))
    run_after_commit(session, lambda: DROPPED_FIXES.labels(reason="duplicate").inc(len(rows) - stored_count))

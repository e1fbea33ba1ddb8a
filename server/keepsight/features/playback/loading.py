"""Reads the fixes from which the track of a period is built."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session
from sqlalchemy.types import NullType

from keepsight.features.playback.fixes import TrackFix
from keepsight.features.positions.models import Position

CONTEXT_MARGIN = timedelta(hours=1)
"""The fixes this close to a period are analyzed with it, so that a trip or a stop continues across its bounds."""


def build_fix_filter(device_id: UUID, start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(Position.device_id == device_id, Position.ts.between(start - CONTEXT_MARGIN, end + CONTEXT_MARGIN))


def load_fixes(session: Session, *, device_id: UUID, start: datetime, end: datetime) -> list[TrackFix]:
    """Return the fixes of the period and of its CONTEXT_MARGIN, in no particular order."""
    columns = [
        func.date_part("epoch", Position.ts),
        Position.lat,
        Position.lon,
        Position.speed_kmh,
        Position.accuracy_m,
    ]
    # One row of arrays is decoded faster than a row per fix. Without a type, SQLAlchemy does not copy each item.
    arrays = [func.array_agg(column, type_=NullType()) for column in columns]
    row = session.execute(select(*arrays).where(build_fix_filter(device_id, start, end))).one()
    return list(map(TrackFix, *(array or [] for array in row)))

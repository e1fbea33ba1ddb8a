from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.errors import InvalidInputError
from keepsight.features.positions.models import Position
from keepsight.features.positions.schemas import PositionRead, get_position_id

MAX_PERIOD = timedelta(hours=24)


def validate_period(start: datetime, end: datetime) -> None:
    if not timedelta(0) <= end - start <= MAX_PERIOD:
        raise InvalidInputError("to must be between from and from + 24 h", field="to")


def list_positions(session: Session, *, device_id: UUID, start: datetime, end: datetime) -> list[PositionRead]:
    validate_period(start, end)
    columns = [column for column in Position.__table__.columns if column.name in PositionRead.model_fields]
    rows = session.execute(
        select(*columns).where(Position.device_id == device_id, Position.ts.between(start, end)).order_by(Position.ts)
    )
    return [PositionRead(id=get_position_id(row["ts"]), **row) for row in rows.mappings()]

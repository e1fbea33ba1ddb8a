from datetime import datetime
from uuid import UUID

from keepsight.features.positions.models import MovementStatus, PositionSource
from keepsight.schemas import ApiModel


class PositionRead(ApiModel):
    id: int
    device_id: UUID
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float
    heading: int
    accuracy_m: int
    source: PositionSource
    status: MovementStatus


def get_position_id(ts: datetime) -> int:
    """Return the Unix time in milliseconds, which is unique among the positions of one device."""
    return round(ts.timestamp() * 1000)

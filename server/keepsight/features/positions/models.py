from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base

RETENTION = timedelta(days=180)


class PositionSource(StrEnum):
    GPS = "gps"
    LBS = "lbs"
    WIFI = "wifi"


class MovementStatus(StrEnum):
    MOVING = "moving"
    STOPPED = "stopped"
    IGNITION_OFF = "ignitionOff"


class Position(Base):
    """`device_id` has no foreign key: its check would slow ingest, and a cascade would make unbinding slow."""

    __tablename__ = "positions"
    __table_args__ = ({"postgresql_partition_by": "RANGE (ts)"},)

    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    ts: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    speed_kmh: Mapped[float]
    heading: Mapped[int]
    accuracy_m: Mapped[int]
    source: Mapped[PositionSource]
    status: Mapped[MovementStatus]
    is_late: Mapped[bool]
    """Whether a newer fix had already arrived. A late fix counts for history only."""


class BatteryReading(Base):
    """A change of the battery level. Heartbeats report it too, so it is not part of a position."""

    __tablename__ = "battery_readings"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    ts: Mapped[datetime] = mapped_column(primary_key=True)
    battery: Mapped[int]

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, CreationTime, UuidPrimaryKey


class AlarmType(StrEnum):
    FENCE_IN = "fenceIn"
    FENCE_OUT = "fenceOut"
    OVERSPEED = "overspeed"
    VIBRATION = "vibration"
    POWER_CUT = "powerCut"
    LOW_BATTERY = "lowBattery"
    SOS = "sos"
    SCHOOL_LATE = "schoolLate"
    SCHOOL_ARRIVE = "schoolArrive"
    SCHOOL_LEAVE = "schoolLeave"
    DEVICE_OFFLINE = "deviceOffline"


class Alarm(Base):
    __tablename__ = "alarms"
    __table_args__ = (Index(None, "device_id", "ts", "id"),)

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    type: Mapped[AlarmType]
    ts: Mapped[datetime]
    created_at: Mapped[CreationTime]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    fix_at: Mapped[datetime | None]
    """The time of the fix that gave `lat` and `lon`. It precedes `ts` when that is only the last known position."""
    place_name: Mapped[str | None]
    speed_kmh: Mapped[float | None]

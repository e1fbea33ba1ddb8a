import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base


class DailyStat(Base):
    """The statistics of one calendar day in the device's time zone."""

    __tablename__ = "daily_stats"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    distance_km: Mapped[float]
    drive_min: Mapped[int]
    max_speed: Mapped[float]
    alarm_count: Mapped[int]
    min_battery: Mapped[int | None]
    trip_count: Mapped[int] = mapped_column(server_default="0")
    input_count: Mapped[int | None]
    """The number of fixes and battery readings that the row was computed from. A higher count makes it outdated."""

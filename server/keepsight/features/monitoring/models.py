from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base


class DeviceMonitor(Base):
    """What the fix check has concluded about a device. The check holds this row's lock."""

    __tablename__ = "device_monitors"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    checked_until: Mapped[datetime | None]
    """The cursor: the time of the last fix that was checked."""
    place_name: Mapped[str | None]
    """The fence that the device is in, or the one that it last left."""
    place_entered_at: Mapped[datetime | None]
    place_left_at: Mapped[datetime | None]

from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, UuidPrimaryKey


class ClassSlot(Base):
    """A weekly period in which a watch only shows the time. `start` and `end` are HH:mm in the device's time zone."""

    __tablename__ = "class_slots"

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), index=True)
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start: Mapped[str]
    end: Mapped[str]
    enabled: Mapped[bool]

    def overlaps(self, other: "ClassSlot") -> bool:
        """`end` is exclusive, so one slot may start when another ends."""
        return not set(self.days).isdisjoint(other.days) and self.start < other.end and other.start < self.end

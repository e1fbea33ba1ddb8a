from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, CreationTime, UuidPrimaryKey

MAX_CURRENT_FIX_AGE = timedelta(seconds=60)
MAX_RECENT_FIX_AGE = timedelta(minutes=5)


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


class FixFreshness(StrEnum):
    """The age of an alarm's position when the alarm was raised. `recent` and `stale` are last known positions."""

    CURRENT = "current"
    RECENT = "recent"
    STALE = "stale"
    ABSENT = "absent"


class Alarm(Base):
    __tablename__ = "alarms"
    __table_args__ = (
        Index(None, "device_id", "ts", "id"),
        Index(None, "device_id", "type", "ts", "id"),
        Index(None, "device_id", "type", "created_at"),
    )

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
    last_seen_at: Mapped[datetime | None]
    """The time of the device's last frame when the alarm was raised."""

    @property
    def fix_freshness(self) -> FixFreshness:
        if self.fix_at is None:
            return FixFreshness.ABSENT
        fix_age = self.ts - self.fix_at
        if fix_age <= MAX_CURRENT_FIX_AGE:
            return FixFreshness.CURRENT
        return FixFreshness.RECENT if fix_age <= MAX_RECENT_FIX_AGE else FixFreshness.STALE


def create_share_foreign_key() -> ForeignKeyConstraint:
    """Make a row with `device_id` and `user_id` cascade from that membership, and so from the device and the user."""
    return ForeignKeyConstraint(
        ["device_id", "user_id"], ["device_shares.device_id", "device_shares.user_id"], ondelete="CASCADE"
    )


class UnreadAlarm(Base):
    """One row per member at the time of the alarm, deleted when read. A later viewer therefore has no backlog."""

    __tablename__ = "unread_alarms"
    __table_args__ = (
        create_share_foreign_key(),
        Index(None, "user_id", "device_id"),
        Index(None, "user_id", "type", "ts"),
    )

    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID]
    type: Mapped[AlarmType]
    ts: Mapped[datetime]

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Integer
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base
from keepsight.features.monitoring.presence import Presence
from keepsight.geometry import Circle

RADIUS_M = 200
HOME_NAME = "Home"
SCHOOL_NAME = "School"


class SchoolGuard(Base):
    """A row changes only under the lock of its device's monitor. Dates and clock times are in the device's zone."""

    __tablename__ = "school_guards"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    home_lat: Mapped[float]
    home_lon: Mapped[float]
    school_lat: Mapped[float]
    school_lon: Mapped[float]
    start: Mapped[str]
    end: Mapped[str]
    days: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    enabled: Mapped[bool]
    skipped_date: Mapped[date | None]
    holiday_start: Mapped[date | None]
    holiday_end: Mapped[date | None]

    monitored_since: Mapped[datetime]
    """A school day that started earlier raises no schoolLate alarm, because its arrival may have gone unseen."""
    late_alarm_date: Mapped[date | None]
    fix_requested_at: Mapped[datetime | None]

    home_presence: Mapped[Presence]
    home_crossed_at: Mapped[datetime | None]
    school_presence: Mapped[Presence]
    school_crossed_at: Mapped[datetime | None]

    progress_date: Mapped[date | None]
    """The date to which the four times below belong."""
    left_home_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    left_school_at: Mapped[datetime | None]
    returned_home_at: Mapped[datetime | None]

    @property
    def home_region(self) -> Circle:
        return Circle((self.home_lat, self.home_lon), RADIUS_M)

    @property
    def school_region(self) -> Circle:
        return Circle((self.school_lat, self.school_lon), RADIUS_M)

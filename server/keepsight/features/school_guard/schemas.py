import datetime as dt
from uuid import UUID

from keepsight.features.school_guard.calendar import SchoolDayKind
from keepsight.schemas import ApiModel, ClockTime, Latitude, Longitude, Weekdays


class SchoolGuardWrite(ApiModel):
    home_lat: Latitude
    home_lon: Longitude
    school_lat: Latitude
    school_lon: Longitude
    start: ClockTime
    end: ClockTime
    days: Weekdays
    enabled: bool = True
    skipped_date: dt.date | None = None
    holiday_start: dt.date | None = None
    holiday_end: dt.date | None = None
    """The last day of the holiday."""


class SchoolDayRead(ApiModel):
    date: dt.date
    kind: SchoolDayKind
    is_late: bool
    """Whether a schoolLate alarm was raised on this day."""
    left_home_at: dt.datetime | None
    arrived_at: dt.datetime | None
    left_school_at: dt.datetime | None
    returned_home_at: dt.datetime | None


class SchoolGuardRead(SchoolGuardWrite):
    device_id: UUID
    today: SchoolDayRead

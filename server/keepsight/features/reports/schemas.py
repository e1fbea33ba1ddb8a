import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from keepsight.schemas import ApiModel


class ReportRange(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class PeriodStat(ApiModel):
    distance_km: float
    drive_min: int = Field(description="The time on trips, by any means of travel.")
    max_speed: float
    alarm_count: int
    min_battery: int | None
    trip_count: int


class DailyStatRead(PeriodStat):
    device_id: UUID
    date: datetime.date


class HourlyStatRead(PeriodStat):
    start: datetime.datetime


class ReportRead(ApiModel):
    daily_stats: list[DailyStatRead]
    hourly_stats: list[HourlyStatRead] | None = Field(description="Only for a day: 23 to 25 entries.")

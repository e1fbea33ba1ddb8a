from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from keepsight.schemas import ApiModel, ClockTime, Weekdays


class FenceSchedule(ApiModel):
    """A window that starts on each of `days`. It ends on the next day unless `end` is later than `start`."""

    days: Weekdays
    start: ClockTime
    end: ClockTime


def is_schedule_active(schedule: FenceSchedule, *, ts: datetime, time_zone: str) -> bool:
    local_time = ts.astimezone(ZoneInfo(time_zone))
    clock_time = f"{local_time:%H:%M}"
    ends_next_day = schedule.end <= schedule.start
    if clock_time >= schedule.start:
        return local_time.isoweekday() in schedule.days and (ends_next_day or clock_time < schedule.end)
    previous_day = local_time.date() - timedelta(days=1)
    return ends_next_day and clock_time < schedule.end and previous_day.isoweekday() in schedule.days

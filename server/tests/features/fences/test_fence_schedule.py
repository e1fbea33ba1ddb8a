from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.fences.schedule import FenceSchedule, is_schedule_active

MONDAY = datetime(2027, 1, 11, tzinfo=UTC)
MINUTES_PER_DAY = 1440
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

day_minutes = st.integers(0, 47).map(lambda index: index * 30)


def format_minute(minute):
    return f"{minute // 60:02d}:{minute % 60:02d}"


@given(st.sets(st.integers(1, 7), min_size=1), day_minutes, day_minutes)
def test_schedule_is_the_union_of_its_daily_windows(days, start, end):
    schedule = FenceSchedule(days=list(days), start=format_minute(start), end=format_minute(end))
    duration = (end - start) % MINUTES_PER_DAY or MINUTES_PER_DAY
    expected_minutes = {
        ((day - 1) * MINUTES_PER_DAY + start + offset) % MINUTES_PER_WEEK
        for day in days
        for offset in range(0, duration, 30)
    }

    active_minutes = {
        minute
        for minute in range(0, MINUTES_PER_WEEK, 30)
        if is_schedule_active(schedule, ts=MONDAY + timedelta(minutes=minute), time_zone="UTC")
    }

    assert active_minutes == expected_minutes


@given(st.integers(0, 365 * 24), st.sampled_from(["Europe/Berlin", "America/Los_Angeles", "Australia/Lord_Howe"]))
def test_complementary_windows_cover_every_instant_once(hour, time_zone):
    days = list(range(1, 8))
    schedules = [FenceSchedule(days=days, start=a, end=b) for a, b in (("02:30", "14:00"), ("14:00", "02:30"))]
    ts = MONDAY + timedelta(hours=hour)

    assert sum(is_schedule_active(schedule, ts=ts, time_zone=time_zone) for schedule in schedules) == 1


def test_window_follows_daylight_saving_time():
    schedule = FenceSchedule(days=[1, 5], start="08:00", end="09:00")

    times = [datetime(2027, 3, day, 6, 30, tzinfo=UTC) for day in (26, 29)]

    assert [is_schedule_active(schedule, ts=ts, time_zone="Europe/Berlin") for ts in times] == [False, True]

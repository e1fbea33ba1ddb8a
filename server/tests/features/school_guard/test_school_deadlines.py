from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.devices.models import DeviceType
from keepsight.features.school_guard.calendar import find_overdue_date
from keepsight.features.school_guard.models import SchoolGuard
from keepsight.features.school_guard.tasks import check_school_deadlines
from keepsight.jobs.timers import run_timer
from tests.support.factories import create_device
from tests.support.hardware import acknowledge_commands, report_route
from tests.support.monitoring import count_fix_requests, drop_check_jobs, list_alarm_types, list_alarms
from tests.support.school_guard import SCHOOL, get_today, run_deadline_timer, save_guard


def test_absence_raises_one_late_alarm_15_minutes_after_the_start(owner, watch, clock):
    save_guard(owner, watch)

    for minute in (14, 15, 16, 45):
        run_deadline_timer(clock, hour=10, minute=minute)

    assert [(alarm.type, f"{alarm.ts:%H:%M}") for alarm in list_alarms(watch)] == [("schoolLate", "10:15")]


def test_late_alarm_is_raised_after_an_outage_over_the_deadline(owner, watch, clock):
    save_guard(owner, watch)

    run_deadline_timer(clock, hour=11, minute=30)

    assert list_alarm_types(watch) == ["schoolLate"]


def test_concurrent_timers_raise_one_late_alarm(owner, watch, clock):
    save_guard(owner, watch)
    clock.advance(minutes=75)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_timer, [check_school_deadlines] * 4))

    assert list_alarm_types(watch) == ["schoolLate"]


def test_every_batch_of_due_watches_is_checked(owner, clock, monkeypatch):
    monkeypatch.setattr("keepsight.features.school_guard.tasks.BATCH_SIZE", 2)
    watches = [create_device(owner, DeviceType.WATCH) for _ in range(3)]
    for watch in watches:
        save_guard(owner, watch)

    run_deadline_timer(clock, hour=10, minute=15)

    assert [list_alarm_types(watch) for watch in watches] == [["schoolLate"]] * 3


def test_today_shows_the_late_alarm(owner, watch, clock):
    save_guard(owner, watch)

    run_deadline_timer(clock, hour=10, minute=15)

    assert get_today(owner, watch)["isLate"] is True


def test_unchecked_fix_at_school_prevents_the_late_alarm(owner, watch, clock):
    save_guard(owner, watch)
    with drop_check_jobs():
        report_route(watch, clock, [SCHOOL])

    run_deadline_timer(clock, hour=10, minute=15)

    assert list_alarm_types(watch) == ["schoolArrive"]


def test_watch_last_seen_at_school_yesterday_is_late_with_that_fix(owner, watch, clock):
    save_guard(owner, watch)
    report_route(watch, clock, [SCHOOL])
    fix_at = clock.now

    run_deadline_timer(clock, day=12, hour=10, minute=15)

    alarm = list_alarms(watch)[-1]
    assert (alarm.type, (alarm.lat, alarm.lon), alarm.fix_at) == ("schoolLate", SCHOOL, fix_at)


@pytest.mark.parametrize(
    "fields",
    [
        {"days": [2, 3]},
        {"enabled": False},
        {"skippedDate": "2027-01-11"},
        {"holidayStart": "2027-01-04", "holidayEnd": "2027-01-11"},
        {"holidayStart": "2027-01-11", "holidayEnd": "2027-01-15"},
    ],
)
def test_day_without_school_raises_no_late_alarm(owner, watch, clock, fields):
    save_guard(owner, watch, **fields)

    run_deadline_timer(clock, hour=10, minute=15)

    assert list_alarm_types(watch) == []


def test_skipping_today_does_not_skip_tomorrow(owner, watch, clock):
    save_guard(owner, watch, skippedDate="2027-01-11")

    run_deadline_timer(clock, day=12, hour=10, minute=15)

    assert list_alarm_types(watch) == ["schoolLate"]


def test_guard_created_after_the_start_is_first_due_on_the_next_day(owner, watch, clock):
    save_guard(owner, watch, start="08:55")

    for day in (11, 12):
        run_deadline_timer(clock, day=day, hour=9, minute=10)

    assert [alarm.ts.day for alarm in list_alarms(watch)] == [12]


def test_guard_enabled_after_the_start_raises_no_late_alarm(owner, watch, clock):
    save_guard(owner, watch, enabled=False)
    clock.advance(hours=2)
    save_guard(owner, watch)

    run_deadline_timer(clock, hour=11, minute=1)

    assert list_alarm_types(watch) == []


def test_unrelated_change_after_the_start_keeps_the_late_alarm(owner, watch, clock):
    save_guard(owner, watch)
    clock.advance(minutes=65)
    save_guard(owner, watch, holidayStart="2027-02-01", holidayEnd="2027-02-07")

    run_deadline_timer(clock, hour=10, minute=15)

    assert list_alarm_types(watch) == ["schoolLate"]


def test_time_zone_change_past_the_start_raises_no_late_alarm(owner, watch, clock):
    save_guard(owner, watch)
    owner.patch(f"/devices/{watch.id}", json={"timeZone": "Europe/Moscow"})

    run_deadline_timer(clock, hour=9, minute=1)

    assert list_alarm_types(watch) == []


def test_late_check_follows_daylight_saving_time(owner, clock):
    watch = create_device(owner, DeviceType.WATCH, time_zone="Europe/Berlin")
    save_guard(owner, watch, start="08:00")

    for day in (26, 29):
        for hour, minute in ((6, 14), (6, 15), (7, 14), (7, 15)):
            run_deadline_timer(clock, month=3, day=day, hour=hour, minute=minute)

    assert [f"{alarm.ts:%d %H:%M}" for alarm in list_alarms(watch)] == ["26 07:15", "29 06:15"]


@given(
    st.dates(date(2027, 1, 1), date(2028, 12, 31)),
    st.integers(4, 23),
    st.integers(0, 58),
    st.sampled_from(["Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland", "Asia/Kathmandu"]),
)
def test_deadline_is_15_minutes_after_the_local_start_on_any_day(day, hour, minute, time_zone):
    guard = SchoolGuard(
        enabled=True,
        days=[day.isoweekday()],
        start=f"{hour:02d}:{minute:02d}",
        monitored_since=datetime(2026, 1, 1, tzinfo=UTC),
    )
    start = datetime(day.year, day.month, day.day, hour, minute, tzinfo=ZoneInfo(time_zone)).astimezone(UTC)

    results = [find_overdue_date(guard, now=start + timedelta(seconds=s), time_zone=time_zone) for s in (899, 900)]

    assert results == [None, day]


@pytest.mark.parametrize(
    ("hour", "minute", "expected_count"), [(9, 49, 0), (9, 50, 1), (10, 14, 1), (12, 0, 0), (15, 0, 1), (15, 30, 0)]
)
def test_fix_is_requested_only_around_the_start_and_the_end(owner, watch, clock, hour, minute, expected_count):
    save_guard(owner, watch)

    run_deadline_timer(clock, hour=hour, minute=minute)

    assert count_fix_requests(watch) == expected_count


def test_fix_is_requested_every_3_minutes(owner, watch, clock):
    save_guard(owner, watch)

    for minute in range(7):
        run_deadline_timer(clock, hour=10, minute=minute)
        acknowledge_commands(watch)

    assert count_fix_requests(watch) == 3


def test_no_fix_is_requested_in_the_morning_after_the_arrival(owner, watch, clock):
    save_guard(owner, watch)
    report_route(watch, clock, [SCHOOL])

    run_deadline_timer(clock, hour=10, minute=0)

    assert count_fix_requests(watch) == 0

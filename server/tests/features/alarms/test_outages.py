from concurrent.futures import ThreadPoolExecutor

import pytest

from keepsight.features.alarms.tasks import raise_offline_alarms
from keepsight.jobs.timers import run_timer
from tests.support.alarms import list_feed, list_feed_types
from tests.support.hardware import report_telemetry


def check_outages_after(clock, **duration):
    clock.advance(**duration)
    run_timer(raise_offline_alarms)


@pytest.mark.parametrize(("silence_s", "expected"), [(1799, []), (1800, ["deviceOffline"])])
def test_offline_alarm_needs_30_min_of_silence(owner, vehicle, clock, silence_s, expected):
    check_outages_after(clock, seconds=silence_s)

    assert list_feed_types(owner) == expected


def test_frame_without_a_fix_restarts_the_timeout(owner, watch, clock):
    clock.advance(minutes=20)
    report_telemetry(watch, battery=80)

    check_outages_after(clock, minutes=20)

    assert list_feed_types(owner) == []


def test_long_outage_raises_one_alarm(owner, vehicle, clock):
    check_outages_after(clock, minutes=30)
    check_outages_after(clock, hours=5)

    assert list_feed_types(owner) == ["deviceOffline"]


def test_each_outage_raises_an_alarm_with_its_start(owner, vehicle, clock):
    check_outages_after(clock, minutes=30)
    clock.advance(minutes=5)
    report_telemetry(vehicle, battery=80)

    check_outages_after(clock, minutes=30)

    assert [alarm["lastSeenAt"] for alarm in list_feed(owner)] == ["2027-01-11T09:35:00Z", "2027-01-11T09:00:00Z"]


def test_concurrent_checks_raise_one_alarm(owner, vehicle, clock):
    clock.advance(minutes=30)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(run_timer, [raise_offline_alarms] * 6))

    assert list_feed_types(owner) == ["deviceOffline"]

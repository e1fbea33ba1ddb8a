import pytest

from keepsight.features.purges.tasks import clear_expired_alarm_positions
from keepsight.jobs.timers import run_timer
from tests.support.alarms import create_alarm, list_feed
from tests.support.factories import create_account
from tests.support.hardware import HOME, create_fix, report_telemetry


@pytest.mark.parametrize(("day_count", "expected_lat"), [(180, 50), (181, None)])
def test_alarm_keeps_its_position_for_180_days(client, vehicle, clock, day_count, expected_lat):
    report_telemetry(vehicle, fix=create_fix(HOME))
    create_alarm(vehicle)
    clock.advance(days=day_count)

    run_timer(clear_expired_alarm_positions)

    signed_in_again = create_account(client, "owner@example.com")
    assert [alarm["lat"] for alarm in list_feed(signed_in_again)] == [expected_lat]

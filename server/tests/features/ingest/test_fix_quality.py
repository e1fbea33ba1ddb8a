from datetime import UTC, datetime, timedelta

import pytest

from keepsight.database import open_transaction
from keepsight.features.alarms.models import AlarmType
from keepsight.features.ingest.service import ingest_telemetry
from keepsight.features.ingest.telemetry import ReceivedTelemetry, Telemetry
from keepsight.metrics import DROPPED_FIXES
from tests.support.hardware import HOME, POINT_800_M_NORTH, create_fix, report_fixes, report_telemetry
from tests.support.positions import list_stored_positions


def get_device(account, device):
    return account.get(f"/devices/{device.id}").json()


def list_alarms(account):
    return account.get("/alarms").json()["items"]


def test_repeated_fix_is_stored_once(vehicle):
    report_fixes(vehicle, [create_fix(HOME)] * 3)
    report_fixes(vehicle, [create_fix(HOME)])

    assert len(list_stored_positions()) == 1


@pytest.mark.parametrize("point", [(0, 0), (91, 10), (50, -181)])
def test_unusable_coordinates_mean_no_gps_and_keep_the_last_position(owner, vehicle, clock, point):
    report_telemetry(vehicle, fix=create_fix(HOME), gps_fixed=True)
    clock.advance(hours=8)

    report_telemetry(vehicle, fix=create_fix(point), gps_fixed=True)

    device = get_device(owner, vehicle)
    assert (device["gpsFixed"], device["lastFixAt"], len(list_stored_positions())) == (False, "2027-01-11T09:00:00Z", 1)


def test_late_fixes_are_stored_without_moving_the_marker(owner, vehicle, clock):
    clock.advance(minutes=81)
    arrivals = [(POINT_800_M_NORTH, 20), (HOME, 1), (HOME, 2), (POINT_800_M_NORTH, 21), (HOME, 3)]

    report_fixes(vehicle, [create_fix(point, ts=clock.now.replace(minute=minute)) for point, minute in arrivals])

    history = [(position.ts.minute, position.is_late) for position in list_stored_positions()]
    assert history == [(1, True), (2, True), (3, True), (20, False), (21, False)]
    assert get_device(owner, vehicle)["lastFixAt"] == "2027-01-11T10:21:00Z"


@pytest.mark.parametrize(
    ("stamped", "expected"),
    [
        ("2007-05-28T09:00:00Z", "2027-01-11T09:00:00Z"),
        ("2027-01-11T09:01:00Z", "2027-01-11T09:01:00Z"),
        ("2027-01-11T09:01:01Z", "2027-01-11T09:00:00Z"),
        ("2026-07-15T09:00:00Z", "2026-07-15T09:00:00Z"),
    ],
    ids=["week rollover", "60 s ahead", "61 s ahead", "180 days old"],
)
def test_fix_is_stored_at_its_corrected_time(vehicle, stamped, expected):
    report_fixes(vehicle, [create_fix(HOME, ts=datetime.fromisoformat(stamped))])

    assert [position.ts for position in list_stored_positions()] == [datetime.fromisoformat(expected)]


def test_current_fix_supersedes_one_dated_2033(owner, vehicle, clock):
    future_fix = create_fix(POINT_800_M_NORTH, ts=datetime(2033, 1, 1, tzinfo=UTC))

    report_fixes(vehicle, [future_fix, create_fix(HOME, ts=clock.now - timedelta(seconds=2))])

    assert get_device(owner, vehicle)["lastPosition"]["lat"] == 50


def test_fix_older_than_retention_is_dropped_and_counted(vehicle, clock):
    counter = DROPPED_FIXES.labels(reason="older_than_retention")
    previous_count = counter.collect()[0].samples[0].value

    report_fixes(vehicle, [create_fix(HOME, ts=clock.now - timedelta(days=181))])

    assert (list_stored_positions(), counter.collect()[0].samples[0].value) == ([], previous_count + 1)


def test_repeated_fix_still_delivers_its_alarm_and_battery(owner, vehicle, clock):
    fix = create_fix(HOME)
    report_telemetry(vehicle, fix=fix, battery=90)
    clock.advance(hours=1)

    report_telemetry(vehicle, fix=fix, battery=10, alarm_types=(AlarmType.SOS,))

    assert "sos" in [alarm["type"] for alarm in list_alarms(owner)]
    assert (get_device(owner, vehicle)["battery"], len(list_stored_positions())) == (10, 1)


def test_alarm_without_any_position_has_null_coordinates(owner, watch):
    report_telemetry(watch, alarm_types=(AlarmType.SOS,))

    assert [(alarm["type"], alarm["lat"]) for alarm in list_alarms(owner)] == [("sos", None)]


@pytest.mark.parametrize(("delay_s", "alarm_count"), [(59, 1), (60, 2)])
def test_alarm_repeated_within_60_s_is_one_alarm(owner, vehicle, clock, delay_s, alarm_count):
    report_telemetry(vehicle, alarm_types=(AlarmType.SOS,))
    clock.advance(seconds=delay_s)

    report_telemetry(vehicle, alarm_types=(AlarmType.SOS,))

    assert len(list_alarms(owner)) == alarm_count


@pytest.mark.parametrize(("delay_min", "alarm_count"), [(59, 1), (60, 2)])
def test_low_battery_repeated_within_an_hour_is_one_alarm(owner, watch, clock, delay_min, alarm_count):
    report_telemetry(watch, alarm_types=(AlarmType.LOW_BATTERY,))
    clock.advance(minutes=delay_min)

    report_telemetry(watch, alarm_types=(AlarmType.LOW_BATTERY,))

    assert len(list_alarms(owner)) == alarm_count


@pytest.mark.parametrize(
    ("speed_kmh", "ignition_on", "status"), [(30, False, "moving"), (0, False, "ignitionOff"), (2, True, "stopped")]
)
def test_status_follows_speed_and_the_last_reported_ignition(vehicle, speed_kmh, ignition_on, status):
    report_telemetry(vehicle, ignition_on=ignition_on)

    report_fixes(vehicle, [create_fix(HOME, speed_kmh=speed_kmh)])

    assert [position.status for position in list_stored_positions()] == [status]


def test_frame_received_before_the_binding_is_not_stored(vehicle, clock):
    report = ReceivedTelemetry(vehicle.unit_id, clock.now - timedelta(seconds=1), Telemetry(create_fix(HOME)))

    with open_transaction() as session:
        ingest_telemetry(session, [report])

    assert list_stored_positions() == []


def test_alarm_without_a_fix_takes_an_earlier_fix_of_the_same_batch(owner, watch, clock):
    frames = [Telemetry(create_fix(HOME)), Telemetry(alarm_types=(AlarmType.SOS,))]

    with open_transaction() as session:
        ingest_telemetry(session, [ReceivedTelemetry(watch.unit_id, clock.now, telemetry) for telemetry in frames])

    assert [alarm["lat"] for alarm in list_alarms(owner)] == [50]

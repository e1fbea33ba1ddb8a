from datetime import UTC, date, datetime, timedelta

import pytest

from keepsight.database import open_transaction
from keepsight.features.alarms.models import AlarmType
from keepsight.features.devices.models import DeviceType
from keepsight.features.reports.models import DailyStat
from tests.support.factories import add_viewer, create_device
from tests.support.hardware import report_fixes, report_telemetry
from tests.support.routes import create_trip_fixes

SUNDAY_MORNING = datetime(2027, 1, 10, 7, 0, tzinfo=UTC)
SATURDAY_NIGHT = datetime(2027, 1, 9, 23, 56, tzinfo=UTC)


def get_report(account, device, report_range, day):
    return account.get(f"/devices/{device.id}/reports", params={"range": report_range, "date": day})


def list_values(account, device, field, report_range="week", day="2027-01-10"):
    return [stat[field] for stat in get_report(account, device, report_range, day).json()["dailyStats"]]


def store_week(device, distances_km):
    values = {"drive_min": 30, "max_speed": 90, "alarm_count": 2, "min_battery": 55}
    with open_transaction() as session:
        for day, distance_km in enumerate(distances_km, start=4):
            session.add(DailyStat(device_id=device.id, date=date(2027, 1, day), distance_km=distance_km, **values))


def test_week_returns_the_stored_rows(owner, vehicle):
    """Acceptance check 12."""
    store_week(vehicle, [22, 31.5, 18, 44, 27, 36, 6])

    assert list_values(owner, vehicle, "distanceKm") == [22, 31.5, 18, 44, 27, 36, 6]


def test_fix_on_the_next_day_leaves_a_stored_row_as_it_is(owner, vehicle):
    store_week(vehicle, [22, 31.5, 18, 44, 27, 36, 6])
    report_fixes(vehicle, create_trip_fixes(datetime(2027, 1, 11, 0, 5, tzinfo=UTC), distance_km=3))

    assert get_report(owner, vehicle, "day", "2027-01-10").json()["dailyStats"] == [
        {
            "deviceId": str(vehicle.id),
            "date": "2027-01-10",
            "distanceKm": 6,
            "driveMin": 30,
            "maxSpeed": 90,
            "alarmCount": 2,
            "minBattery": 55,
            "tripCount": 0,
        }
    ]


@pytest.mark.parametrize(
    ("report_range", "day", "expected"),
    [
        ("day", "2027-01-06", ("2027-01-06", "2027-01-06", 1)),
        ("week", "2027-01-01", ("2026-12-28", "2027-01-03", 7)),
        ("month", "2028-02-15", ("2028-02-01", "2028-02-29", 29)),
    ],
)
def test_report_has_one_entry_per_calendar_day(owner, vehicle, report_range, day, expected):
    dates = list_values(owner, vehicle, "date", report_range, day)

    assert (dates[0], dates[-1], len(dates)) == expected


@pytest.mark.parametrize("device_type", DeviceType)
def test_day_has_the_statistics_of_its_trip(owner, device_type):
    device = create_device(owner, device_type)
    report_fixes(device, create_trip_fixes(SUNDAY_MORNING, distance_km=12))

    [stat] = get_report(owner, device, "day", "2027-01-10").json()["dailyStats"]

    assert (stat["distanceKm"], stat["driveMin"], stat["maxSpeed"], stat["tripCount"]) == (12, 12, 60, 1)


def test_hours_share_a_trip_that_spans_them(owner, vehicle):
    report_fixes(vehicle, create_trip_fixes(SUNDAY_MORNING + timedelta(minutes=55), distance_km=12))

    hours = get_report(owner, vehicle, "day", "2027-01-10").json()["hourlyStats"]

    assert [hour["distanceKm"] for hour in hours[6:10]] == [0, 5, 7, 0]


def test_report_includes_a_fix_stored_after_the_previous_report(owner, vehicle):
    fixes = create_trip_fixes(SUNDAY_MORNING, distance_km=12)
    report_fixes(vehicle, fixes[6:])
    get_report(owner, vehicle, "week", "2027-01-10")

    report_fixes(vehicle, fixes[:6])

    assert list_values(owner, vehicle, "distanceKm")[-1] == 12


@pytest.mark.parametrize("is_reversed", [False, True])
@pytest.mark.parametrize("viewed_days", [[], ["2027-01-09"], ["2027-01-10"]])
def test_trip_across_midnight_is_split_in_any_arrival_order(owner, vehicle, is_reversed, viewed_days):
    fixes = create_trip_fixes(SATURDAY_NIGHT + timedelta(seconds=30), distance_km=10)
    first_batch, second_batch = (fixes[4:], fixes[:4]) if is_reversed else (fixes[:4], fixes[4:])
    report_fixes(vehicle, first_batch)
    get_report(owner, vehicle, "week", "2027-01-10")
    report_fixes(vehicle, second_batch)
    for day in viewed_days:
        get_report(owner, vehicle, "day", day)

    assert list_values(owner, vehicle, "distanceKm")[-2:] == [3.5, 6.5]


def test_trip_is_counted_on_its_local_date(owner, clock):
    device = create_device(owner, DeviceType.VEHICLE, time_zone="America/Los_Angeles")
    clock.advance(days=1)
    report_fixes(device, create_trip_fixes(datetime(2027, 1, 12, 3, 30, tzinfo=UTC), distance_km=12))

    assert list_values(owner, device, "distanceKm", day="2027-01-11")[:2] == [12, 0]


def test_day_of_25_hours_counts_all_of_them(owner):
    device = create_device(owner, DeviceType.VEHICLE, time_zone="Europe/Berlin")
    midnight = datetime(2026, 10, 24, 22, 0, tzinfo=UTC)
    for hour in range(25):
        report_fixes(device, create_trip_fixes(midnight + timedelta(hours=hour), distance_km=1, start_km=hour))

    report = get_report(owner, device, "day", "2026-10-25").json()

    assert (report["dailyStats"][0]["distanceKm"], [hour["distanceKm"] for hour in report["hourlyStats"]]) == (
        25,
        [1] * 25,
    )


@pytest.mark.parametrize(("day", "hour_count"), [("2027-03-28", 23), ("2027-10-31", 25)])
def test_day_has_an_entry_for_each_of_its_hours(owner, day, hour_count):
    device = create_device(owner, DeviceType.VEHICLE, time_zone="Europe/Berlin")

    assert len(get_report(owner, device, "day", day).json()["hourlyStats"]) == hour_count


def test_report_includes_an_alarm_raised_after_the_previous_report(owner, vehicle):
    report_telemetry(vehicle, battery=80)
    get_report(owner, vehicle, "week", "2027-01-11")

    report_telemetry(vehicle, alarm_types=(AlarmType.SOS, AlarmType.VIBRATION))

    assert list_values(owner, vehicle, "alarmCount", day="2027-01-11") == [2, 0, 0, 0, 0, 0, 0]


def test_battery_level_is_carried_until_today(owner, vehicle, clock):
    for battery in (40, 90):
        report_telemetry(vehicle, battery=battery)
        clock.advance(hours=1)
    clock.advance(days=2)

    assert list_values(owner, vehicle, "minBattery", day="2027-01-11") == [40, 90, 90, None, None, None, None]


def test_level_at_midnight_counts_for_a_day_of_charging(owner, vehicle, clock):
    report_telemetry(vehicle, battery=20)
    clock.advance(days=1)
    report_telemetry(vehicle, battery=100)

    assert list_values(owner, vehicle, "minBattery", "day", "2027-01-12") == [20]


def test_time_zone_change_moves_a_trip_to_its_new_date(owner, vehicle):
    report_fixes(vehicle, create_trip_fixes(SATURDAY_NIGHT - timedelta(hours=1), distance_km=12))
    get_report(owner, vehicle, "week", "2027-01-10")

    owner.patch(f"/devices/{vehicle.id}", json={"timeZone": "Asia/Tokyo"})

    assert list_values(owner, vehicle, "distanceKm")[-2:] == [0, 12]


@pytest.mark.parametrize(
    ("report_range", "day"), [("year", "2027-01-10"), ("day", "10.1.2027"), ("week", "9999-12-31")]
)
def test_invalid_query_is_refused(owner, vehicle, report_range, day):
    assert get_report(owner, vehicle, report_range, day).status_code == 422


def test_non_member_gets_404(other_account, vehicle):
    assert get_report(other_account, vehicle, "week", "2027-01-10").status_code == 404


def test_viewer_reads_the_report(other_account, vehicle):
    add_viewer(vehicle, other_account)

    assert get_report(other_account, vehicle, "week", "2027-01-10").status_code == 200

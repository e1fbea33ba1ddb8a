from tests.support.hardware import HOME, report_route
from tests.support.monitoring import list_alarm_types, list_alarms


def report_speeds(device, clock, speeds_kmh, **fields):
    for speed_kmh in speeds_kmh:
        report_route(device, clock, [HOME], speed_kmh=speed_kmh, **fields)


def test_fix_above_the_limit_raises_an_alarm_with_the_speed(vehicle, clock):
    report_speeds(vehicle, clock, [100, 121])

    assert [(alarm.type, alarm.speed_kmh) for alarm in list_alarms(vehicle)] == [("overspeed", 121)]


def test_driving_at_the_limit_raises_no_alarm(vehicle, clock):
    report_speeds(vehicle, clock, [120, 120, 120])

    assert list_alarm_types(vehicle) == []


def test_inaccurate_fixes_raise_no_alarm(vehicle, clock):
    report_speeds(vehicle, clock, [150, 150], accuracy_m=800)

    assert list_alarm_types(vehicle) == []


def test_continuous_speeding_raises_one_alarm_per_10_minutes(vehicle, clock):
    report_speeds(vehicle, clock, [140] * 15, interval_s=60)

    assert [f"{alarm.ts:%H:%M}" for alarm in list_alarms(vehicle)] == ["09:01", "09:11"]


def test_limit_is_the_one_that_the_owner_set(owner, vehicle, clock):
    owner.patch(f"/devices/{vehicle.id}", json={"overspeedKmh": 30})

    report_speeds(vehicle, clock, [35])

    assert list_alarm_types(vehicle) == ["overspeed"]


def test_watch_on_a_train_raises_no_alarm(watch, clock):
    report_speeds(watch, clock, [200, 200])

    assert list_alarm_types(watch) == []

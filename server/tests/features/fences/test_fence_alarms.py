from datetime import UTC, datetime, timedelta

from keepsight.features.devices.models import DeviceType
from keepsight.features.positions.models import PositionSource
from tests.support.factories import create_device
from tests.support.hardware import HOME, POINT_800_M_NORTH, create_fix, report_fixes, report_route
from tests.support.monitoring import (
    count_fix_requests,
    create_fence,
    drop_check_jobs,
    list_alarm_types,
    list_alarms,
    patch_fence,
)

IN, OUT = HOME, POINT_800_M_NORTH
FRIDAY_NIGHT = {"days": [5], "start": "22:00", "end": "06:00"}


def test_two_outside_fixes_raise_one_exit_alarm(owner, vehicle, clock):
    """Acceptance check 4."""
    create_fence(owner, vehicle, onEnter=False)

    report_route(vehicle, clock, [OUT, OUT])

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_fix_dated_before_the_receipt_of_a_future_dated_one_is_checked(owner, vehicle, clock):
    create_fence(owner, vehicle)
    report_fixes(vehicle, [create_fix(OUT, ts=datetime(2033, 1, 1, tzinfo=UTC))])

    report_fixes(vehicle, [create_fix(OUT, ts=clock.now - timedelta(seconds=2))])

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_exit_alarm_is_pushed_to_the_owner(owner, vehicle, clock, outbox):
    """Acceptance check 4."""
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [OUT, OUT])

    assert [(user_id, alarm["type"]) for user_id, alarm in outbox.pushes] == [(owner.user.id, "fenceOut")]


def test_single_outside_fix_raises_no_alarm(owner, vehicle, clock):
    """Acceptance check 4."""
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [IN, OUT, IN, OUT])

    assert list_alarm_types(vehicle) == []


def test_staying_outside_raises_no_second_alarm(owner, vehicle, clock):
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [IN, OUT, OUT, OUT, OUT])

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_alarm_has_the_fence_name_and_the_confirming_fix(owner, vehicle, clock):
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [OUT, (50.008, 10.0)])

    [alarm] = list_alarms(vehicle)
    assert (alarm.place_name, alarm.lat, alarm.lon, alarm.ts) == ("Home", 50.008, 10.0, clock.now)


def test_return_raises_an_entry_alarm(owner, vehicle, clock):
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [OUT, OUT, IN, IN])

    assert list_alarm_types(vehicle) == ["fenceOut", "fenceIn"]


def test_exit_raises_no_alarm_when_its_switch_is_off(owner, vehicle, clock):
    create_fence(owner, vehicle, onExit=False)

    report_route(vehicle, clock, [OUT, OUT, IN, IN])

    assert list_alarm_types(vehicle) == ["fenceIn"]


def test_exit_from_an_inactive_fence_raises_no_alarm_after_activation(owner, vehicle, clock):
    fence = create_fence(owner, vehicle, active=False)
    report_route(vehicle, clock, [IN, OUT, OUT])

    patch_fence(owner, fence, active=True)
    report_route(vehicle, clock, [OUT, OUT])

    assert list_alarm_types(vehicle) == []


def test_polygon_exit_raises_an_alarm(owner, collar, clock):
    triangle = [(49.999, 9.999), (49.999, 10.001), (50.001, 10.0)]
    create_fence(owner, collar, shape="polygon", points=triangle, radiusM=None)

    report_route(collar, clock, [IN, IN, (50.0009, 10.0009), (50.0009, 10.0009)])

    assert list_alarm_types(collar) == ["fenceOut"]


def test_rectangle_across_the_antimeridian_raises_only_the_real_exit(owner, vehicle, clock):
    create_fence(owner, vehicle, shape="rect", points=[(-16.9, 179.9), (-16.7, -179.9)], radiusM=None)

    report_route(vehicle, clock, [(-16.8, 179.99)] * 2 + [(-16.8, -179.99)] * 2 + [(-16.8, -179.8)] * 2)

    assert [(alarm.type, alarm.lon) for alarm in list_alarms(vehicle)] == [("fenceOut", -179.8)]


def test_inaccurate_fixes_across_the_boundary_raise_no_alarm(owner, watch, clock):
    create_fence(owner, watch)

    report_route(watch, clock, [IN, IN])
    report_route(watch, clock, [OUT, OUT], source=PositionSource.WIFI, accuracy_m=1500)
    report_route(watch, clock, [IN])

    assert list_alarm_types(watch) == []


def test_inaccurate_fixes_clear_of_the_boundary_raise_an_alarm(owner, watch, clock):
    create_fence(owner, watch)

    report_route(watch, clock, [IN, IN, OUT, OUT], source=PositionSource.WIFI, accuracy_m=60)

    assert list_alarm_types(watch) == ["fenceOut"]


def test_late_fixes_do_not_change_the_state(owner, vehicle, clock):
    report_route(vehicle, clock, [OUT])
    create_fence(owner, vehicle)
    start = clock.now
    clock.advance(minutes=21)

    arrivals = [(20, OUT), (1, IN), (2, IN), (21, OUT)]
    report_fixes(vehicle, [create_fix(point, ts=start + timedelta(minutes=minute)) for minute, point in arrivals])

    assert list_alarm_types(vehicle) == []


def test_repeated_outside_fix_counts_once(owner, vehicle, clock):
    create_fence(owner, vehicle)
    report_route(vehicle, clock, [IN, OUT])

    report_route(vehicle, clock, [OUT, OUT], interval_s=0)

    assert list_alarm_types(vehicle) == []


def test_zero_coordinates_after_silence_raise_no_alarm(owner, vehicle, clock):
    create_fence(owner, vehicle)
    report_route(vehicle, clock, [IN])
    clock.advance(hours=8)

    report_route(vehicle, clock, [(0, 0), (0, 0), IN])

    assert list_alarm_types(vehicle) == []


def test_overnight_window_belongs_to_the_day_on_which_it_starts(owner, vehicle, clock):
    create_fence(owner, vehicle, onEnter=False, schedule=FRIDAY_NIGHT)

    for day in (15, 16):
        clock.move_to(datetime(2027, 1, day, 2, 0, tzinfo=UTC))
        report_route(vehicle, clock, [IN, IN, OUT, OUT])

    assert [f"{alarm.ts:%A}" for alarm in list_alarms(vehicle)] == ["Saturday"]


def test_schedule_uses_the_time_zone_of_the_device(owner, clock):
    vehicle = create_device(owner, DeviceType.VEHICLE, time_zone="Asia/Tokyo")
    create_fence(owner, vehicle, schedule={"days": [1], "start": "18:00", "end": "19:00"})

    report_route(vehicle, clock, [OUT, OUT])

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_exit_before_the_window_raises_no_alarm_when_it_opens(owner, vehicle, clock):
    create_fence(owner, vehicle, schedule={"days": [1], "start": "10:00", "end": "12:00"})
    report_route(vehicle, clock, [OUT, OUT])
    clock.advance(hours=1)

    report_route(vehicle, clock, [OUT, OUT])

    assert list_alarm_types(vehicle) == []


def test_new_distant_fences_raise_no_alarm(owner, vehicle, clock):
    report_route(vehicle, clock, [IN])
    for lat in (51, 52, 53):
        create_fence(owner, vehicle, points=[(lat, 10)])

    report_route(vehicle, clock, [IN, IN])

    assert list_alarm_types(vehicle) == []


def test_new_fence_ignores_an_inconclusive_latest_fix(owner, watch, clock):
    report_route(watch, clock, [IN])
    report_route(watch, clock, [OUT], source=PositionSource.LBS, accuracy_m=3500)
    create_fence(owner, watch)

    report_route(watch, clock, [IN, IN])

    assert list_alarm_types(watch) == []


def test_new_fence_is_not_applied_to_earlier_unchecked_fixes(owner, vehicle, clock):
    with drop_check_jobs():
        report_route(vehicle, clock, [OUT, OUT, IN, IN])
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [IN])

    assert list_alarm_types(vehicle) == []


def test_reshaped_fence_takes_its_state_silently(owner, vehicle, clock):
    fence = create_fence(owner, vehicle)
    report_route(vehicle, clock, [IN])

    patch_fence(owner, fence, points=[(51, 10)])
    report_route(vehicle, clock, [IN, IN])

    assert list_alarm_types(vehicle) == []


def test_unchecked_exit_from_the_old_shape_raises_its_alarm(owner, vehicle, clock):
    fence = create_fence(owner, vehicle)
    with drop_check_jobs():
        report_route(vehicle, clock, [OUT, OUT])

    patch_fence(owner, fence, radiusM=5000)

    assert list_alarm_types(vehicle) == ["fenceOut"]


def test_saving_the_same_shape_keeps_an_unconfirmed_exit(owner, vehicle, clock):
    fence = create_fence(owner, vehicle)
    report_route(vehicle, clock, [IN, OUT])

    patch_fence(owner, fence, name="Garage", shape="circle", points=[HOME], radiusM=500)
    report_route(vehicle, clock, [OUT])

    assert [alarm.place_name for alarm in list_alarms(vehicle)] == ["Garage"]


def test_first_outside_fix_requests_a_confirmation(owner, vehicle, clock):
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [IN, OUT])

    assert count_fix_requests(vehicle) == 1


def test_device_with_a_30_s_interval_gets_no_fix_request(owner, vehicle, clock):
    owner.post(f"/devices/{vehicle.id}/commands", json={"kind": "setInterval", "params": {"intervalS": 30}})
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [IN, OUT])

    assert count_fix_requests(vehicle) == 0

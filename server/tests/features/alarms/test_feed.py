import uuid
from datetime import timedelta

import pytest

from keepsight.features.alarms.models import AlarmType
from tests.support.alarms import create_alarm, list_feed, list_feed_types, remove_viewer
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import add_viewer
from tests.support.hardware import HOME, POINT_800_M_NORTH, create_fix, report_route, report_telemetry


def test_feed_merges_devices_newest_first(owner, vehicle, watch, clock):
    create_alarm(vehicle, AlarmType.VIBRATION, ts=clock.now - timedelta(minutes=3))
    create_alarm(vehicle, AlarmType.POWER_CUT, ts=clock.now - timedelta(minutes=1))
    create_alarm(watch, AlarmType.SCHOOL_ARRIVE, ts=clock.now - timedelta(minutes=2))

    assert list_feed_types(owner) == ["powerCut", "schoolArrive", "vibration"]


def test_alarm_has_its_device_position_and_place(owner, vehicle):
    report_telemetry(vehicle, fix=create_fix(HOME))
    alarm = create_alarm(vehicle, AlarmType.FENCE_OUT, place_name="Home", speed_kmh=42)

    assert owner.get(f"/alarms/{alarm.id}").json() == {
        "id": str(alarm.id),
        "deviceId": str(vehicle.id),
        "deviceName": "Test device",
        "deviceType": "vehicle",
        "type": "fenceOut",
        "ts": "2027-01-11T09:00:00Z",
        "lat": 50.0,
        "lon": 10.0,
        "fixAt": "2027-01-11T09:00:00Z",
        "fixFreshness": "current",
        "lastSeenAt": "2027-01-11T09:00:00Z",
        "placeName": "Home",
        "speedKmh": 42.0,
        "read": False,
    }


@pytest.mark.parametrize(("fix_age_s", "expected"), [(60, "current"), (61, "recent"), (300, "recent"), (301, "stale")])
def test_fix_freshness_follows_the_age_of_the_last_fix(owner, watch, clock, fix_age_s, expected):
    report_telemetry(watch, fix=create_fix(HOME))
    clock.advance(seconds=fix_age_s)

    report_telemetry(watch, alarm_types=(AlarmType.SOS,))

    assert list_feed(owner)[0]["fixFreshness"] == expected


def test_sos_is_raised_without_any_fix(owner, watch):
    report_telemetry(watch, alarm_types=(AlarmType.SOS,))

    [alarm] = list_feed(owner)
    assert (alarm["type"], alarm["lat"], alarm["fixFreshness"]) == ("sos", None, "absent")


@pytest.mark.parametrize(("delay_s", "expected_count"), [(59, 1), (60, 2)])
def test_device_alarm_repeated_within_60_s_is_one_alarm(owner, watch, clock, delay_s, expected_count):
    report_telemetry(watch, alarm_types=(AlarmType.SOS,))
    clock.advance(seconds=delay_s)

    report_telemetry(watch, alarm_types=(AlarmType.SOS,))

    assert len(list_feed(owner)) == expected_count


def test_pages_return_alarms_with_equal_times_once_each(owner, vehicle, watch):
    expected_ids = {str(create_alarm(device).id) for device in [vehicle] * 35 + [watch] * 5}

    first_page = owner.get("/alarms").json()
    second_page = owner.get("/alarms", params={"cursor": first_page["nextCursor"]}).json()

    assert (len(first_page["items"]), len(second_page["items"]), second_page["nextCursor"]) == (30, 10, None)
    assert {alarm["id"] for alarm in first_page["items"] + second_page["items"]} == expected_ids


def test_new_alarm_does_not_shift_the_next_page(owner, vehicle, clock):
    oldest_alarm = create_alarm(vehicle)
    clock.advance(seconds=1)
    for _ in range(30):
        create_alarm(vehicle)
    cursor = owner.get("/alarms").json()["nextCursor"]
    clock.advance(seconds=1)

    create_alarm(vehicle)

    assert [alarm["id"] for alarm in list_feed(owner, cursor=cursor)] == [str(oldest_alarm.id)]


def test_device_filter_excludes_other_devices(owner, vehicle, watch):
    create_alarm(vehicle, AlarmType.VIBRATION)
    create_alarm(watch, AlarmType.SCHOOL_ARRIVE)

    assert list_feed_types(owner, deviceId=str(watch.id)) == ["schoolArrive"]


def test_type_filter_excludes_other_types(owner, vehicle):
    create_alarm(vehicle, AlarmType.VIBRATION)
    create_alarm(vehicle, AlarmType.POWER_CUT)

    assert list_feed_types(owner, type="powerCut") == ["powerCut"]


@pytest.mark.parametrize("params", [{"cursor": "abc"}, {"cursor": "WzFd"}, {"cursor": "é"}, {"type": "fire"}])
def test_invalid_query_is_refused(owner, params):
    assert owner.get("/alarms", params=params).status_code == 422


def test_feed_of_a_non_member_is_empty(vehicle, other_account):
    create_alarm(vehicle)

    assert list_feed(other_account) == []


def test_device_filter_of_a_non_member_is_not_found(vehicle, other_account):
    assert other_account.get("/alarms", params={"deviceId": str(vehicle.id)}).status_code == 404


def test_absent_alarm_is_not_found(owner):
    assert owner.get(f"/alarms/{uuid.uuid4()}").status_code == 404


def test_removed_viewer_cannot_read_an_alarm(vehicle, other_account):
    add_viewer(vehicle, other_account)
    alarm = create_alarm(vehicle)

    remove_viewer(vehicle, other_account)

    assert other_account.get(f"/alarms/{alarm.id}").status_code == 404


def test_viewer_gets_the_alarm_event(vehicle, other_account):
    add_viewer(vehicle, other_account)

    with open_event_stream(other_account) as socket:
        create_alarm(vehicle)
        event = receive_event(socket, "alarm")

    assert [event["payload"]] == list_feed(other_account)


@pytest.mark.parametrize(("route", "expected"), [([HOME] * 2, "Home"), ([POINT_800_M_NORTH] * 2, None)])
def test_device_alarm_is_named_after_the_fence_that_the_device_is_in(owner, vehicle, clock, route, expected):
    report_telemetry(vehicle, fix=create_fix(HOME))
    fence = {"name": "Home", "shape": "circle", "points": [HOME], "radiusM": 500, "onEnter": True, "onExit": True}
    owner.post(f"/devices/{vehicle.id}/fences", json=fence)
    report_route(vehicle, clock, route)

    report_telemetry(vehicle, alarm_types=(AlarmType.VIBRATION,))

    assert list_feed(owner, type="vibration")[0]["placeName"] == expected

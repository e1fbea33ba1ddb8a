from datetime import UTC, datetime, timedelta
from xml.etree import ElementTree

import pytest

from keepsight.features.devices.models import DeviceType
from tests.support.factories import add_viewer, create_device
from tests.support.hardware import HOME, create_fix, report_fixes
from tests.support.routes import create_trip_fixes, get_point_north

MORNING = datetime(2027, 1, 10, 7, 0, tzinfo=UTC)
DAY = {"from": "2027-01-10T00:00:00Z", "to": "2027-01-11T00:00:00Z"}
GPX = {"": "http://www.topografix.com/GPX/1/1"}


def get_timeline(account, device, period=DAY):
    return account.get(f"/devices/{device.id}/timeline", params=period)


def get_gpx(account, device):
    return ElementTree.fromstring(account.get(f"/devices/{device.id}/gpx", params=DAY).content)


def report_commute(device):
    """Drive 5 km, stop for 25 min, and drive 2 km."""
    second_trip = create_trip_fixes(MORNING + timedelta(minutes=30), distance_km=2, start_km=5)
    report_fixes(device, [*create_trip_fixes(MORNING, distance_km=5), *second_trip])


def create_fence(account, device, name, center, radius_m):
    fence = {"name": name, "shape": "circle", "points": [center], "radiusM": radius_m, "onEnter": True, "onExit": True}
    account.post(f"/devices/{device.id}/fences", json=fence).raise_for_status()


def test_day_without_positions_is_empty(owner, vehicle):
    """Acceptance check 7."""
    assert get_timeline(owner, vehicle).json() == {
        "distanceKm": 0,
        "movingS": 0,
        "entries": [],
        "route": {"timesS": [], "latsE6": [], "lonsE6": [], "speedsKmh": []},
    }


@pytest.mark.parametrize("device_type", DeviceType)
def test_timeline_lists_trips_and_stops(owner, device_type):
    device = create_device(owner, device_type)
    report_commute(device)

    entries = get_timeline(owner, device).json()["entries"]

    assert [(entry["kind"], entry["start"], entry["distanceKm"]) for entry in entries] == [
        ("trip", "2027-01-10T07:00:00Z", 5),
        ("stop", "2027-01-10T07:05:00Z", 0),
        ("trip", "2027-01-10T07:30:00Z", 2),
    ]


def test_route_is_sorted_by_time(owner, vehicle):
    report_fixes(vehicle, reversed(create_trip_fixes(MORNING, distance_km=1)))

    assert get_timeline(owner, vehicle).json()["route"] == {
        "timesS": [1799564400, 1799564460],
        "latsE6": [50_000_000, 50_008_993],
        "lonsE6": [10_000_000, 10_000_000],
        "speedsKmh": [60, 60],
    }


def test_entries_are_named_by_the_smallest_fence(owner, vehicle):
    create_fence(owner, vehicle, "Town", HOME, 2000)
    create_fence(owner, vehicle, "Home", HOME, 200)
    create_fence(owner, vehicle, "Work", get_point_north(5000), 200)
    report_commute(vehicle)

    entries = get_timeline(owner, vehicle).json()["entries"]

    names = [(entry["startPlaceName"], entry["endPlaceName"]) for entry in entries]
    assert names == [("Home", "Work"), ("Work", "Work"), ("Work", None)]


def test_period_cuts_a_trip(owner, vehicle):
    report_commute(vehicle)

    timeline = get_timeline(owner, vehicle, {"from": "2027-01-10T08:00:30+01:00", "to": "2027-01-10T08:02:00+01:00"})

    assert timeline.json()["distanceKm"] == 1.5


def test_silence_and_null_island_add_no_distance(owner, vehicle):
    evening = MORNING + timedelta(hours=8)
    points = [(0, 0), (0, 0), HOME]
    later_fixes = [create_fix(point, ts=evening + timedelta(minutes=index)) for index, point in enumerate(points)]
    report_fixes(vehicle, [create_fix(HOME, ts=MORNING), *later_fixes])

    timeline = get_timeline(owner, vehicle).json()

    assert (timeline["distanceKm"], [entry["kind"] for entry in timeline["entries"]]) == (0, ["stop"])


@pytest.mark.parametrize("path", ["timeline", "gpx"])
@pytest.mark.parametrize(
    "period",
    [
        {"from": "2027-01-10T00:00:00Z", "to": "2027-01-11T00:00:01Z"},
        {"from": "2027-01-10T01:00:00Z", "to": "2027-01-10T00:00:00Z"},
        {"from": "2027-01-10T00:00:00", "to": "2027-01-10T01:00:00"},
        {"from": "0001-01-01T00:00:00Z", "to": "0001-01-01T01:00:00Z"},
    ],
)
def test_invalid_period_is_refused(owner, vehicle, path, period):
    assert owner.get(f"/devices/{vehicle.id}/{path}", params=period).status_code == 422


@pytest.mark.parametrize("path", ["timeline", "gpx"])
def test_non_member_gets_404(other_account, vehicle, path):
    assert other_account.get(f"/devices/{vehicle.id}/{path}", params=DAY).status_code == 404


def test_viewer_reads_the_timeline(other_account, vehicle):
    add_viewer(vehicle, other_account)
    report_commute(vehicle)

    assert get_timeline(other_account, vehicle).json()["distanceKm"] == 7


def test_gpx_has_a_segment_per_trip(owner, vehicle):
    report_commute(vehicle)

    assert [len(segment) for segment in get_gpx(owner, vehicle).findall("trk/trkseg", GPX)] == [6, 3]


def test_gpx_has_a_waypoint_per_stop(owner, vehicle):
    report_commute(vehicle)

    [waypoint] = get_gpx(owner, vehicle).findall("wpt", GPX)

    assert waypoint.attrib == {"lat": "50.044966", "lon": "10.000000"}
    assert [child.text for child in waypoint] == ["2027-01-10T07:05:00Z", "Stop 1"]


@pytest.mark.parametrize("name", ["<b>Rex</b>", "=1+1", "Мила & 🐕 ]]>"])
def test_gpx_holds_the_device_name_as_plain_text(owner, name):
    device = create_device(owner, DeviceType.PET, name=name)

    assert get_gpx(owner, device).findtext("trk/name", namespaces=GPX) == name

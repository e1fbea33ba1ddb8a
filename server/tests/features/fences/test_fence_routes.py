from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import add_viewer
from tests.support.hardware import HOME, POINT_800_M_NORTH, report_route
from tests.support.monitoring import create_fence, patch_fence, post_fence

BOW_TIE = [(50, 10), (50.01, 10.01), (50.01, 10), (50, 10.01)]


def list_fences(account, device):
    return account.get(f"/devices/{device.id}/fences").json()


def test_fences_are_listed_in_order_of_creation(owner, vehicle):
    for name in ("Work", "Дача 🌲", "Garage"):
        create_fence(owner, vehicle, name=name)

    assert [fence["name"] for fence in list_fences(owner, vehicle)] == ["Work", "Дача 🌲", "Garage"]


@pytest.mark.parametrize(("route", "expected"), [([], None), ([HOME], True), ([POINT_800_M_NORTH], False)])
def test_fence_tells_whether_the_device_is_inside(owner, vehicle, clock, route, expected):
    report_route(vehicle, clock, route)

    assert create_fence(owner, vehicle)["isInside"] is expected


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"radiusM": 99}, "radiusM"),
        ({"radiusM": 5001}, "radiusM"),
        ({"radiusM": None}, "radiusM"),
        ({"points": []}, "points"),
        ({"points": [(91, 10)]}, "points.0.0"),
        ({"name": " "}, "name"),
        ({"shape": "rect", "points": BOW_TIE[:2]}, "radiusM"),
        ({"shape": "rect", "points": BOW_TIE[:3], "radiusM": None}, "points"),
        ({"shape": "polygon", "points": BOW_TIE[:2], "radiusM": None}, "points"),
        ({"shape": "polygon", "points": [HOME] * 21, "radiusM": None}, "points"),
        ({"shape": "polygon", "points": [(0, 0), (10, 100), (10, -100)], "radiusM": None}, "points"),
        ({"schedule": {"days": [], "start": "08:00", "end": "09:00"}}, "schedule.days"),
        ({"schedule": {"days": [1], "start": "24:00", "end": "09:00"}}, "schedule.start"),
    ],
)
def test_invalid_fence_is_refused_with_its_field(owner, vehicle, fields, invalid_field):
    response = post_fence(owner, vehicle, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [invalid_field])


def test_self_intersecting_polygon_is_refused(owner, vehicle):
    response = post_fence(owner, vehicle, shape="polygon", points=BOW_TIE, radiusM=None)

    assert (response.status_code, response.json()["code"]) == (422, "fence_self_intersecting")


def test_rectangle_without_area_is_refused(owner, vehicle):
    response = post_fence(owner, vehicle, shape="rect", points=[(50, 10), (50, 10.01)], radiusM=None)

    assert (response.status_code, response.json()["code"]) == (422, "fence_too_small")


def test_concurrent_requests_stop_at_50_fences(owner, vehicle):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: post_fence(owner, vehicle), range(53)))

    assert [response.json()["code"] for response in responses if response.status_code != 201] == ["fence_limit"] * 3


def test_update_keeps_the_absent_fields(owner, vehicle):
    fence = create_fence(owner, vehicle, schedule={"days": [1], "start": "08:00", "end": "09:00"})

    assert patch_fence(owner, fence, active=False).json() == fence | {"active": False}


def test_null_clears_the_schedule(owner, vehicle):
    fence = create_fence(owner, vehicle, schedule={"days": [1], "start": "08:00", "end": "09:00"})

    assert patch_fence(owner, fence, schedule=None).json()["schedule"] is None


def test_circle_can_become_a_rectangle(owner, vehicle):
    fence = create_fence(owner, vehicle)

    patch_fence(owner, fence, shape="rect", points=BOW_TIE[:2], radiusM=None)

    assert [(fence["shape"], fence["radiusM"]) for fence in list_fences(owner, vehicle)] == [("rect", None)]


def test_refused_update_changes_nothing(owner, vehicle):
    fence = create_fence(owner, vehicle)

    patch_fence(owner, fence, name="Renamed", shape="polygon", points=BOW_TIE, radiusM=None)

    assert list_fences(owner, vehicle) == [fence]


def test_deleted_fence_is_not_listed(owner, vehicle):
    fence = create_fence(owner, vehicle)

    owner.delete(f"/devices/{vehicle.id}/fences/{fence['id']}")

    assert list_fences(owner, vehicle) == []


def test_fence_is_not_found_through_another_device(owner, vehicle, watch):
    fence = create_fence(owner, vehicle)

    assert owner.delete(f"/devices/{watch.id}/fences/{fence['id']}").status_code == 404


def test_viewer_reads_fences(owner, other_account, vehicle):
    fence = create_fence(owner, vehicle)
    add_viewer(vehicle, other_account)

    assert list_fences(other_account, vehicle) == [fence]


def test_viewer_cannot_change_fences(owner, other_account, vehicle):
    fence = create_fence(owner, vehicle)
    add_viewer(vehicle, other_account)

    responses = [
        post_fence(other_account, vehicle),
        patch_fence(other_account, fence, active=False),
        other_account.delete(f"/devices/{vehicle.id}/fences/{fence['id']}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_non_member_gets_404(other_account, vehicle):
    assert other_account.get(f"/devices/{vehicle.id}/fences").status_code == 404

import pytest

from keepsight.features.devices.models import DeviceType
from keepsight.features.friends import nearby
from keepsight.features.friends.grid import snap_to_cell
from tests.support.factories import add_viewer, create_device
from tests.support.friends import (
    create_discoverable_pet,
    create_neighbor,
    list_nearby_names,
    list_nearby_pets,
    move_pet,
    set_discoverable,
)
from tests.support.hardware import HOME, create_fix, report_telemetry
from tests.support.routes import get_point_north


def get_cell_corners(point):
    """Return the south-west and the north-east corner of the cell of `point`, about 1 m inside it."""
    bounds = snap_to_cell(*point).bounds
    return (bounds["south"] + 1e-5, bounds["west"] + 1e-5), (bounds["north"] - 1e-5, bounds["east"] - 1e-5)


def test_nearby_pet_has_only_public_fields(owner, pixel, biscuit):
    assert list_nearby_pets(owner, pixel) == [
        {"deviceId": str(biscuit.id), "petName": "Biscuit", "species": "", "photoUrl": None, "distanceKm": 1.0}
    ]


def test_pet_is_not_listed_by_default(owner, other_account, pixel):
    """Acceptance check 11."""
    move_pet(create_device(other_account, DeviceType.PET), HOME)

    assert list_nearby_pets(owner, pixel) == []


def test_opt_out_takes_effect_at_once(owner, other_account, pixel, biscuit):
    """Acceptance check 11."""
    set_discoverable(other_account, False)

    assert list_nearby_pets(owner, pixel) == []


def test_opt_in_takes_effect_at_once(owner, other_account, pixel):
    move_pet(create_device(other_account, DeviceType.PET, name="Biscuit"), HOME)

    set_discoverable(other_account, True)

    assert list_nearby_names(owner, pixel) == ["Biscuit"]


def test_caller_who_opted_out_sees_no_pets(owner, pixel, biscuit):
    set_discoverable(owner, False)

    assert list_nearby_pets(owner, pixel) == []


def test_own_pets_are_not_listed(owner, pixel):
    create_discoverable_pet(owner, "Second pet")

    assert list_nearby_pets(owner, pixel) == []


def test_watch_of_a_discoverable_owner_is_not_listed(owner, other_account, pixel, noah):
    set_discoverable(other_account, True)
    move_pet(noah, HOME)

    assert list_nearby_pets(owner, pixel) == []


@pytest.mark.parametrize(("distance_m", "expected_km"), [(0, [0.5]), (2000, [2.0]), (2500, [2.5]), (3600, [])])
def test_distance_follows_the_pet_up_to_3_km(owner, pixel, biscuit, clock, distance_m, expected_km):
    clock.advance(seconds=10)

    move_pet(biscuit, get_point_north(distance_m))

    assert [pet["distanceKm"] for pet in list_nearby_pets(owner, pixel)] == expected_km


@pytest.mark.parametrize(("age_h", "expected_names"), [(24, ["Biscuit"]), (25, [])])
def test_pet_without_a_fix_in_24_h_is_not_listed(owner, pixel, biscuit, clock, age_h, expected_names):
    clock.advance(hours=age_h)
    move_pet(pixel, HOME)

    assert list_nearby_names(owner, pixel) == expected_names


def test_caller_without_a_fix_in_24_h_sees_no_pets(owner, pixel, biscuit, clock):
    clock.advance(hours=25)
    move_pet(biscuit, HOME)

    assert list_nearby_pets(owner, pixel) == []


def test_pets_across_the_antimeridian_are_listed(owner, other_account):
    pet = create_discoverable_pet(owner, "Pixel", (-16.8, 179.99))
    create_discoverable_pet(other_account, "Biscuit", (-16.8, -179.99))

    assert list_nearby_names(owner, pet) == ["Biscuit"]


def test_list_keeps_the_nearest_pets_up_to_its_limit(client, owner, pixel, monkeypatch):
    monkeypatch.setattr(nearby, "MAX_NEARBY_PET_COUNT", 2)
    for name, distance_m in [("Alfie", 2500), ("Bella", 1500), ("Coco", 500)]:
        create_discoverable_pet(create_neighbor(client), name, get_point_north(distance_m))

    assert list_nearby_names(owner, pixel) == ["Coco", "Bella"]


def test_moving_the_own_collar_reveals_only_the_grid_cell(client, owner, pixel, clock):
    """Triangulation: two pets in opposite corners of one cell are indistinguishable from every probe position."""
    for name, corner in zip(["Alfie", "Bella"], get_cell_corners(HOME), strict=True):
        create_discoverable_pet(create_neighbor(client), name, corner)

    results = set()
    for north_m in range(-3600, 3601, 400):
        clock.advance(seconds=10)
        lat, lon = get_point_north(north_m)
        report_telemetry(pixel, fix=create_fix((lat, lon + 0.004)))
        pets = list_nearby_pets(owner, pixel)
        results.add((tuple(pet["petName"] for pet in pets), len({pet["distanceKm"] for pet in pets})))

    assert results == {((), 0), (("Alfie", "Bella"), 1)}


def test_moving_within_the_own_cell_does_not_change_the_list(owner, pixel, biscuit, clock):
    distances_km = []
    for corner in get_cell_corners(HOME):
        clock.advance(seconds=10)
        move_pet(pixel, corner)
        distances_km += [pet["distanceKm"] for pet in list_nearby_pets(owner, pixel)]

    assert distances_km == [1.0, 1.0]


def test_viewer_cannot_list_nearby_pets(other_account, pixel):
    add_viewer(pixel, other_account)

    assert other_account.get(f"/devices/{pixel.id}/nearby-pets").status_code == 403


def test_watch_has_no_nearby_list(owner, watch):
    assert owner.get(f"/devices/{watch.id}/nearby-pets").json()["code"] == "unsupported_feature"

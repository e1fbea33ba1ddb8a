from tests.support.events import open_event_stream, receive_event
from tests.support.hardware import HOME, POINT_800_M_NORTH, report_route
from tests.support.monitoring import create_fence, get_place, patch_fence

IN, OUT = HOME, POINT_800_M_NORTH


def test_device_without_a_fix_has_no_place(owner, collar):
    create_fence(owner, collar)

    assert get_place(owner, collar) is None


def test_first_fix_outside_does_not_make_the_fence_the_place(owner, collar, clock):
    create_fence(owner, collar)

    report_route(collar, clock, [OUT])

    assert get_place(owner, collar) is None


def test_first_fix_inside_makes_the_fence_the_place(owner, collar, clock):
    create_fence(owner, collar)

    report_route(collar, clock, [IN])

    assert get_place(owner, collar) == {"name": "Home", "enteredAt": None, "leftAt": None}


def test_new_fence_around_the_device_becomes_its_place(owner, collar, clock):
    report_route(collar, clock, [IN])

    create_fence(owner, collar, name="Garden")

    assert get_place(owner, collar) == {"name": "Garden", "enteredAt": None, "leftAt": None}


def test_place_has_the_time_of_the_exit(owner, vehicle, clock):
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [IN, OUT, OUT, OUT], interval_s=60)

    assert get_place(owner, vehicle) == {"name": "Home", "enteredAt": None, "leftAt": "2027-01-11T09:03:00Z"}


def test_place_has_the_time_of_the_entry(owner, vehicle, clock):
    create_fence(owner, vehicle)

    report_route(vehicle, clock, [OUT, OUT, IN, IN, IN], interval_s=60)

    assert get_place(owner, vehicle) == {"name": "Home", "enteredAt": "2027-01-11T09:04:00Z", "leftAt": None}


def test_smallest_of_nested_fences_is_the_place(owner, vehicle, clock):
    report_route(vehicle, clock, [IN])

    for name, radius_m in (("Town", 5000), ("Garage", 100), ("District", 1000)):
        create_fence(owner, vehicle, name=name, radiusM=radius_m)

    assert get_place(owner, vehicle)["name"] == "Garage"


def test_renaming_a_fence_renames_the_place(owner, vehicle, clock):
    report_route(vehicle, clock, [IN])

    patch_fence(owner, create_fence(owner, vehicle), name="Garage")

    assert get_place(owner, vehicle)["name"] == "Garage"


def test_deleting_a_fence_clears_the_place(owner, vehicle, clock):
    report_route(vehicle, clock, [IN])

    owner.delete(f"/devices/{vehicle.id}/fences/{create_fence(owner, vehicle)['id']}")

    assert get_place(owner, vehicle) is None


def test_change_of_place_is_published(owner, vehicle, clock):
    report_route(vehicle, clock, [IN])
    create_fence(owner, vehicle)

    with open_event_stream(owner) as socket:
        report_route(vehicle, clock, [OUT, OUT])
        event = receive_event(socket, "device")

    assert event["payload"]["place"]["leftAt"] == "2027-01-11T09:00:30Z"

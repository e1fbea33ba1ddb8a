import pytest
from sqlalchemy import select

from keepsight.database import open_transaction
from keepsight.features.commands.instructions import SetAllowedCallers
from keepsight.features.commands.models import Command
from tests.support.commands import advance_and_expire, post_concurrently, request_command
from tests.support.factories import add_viewer
from tests.support.hardware import acknowledge_commands, disconnect_device, reconnect_device


def build_entry(index):
    return {"label": f"Person {index}", "number": f"+4917000000{index:02d}"}


def add_entry(account, device, index):
    return account.post(f"/devices/{device.id}/numbers", json=build_entry(index))


def get_entry_url(entry):
    return f"/devices/{entry['deviceId']}/numbers/{entry['id']}"


@pytest.mark.parametrize(("device_fixture", "kind"), [("vehicle", "authorized"), ("watch", "contact")])
def test_entry_kind_follows_the_device_type(owner, request, device_fixture, kind):
    assert add_entry(owner, request.getfixturevalue(device_fixture), 1).json()["kind"] == kind


def test_collar_takes_no_numbers(owner, collar):
    assert add_entry(owner, collar, 1).json()["code"] == "unsupported_feature"


def test_eleventh_entry_is_refused(owner, vehicle):
    """Acceptance check 5."""
    for index in range(10):
        add_entry(owner, vehicle, index)

    response = add_entry(owner, vehicle, 10)

    assert (response.status_code, response.json()["code"]) == (409, "phone_entry_limit")


def test_limit_holds_under_concurrent_requests(owner, vehicle):
    bodies = [build_entry(index) for index in range(16)]

    assert post_concurrently(owner, f"/devices/{vehicle.id}/numbers", bodies) == [201] * 10 + [409] * 6


def test_concurrent_duplicates_create_one_entry(owner, vehicle):
    assert post_concurrently(owner, f"/devices/{vehicle.id}/numbers", [build_entry(1)] * 6) == [201] + [409] * 5


def test_edit_to_an_existing_number_is_refused(owner, vehicle):
    add_entry(owner, vehicle, 1)
    entry = add_entry(owner, vehicle, 2).json()

    assert owner.patch(get_entry_url(entry), json=build_entry(1)).json()["code"] == "phone_entry_duplicate"


def test_edit_may_keep_its_own_number(owner, vehicle):
    entry = add_entry(owner, vehicle, 1).json()

    assert owner.patch(get_entry_url(entry), json={**build_entry(1), "label": "Mum"}).json()["label"] == "Mum"


def test_number_must_be_e164(owner, vehicle):
    assert owner.post(f"/devices/{vehicle.id}/numbers", json={"label": "Mum", "number": "0170 1"}).status_code == 422


def test_viewer_reads_the_entries(owner, other_account, vehicle):
    add_viewer(vehicle, other_account)
    entry = add_entry(owner, vehicle, 1).json()

    assert other_account.get(f"/devices/{vehicle.id}/numbers").json() == [entry]


def test_viewer_cannot_edit(owner, other_account, vehicle):
    add_viewer(vehicle, other_account)
    entry = add_entry(owner, vehicle, 1).json()

    assert add_entry(other_account, vehicle, 2).status_code == 403
    assert other_account.patch(get_entry_url(entry), json={"label": "Mum"}).status_code == 403
    assert other_account.delete(get_entry_url(entry)).status_code == 403


def test_entry_of_another_device_is_not_found(owner, vehicle, watch):
    entry = add_entry(owner, vehicle, 1).json()

    assert owner.delete(f"/devices/{watch.id}/numbers/{entry['id']}").status_code == 404


def test_several_changes_are_sent_as_one_current_list(owner, vehicle):
    entries = [add_entry(owner, vehicle, index).json() for index in (1, 2, 3)]
    owner.delete(get_entry_url(entries[1]))
    owner.patch(get_entry_url(entries[0]), json=build_entry(4))

    assert acknowledge_commands(vehicle) == [SetAllowedCallers(("+491700000004", "+491700000003"))]


def test_list_reaches_a_tracker_that_was_offline_for_a_day(owner, vehicle, clock):
    disconnect_device(vehicle)
    add_entry(owner, vehicle, 1)
    advance_and_expire(clock, days=1)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == [SetAllowedCallers(("+491700000001",))]


def test_owner_can_send_the_list_again(owner, vehicle):
    add_entry(owner, vehicle, 1)
    acknowledge_commands(vehicle)

    request_command(owner, vehicle, "syncNumbers")

    assert acknowledge_commands(vehicle) == [SetAllowedCallers(("+491700000001",))]


def test_command_params_hold_no_number(owner, vehicle):
    add_entry(owner, vehicle, 1)
    acknowledge_commands(vehicle)

    with open_transaction() as session:
        assert session.scalars(select(Command.params)).all() == [{}]

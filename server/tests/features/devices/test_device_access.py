import pytest

from tests.support.factories import add_viewer


def test_new_account_has_no_devices(other_account, vehicle):
    """Acceptance check 1."""
    assert other_account.get("/devices").json() == []


def test_rename_keeps_any_script(owner, vehicle):
    owner.patch(f"/devices/{vehicle.id}", json={"name": " Ёжик 🚗 "})

    assert [device["name"] for device in owner.get("/devices").json()] == ["Ёжик 🚗"]


@pytest.mark.parametrize("name", [" ", "x" * 61, "a\0b"])
def test_invalid_name_is_refused(owner, vehicle, name):
    assert owner.patch(f"/devices/{vehicle.id}", json={"name": name}).status_code == 422


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_non_member_gets_404(other_account, vehicle, method):
    assert other_account.request(method, f"/devices/{vehicle.id}", json={}).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_viewer_gets_403_on_owner_actions(other_account, vehicle, method):
    add_viewer(vehicle, other_account)

    assert other_account.request(method, f"/devices/{vehicle.id}", json={}).status_code == 403


@pytest.mark.parametrize(("device_fixture", "sim_number"), [("vehicle", "••••••••••5678"), ("watch", "+4915112345678")])
def test_viewer_sees_masked_numbers_except_the_sim_of_a_watch(request, other_account, device_fixture, sim_number):
    device = request.getfixturevalue(device_fixture)
    add_viewer(device, other_account)

    (seen,) = other_account.get("/devices").json()

    assert (seen["imei"], seen["simNumber"]) == ("•" * 11 + device.imei[-4:], sim_number)

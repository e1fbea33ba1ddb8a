import pytest

from keepsight.features.commands.instructions import Reset
from keepsight.features.devices import binding
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import WireProtocol
from tests.support.factories import create_imei
from tests.support.hardware import (
    HOME,
    acknowledge_commands,
    connect_unit,
    create_fix,
    disconnect_device,
    report_telemetry,
)
from tests.support.positions import list_stored_positions

IMEI = "353413532150362"


def bind(account, **fields):
    body = {"imei": IMEI, "type": "vehicle", "name": "Car", "simNumber": "+4915112345678", "timeZone": "Europe/Berlin"}
    return account.post("/devices", json=body | fields)


def test_connected_unit_is_bound_to_its_owner(owner):
    connect_unit(WireProtocol.GT06, IMEI)

    response = bind(owner)

    assert (response.status_code, response.json()["role"]) == (201, "owner")


def test_wrong_check_digit_creates_no_device(owner):
    """Acceptance check 2."""
    response = bind(owner, imei="353413532150363")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["imei"])
    assert owner.get("/devices").json() == []


def test_unbind_leaves_a_reset_for_the_unit(owner, vehicle):
    owner.delete(f"/devices/{vehicle.id}")

    assert acknowledge_commands(vehicle) == [Reset(DeviceType.VEHICLE)]


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("typed_imei", ["35-341353-215036-2", " 35 341353 215036 2 ", "IMEI:353413532150362"])
def test_typed_imei_is_normalized(owner, typed_imei):
    connect_unit(WireProtocol.GT06, IMEI)

    assert bind(owner, imei=typed_imei).json()["imei"] == IMEI


def test_unit_that_never_connected_is_not_found(owner):
    assert get_error(bind(owner)) == (404, "device_not_found")


def test_disconnected_unit_is_refused(owner, vehicle):
    owner.delete(f"/devices/{vehicle.id}")
    disconnect_device(vehicle)

    assert get_error(bind(owner, imei=vehicle.imei)) == (409, "device_offline")


def test_bound_unit_is_refused(other_account, vehicle):
    assert get_error(bind(other_account, imei=vehicle.imei)) == (409, "device_already_bound")


@pytest.mark.parametrize(("protocol", "device_type"), [(WireProtocol.GT06, "watch"), (WireProtocol.WATCH, "vehicle")])
def test_type_that_the_protocol_cannot_serve_is_refused(owner, protocol, device_type):
    connect_unit(protocol, IMEI)

    assert get_error(bind(owner, type=device_type)) == (409, "device_type_mismatch")


def test_short_id_does_not_match_a_unit_that_reported_another_imei(owner, watch):
    owner.delete(f"/devices/{watch.id}")
    report_telemetry(watch, imei=IMEI)

    assert get_error(bind(owner, imei=watch.imei, type="watch")) == (404, "device_not_found")


def test_device_limit_is_enforced(owner, vehicle, monkeypatch):
    monkeypatch.setattr(binding, "MAX_DEVICE_COUNT", 1)

    assert get_error(bind(owner)) == (409, "device_limit")


@pytest.mark.parametrize(("imei_count", "delay_min", "status_code"), [(10, 59, 429), (10, 60, 201), (1, 0, 201)])
def test_failures_on_ten_different_imeis_lock_binding_for_an_hour(owner, clock, imei_count, delay_min, status_code):
    for imei in [create_imei() for _ in range(imei_count)] * (10 // imei_count):
        bind(owner, imei=imei)
    clock.advance(minutes=delay_min)
    connect_unit(WireProtocol.GT06, IMEI)

    assert bind(owner).status_code == status_code


def test_new_owner_gets_no_history(owner, other_account, vehicle):
    report_telemetry(vehicle, fix=create_fix(HOME), battery=50)
    owner.delete(f"/devices/{vehicle.id}")

    device = bind(other_account, imei=vehicle.imei).json()

    assert (device["lastPosition"], device["battery"], owner.get("/devices").json()) == (None, None, [])


def test_unbind_purges_the_positions(owner, vehicle):
    report_telemetry(vehicle, fix=create_fix(HOME))

    owner.delete(f"/devices/{vehicle.id}")

    assert list_stored_positions() == []

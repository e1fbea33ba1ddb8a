from keepsight.features.commands.instructions import Reset
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import WireProtocol
from tests.support.hardware import acknowledge_commands, connect_unit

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

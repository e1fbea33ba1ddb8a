"""What remains after an account is deleted or a device is unbound."""

import re

import pytest
from sqlalchemy import Text, cast, func, select

from keepsight.database import Base, open_transaction
from keepsight.features.devices.models import DeviceType
from keepsight.features.listen.service import start_stream
from tests.support.access_rules import RULES
from tests.support.events import open_event_stream
from tests.support.factories import add_viewer, create_account, create_device
from tests.support.hardware import acknowledge_commands
from tests.support.household import build_audio_part, build_message_fields, create_household, parse_success
from tests.support.messages import list_media_files
from tests.support.pets import declare_extensions
from tests.support.sharing import add_address, create_invite, request_access

OWNER_PHONE = "+4917011111111"
TEXT_TO_NEIGHBORS = "A text in the chat of the neighbors"
UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
TABLES_WITHOUT_PERSONAL_DATA = {"gateways", "hardware_units", "pending_purges"}


@pytest.fixture
def neighbors(client):
    return create_household(client, "novak")


@pytest.fixture
def household(client, neighbors, outbox):
    """Its owner also has data on the devices of `neighbors`."""
    household = create_household(client, "weber")
    owner = household.owner
    parse_success(add_address(owner, outbox, OWNER_PHONE))
    owner.post("/auth/code", json={"emailOrPhone": owner.user.email})
    with open_transaction() as session:
        start_stream(session, device_id=household.devices[DeviceType.PET].id, token=owner.token)

    watch = neighbors.devices[DeviceType.WATCH]
    add_viewer(watch, owner)
    for parts in (build_audio_part(), {"body": (None, TEXT_TO_NEIGHBORS)}):
        url = f"/threads/{neighbors.child_ids['thread_id']}/messages"
        parse_success(owner.post(url, files=build_message_fields(**parts)))
    parse_success(owner.post(f"/devices/{watch.id}/commands", json={"kind": "locate"}))
    acknowledge_commands(watch)
    parse_success(create_invite(neighbors.owner, neighbors.devices[DeviceType.VEHICLE], OWNER_PHONE))
    request_access(owner, neighbors.devices[DeviceType.PET].imei)
    return household


@pytest.fixture
def markers(household):
    return [*household.markers, OWNER_PHONE, TEXT_TO_NEIGHBORS]


def list_matching_tables(markers):
    """Return the names of the tables in which any column of any row contains one of `markers`."""
    with open_transaction() as session:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            for row in session.scalars(select(cast(func.to_jsonb(table.table_valued()), Text)))
            if any(marker in row for marker in markers)
        }


def test_fixture_has_data_in_every_table(markers):
    """A table of a new feature fails here until the household fills it."""
    assert set(Base.metadata.tables) - list_matching_tables(markers) == TABLES_WITHOUT_PERSONAL_DATA


def test_deletion_leaves_no_row(household, markers):
    household.owner.delete("/me").raise_for_status()

    assert list_matching_tables(markers) == set()


def test_deletion_leaves_exactly_the_files_of_other_users(neighbors, request):
    expected_files = sorted(list_media_files())
    household = request.getfixturevalue("household")
    assert len(list_media_files()) > len(expected_files) > 0

    household.owner.delete("/me").raise_for_status()

    friend_id = household.child_ids["peer_id"]
    assert sorted(path for path in list_media_files() if friend_id not in path.parts) == expected_files


def test_deletion_keeps_the_devices_of_other_owners(household, neighbors):
    household.owner.delete("/me")

    assert len(neighbors.owner.get("/devices").json()) == 3


def test_deletion_takes_the_number_off_another_owners_watch(household, neighbors):
    household.owner.delete("/me")

    (instruction,) = acknowledge_commands(neighbors.devices[DeviceType.WATCH])
    assert instruction.allowed_numbers == ("+4917099999999",)


def test_deletion_revokes_the_token_of_another_phone(client, owner):
    second_phone = create_account(client, owner.user.email)

    owner.delete("/me")

    assert second_phone.get("/me").status_code == 401


def test_deletion_closes_the_event_stream(owner):
    with open_event_stream(owner) as socket:
        owner.delete("/me")

        assert socket.receive()["code"] == 4401


def read_device_routes(account, device):
    """Return the body of every GET route that takes no child id, without the values that identify the arguments."""
    bodies = {}
    for route_key, rule in RULES.items():
        method, path = route_key.split()
        if method == "GET" and set(re.findall(r"{(\w+)}", path)) <= {"device_id"} and path != "/me":
            text = account.get(path.format(device_id=device["id"]), params=rule.params).text
            bodies[path] = re.sub(f"{UUID_PATTERN}|{device['imei']}|{account.user.email}", "<id>", text)
    return bodies


def bind_unit(account, previous_device):
    body = {"imei": previous_device.imei, "type": previous_device.type, "name": "New", "simNumber": "+4915112345678"}
    return parse_success(account.post("/devices", json=body))


@pytest.mark.parametrize("device_type", DeviceType)
def test_next_owner_reads_the_same_as_from_an_unused_unit(client, household, other_account, device_type):
    used_device, unused_device = household.devices[device_type], create_device(other_account, device_type)
    if device_type is DeviceType.PET:
        declare_extensions(unused_device)
    household.owner.delete(f"/devices/{used_device.id}").raise_for_status()
    other_account.delete(f"/devices/{unused_device.id}").raise_for_status()
    next_owner, first_owner = (create_account(client, f"buyer@{domain}.example.com") for domain in "ab")

    actual = read_device_routes(next_owner, bind_unit(next_owner, used_device))

    assert actual == read_device_routes(first_owner, bind_unit(first_owner, unused_device))

"""Calls every route and WebSocket of the application in every role."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from keepsight.database import open_transaction
from keepsight.features.commands.models import CommandKind
from keepsight.features.devices.models import DeviceType
from keepsight.features.devices.status import publish_device_statuses
from keepsight.features.units.models import get_live_audio_channel
from keepsight.pubsub import publish_message
from tests.support.access_rules import (
    ALLOWED,
    ROLES,
    ROUTE_KEYS,
    RULES,
    SIGNED_IN,
    build_path,
    get_path_values,
    list_path_parameters,
)
from tests.support.audio import create_audio_file
from tests.support.factories import add_viewer, create_account, create_device
from tests.support.gateway import wait_until
from tests.support.household import create_household
from tests.support.sharing import remove_viewer

WEBSOCKET_CLOSE_CODE_OFFSET = 4000
AMR_HEADER = b"#!AMR\n"


@pytest.fixture
def household(client):
    return create_household(client, "weber")


@pytest.fixture
def neighbors(client):
    return create_household(client, "novak")


@pytest.fixture
def accounts(client, household):
    removed_viewer = create_account(client, "removed@example.com")
    for device in household.devices.values():
        add_viewer(device, removed_viewer)
        remove_viewer(household.owner, device, removed_viewer).raise_for_status()
    return {
        "anonymous": None,
        "non_member": create_account(client, "stranger@example.com"),
        "removed_viewer": removed_viewer,
        "invitee": household.invitee,
        "viewer": create_second_viewer(client, household),
        "owner": household.owner,
    }


def create_second_viewer(client, household):
    """The first viewer is the subject of `user_id`, and so may delete that share."""
    viewer = create_account(client, "viewer@example.com")
    for device in household.devices.values():
        add_viewer(device, viewer)
    return viewer


def send_request(client, account, route_key, household, **overrides):
    rule = RULES[route_key]
    options = rule.build_options(household) if rule.build_options else {"json": rule.json, "params": rule.params}
    return (account or client).request(route_key.split()[0], build_path(route_key, household, **overrides), **options)


def get_http_outcome(client, account, route_key, household):
    response = send_request(client, account, route_key, household)
    is_allowed = response.is_success or response.json()["code"] == RULES[route_key].error_code
    return ALLOWED if is_allowed else response.status_code


def get_websocket_outcome(client, account, route_key, household):
    """Provoke traffic on both kinds of socket until this one delivers data or closes."""
    collar = household.devices[DeviceType.PET]
    # An event stream carries only its user's own devices.
    own_device = create_device(account or household.owner, DeviceType.VEHICLE)
    with client.websocket_connect(build_path(route_key, household)) as socket, ThreadPoolExecutor(1) as executor:
        socket.send_json({"token": account.token if account else ""})
        first_message = executor.submit(socket.receive)

        def provoke_message():
            with open_transaction() as session:
                publish_device_statuses(session, [own_device])
            publish_message(get_live_audio_channel(collar.unit_id), create_audio_file("amr", 1)[len(AMR_HEADER) :])
            return first_message.done()

        try:
            wait_until(provoke_message)
        finally:
            socket.close()
    message = first_message.result()
    return message["code"] - WEBSOCKET_CLOSE_CODE_OFFSET if message["type"] == "websocket.close" else ALLOWED


def test_every_route_has_a_rule():
    assert sorted(ROUTE_KEYS) == sorted(RULES)


@pytest.mark.parametrize("route_key", ROUTE_KEYS)
def test_route_admits_only_its_audience(client, household, accounts, route_key):
    get_outcome = get_websocket_outcome if route_key.startswith("WS") else get_http_outcome
    expected = dict(zip(ROLES, RULES[route_key].audience, strict=True))
    # Allowed callers go last, because they can delete the resource.
    ordered_roles = sorted(ROLES, key=lambda role: expected[role] == ALLOWED)

    outcomes = {role: get_outcome(client, accounts[role], route_key, household) for role in ordered_roles}

    assert outcomes == expected


@pytest.mark.parametrize("route_key", [key for key in ROUTE_KEYS if len(list_path_parameters(key)) > 1])
def test_child_of_another_device_is_not_found(client, household, neighbors, route_key):
    foreign_ids = dict(list(get_path_values(route_key, neighbors).items())[1:])

    assert send_request(client, household.owner, route_key, household, **foreign_ids).status_code == 404


@pytest.mark.parametrize("role", ["non_member", "removed_viewer"])
def test_account_wide_lists_hold_nothing_of_a_device_without_membership(client, household, accounts, role):
    route_keys = [key for key, rule in RULES.items() if key.startswith("GET") and rule.audience == SIGNED_IN]

    texts = {key: send_request(client, accounts[role], key, household).text for key in route_keys}

    assert [(key, marker) for key, text in texts.items() for marker in household.markers if marker in text] == []


@pytest.mark.parametrize("route_key", [key for key in ROUTE_KEYS if "{thread_id}" in key])
def test_viewer_of_a_collar_is_no_member_of_its_pet_friend_thread(client, household, route_key):
    ids = {"thread_id": household.child_ids["friend_thread_id"], "message_id": household.child_ids["friend_message_id"]}
    household.child_ids |= ids

    assert send_request(client, household.viewer, route_key, household).status_code == 404


def test_friend_of_a_watch_reveals_nothing_of_its_imei(household):
    watch = household.devices[DeviceType.WATCH]
    paths = ("friends", "commands", "commands/summary")

    text = "".join(household.owner.get(f"/devices/{watch.id}/{path}").text for path in paths)

    assert ("addFriend" in text, re.search(r'"[0-9]{10,15}"|:[0-9]{10,15}\b', text)) == (True, None)


def test_alarm_filter_does_not_reach_another_device(household, other_account):
    response = other_account.get("/alarms", params={"deviceId": str(household.devices[DeviceType.WATCH].id)})

    assert household.child_ids["alarm_id"] not in response.text


def test_read_marker_does_not_reach_another_thread(household, neighbors):
    url = f"/threads/{household.child_ids['thread_id']}/read-marker"

    assert household.owner.put(url, json={"messageId": neighbors.child_ids["message_id"]}).status_code == 404


def test_viewer_requests_no_command_but_locate_and_come_home(household):
    params = {CommandKind.CORRECT: {"level": 1}, CommandKind.SET_INTERVAL: {"intervalS": 60}}

    accepted_kinds = {
        kind
        for device in household.devices.values()
        for kind in CommandKind
        if household.viewer.post(
            f"/devices/{device.id}/commands", json={"kind": kind, "params": params.get(kind, {})}
        ).is_success
    }

    assert accepted_kinds == {CommandKind.LOCATE, CommandKind.COME_HOME}

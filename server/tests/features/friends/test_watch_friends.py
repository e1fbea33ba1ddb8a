import pytest
from sqlalchemy import select

from keepsight.database import open_transaction
from keepsight.features.commands.instructions import RemoveFriend, Reset, ShowText
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.models import DeviceType
from keepsight.features.ingest.requests import FriendRemoval, FriendText
from tests.support.commands import advance_and_expire, get_latest_command, receive_instructions
from tests.support.factories import add_viewer
from tests.support.friends import create_neighbor, delete_link, list_friends
from tests.support.hardware import acknowledge_commands, disconnect_device, reconnect_device, send_request


def send_text(sender, recipient, text="Hi"):
    return send_request(sender, FriendText(recipient.unit.wire_id, text))


def list_stored_relay_params():
    with open_transaction() as session:
        return session.scalars(select(Command.params).filter_by(kind=CommandKind.RELAY_FRIEND_TEXT)).all()


def test_parent_sees_only_the_name_of_the_other_watch(mila, noah, watch_link):
    assert watch_link == {
        "id": watch_link["id"],
        "fromDeviceId": str(mila.id),
        "toDeviceId": str(noah.id),
        "state": "accepted",
        "origin": "shake",
        "createdAt": "2027-01-11T09:00:00Z",
        "peerName": "Noah",
        "peerSpecies": "",
        "peerPhotoUrl": None,
        "threadId": None,
    }


def test_command_history_hides_the_wire_id_of_a_friend(owner, mila, watch_link):
    assert get_latest_command(owner, mila, "addFriend")["params"] == {}


def test_text_is_relayed_with_the_name_of_its_sender(mila, noah, watch_link):
    assert send_text(mila, noah, "Park? 🌳") is True
    assert acknowledge_commands(noah) == [ShowText("Mila: Park? 🌳")]


def test_text_to_a_non_friend_is_refused(mila, noah):
    assert send_text(mila, noah) is False
    assert acknowledge_commands(noah) == []


@pytest.mark.parametrize("text", [" ", "a\x00b", "a" * 1001], ids=["blank", "NUL", "too long"])
def test_invalid_text_is_refused(mila, noah, watch_link, text):
    assert send_text(mila, noah, text) is False


def test_queued_text_is_not_visible_through_the_api(other_account, mila, noah, watch_link):
    send_text(mila, noah)

    assert get_latest_command(other_account, noah, "relayFriendText")["params"] == {}


def test_text_is_not_stored_after_delivery(mila, noah, watch_link):
    send_text(mila, noah)

    acknowledge_commands(noah)

    assert list_stored_relay_params() == [{}]


def test_text_is_not_stored_after_it_expires(mila, noah, watch_link, clock):
    disconnect_device(noah)
    send_text(mila, noah)

    advance_and_expire(clock, minutes=11)

    assert list_stored_relay_params() == [{}]


def test_removal_tells_both_watches(owner, mila, noah, watch_link):
    delete_link(owner, mila, watch_link)

    assert acknowledge_commands(mila) == [RemoveFriend(noah.unit.wire_id)]
    assert acknowledge_commands(noah) == [RemoveFriend(mila.unit.wire_id)]


def test_removal_stops_relaying(owner, mila, noah, watch_link):
    delete_link(owner, mila, watch_link)

    assert send_text(noah, mila) is False


def test_removal_cancels_queued_texts(owner, mila, noah, watch_link):
    send_text(noah, mila)

    delete_link(owner, mila, watch_link)

    assert receive_instructions(mila, ShowText) == []


@pytest.mark.parametrize("has_timer_run", [True, False])
def test_removal_reaches_a_watch_that_was_offline_for_hours(owner, mila, noah, watch_link, clock, has_timer_run):
    disconnect_device(noah)
    delete_link(owner, mila, watch_link)
    advance_and_expire(clock, hours=5) if has_timer_run else clock.advance(hours=5)

    reconnect_device(noah)

    assert receive_instructions(noah, RemoveFriend) == [RemoveFriend(mila.unit.wire_id)]


def test_watch_removes_its_friend(other_account, mila, noah, watch_link):
    send_request(mila, FriendRemoval(noah.unit.wire_id))

    assert list_friends(other_account, noah) == []


def test_unbind_tells_both_watches(owner, mila, noah, watch_link):
    owner.delete(f"/devices/{mila.id}")

    assert acknowledge_commands(mila) == [Reset(DeviceType.WATCH)]
    assert acknowledge_commands(noah) == [RemoveFriend(mila.unit.wire_id)]


def test_viewer_cannot_remove_a_friend(client, mila, watch_link):
    viewer = create_neighbor(client)
    add_viewer(mila, viewer)

    assert delete_link(viewer, mila, watch_link).status_code == 403

import pytest

from keepsight.features.alarms.models import AlarmType
from keepsight.features.commands.instructions import SetContacts, ShowText
from keepsight.features.devices.models import DeviceType
from keepsight.features.notifications.outbox import sweep_notifications
from keepsight.jobs.timers import run_timer
from tests.support.alarms import create_alarm
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import add_viewer, create_account, create_device
from tests.support.hardware import HOME, acknowledge_commands, report_route
from tests.support.messages import get_thread, post_audio, post_text
from tests.support.sharing import remove_viewer

VIEWER_PHONE = "+4917011111111"


@pytest.fixture
def viewer(client, watch):
    account = create_account(client, VIEWER_PHONE)
    add_viewer(watch, account)
    return account


def list_addresses(account, device):
    return [share["address"] for share in account.get(f"/devices/{device.id}/shares").json()]


def list_synced_numbers(watch):
    contacts = [item for item in acknowledge_commands(watch) if isinstance(item, SetContacts)][-1]
    return {*contacts.allowed_numbers, *contacts.sos_numbers, *(contact.number for contact in contacts.contacts)}


def test_owner_sees_every_address(owner, watch, viewer):
    assert list_addresses(owner, watch) == ["owner@example.com", VIEWER_PHONE]


def test_viewer_sees_only_their_own_address(watch, viewer, other_account, clock):
    clock.advance(seconds=1)
    add_viewer(watch, other_account)

    assert list_addresses(viewer, watch) == [None, VIEWER_PHONE, None]


def test_viewer_leaves(watch, viewer):
    remove_viewer(viewer, watch, viewer)

    assert viewer.get("/devices").json() == []


def test_owner_cannot_leave(owner, watch):
    assert remove_viewer(owner, watch, owner).json()["code"] == "owner_removal"


def test_viewer_cannot_remove_the_owner(owner, watch, viewer):
    assert remove_viewer(viewer, watch, owner).status_code == 403


def test_removal_ends_events_on_an_open_stream(owner, watch, viewer, clock):
    own_vehicle = create_device(viewer, DeviceType.VEHICLE)
    with open_event_stream(viewer) as socket:
        remove_viewer(owner, watch, viewer)

        report_route(watch, clock, [HOME])
        report_route(own_vehicle, clock, [HOME])

        assert receive_event(socket, "position")["deviceId"] == str(own_vehicle.id)


def test_removal_cancels_a_pending_notification(owner, watch, viewer, clock, outbox):
    create_alarm(watch, AlarmType.SCHOOL_LATE)
    remove_viewer(owner, watch, viewer)
    clock.advance(seconds=60)

    run_timer(sweep_notifications)

    assert [message.to for message in outbox.messages] == ["owner@example.com"]


def test_removal_ends_pushes(owner, watch, viewer, outbox):
    remove_viewer(owner, watch, viewer)

    create_alarm(watch, AlarmType.SOS)

    assert [user_id for user_id, _ in outbox.pushes] == [owner.user.id]


def test_removal_ends_chat(owner, watch, viewer):
    thread = get_thread(viewer)

    remove_viewer(owner, watch, viewer)

    assert post_text(viewer, thread).status_code == 404


def test_removal_ends_access_to_audio(owner, watch, viewer):
    audio_url = post_audio(viewer, get_thread(viewer)).json()["audioUrl"]

    remove_viewer(owner, watch, viewer)

    assert viewer.get(audio_url).status_code == 404


def test_removal_cancels_a_message_that_the_watch_has_not_received(owner, watch, viewer):
    post_text(viewer, get_thread(viewer))

    remove_viewer(owner, watch, viewer)

    assert ShowText("Hello") not in acknowledge_commands(watch)


def test_removal_takes_the_number_off_the_watch(owner, watch, viewer):
    assert list_synced_numbers(watch) == {VIEWER_PHONE}

    remove_viewer(owner, watch, viewer)

    assert list_synced_numbers(watch) == set()


def test_removal_deletes_a_contact_with_the_same_number(owner, watch, viewer):
    for number in (VIEWER_PHONE, "+4917022222222"):
        owner.post(f"/devices/{watch.id}/numbers", json={"label": "Contact", "number": number})

    remove_viewer(owner, watch, viewer)

    assert list_synced_numbers(watch) == {"+4917022222222"}

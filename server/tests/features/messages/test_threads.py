from sqlalchemy import delete

from keepsight.database import open_transaction
from keepsight.features.commands.instructions import PlayVoice
from keepsight.features.devices.models import DeviceShare, DeviceType
from keepsight.features.messages.threads import create_pet_friend_thread, delete_pet_friend_thread
from keepsight.features.units.models import WireProtocol
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import add_viewer, create_account, create_device
from tests.support.hardware import acknowledge_commands
from tests.support.messages import get_thread, list_media_files, list_messages, post_audio, post_text


def test_only_a_device_with_voice_has_a_thread(owner, vehicle, watch):
    create_device(owner, DeviceType.PET, protocol=WireProtocol.GT06)

    assert [thread["deviceId"] for thread in owner.get("/threads").json()] == [str(watch.id)]


def test_viewer_may_chat(owner, other_account, watch, thread):
    add_viewer(watch, other_account)

    post_text(other_account, thread, "From grandma")

    assert [(item["senderName"], item["body"]) for item in list_messages(owner, thread)] == [("other", "From grandma")]


def test_non_member_gets_404_on_every_route(owner, other_account, thread):
    message = post_audio(owner, thread).json()
    path = f"/threads/{thread['id']}"

    responses = [
        other_account.get(f"{path}/messages"),
        other_account.get(message["audioUrl"]),
        other_account.post(f"{path}/messages/{message['id']}/retry"),
        other_account.put(f"{path}/read-marker", json={"messageId": message["id"]}),
        post_text(other_account, thread),
    ]

    assert [response.status_code for response in responses] == [404] * 5


def test_audio_needs_a_token(client, owner, thread):
    assert client.get(post_audio(owner, thread).json()["audioUrl"]).status_code == 401


def test_removed_viewer_cannot_fetch_their_own_clip(other_account, watch, thread):
    add_viewer(watch, other_account)
    message = post_audio(other_account, thread).json()

    with open_transaction() as session:
        session.execute(delete(DeviceShare).filter_by(user_id=other_account.user.id))

    assert other_account.get(message["audioUrl"]).status_code == 404


def test_each_owner_sees_the_friend_thread_from_their_own_collar(other_account, collar, friend_collar, friend_thread):
    views = [friend_thread, get_thread(other_account, "petFriend")]

    assert [(view["deviceId"], view["title"]) for view in views] == [
        (str(collar.id), "Biscuit"),
        (str(friend_collar.id), "Test device"),
    ]


def test_creating_a_friend_thread_again_returns_the_first(collar, friend_collar, friend_thread):
    with open_transaction() as session:
        thread = create_pet_friend_thread(session, device_ids=(friend_collar.id, collar.id))

    assert str(thread.id) == friend_thread["id"]


def test_viewer_of_a_collar_is_no_member_of_its_friend_thread(client, collar, friend_thread):
    viewer = create_account(client, "viewer@example.com")
    add_viewer(collar, viewer)

    assert viewer.get(f"/threads/{friend_thread['id']}/messages").status_code == 404


def test_viewer_of_a_collar_gets_no_event_of_its_friend_thread(client, owner, collar, friend_thread):
    viewer = create_account(client, "viewer@example.com")
    add_viewer(collar, viewer)

    with open_event_stream(viewer) as socket:
        post_text(owner, friend_thread, "Private")
        clip = post_audio(owner, get_thread(owner)).json()

        assert receive_event(socket, "message")["payload"]["id"] == clip["id"]


def test_friend_gets_the_event_under_their_own_device(owner, other_account, friend_collar, friend_thread):
    with open_event_stream(other_account) as socket:
        post_text(owner, friend_thread, "Walk at five?")

        event = receive_event(socket, "message")

    assert (event["deviceId"], event["payload"]["body"]) == (str(friend_collar.id), "Walk at five?")


def test_responses_reveal_no_contact_data_of_a_friend(owner, other_account, friend_collar, friend_thread):
    post_text(other_account, friend_thread)

    text = owner.get("/threads").text + owner.get(f"/threads/{friend_thread['id']}/messages").text

    private_values = ["other", "example.com", friend_collar.imei, friend_collar.sim_number, '"lat"']
    assert [value for value in private_values if value in text] == []


def test_deleted_friend_thread_accepts_nothing(owner, collar, friend_collar, friend_thread):
    with open_transaction() as session:
        delete_pet_friend_thread(session, device_ids=(friend_collar.id, collar.id))

    assert post_text(owner, friend_thread).status_code == 404


def test_deleting_a_friend_thread_deletes_its_files(owner, collar, friend_collar, friend_thread):
    post_audio(owner, friend_thread)
    file_count = len(list_media_files())

    with open_transaction() as session:
        delete_pet_friend_thread(session, device_ids=(collar.id, friend_collar.id))

    assert (file_count, list_media_files()) == (1, [])


def test_unbinding_deletes_the_files_of_all_threads_of_the_device(owner, other_account, collar, friend_thread):
    post_audio(owner, get_thread(owner))
    post_audio(other_account, friend_thread)

    owner.delete(f"/devices/{collar.id}")

    assert list_media_files() == []


def test_deleting_a_user_deletes_only_their_messages_and_files(owner, other_account, watch, thread):
    add_viewer(watch, other_account)
    post_audio(other_account, thread)
    own_message = post_audio(owner, thread).json()

    other_account.delete("/me")

    assert [message["id"] for message in list_messages(owner, thread)] == [own_message["id"]]
    assert {path.parent.name for path in list_media_files()} == {own_message["id"]}


def test_queued_clip_of_a_deleted_user_is_not_delivered(other_account, watch, thread):
    add_viewer(watch, other_account)
    post_audio(other_account, thread)

    other_account.delete("/me")

    assert [item for item in acknowledge_commands(watch) if isinstance(item, PlayVoice)] == []

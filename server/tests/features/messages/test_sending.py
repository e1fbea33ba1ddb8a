import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from keepsight.features.commands.instructions import ShowText
from keepsight.features.ingest.requests import VoiceUpload
from tests.support.audio import create_audio_file, inspect_audio_file
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import add_viewer
from tests.support.hardware import acknowledge_commands, send_request
from tests.support.messages import get_thread, list_media_files, list_messages, post_audio, post_text


def test_text_is_stored_as_sent(owner, thread):
    response = post_text(owner, thread, "  Привет 👋\r\nSee you  ")

    assert response.status_code == 201
    assert [(item["body"], item["state"]) for item in list_messages(owner, thread)] == [("Привет 👋\nSee you", "sent")]


@pytest.mark.parametrize("body", ["", "   ", "x" * 1001, "a\x00b"], ids=["empty", "blank", "too_long", "nul"])
def test_invalid_text_is_refused(owner, thread, body):
    assert post_text(owner, thread, body).status_code == 422


def test_message_with_both_text_and_audio_is_refused(owner, thread):
    response = owner.post(
        f"/threads/{thread['id']}/messages",
        data={"id": str(uuid.uuid4()), "body": "Hello"},
        files={"audio": create_audio_file("wav", 2)},
    )

    assert response.status_code == 422


def test_clip_has_its_real_duration(owner, thread):
    assert post_audio(owner, thread, create_audio_file("webm", 7)).json()["durationS"] == 7


def test_uploaded_clip_is_served_as_aac(owner, thread):
    message = post_audio(owner, thread, create_audio_file("webm", 2)).json()

    response = owner.get(message["audioUrl"])

    assert (response.headers["content-type"], inspect_audio_file(response.content)[0]) == ("audio/mp4", "aac")


def test_text_message_has_no_audio(owner, thread):
    message = post_text(owner, thread).json()

    assert owner.get(f"/threads/{thread['id']}/messages/{message['id']}/audio").status_code == 404


def test_file_that_is_not_audio_is_refused(owner, thread):
    response = post_audio(owner, thread, b"%PDF-1.7 not audio")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_audio")
    assert (list_messages(owner, thread), list_media_files()) == ([], [])


def test_upload_over_2_mb_is_refused(owner, thread):
    assert post_audio(owner, thread, bytes(2 * 1024 * 1024 + 1)).status_code == 413


def test_collar_refuses_text(owner, collar):
    thread = get_thread(owner)

    assert post_text(owner, thread).json()["code"] == "unsupported_feature"
    assert list_messages(owner, thread) == []


def test_repeated_id_returns_the_first_message(owner, thread):
    first = post_text(owner, thread, "First").json()

    assert post_text(owner, thread, "Second", message_id=first["id"]).json() == first


def test_concurrent_requests_with_one_id_deliver_one_message(owner, watch, thread):
    message_id = uuid.uuid4()

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: post_text(owner, thread, message_id=message_id), range(6)))

    assert [response.status_code for response in responses] == [201] * 6
    assert [item for item in acknowledge_commands(watch) if isinstance(item, ShowText)] == [ShowText("Hello")]


def test_id_of_another_sender_is_refused(owner, other_account, watch, thread):
    add_viewer(watch, other_account)
    message = post_text(owner, thread).json()

    assert post_text(other_account, thread, message_id=message["id"]).json()["code"] == "message_id_conflict"


def test_clip_from_the_watch_is_served_as_aac(owner, watch, thread):
    assert send_request(watch, VoiceUpload(create_audio_file("amr", 3)))

    (message,) = list_messages(owner, thread)
    assert inspect_audio_file(owner.get(message["audioUrl"]).content) == (
        "aac",
        pytest.approx(3, abs=0.1),
        pytest.approx(440, rel=0.05),
    )


def test_clip_from_the_watch_is_published_at_once(owner, watch, thread):
    with open_event_stream(owner) as socket:
        send_request(watch, VoiceUpload(create_audio_file("amr", 3)))

        payload = receive_event(socket, "message")["payload"]

    assert (payload["senderId"], payload["senderName"], payload["durationS"]) == (None, "Test device", 3)


def test_repeated_upload_from_the_watch_is_one_message(owner, watch, thread):
    results = [send_request(watch, VoiceUpload(create_audio_file("amr", 3))) for _ in range(2)]

    assert (results, len(list_messages(owner, thread))) == ([True, True], 1)


def test_invalid_upload_from_the_watch_fails(owner, watch, thread):
    assert (send_request(watch, VoiceUpload(b"not audio")), list_messages(owner, thread)) == (False, [])

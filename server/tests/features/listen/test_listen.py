from contextlib import contextmanager

import pytest

from keepsight.database import open_transaction
from keepsight.features.audio.decoding import decode_clip
from keepsight.features.audio.encoding import AMR_FILE_HEADER, AMR_FRAME_BYTES, encode_amr
from keepsight.features.commands.instructions import Listen, Outcome
from keepsight.features.listen.service import start_stream, stop_stream
from keepsight.features.units.models import get_live_audio_channel
from keepsight.pubsub import get_redis, get_redis_key, publish_message
from tests.support.audio import create_audio_file
from tests.support.commands import list_commands, receive_instructions, request_command
from tests.support.factories import add_viewer
from tests.support.gateway import wait_until
from tests.support.hardware import answer_command, claim_command, disconnect_device
from tests.support.pets import declare_extensions, list_stored_file_names, open_listen_socket

AMR_FILE = encode_amr(decode_clip(create_audio_file("wav", 1)))
AMR_CHUNK_200_MS = AMR_FILE.removeprefix(AMR_FILE_HEADER)[: 10 * AMR_FRAME_BYTES]


@pytest.fixture
def extended_collar(collar):
    return declare_extensions(collar)


@contextmanager
def open_running_stream(account, device):
    """Yield a socket that is subscribed to the audio of `device`, which has acknowledged the start."""
    channel = get_redis_key(get_live_audio_channel(device.unit_id))
    with open_listen_socket(account, device.id) as socket:
        assert wait_until(lambda: receive_instructions(device, Listen)) == [Listen(60)]
        wait_until(lambda: get_redis().pubsub_numsub(channel)[0][1])
        yield socket


def publish_audio(device, amr_frames=AMR_CHUNK_200_MS):
    publish_message(get_live_audio_channel(device.unit_id), amr_frames)


def receive_close(socket):
    message = socket.receive()
    return message["code"], message["reason"]


def get_refusal(account, device):
    with open_listen_socket(account, device.id) as socket:
        return receive_close(socket)


def test_200_ms_of_audio_arrive_as_1600_samples(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        publish_audio(extended_collar)

        assert len(socket.receive_bytes()) == 3200


def test_audio_is_not_stored(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        publish_audio(extended_collar)
        socket.receive_bytes()

    assert list_stored_file_names() == []


def test_corrupt_chunk_is_skipped(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        publish_audio(extended_collar, AMR_CHUNK_200_MS[:5])
        publish_audio(extended_collar)

        assert len(socket.receive_bytes()) == 3200


def test_stream_is_open_at_59_s(owner, extended_collar, clock):
    with open_running_stream(owner, extended_collar) as socket:
        clock.advance(seconds=59)
        publish_audio(extended_collar)

        assert socket.receive()["type"] == "websocket.send"


def test_stream_closes_at_60_s_and_stops_the_collar(owner, extended_collar, clock):
    with open_running_stream(owner, extended_collar) as socket:
        clock.advance(seconds=60)

        assert receive_close(socket) == (1000, "")
        assert receive_instructions(extended_collar, Listen) == [Listen(0)]


def test_disconnect_stops_the_collar(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        socket.close()

        assert wait_until(lambda: receive_instructions(extended_collar, Listen)) == [Listen(0)]


def test_sign_out_closes_the_stream_and_stops_the_collar(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        owner.post("/auth/sign-out")

        assert receive_close(socket) == (4401, "unauthenticated")
        assert receive_instructions(extended_collar, Listen) == [Listen(0)]


def test_unbind_closes_the_stream(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        owner.delete(f"/devices/{extended_collar.id}")

        assert receive_close(socket) == (4404, "not_found")


def test_collar_disconnect_closes_the_stream(owner, extended_collar):
    with open_running_stream(owner, extended_collar) as socket:
        disconnect_device(extended_collar)

        assert receive_close(socket) == (4409, "device_offline")


def test_failed_start_closes_the_stream(owner, extended_collar):
    with open_listen_socket(owner, extended_collar.id) as socket:
        answer_command(wait_until(lambda: claim_command(extended_collar)), Outcome.FAILED)

        assert receive_close(socket) == (4409, "listen_not_started")


def test_start_that_was_not_sent_is_cancelled_by_the_stop(owner, extended_collar):
    with open_listen_socket(owner, extended_collar.id) as socket:
        wait_until(lambda: list_commands(owner, extended_collar, "listen"))
        socket.close()
        wait_until(lambda: len(list_commands(owner, extended_collar, "listen")) == 2)

    assert receive_instructions(extended_collar, Listen) == [Listen(0)]


def test_second_listener_is_refused_without_stopping_the_first(owner, extended_collar):
    with open_running_stream(owner, extended_collar):
        assert get_refusal(owner, extended_collar) == (4409, "listen_busy")
        assert receive_instructions(extended_collar, Listen) == []


def test_late_stop_of_an_expired_stream_leaves_the_next_one_running(owner, extended_collar, clock):
    with open_transaction() as session:
        expired_stream = start_stream(session, device_id=extended_collar.id, token=owner.token)
    clock.advance(seconds=60)

    with open_running_stream(owner, extended_collar):
        with open_transaction() as session:
            stop_stream(session, stream=expired_stream)

        assert receive_instructions(extended_collar, Listen) == []


def test_viewer_cannot_listen(other_account, extended_collar):
    add_viewer(extended_collar, other_account)

    assert get_refusal(other_account, extended_collar) == (4403, "forbidden")


def test_non_member_cannot_listen(other_account, extended_collar):
    assert get_refusal(other_account, extended_collar) == (4404, "not_found")


def test_child_watch_cannot_be_listened_to(owner, watch):
    assert get_refusal(owner, declare_extensions(watch)) == (4409, "unsupported_feature")


def test_listen_is_not_queued_for_an_offline_collar(owner, extended_collar):
    disconnect_device(extended_collar)

    assert get_refusal(owner, extended_collar) == (4409, "device_offline")


def test_listen_cannot_be_requested_as_a_command(owner, extended_collar):
    assert request_command(owner, extended_collar, "listen").status_code == 422

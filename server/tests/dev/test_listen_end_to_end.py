"""Listen, from the collar simulator through a real gateway and Redis to the API's WebSocket."""

import pytest

from keepsight.features.devices.models import DeviceType
from tests.support.audio import create_wav, inspect_audio_file
from tests.support.gateway import wait_until
from tests.support.pets import open_listen_socket


@pytest.fixture
def bound_collar(bind_simulator):
    collar = bind_simulator(DeviceType.PET)
    wait_until(lambda: "listen" in collar.get_device()["capabilities"])
    return collar


@pytest.mark.parametrize("frequency_hz", [440, 700])
def test_tone_arrives_at_the_same_frequency(owner, bound_collar, frequency_hz):
    bound_collar.simulator.tone_frequency_hz = frequency_hz

    with open_listen_socket(owner, bound_collar.get_device()["id"]) as socket:
        chunks = [socket.receive_bytes() for _ in range(7)]

    # The codec needs the first chunks to converge.
    assert inspect_audio_file(create_wav(b"".join(chunks[2:])))[2] == pytest.approx(frequency_hz, abs=5)


def test_collar_stops_streaming_after_the_listener_leaves(owner, bound_collar):
    with open_listen_socket(owner, bound_collar.get_device()["id"]) as socket:
        socket.receive_bytes()

    assert wait_until(lambda: not bound_collar.simulator.is_streaming)

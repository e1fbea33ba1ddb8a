"""Clips between the API and the watch simulator, through a real gateway."""

import pytest
import time_machine
from anyio.from_thread import start_blocking_portal

from dev.simulators import WatchSimulator
from keepsight.features.units.models import WireProtocol
from tests.support.audio import create_audio_file, inspect_audio_file
from tests.support.gateway import wait_until
from tests.support.messages import get_thread, list_messages, post_audio


@pytest.fixture
def portal():
    with start_blocking_portal() as portal:
        yield portal


@pytest.fixture
def simulator(portal, gateway_ports, watch, clock):
    with time_machine.travel(clock.now, tick=True):
        port = gateway_ports[WireProtocol.WATCH]
        with portal.wrap_async_context_manager(WatchSimulator(watch.imei, host="127.0.0.1", port=port)) as simulator:
            portal.call(simulator.wait_until_connected)
            yield simulator


def test_60_s_upload_reaches_the_simulator_as_four_amr_files(owner, simulator):
    thread = get_thread(owner)

    post_audio(owner, thread, create_audio_file("m4a", 60))

    wait_until(lambda: list_messages(owner, thread)[0]["state"] == "delivered")
    assert list(simulator.received_clip_durations_s) == [15, 15, 15, 15]


def test_clip_from_the_simulator_is_served_as_aac(owner, portal, simulator):
    portal.call(simulator.send_voice, 5)

    (message,) = wait_until(lambda: list_messages(owner, get_thread(owner)))

    assert inspect_audio_file(owner.get(message["audioUrl"]).content)[:2] == ("aac", pytest.approx(5, abs=0.1))

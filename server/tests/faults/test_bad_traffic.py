"""Traffic on the device ports that no device would send. Each amount is bounded."""

import random
import socket
import struct
from contextlib import ExitStack, suppress

import pytest

from benchmarks.deployment import poll_until
from keepsight.process_limits import raise_file_limit
from tests.support.factories import create_imei
from tests.support.frames import build_gt06_frame, build_gt06_login, open_unit_socket

MEGABYTE = 1024 * 1024
SOCKET_COUNT = 40
IDLE_SOCKET_COUNT = 2000
MAX_GROWTH_BYTES = 30 * MEGABYTE
"""Less than the 40 MB that a test sends, so a gateway that kept the bytes would exceed it."""

PAYLOADS = {
    "random_bytes": lambda: random.Random(1).randbytes(MEGABYTE),
    "endless_watch_frame": lambda: b"[3G*1234567890*FFFF*UD," + b"1" * MEGABYTE,
    "endless_gt06_frame": lambda: b"\x79\x79\xff\xff" + b"1" * MEGABYTE,
}


@pytest.fixture
def gateway(deployment):
    (process,) = deployment.list_running_processes("gateway")
    return process


def get_memory_bytes(gateway):
    return gateway.read_metric("process_resident_memory_bytes")


def count_connections(gateway):
    return gateway.read_metric("keepsight_connections")


def complete_round_trips(fleet):
    for simulator in (fleet.tracker, fleet.watch):
        fleet.wait_for_ack(simulator, fleet.send_command(simulator, "locate"))


@pytest.mark.parametrize("payload_name", PAYLOADS)
def test_malformed_streams_neither_block_devices_nor_grow_memory(deployment, fleet, gateway, payload_name):
    payload = PAYLOADS[payload_name]()
    initial_bytes = get_memory_bytes(gateway)

    with ExitStack() as stack:
        for port in [deployment.gt06_port, deployment.watch_port] * (SOCKET_COUNT // 2):
            with suppress(ConnectionError):
                stack.enter_context(open_unit_socket(port)).sendall(payload)
        complete_round_trips(fleet)
    poll_until(lambda: count_connections(gateway) == 3)

    assert get_memory_bytes(gateway) - initial_bytes < MAX_GROWTH_BYTES


def test_idle_sockets_neither_block_devices_nor_leak(deployment, fleet, gateway):
    raise_file_limit()
    memory_readings = []

    for _ in range(3):
        with ExitStack() as stack:
            for port in [deployment.gt06_port, deployment.watch_port] * (IDLE_SOCKET_COUNT // 2):
                stack.enter_context(open_unit_socket(port))
            complete_round_trips(fleet)
            memory_readings.append(get_memory_bytes(gateway))
        poll_until(lambda: count_connections(gateway) == 3)

    assert memory_readings[-1] - memory_readings[0] < 10 * MEGABYTE


def test_flood_of_valid_frames_does_not_delay_other_devices_until_its_end(deployment, fleet):
    unknown_frame = build_gt06_frame(0x99)
    with open_unit_socket(deployment.gt06_port) as flooder:
        flooder.sendall(build_gt06_login(create_imei()))
        flooder.recv(10)
        flooder.sendall(unknown_frame * 100_000 + build_gt06_frame(0x13, bytes([0, 6, 4, 0, 2])))

        complete_round_trips(fleet)

        # The ack of the heartbeat that ends the flood has not arrived.
        flooder.setblocking(False)
        with pytest.raises(BlockingIOError):
            flooder.recv(1)
        # A reset discards the unsent rest of the flood.
        flooder.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))

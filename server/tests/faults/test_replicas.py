"""Two gateways, two API processes and two workers."""

import pytest

from benchmarks.deployment import find_free_port, poll_until
from tests.support.frames import build_gt06_login, open_unit_socket, receive_bytes

ACK_SIZE_BYTES = 10


@pytest.fixture(scope="module")
def replica_ports(deployment):
    ports = {name: find_free_port() for name in ("API_PORT", "GT06_PORT", "WATCH_PORT")}
    variables = {name: str(port) for name, port in ports.items()}
    with deployment.run_processes(["api", "gateway", "worker"], **variables):
        yield ports


def reconnect_tracker(fleet, port):
    """Return once the server has stored a frame of the new connection."""
    tracker = fleet.tracker
    tracker.set_port(port)
    fleet.portal.call(setattr, tracker, "is_online", True)
    poll_until(lambda: tracker.is_connected)
    ack_count = len(tracker.acknowledged_alarm_types)
    fleet.portal.call(tracker.raise_alarm, "vibration")
    poll_until(lambda: len(tracker.acknowledged_alarm_types) > ack_count)


def disconnect_tracker(fleet):
    fleet.portal.call(setattr, fleet.tracker, "is_online", False)
    poll_until(lambda: not fleet.get_device(fleet.tracker)["online"])


def list_timer_commands(fleet):
    return [text.split(",")[1] for text in fleet.tracker.received_commands if text.startswith("TIMER")]


def test_device_that_moves_between_gateways_gets_each_command_once(deployment, replica_ports, fleet):
    gateway_ports = [replica_ports["GT06_PORT"], deployment.gt06_port]
    api_ports = [deployment.api_port, replica_ports["API_PORT"]]
    fleet.wait_for_ack(fleet.tracker, fleet.send_command(fleet.tracker, "locate"))

    for index, interval_s in enumerate([20, 30, 40, 50]):
        disconnect_tracker(fleet)
        command_id = fleet.send_command(
            fleet.tracker, "setInterval", api_port=api_ports[index // 2], intervalS=interval_s
        )
        reconnect_tracker(fleet, gateway_ports[index % 2])
        fleet.wait_for_ack(fleet.tracker, command_id)

    assert list_timer_commands(fleet) == ["20", "30", "40", "50"]


def test_stale_connection_on_another_gateway_gets_no_command(deployment, replica_ports, fleet):
    fleet.wait_for_ack(fleet.tracker, fleet.send_command(fleet.tracker, "locate"))
    disconnect_tracker(fleet)
    with open_unit_socket(deployment.gt06_port) as stale_socket:
        stale_socket.sendall(build_gt06_login(fleet.tracker.imei))
        receive_bytes(stale_socket, ACK_SIZE_BYTES)
        reconnect_tracker(fleet, replica_ports["GT06_PORT"])

        for interval_s in (20, 30, 40):
            fleet.wait_for_ack(fleet.tracker, fleet.send_command(fleet.tracker, "setInterval", intervalS=interval_s))

        stale_socket.setblocking(False)
        with pytest.raises(BlockingIOError):
            stale_socket.recv(1)

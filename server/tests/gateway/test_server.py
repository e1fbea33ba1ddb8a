"""The gateway over real sockets."""

import select
from contextlib import ExitStack

import pytest
from sqlalchemy import select as select_rows

from keepsight.database import open_transaction
from keepsight.features.devices.models import DeviceState
from keepsight.features.units.models import HardwareUnit, WireProtocol
from keepsight.gateway import connection
from tests.support import frames
from tests.support.frames import build_watch_frame, open_unit_socket, receive_bytes
from tests.support.gateway import run_gateway_in_thread, wait_until

LOGIN_ACK = bytes.fromhex("787805010001d9dc0d0a")
HEARTBEAT = frames.build_gt06_frame(0x13, bytes([0x40, 6, 4, 0, 2]))
HEARTBEAT_ACK = frames.build_gt06_frame(0x13)


@pytest.fixture
def connect(gateway_ports):
    with ExitStack() as stack:

        def connect_socket(protocol, data):
            unit_socket = stack.enter_context(open_unit_socket(gateway_ports[protocol]))
            unit_socket.sendall(data)
            return unit_socket

        yield connect_socket


@pytest.fixture
def tracker(connect, vehicle):
    """The logged-in socket of `vehicle`."""
    unit_socket = connect(WireProtocol.GT06, frames.build_gt06_login(vehicle.imei))
    assert receive_bytes(unit_socket, 10) == LOGIN_ACK
    wait_until(lambda: load_unit(vehicle.unit_id).connection_id != vehicle.unit.connection_id)
    return unit_socket


def load_unit(unit_id):
    with open_transaction() as session:
        return session.get(HardwareUnit, unit_id)


def wait_for_position(owner, device):
    return wait_until(lambda: owner.get(f"/devices/{device.id}").json()["lastPosition"])


def test_frame_split_between_reads_is_stored(tracker, owner, vehicle):
    location = frames.build_gt06_location()
    tracker.sendall(HEARTBEAT + location[:9])
    receive_bytes(tracker, 10)

    tracker.sendall(location[9:])

    assert wait_for_position(owner, vehicle)["lat"] == 50


def test_merged_frames_around_a_corrupt_one_are_acknowledged(connect):
    tracker = connect(WireProtocol.GT06, frames.build_gt06_login() + b"\x78\x78\xf0\x12garbage" + HEARTBEAT)

    assert receive_bytes(tracker, 20) == LOGIN_ACK + HEARTBEAT_ACK


def test_protocol_error_closes_only_its_own_connection(connect, tracker):
    assert receive_bytes(connect(WireProtocol.WATCH, b"\xffAQSH"), 1) == b""

    tracker.sendall(HEARTBEAT)

    assert receive_bytes(tracker, 10) == HEARTBEAT_ACK


def test_connection_without_a_valid_frame_times_out(connect, monkeypatch):
    monkeypatch.setattr(connection, "FIRST_FRAME_TIMEOUT_S", 0.1)

    assert receive_bytes(connect(WireProtocol.GT06, b"GET / HTTP/1.1\r\n"), 1) == b""


def test_alarm_is_acknowledged_only_after_the_commit(tracker, owner):
    with open_transaction() as session:
        session.execute(select_rows(DeviceState).with_for_update())
        tracker.sendall(frames.build_gt06_alarm(0x01))
        assert select.select([tracker], [], [], 0.3)[0] == []

    assert receive_bytes(tracker, 10) == frames.build_gt06_frame(0x26)
    assert [alarm["type"] for alarm in owner.get("/alarms").json()["items"]] == ["sos"]


def test_new_login_replaces_the_old_connection(connect, tracker, owner, vehicle):
    connect(WireProtocol.GT06, frames.build_gt06_login(vehicle.imei) + frames.build_gt06_location())

    assert receive_bytes(tracker, 1) == b""
    wait_for_position(owner, vehicle)
    assert load_unit(vehicle.unit_id).online


def test_shutdown_right_after_start_closes_the_connections(database):
    with run_gateway_in_thread() as ports:
        unit_socket = open_unit_socket(ports[WireProtocol.GT06])
        unit_socket.sendall(frames.build_gt06_login())
        receive_bytes(unit_socket, 10)

    with unit_socket:
        assert (receive_bytes(unit_socket, 1), load_unit(f"gt06:{frames.IMEI}").online) == (b"", False)


def test_closed_connection_marks_the_unit_offline(tracker, vehicle):
    tracker.close()

    assert wait_until(lambda: not load_unit(vehicle.unit_id).online)


def test_locate_round_trip_moves_the_device(tracker, owner, vehicle):
    owner.post(f"/devices/{vehicle.id}/commands", json={"kind": "locate"})
    command = receive_bytes(tracker, 21)
    assert command[9:-6] == b"WHERE#"

    tracker.sendall(frames.build_gt06_reply(int.from_bytes(command[5:9]), "Lat:N51.5,Lon:W0.1,Course:0,Speed:0"))

    assert wait_for_position(owner, vehicle)["lon"] == -0.1
    assert wait_until(lambda: '"acked"' in owner.get(f"/devices/{vehicle.id}/commands").text)


def test_watch_is_bound_by_imei_from_its_10_digit_id(connect, owner):
    connect(WireProtocol.WATCH, build_watch_frame("LK"))
    wait_until(lambda: load_unit(f"watch:{frames.WATCH_ID}"))

    body = {"imei": frames.IMEI, "type": "watch", "name": "Mia", "simNumber": "+4915112345678"}

    assert owner.post("/devices", json=body).status_code == 201


def test_request_whose_handler_raises_gets_the_failure_ack(connect, watch, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("the handler failed")

    monkeypatch.setattr(connection, "handle_device_request", raise_error)

    watch_socket = connect(WireProtocol.WATCH, build_watch_frame("TK,audio", watch.unit.wire_id))

    assert receive_bytes(watch_socket, 25) == build_watch_frame("TK,0", watch.unit.wire_id)

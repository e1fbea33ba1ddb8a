"""Fuel commands over real sockets."""

from keepsight.features.units.models import WireProtocol
from tests.support import frames
from tests.support.commands import advance_and_expire, get_latest_command, request_command
from tests.support.gateway import run_gateway_in_thread, wait_until
from tests.support.hardware import disconnect_device

LOGIN_ACK_LENGTH = 10
SERVER_FLAG_BYTES = slice(5, 9)


def answer_next_command(ports, vehicle, owner, *, reply_text):
    """Connect as the tracker of `vehicle`, answer one command, and return its frame."""
    with frames.open_unit_socket(ports[WireProtocol.GT06]) as tracker:
        tracker.sendall(frames.build_gt06_login(vehicle.imei))
        frames.receive_bytes(tracker, LOGIN_ACK_LENGTH)
        frame = tracker.recv(256)
        tracker.sendall(frames.build_gt06_reply(int.from_bytes(frame[SERVER_FLAG_BYTES]), reply_text))
        wait_until(lambda: owner.get(f"/devices/{vehicle.id}").json()["fuelCut"] is not None)
    return frame


def test_queued_restore_survives_a_gateway_restart(owner, vehicle, clock):
    disconnect_device(vehicle)
    with run_gateway_in_thread():
        request_command(owner, vehicle, "restoreFuel")
    advance_and_expire(clock, minutes=4)

    with run_gateway_in_thread() as ports:
        frame = answer_next_command(ports, vehicle, owner, reply_text="Restore fuel supply: Success!")

    assert frame.count(b"RELAY,0#") == 1
    assert get_latest_command(owner, vehicle, "restoreFuel")["state"] == "acked"

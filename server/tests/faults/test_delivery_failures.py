import shutil
import uuid

from dev.simulators.audio import create_voice_clip
from keepsight.config import get_settings
from keepsight.features.commands.instructions import Ring
from keepsight.features.units.models import WireProtocol
from keepsight.gateway import connection, server
from tests.support.commands import request_command
from tests.support.frames import build_gt06_login, open_unit_socket, receive_bytes
from tests.support.hardware import acknowledge_commands, claim_command

ACK_SIZE_BYTES = 10
COMMAND_TYPE = 0x80


def fail_once(monkeypatch, module, name):
    original = getattr(module, name)

    def restore_and_raise(*_, **__):
        monkeypatch.setattr(module, name, original)
        raise RuntimeError("injected failure")

    monkeypatch.setattr(module, name, restore_and_raise)


def receive_first_frame_type(gateway_ports, vehicle):
    with open_unit_socket(gateway_ports[WireProtocol.GT06]) as tracker:
        tracker.sendall(build_gt06_login(vehicle.imei))
        return receive_bytes(tracker, ACK_SIZE_BYTES + 4)[-1]


def test_delivery_resumes_after_a_failed_claim(gateway_ports, owner, vehicle, monkeypatch):
    request_command(owner, vehicle, "locate")
    fail_once(monkeypatch, connection, "claim_next_command")

    assert receive_first_frame_type(gateway_ports, vehicle) == COMMAND_TYPE


def test_delivery_resumes_after_a_failed_sweep(gateway_ports, owner, vehicle, monkeypatch):
    request_command(owner, vehicle, "locate")
    fail_once(monkeypatch, server, "list_units_with_queued_commands")

    assert receive_first_frame_type(gateway_ports, vehicle) == COMMAND_TYPE


def test_missing_clip_file_does_not_block_the_next_command(owner, watch):
    acknowledge_commands(watch)
    (thread,) = owner.get("/threads").json()
    form = {"data": {"id": str(uuid.uuid4())}, "files": {"audio": create_voice_clip(2)}}
    owner.post(f"/threads/{thread['id']}/messages", **form).raise_for_status()
    request_command(owner, watch, "playRingtone")

    shutil.rmtree(get_settings().media_directory)

    assert claim_command(watch).instruction == Ring()

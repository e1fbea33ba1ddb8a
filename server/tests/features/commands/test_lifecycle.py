from keepsight.features.commands.tasks import expire_commands
from keepsight.jobs.timers import run_timer
from tests.support.hardware import acknowledge_commands, claim_command, disconnect_device, reconnect_device


def request_locate(account, device):
    return account.post(f"/devices/{device.id}/commands", json={"kind": "locate"})


def get_latest_state(account, device):
    return account.get(f"/devices/{device.id}/commands").json()[0]["state"]


def test_answered_command_is_acked(owner, vehicle):
    request_locate(owner, vehicle)

    acknowledge_commands(vehicle)

    assert get_latest_state(owner, vehicle) == "acked"


def test_unanswered_command_expires_after_120_s(owner, vehicle, clock):
    request_locate(owner, vehicle)
    claim_command(vehicle)

    clock.advance(seconds=120)
    run_timer(expire_commands)

    assert get_latest_state(owner, vehicle) == "expired"


def test_desired_state_is_sent_again_after_a_reconnect(owner, vehicle, clock):
    disconnect_device(vehicle)
    owner.post(f"/devices/{vehicle.id}/commands", json={"kind": "setInterval", "params": {"intervalS": 30}})
    clock.advance(hours=1)

    reconnect_device(vehicle)

    assert [instruction.interval_s for instruction in acknowledge_commands(vehicle)] == [30]

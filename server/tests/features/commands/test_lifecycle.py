import pytest

from keepsight.features.commands.instructions import Outcome, Reset, Restart
from keepsight.features.commands.models import CommandError
from keepsight.features.devices.models import DeviceType
from tests.support.commands import advance_and_expire, get_latest_command, list_commands, request_command
from tests.support.events import open_event_stream, receive_event
from tests.support.hardware import (
    acknowledge_commands,
    answer_command,
    claim_command,
    disconnect_device,
    reconnect_device,
)


def get_restart_state(account, device):
    return get_latest_command(account, device, "restart")["state"]


def test_claimed_command_is_sent(owner, vehicle):
    request_command(owner, vehicle, "restart")

    claim_command(vehicle)

    assert get_restart_state(owner, vehicle) == "sent"


def test_answered_command_is_acked(owner, vehicle):
    request_command(owner, vehicle, "restart")

    acknowledge_commands(vehicle)

    assert get_restart_state(owner, vehicle) == "acked"


def test_device_error_fails_the_command_with_its_reason(owner, vehicle):
    request_command(owner, vehicle, "restart")

    answer_command(claim_command(vehicle), Outcome.FAILED, error=CommandError.UNSUPPORTED)

    command = get_latest_command(owner, vehicle, "restart")
    assert (command["state"], command["error"]) == ("failed", "unsupported")


def test_unanswered_command_is_pending_at_119_s(owner, vehicle, clock):
    request_command(owner, vehicle, "restart")
    claim_command(vehicle)

    advance_and_expire(clock, seconds=119)

    assert get_restart_state(owner, vehicle) == "sent"


def test_unanswered_command_expires_after_120_s(owner, vehicle, clock):
    request_command(owner, vehicle, "restart")
    claim_command(vehicle)

    advance_and_expire(clock, seconds=120)

    assert get_restart_state(owner, vehicle) == "expired"


def test_answer_after_expiry_is_recorded(owner, vehicle, clock):
    request_command(owner, vehicle, "restart")
    command = claim_command(vehicle)
    advance_and_expire(clock, seconds=130)

    answer_command(command)

    assert get_restart_state(owner, vehicle) == "acked"


def test_command_for_offline_device_is_queued_for_10_min(owner, vehicle, clock):
    disconnect_device(vehicle)
    request_command(owner, vehicle, "restart")

    advance_and_expire(clock, seconds=599)
    state_before_timeout = get_restart_state(owner, vehicle)
    advance_and_expire(clock, seconds=1)

    assert (state_before_timeout, get_restart_state(owner, vehicle)) == ("queued", "expired")


def test_reconnect_after_10_min_sends_nothing_even_before_the_sweep(owner, vehicle, clock):
    disconnect_device(vehicle)
    request_command(owner, vehicle, "restart")
    clock.advance(minutes=10)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == []


def test_reconnect_sets_the_expiry_to_120_s_later(owner, vehicle, clock):
    disconnect_device(vehicle)
    request_command(owner, vehicle, "restart")
    clock.advance(minutes=4)

    reconnect_device(vehicle)

    assert get_latest_command(owner, vehicle, "restart")["expiresAt"] == "2027-01-11T09:06:00Z"


def test_unsent_command_waits_for_a_device_that_disconnects_after_its_creation(owner, vehicle, clock):
    request_command(owner, vehicle, "restart")
    disconnect_device(vehicle)
    advance_and_expire(clock, minutes=4)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == [Restart()]


def test_repeated_reconnects_do_not_keep_a_command_queued(owner, vehicle, clock):
    request_command(owner, vehicle, "restart")

    for _ in range(12):
        advance_and_expire(clock, minutes=1)
        reconnect_device(vehicle)

    assert get_restart_state(owner, vehicle) == "expired"


def test_sent_command_is_not_resent_after_a_reconnect(owner, vehicle):
    request_command(owner, vehicle, "restart")
    claim_command(vehicle)

    reconnect_device(vehicle)

    assert claim_command(vehicle) is None


def test_newer_desired_state_supersedes_the_queued_one(owner, vehicle):
    request_command(owner, vehicle, "setInterval", intervalS=30)
    request_command(owner, vehicle, "setInterval", intervalS=120)

    assert [command["error"] for command in list_commands(owner, vehicle, "setInterval")] == [None, "superseded"]


def test_desired_state_is_sent_again_after_a_reconnect(owner, vehicle, clock):
    disconnect_device(vehicle)
    request_command(owner, vehicle, "setInterval", intervalS=30)
    advance_and_expire(clock, hours=1)

    reconnect_device(vehicle)

    assert [instruction.interval_s for instruction in acknowledge_commands(vehicle)] == [30]


def test_acknowledged_desired_state_is_not_sent_again(owner, vehicle):
    request_command(owner, vehicle, "setInterval", intervalS=30)
    acknowledge_commands(vehicle)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == []


def test_state_change_is_published(owner, vehicle):
    request_command(owner, vehicle, "restart")
    command = claim_command(vehicle)

    with open_event_stream(owner) as socket:
        answer_command(command)
        while (payload := receive_event(socket, "command")["payload"])["state"] != "acked":
            pass

    assert payload["id"] == str(command.id)


def test_unbinding_replaces_queued_commands_with_a_reset(owner, vehicle):
    request_command(owner, vehicle, "restart")

    owner.delete(f"/devices/{vehicle.id}")

    assert acknowledge_commands(vehicle) == [Reset(DeviceType.VEHICLE)]


def test_unanswered_reset_is_sent_again_after_a_reconnect(owner, vehicle, clock):
    owner.delete(f"/devices/{vehicle.id}")
    claim_command(vehicle)
    advance_and_expire(clock, days=1)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == [Reset(DeviceType.VEHICLE)]


@pytest.mark.parametrize(("outcome", "expected"), [(Outcome.FAILED, [Reset(DeviceType.VEHICLE)]), (Outcome.DONE, [])])
def test_answered_reset_is_sent_again_only_if_it_was_refused(owner, vehicle, outcome, expected):
    owner.delete(f"/devices/{vehicle.id}")
    answer_command(claim_command(vehicle), outcome)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == expected


def test_repeated_locate_requests_queue_one_command(owner, vehicle):
    for _ in range(3):
        request_command(owner, vehicle, "locate")

    assert len(acknowledge_commands(vehicle)) == 1

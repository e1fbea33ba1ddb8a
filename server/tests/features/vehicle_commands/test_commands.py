import pytest

from keepsight.features.commands.instructions import Outcome, SetArmed, SetFuelCut
from keepsight.features.vehicle_commands.tasks import confirm_deferred_cuts
from keepsight.jobs.timers import run_timer
from tests.support.commands import advance_and_expire, get_latest_command, receive_instructions, request_command
from tests.support.hardware import (
    HOME,
    acknowledge_commands,
    answer_command,
    claim_command,
    create_fix,
    disconnect_device,
    reconnect_device,
    report_telemetry,
)


def send_cut(owner, vehicle):
    report_telemetry(vehicle, fix=create_fix(HOME))
    request_command(owner, vehicle, "cutFuel")
    return claim_command(vehicle)


def get_cut_status(owner, vehicle):
    run_timer(confirm_deferred_cuts)
    command = get_latest_command(owner, vehicle, "cutFuel")
    return command["state"], command["holdReason"]


def test_unanswered_cut_expires_after_120_s(owner, vehicle, clock):
    """Acceptance check 6."""
    send_cut(owner, vehicle)

    advance_and_expire(clock, seconds=120)

    assert get_cut_status(owner, vehicle) == ("expired", None)


def test_cut_is_not_resent_after_a_reconnect(owner, vehicle):
    send_cut(owner, vehicle)

    reconnect_device(vehicle)

    assert acknowledge_commands(vehicle) == []


def test_deferred_cut_stays_sent(owner, vehicle):
    answer_command(send_cut(owner, vehicle), Outcome.DEFERRED)

    report_telemetry(vehicle, fuel_cut=False)

    assert get_cut_status(owner, vehicle) == ("sent", "deferredByDevice")


def test_earlier_relay_bit_does_not_confirm_a_deferred_cut(owner, vehicle):
    report_telemetry(vehicle, fuel_cut=True)

    answer_command(send_cut(owner, vehicle), Outcome.DEFERRED)

    assert get_cut_status(owner, vehicle) == ("sent", "deferredByDevice")


@pytest.mark.parametrize("delay_s", [30, 3600])
def test_relay_bit_confirms_a_deferred_cut(owner, vehicle, clock, delay_s):
    answer_command(send_cut(owner, vehicle), Outcome.DEFERRED)
    advance_and_expire(clock, seconds=delay_s)

    report_telemetry(vehicle, fuel_cut=True)

    assert get_cut_status(owner, vehicle) == ("acked", None)


def test_expired_deferred_cut_keeps_its_hold_reason(owner, vehicle, clock):
    answer_command(send_cut(owner, vehicle), Outcome.DEFERRED)

    advance_and_expire(clock, seconds=120)

    assert get_cut_status(owner, vehicle) == ("expired", "deferredByDevice")


@pytest.mark.parametrize(("delay_s", "expected_state"), [(30, "failed"), (3600, "expired")])
def test_acknowledged_restore_withdraws_a_deferred_cut(owner, vehicle, clock, delay_s, expected_state):
    answer_command(send_cut(owner, vehicle), Outcome.DEFERRED)
    advance_and_expire(clock, seconds=delay_s)

    request_command(owner, vehicle, "restoreFuel")
    acknowledge_commands(vehicle)

    assert get_cut_status(owner, vehicle) == (expected_state, None)


def test_restore_cancels_a_queued_cut(owner, vehicle):
    request_command(owner, vehicle, "cutFuel")

    request_command(owner, vehicle, "restoreFuel")

    assert get_latest_command(owner, vehicle, "cutFuel")["error"] == "cancelled"


def test_repeated_cut_request_is_sent_once(owner, vehicle):
    request_command(owner, vehicle, "cutFuel")
    request_command(owner, vehicle, "cutFuel")

    report_telemetry(vehicle, fix=create_fix(HOME))

    assert receive_instructions(vehicle, SetFuelCut) == [SetFuelCut(is_cut=True)]


def test_queued_restore_is_delivered_once_after_a_reconnect(owner, vehicle, clock):
    disconnect_device(vehicle)
    request_command(owner, vehicle, "restoreFuel")
    advance_and_expire(clock, minutes=4)

    reconnect_device(vehicle)
    instructions = acknowledge_commands(vehicle)
    reconnect_device(vehicle)

    assert instructions + acknowledge_commands(vehicle) == [SetFuelCut(is_cut=False)]


@pytest.mark.parametrize(("kind", "is_armed"), [("arm", True), ("disarm", False)])
def test_arming_command_carries_the_armed_state(owner, vehicle, kind, is_armed):
    request_command(owner, vehicle, kind)

    assert acknowledge_commands(vehicle) == [SetArmed(is_armed)]

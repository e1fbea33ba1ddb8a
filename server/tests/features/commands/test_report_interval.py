from datetime import timedelta

from keepsight.clock import get_current_time
from keepsight.database import open_transaction
from keepsight.features.commands.instructions import Outcome, SetReportInterval
from keepsight.features.commands.lifecycle import queue_command
from keepsight.features.commands.models import CommandKind
from keepsight.features.devices.models import Device
from tests.support.commands import cancel_command, request_command
from tests.support.hardware import acknowledge_commands, answer_command, claim_command


def get_confirmed_interval_s(account, device):
    return account.get(f"/devices/{device.id}/commands/summary").json()["confirmedIntervalS"]


def get_report_interval(account, device):
    return account.get(f"/devices/{device.id}").json()["reportInterval"]


def start_lost_mode(device):
    with open_transaction() as session:
        stored_device = session.get(Device, device.id)
        stored_device.lost_mode_until = get_current_time() + timedelta(hours=1)
        queue_command(session, device=stored_device, kind=CommandKind.SET_INTERVAL)


def test_unanswered_interval_is_not_confirmed(owner, vehicle):
    request_command(owner, vehicle, "setInterval", intervalS=30)
    claim_command(vehicle)

    assert get_confirmed_interval_s(owner, vehicle) is None


def test_acknowledged_interval_is_confirmed(owner, vehicle):
    request_command(owner, vehicle, "setInterval", intervalS=30)
    acknowledge_commands(vehicle)

    assert get_confirmed_interval_s(owner, vehicle) == 30


def test_rejected_interval_reverts_to_the_confirmed_one(owner, vehicle):
    request_command(owner, vehicle, "setInterval", intervalS=30)
    acknowledge_commands(vehicle)
    request_command(owner, vehicle, "setInterval", intervalS=600)

    answer_command(claim_command(vehicle), Outcome.FAILED)

    assert get_report_interval(owner, vehicle) == 30


def test_rejection_of_an_older_interval_keeps_the_newer_one(owner, vehicle):
    request_command(owner, vehicle, "setInterval", intervalS=600)
    older_command = claim_command(vehicle)
    request_command(owner, vehicle, "setInterval", intervalS=30)

    answer_command(older_command, Outcome.FAILED)

    assert acknowledge_commands(vehicle) == [SetReportInterval(30)]


def test_cancelled_interval_reverts(owner, vehicle):
    cancel_command(owner, vehicle, request_command(owner, vehicle, "setInterval", intervalS=600).json())

    assert get_report_interval(owner, vehicle) == 60


def test_confirmed_interval_in_lost_mode_is_the_one_that_was_sent(owner, collar):
    start_lost_mode(collar)
    request_command(owner, collar, "setInterval", intervalS=300)

    acknowledge_commands(collar)

    assert get_confirmed_interval_s(owner, collar) == 10


def test_cancelling_an_interval_keeps_the_lost_mode_interval_queued(owner, collar):
    start_lost_mode(collar)

    cancel_command(owner, collar, request_command(owner, collar, "setInterval", intervalS=300).json())

    assert acknowledge_commands(collar) == [SetReportInterval(10)]

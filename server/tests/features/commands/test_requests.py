import pytest
from sqlalchemy import func, select

from keepsight.database import open_transaction
from keepsight.features.commands.lifecycle import request_fix
from keepsight.features.commands.models import Command
from keepsight.features.commands.tasks import delete_old_fix_requests
from keepsight.features.devices.models import Device
from keepsight.jobs.timers import run_timer
from tests.support.commands import cancel_command, get_latest_command, list_commands, request_command
from tests.support.factories import add_viewer
from tests.support.hardware import acknowledge_commands, claim_command


def request_server_fix(device):
    with open_transaction() as session:
        request_fix(session, device=session.get(Device, device.id))


@pytest.mark.parametrize(
    ("kind", "status_code"),
    [("locate", 201), ("cutFuel", 403), ("restoreFuel", 403), ("arm", 403), ("disarm", 403), ("restart", 403)],
)
def test_viewer_may_only_locate(other_account, vehicle, kind, status_code):
    add_viewer(vehicle, other_account)

    assert request_command(other_account, vehicle, kind).status_code == status_code


def test_non_member_gets_404(other_account, vehicle):
    assert request_command(other_account, vehicle, "locate").status_code == 404


def test_kind_that_the_device_lacks_is_refused(owner, watch):
    assert request_command(owner, watch, "cutFuel").json()["code"] == "unsupported_feature"


def test_internal_kind_is_refused(owner, vehicle):
    assert request_command(owner, vehicle, "reset").status_code == 422


@pytest.mark.parametrize("params", [{}, {"intervalS": 9}, {"intervalS": 601}, {"intervalS": 30, "level": 1}])
def test_invalid_interval_params_are_refused(owner, vehicle, params):
    assert request_command(owner, vehicle, "setInterval", **params).status_code == 422


def test_history_names_each_sender_newest_first(owner, other_account, vehicle):
    add_viewer(vehicle, other_account)
    request_command(owner, vehicle, "arm")
    request_command(other_account, vehicle, "locate")

    history = owner.get(f"/devices/{vehicle.id}/commands").json()

    assert [(command["kind"], command["senderName"]) for command in history] == [("locate", "other"), ("arm", "owner")]


def test_history_omits_fix_requests(owner, vehicle):
    request_server_fix(vehicle)

    assert list_commands(owner, vehicle, "locate") == []


def test_old_fix_requests_are_deleted_and_user_commands_are_kept(owner, vehicle, clock):
    request_server_fix(vehicle)
    request_command(owner, vehicle, "locate")
    clock.advance(days=2)

    run_timer(delete_old_fix_requests)

    with open_transaction() as session:
        assert session.scalar(select(func.count(Command.id))) == 1


def test_summary_has_the_newest_command_of_each_kind(owner, vehicle):
    request_command(owner, vehicle, "arm")
    request_command(owner, vehicle, "restart")
    acknowledge_commands(vehicle)
    request_command(owner, vehicle, "arm")

    commands = owner.get(f"/devices/{vehicle.id}/commands/summary").json()["latestCommands"]

    assert {command["kind"]: command["state"] for command in commands} == {"arm": "queued", "restart": "acked"}


def test_cancelled_command_fails_with_error_cancelled(owner, vehicle):
    command = cancel_command(owner, vehicle, request_command(owner, vehicle, "arm").json()).json()

    assert (command["state"], command["error"]) == ("failed", "cancelled")


def test_sent_command_cannot_be_cancelled(owner, vehicle):
    command = request_command(owner, vehicle, "arm").json()
    claim_command(vehicle)

    assert cancel_command(owner, vehicle, command).json()["code"] == "command_not_cancellable"


def test_automatic_sync_cannot_be_cancelled(owner, watch):
    command = get_latest_command(owner, watch, "syncNumbers")

    assert cancel_command(owner, watch, command).json()["code"] == "command_not_cancellable"


def test_command_of_another_device_cannot_be_cancelled(owner, vehicle, watch):
    assert cancel_command(owner, watch, request_command(owner, vehicle, "arm").json()).status_code == 404


def test_pending_commands_span_devices_and_omit_finished_ones(owner, vehicle, watch):
    request_command(owner, vehicle, "restart")
    acknowledge_commands(vehicle)
    request_command(owner, vehicle, "arm")
    request_command(owner, watch, "playRingtone")

    assert [command["kind"] for command in owner.get("/commands/pending").json()] == ["playRingtone", "arm"]


def test_pending_commands_omit_those_of_other_senders(owner, other_account, vehicle):
    add_viewer(vehicle, other_account)
    request_command(owner, vehicle, "arm")

    assert other_account.get("/commands/pending").json() == []

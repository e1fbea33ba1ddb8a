"""Fuel cuts that the firmware accepted and will execute later."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.commands.lifecycle import lock_commands, publish_command, set_command_state
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState, HoldReason
from keepsight.features.devices.models import DeviceState

IS_DEFERRED_CUT = (Command.kind == CommandKind.CUT_FUEL) & (Command.hold_reason == HoldReason.DEFERRED_BY_DEVICE)


def confirm_deferred_cuts(session: Session) -> None:
    """Acknowledge the deferred cuts, expired or not, whose tracker now reports its relay bit."""
    is_relay_bit_set = select(DeviceState).where(
        DeviceState.device_id == Command.device_id, DeviceState.fuel_cut.is_(True)
    )
    for command in lock_commands(session, IS_DEFERRED_CUT, is_relay_bit_set.exists()):
        command.ack_at = get_current_time()
        set_command_state(session, command, CommandState.ACKED)


def withdraw_deferred_cuts(session: Session, *, restore_command: Command) -> None:
    """Close the deferred cuts that precede the acknowledged `restore_command`."""
    is_earlier = (Command.device_id == restore_command.device_id) & (Command.sequence < restore_command.sequence)
    for command in lock_commands(session, IS_DEFERRED_CUT, is_earlier):
        if command.state is CommandState.SENT:
            set_command_state(session, command, CommandState.FAILED, error=CommandError.CANCELLED)
        else:
            command.hold_reason = None
            publish_command(session, command)

"""The gateway's side of the command lifecycle: claiming commands, recording results, resuming after a reconnect."""

from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import equals_any
from keepsight.features.commands.handlers import COMMAND_HANDLERS, Delivery
from keepsight.features.commands.instructions import CommandResult, Instruction, Outcome, OutgoingCommand, Reset
from keepsight.features.commands.lifecycle import (
    ACK_TIMEOUT,
    can_await_reconnect,
    lock_commands,
    publish_command,
    queue_command,
    set_command_state,
)
from keepsight.features.commands.models import (
    PENDING_STATES,
    Command,
    CommandError,
    CommandState,
    HoldReason,
)
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.units.models import HardwareUnit

logger = structlog.get_logger(__name__)


def list_units_with_queued_commands(session: Session, *, gateway_id: UUID) -> Sequence[str]:
    return session.scalars(
        select(Command.unit_id)
        .distinct()
        .join(HardwareUnit)
        .where(Command.state == CommandState.QUEUED, HardwareUnit.gateway_id == gateway_id)
    ).all()


def claim_next_command(session: Session, *, unit_id: str, connection_id: UUID) -> OutgoingCommand | None:
    """Mark the oldest sendable command as sent. The commit precedes the socket write, so nothing is sent twice."""
    unit = session.get(HardwareUnit, unit_id)
    if unit is None or unit.connection_id != connection_id:
        return None
    now = get_current_time()
    for command in lock_commands(session, Command.unit_id == unit_id, Command.state == CommandState.QUEUED):
        if command.expires_at and command.expires_at <= now:
            set_command_state(session, command, CommandState.EXPIRED)
        elif instruction := _build_instruction_unless_held(session, command):
            command.sent_at = now
            if command.device_id and COMMAND_HANDLERS[command.kind].delivery is Delivery.IMMEDIATE:
                command.expires_at = command.created_at + ACK_TIMEOUT
            set_command_state(session, command, CommandState.SENT)
            return OutgoingCommand(command.id, command.sequence, instruction, unit.command_dialect)
    return None


def record_command_result(session: Session, result: CommandResult) -> None:
    """Record the device's answer. An answer after the expiry counts too, because the device did act."""
    awaiting_states = (CommandState.SENT, CommandState.EXPIRED)
    for command in lock_commands(session, Command.id == result.command_id, Command.state.in_(awaiting_states)):
        command.reply_text = result.reply_text
        if command.device_id is None:
            # A refused reset stays `sent`, so the next connection repeats it. The fuel may still be cut.
            if result.outcome is Outcome.DONE:
                session.delete(command)
        elif result.outcome is Outcome.DEFERRED:
            command.hold_reason = HoldReason.DEFERRED_BY_DEVICE
            COMMAND_HANDLERS[command.kind].handle_deferral(session, session.get_one(Device, command.device_id), command)
            publish_command(session, command)
        elif result.outcome is Outcome.DONE:
            command.ack_at = get_current_time()
            set_command_state(session, command, CommandState.ACKED)
        else:
            set_command_state(session, command, CommandState.FAILED, error=result.error or CommandError.REJECTED)


def resume_commands(session: Session, unit_ids: Sequence[str]) -> None:
    """Apply a reconnect to the commands of `unit_ids`."""
    now = get_current_time()
    for command in lock_commands(session, equals_any(Command.unit_id, unit_ids), Command.state.in_(PENDING_STATES)):
        if command.expires_at is None:
            _repeat_reset(session, command)
        elif can_await_reconnect(command):
            command.expires_at = now + ACK_TIMEOUT
            publish_command(session, command)
        elif command.state is CommandState.QUEUED:
            set_command_state(session, command, CommandState.EXPIRED)
    _repeat_unanswered_desired_state(session, unit_ids)


def _build_instruction_unless_held(session: Session, command: Command) -> Instruction | None:
    if command.device_id is None:
        return Reset(DeviceType(command.params["deviceType"]))
    device = session.get_one(Device, command.device_id)
    handler = COMMAND_HANDLERS[command.kind]
    hold_reason = handler.get_hold_reason(session, device, command)
    if hold_reason and hold_reason != command.hold_reason:
        command.hold_reason = hold_reason
        publish_command(session, command)
    if hold_reason:
        return None
    try:
        return handler.build_instruction(session, device, command)
    except OSError:
        # A clip that cannot be read would otherwise block the unit's later commands until it expires.
        logger.exception("command_file_unreadable", command_id=str(command.id))
        set_command_state(session, command, CommandState.FAILED)
        return None


def _repeat_reset(session: Session, command: Command) -> None:
    # Once the unit is bound again, a repeated reset could erase the new owner's settings.
    if command.sent_at and session.scalar(select(Device.id).filter_by(unit_id=command.unit_id)):
        session.delete(command)
    else:
        command.state = CommandState.QUEUED


def _repeat_unanswered_desired_state(session: Session, unit_ids: Sequence[str]) -> None:
    kinds = [kind for kind, handler in COMMAND_HANDLERS.items() if handler.delivery is Delivery.DESIRED_STATE]
    latest_commands = session.execute(
        select(Command.device_id, Command.kind, Command.params, Command.state)
        .ext(distinct_on(Command.device_id, Command.kind))
        .join(Device, Device.id == Command.device_id)
        .where(equals_any(Device.unit_id, unit_ids), Command.kind.in_(kinds))
        .order_by(Command.device_id, Command.kind, Command.sequence.desc())
    )
    for device_id, kind, params, state in latest_commands.all():
        if state in (CommandState.SENT, CommandState.EXPIRED):
            queue_command(session, device=session.get_one(Device, device_id), kind=kind, params=params)

"""Creates commands and moves them between states."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.database import run_after_commit
from keepsight.features.commands.handlers import COMMAND_HANDLERS, Delivery
from keepsight.features.commands.models import PENDING_STATES, Command, CommandError, CommandKind, CommandState
from keepsight.features.commands.schemas import build_command_read
from keepsight.features.devices.binding import DeviceOfflineError
from keepsight.features.devices.capabilities import require_capability
from keepsight.features.devices.models import Device
from keepsight.features.events.service import Event, publish_device_events
from keepsight.features.units.models import HardwareUnit
from keepsight.features.users.models import User
from keepsight.pubsub import publish_message

COMMAND_CHANNEL = "commands"
ACK_TIMEOUT = timedelta(seconds=120)
OFFLINE_QUEUE_TIMEOUT = timedelta(minutes=10)
IMMEDIATE_SEND_TIMEOUT = timedelta(seconds=10)


def queue_command(
    session: Session,
    *,
    device: Device,
    kind: CommandKind,
    params: dict[str, Any] | None = None,
    sender: User | None = None,
) -> Command:
    """Store a command and notify the gateways. The caller has authorized `sender`."""
    handler = COMMAND_HANDLERS[kind]
    params = dict(params or {})
    require_capability(device, handler.get_required_capability(device))
    if handler.delivery is Delivery.IMMEDIATE and not device.online:
        raise DeviceOfflineError(f"kind={kind} is never queued, and device_id={device.id} is offline")
    # Command rows are locked before `prepare` writes the device row, which is the order of every state change.
    if handler.delivery is Delivery.DESIRED_STATE:
        fail_queued_commands(session, device=device, kind=kind, error=CommandError.SUPERSEDED)
    handler.prepare(session, device, params)

    command = Command(
        unit_id=device.unit_id,
        device_id=device.id,
        kind=kind,
        params=params,
        sender=sender,
        expires_at=_get_expiry_time(device, handler.delivery),
    )
    session.add(command)
    session.flush()
    publish_command(session, command)
    notify_gateways(session, unit_id=device.unit_id)
    return command


def request_fix(session: Session, *, device: Device) -> None:
    """Queue a `locate` of the server's own, unless the device is offline or one is pending."""
    pending = select(Command.id).where(
        Command.device_id == device.id, Command.kind == CommandKind.LOCATE, Command.state.in_(PENDING_STATES)
    )
    if device.online and session.scalar(pending.limit(1)) is None:
        queue_command(session, device=device, kind=CommandKind.LOCATE)


def lock_commands(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Command]:
    return session.scalars(
        select(Command)
        .where(*conditions)
        .order_by(Command.sequence)
        .with_for_update(of=Command)
        .execution_options(populate_existing=True)
    ).all()


def set_command_state(
    session: Session, command: Command, state: CommandState, *, error: CommandError | None = None
) -> None:
    """The caller holds the row lock of `command`."""
    command.state, command.error = state, error
    # An expired command keeps its hold reason, which explains the expiry.
    if state is not CommandState.EXPIRED:
        command.hold_reason = None
    if command.device_id:
        COMMAND_HANDLERS[command.kind].handle_state_change(session, session.get_one(Device, command.device_id), command)
        publish_command(session, command)


def requeue_command(command: Command) -> None:
    """Unlike a new command, `command` keeps its `sequence`, and so stays ahead of later ones."""
    command.state, command.expires_at = CommandState.QUEUED, get_current_time() + ACK_TIMEOUT


def fail_queued_commands(session: Session, *, device: Device, kind: CommandKind, error: CommandError) -> None:
    conditions = (Command.device_id == device.id, Command.kind == kind, Command.state == CommandState.QUEUED)
    for command in lock_commands(session, *conditions):
        set_command_state(session, command, CommandState.FAILED, error=error)


def expire_commands(session: Session) -> None:
    for command in lock_commands(session, Command.state.in_(PENDING_STATES), Command.expires_at <= get_current_time()):
        if can_await_reconnect(command) and not session.get_one(HardwareUnit, command.unit_id).online:
            # The device disconnected after the command was created, so the offline timeout applies.
            command.expires_at = command.created_at + OFFLINE_QUEUE_TIMEOUT
            publish_command(session, command)
        else:
            set_command_state(session, command, CommandState.EXPIRED)


def can_await_reconnect(command: Command) -> bool:
    return (
        command.state is CommandState.QUEUED
        and COMMAND_HANDLERS[command.kind].delivery is not Delivery.IMMEDIATE
        and get_current_time() < command.created_at + OFFLINE_QUEUE_TIMEOUT
    )


def publish_command(session: Session, command: Command) -> None:
    if command.is_fix_request:
        return
    read = build_command_read(command)
    publish_device_events(session, [Event(type="command", device_id=read.device_id, payload=read)])


def notify_gateways(session: Session, *, unit_id: str) -> None:
    run_after_commit(session, lambda: publish_message(COMMAND_CHANNEL, unit_id))


def _get_expiry_time(device: Device, delivery: Delivery) -> datetime:
    if delivery is Delivery.IMMEDIATE:
        return get_current_time() + IMMEDIATE_SEND_TIMEOUT
    return get_current_time() + (ACK_TIMEOUT if device.online else OFFLINE_QUEUE_TIMEOUT)

"""The users' side of commands: requesting, listing and cancelling."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from keepsight.features.commands.handlers import COMMAND_HANDLERS
from keepsight.features.commands.lifecycle import lock_commands, queue_command, set_command_state
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState
from keepsight.features.commands.schemas import CommandCreate
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.users.models import User

MAX_HISTORY_LENGTH = 100


class CommandNotCancellableError(ConflictError):
    code = "command_not_cancellable"


def request_command(session: Session, *, share: DeviceShare, sender: User, request: CommandCreate) -> Command:
    handler = COMMAND_HANDLERS.get(request.kind)
    if handler is None or not handler.requester_roles:
        raise InvalidInputError(f"kind={request.kind} cannot be requested directly", field="kind")
    if share.role not in handler.requester_roles:
        raise ForbiddenError(f"role={share.role} cannot request kind={request.kind}")
    params = request.params.model_dump(exclude_none=True)
    if params.keys() != handler.public_params:
        raise InvalidInputError(f"kind={request.kind} takes params={sorted(handler.public_params)}", field="params")
    return queue_command(session, device=share.device, kind=request.kind, params=params, sender=sender)


def list_commands(session: Session, *, device: Device) -> Sequence[Command]:
    """Return the newest commands first. The server's own requests for a fix are left out, as they are frequent."""
    return session.scalars(
        select(Command)
        .where(Command.device_id == device.id, (Command.kind != CommandKind.LOCATE) | Command.sender_id.is_not(None))
        .order_by(Command.sequence.desc())
        .limit(MAX_HISTORY_LENGTH)
    ).all()


def find_latest_command(session: Session, *, device: Device, kind: CommandKind) -> Command | None:
    """For a desired-state `kind`, the result tells whether the device has the setting."""
    return session.scalar(
        select(Command).filter_by(device_id=device.id, kind=kind).order_by(Command.sequence.desc()).limit(1)
    )


def cancel_command(session: Session, *, device: Device, command_id: UUID) -> Command:
    commands = lock_commands(session, Command.id == command_id, Command.device_id == device.id)
    if not commands:
        raise NotFoundError(f"command_id={command_id} does not exist")
    command = commands[0]
    if command.state is not CommandState.QUEUED:
        raise CommandNotCancellableError(f"command_id={command_id} has state={command.state}, expected state=queued")
    set_command_state(session, command, CommandState.FAILED, error=CommandError.CANCELLED)
    return command

"""The users' side of commands: requesting, listing and cancelling."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Text, delete, func, literal, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from keepsight.features.commands.handlers import COMMAND_HANDLERS, Delivery
from keepsight.features.commands.lifecycle import lock_commands, queue_command, set_command_state
from keepsight.features.commands.models import PENDING_STATES, Command, CommandError, CommandKind, CommandState
from keepsight.features.commands.report_interval import find_confirmed_interval_s
from keepsight.features.commands.schemas import CommandCreate, CommandSummaryRead, build_command_read
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.users.models import User

MAX_HISTORY_LENGTH = 100
FIX_REQUEST_RETENTION = timedelta(days=1)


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
    # Every member may locate, so repeated requests must not fill the queue ahead of the owner's commands.
    if request.kind is CommandKind.LOCATE and (queued := _find_queued_locate(session, share)):
        return queued
    return queue_command(session, device=share.device, kind=request.kind, params=params, sender=sender)


def _find_queued_locate(session: Session, share: DeviceShare) -> Command | None:
    return session.scalar(
        select(Command)
        .filter_by(device_id=share.device_id, sender_id=share.user_id, kind=CommandKind.LOCATE)
        .where(Command.state == CommandState.QUEUED, Command.expires_at > get_current_time())
        .limit(1)
    )


def list_commands(session: Session, *, device: Device, kinds: Sequence[CommandKind] = ()) -> Sequence[Command]:
    """Return the newest commands first. An empty `kinds` selects every kind."""
    return session.scalars(
        select(Command)
        .where(Command.device_id == device.id, Command.kind.in_(kinds or list(CommandKind)), ~Command.is_fix_request)
        .order_by(Command.sequence.desc())
        .limit(MAX_HISTORY_LENGTH)
    ).all()


def list_pending_commands(session: Session, *, sender: User) -> Sequence[Command]:
    """Return the pending commands of `sender` on the devices of which they are still a member, newest first."""
    return session.scalars(
        select(Command)
        .join(DeviceShare, (DeviceShare.device_id == Command.device_id) & (DeviceShare.user_id == sender.id))
        .where(Command.sender_id == sender.id, Command.state.in_(PENDING_STATES))
        .order_by(Command.sequence.desc())
        .limit(MAX_HISTORY_LENGTH)
    ).all()


def build_command_summary(session: Session, *, device: Device) -> CommandSummaryRead:
    # One index lookup per kind, because the history gains a command with every chat message.
    kinds = func.unnest(literal(list(CommandKind), ARRAY(Text))).table_valued("kind").render_derived()
    latest_id = (
        select(Command.id)
        .where(Command.device_id == device.id, Command.kind == kinds.c.kind, ~Command.is_fix_request)
        .order_by(Command.sequence.desc())
        .limit(1)
        .correlate(kinds)
        .scalar_subquery()
    )
    latest_ids = select(latest_id).select_from(kinds)
    latest_commands = session.scalars(select(Command).where(Command.id.in_(latest_ids)).order_by(Command.kind))
    return CommandSummaryRead(
        latest_commands=[build_command_read(command) for command in latest_commands],
        confirmed_interval_s=find_confirmed_interval_s(session, device=device),
    )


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
    if command.sender_id is None and COMMAND_HANDLERS[command.kind].delivery is Delivery.DESIRED_STATE:
        raise CommandNotCancellableError(f"command_id={command_id} synchronizes a setting and has no sender")
    set_command_state(session, command, CommandState.FAILED, error=CommandError.CANCELLED)
    return command


def delete_old_fix_requests(session: Session) -> None:
    cutoff = get_current_time() - FIX_REQUEST_RETENTION
    session.execute(delete(Command).where(Command.is_fix_request, Command.created_at < cutoff))

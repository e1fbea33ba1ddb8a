"""Starts, supervises and stops the live audio stream of a collar."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import ConflictError
from keepsight.features.auth.tokens import authenticate_token
from keepsight.features.commands.lifecycle import fail_queued_commands, queue_command
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState
from keepsight.features.devices.access import load_share, lock_device, require_owner
from keepsight.features.devices.binding import DeviceOfflineError
from keepsight.features.devices.capabilities import get_capabilities
from keepsight.features.devices.models import Device
from keepsight.features.listen.models import ListenLease
from keepsight.features.units.models import Capability
from keepsight.features.users.models import User

LISTEN_DURATION_S = 60


class ListenBusyError(ConflictError):
    code = "listen_busy"


class ListenNotStartedError(ConflictError):
    code = "listen_not_started"


@dataclass(frozen=True)
class ListenStream:
    device_id: UUID
    unit_id: str
    command_id: UUID
    expires_at: datetime

    @property
    def is_expired(self) -> bool:
        return get_current_time() >= self.expires_at


def start_stream(session: Session, *, device_id: UUID, token: str) -> ListenStream:
    user, device = _authorize_listener(session, device_id, token)
    lock_device(session, device)
    now = get_current_time()
    lease = session.get(ListenLease, device.id)
    if lease and lease.expires_at > now:
        raise ListenBusyError(f"device_id={device.id} has a listener until expires_at={lease.expires_at.isoformat()}")
    params = {"durationS": LISTEN_DURATION_S}
    command = queue_command(session, device=device, kind=CommandKind.LISTEN, params=params, sender=user)
    expires_at = now + timedelta(seconds=LISTEN_DURATION_S)
    session.merge(ListenLease(device_id=device.id, command_id=command.id, expires_at=expires_at))
    return ListenStream(device.id, device.unit_id, command.id, expires_at)


def check_stream(session: Session, *, stream: ListenStream, token: str) -> None:
    """Raise if the listener has lost access, or if the collar cannot stream."""
    _, device = _authorize_listener(session, stream.device_id, token)
    if not device.online:
        raise DeviceOfflineError(f"device_id={device.id} disconnected during the stream")
    command = session.get(Command, stream.command_id)
    if command and command.state in (CommandState.FAILED, CommandState.EXPIRED):
        raise ListenNotStartedError(f"command_id={command.id} has state={command.state}")


def stop_stream(session: Session, *, stream: ListenStream) -> None:
    """Do nothing if a newer listener holds the lease, or if an unbind has deleted it."""
    released_lease = delete(ListenLease).filter_by(device_id=stream.device_id, command_id=stream.command_id)
    if session.scalar(released_lease.returning(ListenLease.device_id)) is None:
        return
    device = session.get_one(Device, stream.device_id)
    fail_queued_commands(session, device=device, kind=CommandKind.LISTEN, error=CommandError.CANCELLED)
    if device.online and Capability.LISTEN in get_capabilities(device):
        queue_command(session, device=device, kind=CommandKind.LISTEN, params={"durationS": 0})


def _authorize_listener(session: Session, device_id: UUID, token: str) -> tuple[User, Device]:
    user = authenticate_token(session, token=token).user
    share = load_share(session, device_id=device_id, user_id=user.id)
    require_owner(share)
    return user, share.device

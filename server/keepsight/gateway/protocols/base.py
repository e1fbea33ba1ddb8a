"""The contract between the gateway and a wire protocol. A protocol does no I/O."""

from dataclasses import dataclass
from datetime import datetime
from typing import ClassVar, Protocol

from keepsight.features.commands.instructions import CommandResult, OutgoingCommand
from keepsight.features.ingest.requests import DeviceRequest
from keepsight.features.ingest.telemetry import Telemetry
from keepsight.features.units.models import WireProtocol

MAX_FRAME_BYTES = 66 * 1024


class ProtocolError(Exception):
    """The stream cannot be recovered, so the gateway closes the connection."""


@dataclass(frozen=True, slots=True)
class Identity:
    """Precedes every other message of a connection, and occurs once."""

    wire_id: str


@dataclass(frozen=True, slots=True)
class OutgoingFrame:
    """Bytes to write to the unit at once."""

    frame: bytes


@dataclass(frozen=True, slots=True)
class LiveAudio:
    """AMR-NB frames of a listen session, without a file header."""

    amr_frames: bytes


Message = Identity | OutgoingFrame | Telemetry | DeviceRequest | CommandResult | LiveAudio


class ProtocolSession(Protocol):
    """The state of one connection: its partial frame and the commands that await a reply."""

    protocol: ClassVar[WireProtocol]
    idle_timeout_s: ClassVar[float]

    def receive_data(self, data: bytes, received_at: datetime) -> list[Message]: ...

    def start_command(self, command: OutgoingCommand) -> list[Message]:
        """Return the first frame of `command`, and its result if no reply will come. Replies trigger later frames."""

"""What the server asks of a unit, and the unit's answer, independent of its protocol."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from uuid import UUID

from keepsight.features.commands.models import CommandError
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import CommandDialect


@dataclass(frozen=True)
class Instruction:
    pass


@dataclass(frozen=True)
class Locate(Instruction):
    pass


@dataclass(frozen=True)
class Restart(Instruction):
    pass


@dataclass(frozen=True)
class Ring(Instruction):
    pass


@dataclass(frozen=True)
class SetReportInterval(Instruction):
    interval_s: int


@dataclass(frozen=True)
class SetFuelCut(Instruction):
    is_cut: bool


@dataclass(frozen=True)
class SetArmed(Instruction):
    is_armed: bool


@dataclass(frozen=True)
class SetAllowedCallers(Instruction):
    numbers: tuple[str, ...]


@dataclass(frozen=True)
class Contact:
    name: str
    number: str


@dataclass(frozen=True)
class SetContacts(Instruction):
    contacts: tuple[Contact, ...]
    """The phone book: at most 10."""
    allowed_numbers: tuple[str, ...]
    """At most 10. The phone book and the SOS numbers may call as well."""
    sos_numbers: tuple[str, ...]
    """At most 3."""
    reject_unknown: bool


@dataclass(frozen=True)
class SilentSlot:
    days: tuple[int, ...]
    """1 is Monday."""
    start: str
    end: str


@dataclass(frozen=True)
class SetClassMode(Instruction):
    slots: tuple[SilentSlot, ...]


@dataclass(frozen=True)
class SetUtcOffset(Instruction):
    offset_min: int


@dataclass(frozen=True)
class ShowText(Instruction):
    text: str


@dataclass(frozen=True)
class PlayVoice(Instruction):
    amr_files: tuple[bytes, ...]
    """The parts of one clip, each at most 15 s long."""


@dataclass(frozen=True)
class Correct(Instruction):
    level: int
    deadline: datetime


@dataclass(frozen=True)
class Listen(Instruction):
    duration_s: int
    """0 stops the stream."""


@dataclass(frozen=True)
class AddFriend(Instruction):
    friend_wire_id: str


@dataclass(frozen=True)
class RefuseFriend(Instruction):
    is_own_list_full: bool


@dataclass(frozen=True)
class RemoveFriend(Instruction):
    friend_wire_id: str


@dataclass(frozen=True)
class Reset(Instruction):
    """Removes what the previous owner left: a fuel cut, callers, contacts, class slots and friends."""

    device_type: DeviceType


@dataclass(frozen=True)
class OutgoingCommand:
    id: UUID
    sequence: int
    instruction: Instruction
    dialect: CommandDialect


class Outcome(Enum):
    DONE = auto()
    FAILED = auto()
    DEFERRED = auto()


@dataclass(frozen=True)
class CommandResult:
    command_id: UUID
    outcome: Outcome
    error: CommandError | None = None
    reply_text: str | None = None

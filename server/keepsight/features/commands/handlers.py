"""The rules that differ between command kinds. A feature registers its handlers in hooks.py."""

from abc import ABC, abstractmethod
from enum import Enum, auto
from typing import Any, ClassVar, TypeVar

from sqlalchemy.orm import Session

from keepsight.features.commands.instructions import Instruction
from keepsight.features.commands.models import Command, CommandKind, HoldReason
from keepsight.features.devices.models import Device, Role
from keepsight.features.units.models import Capability


class Delivery(Enum):
    QUEUED = auto()
    """Waits for an offline device, and is sent at most once."""
    IMMEDIATE = auto()
    """Needs an online device, and is sent at once or never."""
    DESIRED_STATE = auto()
    """Carries the current value of a setting. It is sent again on every reconnect until the device answers."""


class CommandHandler(ABC):
    kind: ClassVar[CommandKind]
    capability: ClassVar[Capability]
    delivery: ClassVar[Delivery] = Delivery.QUEUED
    requester_roles: ClassVar[frozenset[Role]] = frozenset()
    """Who may request this kind through the API. Empty for a kind that only the server creates."""
    public_params: ClassVar[frozenset[str]] = frozenset()
    """The params that a request must give. The API shows no others."""

    @abstractmethod
    def build_instruction(self, session: Session, device: Device, command: Command) -> Instruction:
        """Called when the command is sent, so that it carries current data."""

    def get_required_capability(self, device: Device) -> Capability:
        return self.capability

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:  # noqa: B027
        """Called before the command is stored, and may add to `params`. Raise to refuse the command."""

    def get_hold_reason(self, session: Session, device: Device, command: Command) -> HoldReason | None:
        """Called about once a second while the command is queued for an online device. A reason keeps it queued."""
        return None

    def handle_state_change(self, session: Session, device: Device, command: Command) -> None:  # noqa: B027
        """Called after `command.state` changed."""

    def handle_deferral(self, session: Session, device: Device, command: Command) -> None:  # noqa: B027
        """Called after the device answered that it will execute the command later."""


ANY_MEMBER = frozenset(Role)
OWNER_ONLY = frozenset({Role.OWNER})

HandlerT = TypeVar("HandlerT", bound=type[CommandHandler])

COMMAND_HANDLERS: dict[CommandKind, CommandHandler] = {}


def register_command(handler_class: HandlerT) -> HandlerT:
    COMMAND_HANDLERS[handler_class.kind] = handler_class()
    return handler_class

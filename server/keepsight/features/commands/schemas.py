from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keepsight.features.commands.handlers import COMMAND_HANDLERS
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState, HoldReason
from keepsight.schemas import ApiModel


class CommandParams(ApiModel):
    level: Annotated[int, Field(ge=1, le=5)] | None = None
    interval_s: Annotated[int, Field(ge=10, le=600)] | None = None


class CommandCreate(ApiModel):
    kind: CommandKind
    params: CommandParams = Field(default_factory=CommandParams)


class CommandRead(ApiModel):
    id: UUID
    device_id: UUID
    kind: CommandKind
    params: dict[str, int]
    state: CommandState
    created_at: datetime
    expires_at: datetime
    sent_at: datetime | None
    ack_at: datetime | None
    error: CommandError | None
    hold_reason: HoldReason | None
    sender_id: UUID | None
    sender_name: str | None


class CommandSummaryRead(ApiModel):
    latest_commands: list[CommandRead]
    """The newest command of each kind. For a desired-state kind, it tells whether the device has the setting."""
    confirmed_interval_s: int | None
    """The report interval that the device last acknowledged. None while it uses its own."""


def build_command_read(command: Command) -> CommandRead:
    public_params = COMMAND_HANDLERS[command.kind].public_params
    fields = {name: getattr(command, name) for name in CommandRead.model_fields.keys() - {"params", "sender_name"}}
    return CommandRead(
        params={name: value for name, value in command.params.items() if name in public_params},
        sender_name=command.sender.display_name if command.sender else None,
        **fields,
    )

"""The `correct` command and its rate limit. Every stored command counts, whatever its state."""

import math
from datetime import timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.config import get_settings
from keepsight.errors import RateLimitError
from keepsight.features.commands.handlers import OWNER_ONLY, CommandHandler, Delivery
from keepsight.features.commands.instructions import Correct
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device
from keepsight.features.pets.schemas import CorrectionQuotaRead
from keepsight.features.units.models import Capability
from keepsight.rate_limits import RateLimit

MAX_CORRECTION_COUNT = 3
CORRECTION_WINDOW = timedelta(minutes=10)
CORRECTION_DEADLINE = timedelta(seconds=10)


class CorrectionLimitError(RateLimitError):
    code = "correction_limit"


CORRECTIONS_PER_UNIT = RateLimit(
    "corrections_per_unit", max_count=MAX_CORRECTION_COUNT, window=CORRECTION_WINDOW, error_class=CorrectionLimitError
)
"""Unbinding deletes the stored commands, so this limit covers the collar's earlier bindings."""


class CorrectHandler(CommandHandler):
    kind = CommandKind.CORRECT
    capability = Capability.CORRECT
    delivery = Delivery.IMMEDIATE
    requester_roles = OWNER_ONLY
    public_params = frozenset({"level"})

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        lock_device(session, device)
        if retry_after_s := get_correction_quota(session, device=device).retry_after_s:
            raise CorrectionLimitError(
                f"device_id={device.id} already had MAX_CORRECTION_COUNT={MAX_CORRECTION_COUNT} corrections"
                f" within CORRECTION_WINDOW={CORRECTION_WINDOW}",
                retry_after=timedelta(seconds=retry_after_s),
            )
        CORRECTIONS_PER_UNIT.consume(device.unit_id)

    def build_instruction(self, session: Session, device: Device, command: Command) -> Correct:
        return Correct(command.params["level"], command.created_at + CORRECTION_DEADLINE)


def get_correction_quota(session: Session, *, device: Device) -> CorrectionQuotaRead:
    window_start = get_current_time() - CORRECTION_WINDOW
    request_times = session.scalars(
        select(Command.created_at)
        .where(Command.device_id == device.id, Command.kind == CommandKind.CORRECT, Command.created_at > window_start)
        .order_by(Command.created_at.desc())
        .limit(MAX_CORRECTION_COUNT)
    ).all()
    remaining_count = MAX_CORRECTION_COUNT - len(request_times)
    return CorrectionQuotaRead(
        is_enabled=get_settings().correction_enabled,
        max_count=MAX_CORRECTION_COUNT,
        remaining_count=remaining_count,
        retry_after_s=None if remaining_count else math.ceil((request_times[-1] - window_start).total_seconds()),
    )

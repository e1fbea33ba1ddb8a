"""The report interval. `Device.report_interval` is the desired value, and reverts if the command fails."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.features.commands.handlers import OWNER_ONLY, CommandHandler, Delivery
from keepsight.features.commands.instructions import SetReportInterval
from keepsight.features.commands.lifecycle import queue_command
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState
from keepsight.features.devices.models import DEFAULT_REPORT_INTERVAL_S, Device
from keepsight.features.units.models import Capability


class SetIntervalHandler(CommandHandler):
    kind = CommandKind.SET_INTERVAL
    capability = Capability.REPORT_INTERVAL
    delivery = Delivery.DESIRED_STATE
    requester_roles = OWNER_ONLY
    public_params = frozenset({"intervalS"})

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        # Lost mode queues this kind without params, so that the owner's interval is kept.
        device.report_interval = params.get("intervalS", device.report_interval)
        params["ownerIntervalS"] = device.report_interval

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetReportInterval:
        command.params = {**command.params, "sentIntervalS": device.effective_report_interval_s}
        return SetReportInterval(device.effective_report_interval_s)

    def handle_state_change(self, session: Session, device: Device, command: Command) -> None:
        has_failed = command.state is CommandState.FAILED and command.error is not CommandError.SUPERSEDED
        if not has_failed or _has_successor(session, command):
            return
        confirmed_params = _get_confirmed_params(session, device)
        device.report_interval = confirmed_params.get("ownerIntervalS", DEFAULT_REPORT_INTERVAL_S)
        # The cancelled command may have superseded one that started or ended lost mode.
        is_outdated = (
            confirmed_params.get("sentIntervalS", device.report_interval) != device.effective_report_interval_s
        )
        if command.error is CommandError.CANCELLED and is_outdated:
            queue_command(session, device=device, kind=self.kind)


def find_confirmed_interval_s(session: Session, *, device: Device) -> int | None:
    return _get_confirmed_params(session, device).get("sentIntervalS")


def _get_confirmed_params(session: Session, device: Device) -> dict[str, Any]:
    params = session.scalar(
        select(Command.params)
        .filter_by(device_id=device.id, kind=CommandKind.SET_INTERVAL, state=CommandState.ACKED)
        .order_by(Command.sequence.desc())
        .limit(1)
    )
    return params or {}


def _has_successor(session: Session, command: Command) -> bool:
    successors = select(Command.id).where(
        Command.device_id == command.device_id,
        Command.kind == command.kind,
        Command.sequence > command.sequence,
        Command.state != CommandState.FAILED,
    )
    return session.scalar(successors.limit(1)) is not None

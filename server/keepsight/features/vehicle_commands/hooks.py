"""The fuel relay and arming commands. The gateway reports the state that an answer implies as telemetry."""

from datetime import timedelta
from typing import Any, ClassVar

from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.commands.handlers import OWNER_ONLY, CommandHandler, register_command
from keepsight.features.commands.instructions import SetArmed, SetFuelCut
from keepsight.features.commands.lifecycle import fail_queued_commands, queue_command
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState, HoldReason
from keepsight.features.commands.service import find_latest_command
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device
from keepsight.features.devices.status import publish_device_statuses
from keepsight.features.units.models import Capability
from keepsight.features.vehicle_commands.deferred_cuts import withdraw_deferred_cuts
from keepsight.features.vehicle_commands.interlock import get_cut_hold_reason

FIX_REQUEST_INTERVAL = timedelta(seconds=20)


@register_command
class CutFuelHandler(CommandHandler):
    kind = CommandKind.CUT_FUEL
    capability = Capability.FUEL_RELAY
    requester_roles = OWNER_ONLY

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        _fail_queued_cuts(session, device, CommandError.SUPERSEDED)

    def get_hold_reason(self, session: Session, device: Device, command: Command) -> HoldReason | None:
        hold_reason = get_cut_hold_reason(device.state, connected_at=device.unit.connected_at, now=get_current_time())
        if hold_reason:
            _request_fix_periodically(session, device)
        return hold_reason

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetFuelCut:
        return SetFuelCut(is_cut=True)

    def handle_deferral(self, session: Session, device: Device, command: Command) -> None:
        # The relay is not cut yet. A relay bit from an earlier heartbeat must not confirm this command.
        device.state.fuel_cut = False
        publish_device_statuses(session, [device])


@register_command
class RestoreFuelHandler(CommandHandler):
    kind = CommandKind.RESTORE_FUEL
    capability = Capability.FUEL_RELAY
    requester_roles = OWNER_ONLY

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        _fail_queued_cuts(session, device, CommandError.CANCELLED)

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetFuelCut:
        return SetFuelCut(is_cut=False)

    def handle_state_change(self, session: Session, device: Device, command: Command) -> None:
        if command.state is CommandState.ACKED:
            withdraw_deferred_cuts(session, restore_command=command)


class SetArmedHandler(CommandHandler):
    capability = Capability.ARM
    requester_roles = OWNER_ONLY
    is_armed: ClassVar[bool]

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetArmed:
        return SetArmed(self.is_armed)


@register_command
class ArmHandler(SetArmedHandler):
    kind = CommandKind.ARM
    is_armed = True


@register_command
class DisarmHandler(SetArmedHandler):
    kind = CommandKind.DISARM
    is_armed = False


def _fail_queued_cuts(session: Session, device: Device, error: CommandError) -> None:
    # The lock makes a concurrent cut visible, so that a held cut cannot follow a later restore.
    lock_device(session, device)
    fail_queued_commands(session, device=device, kind=CommandKind.CUT_FUEL, error=error)


def _request_fix_periodically(session: Session, device: Device) -> None:
    latest_request = find_latest_command(session, device=device, kind=CommandKind.LOCATE)
    if latest_request is None or get_current_time() - latest_request.created_at >= FIX_REQUEST_INTERVAL:
        queue_command(session, device=device, kind=CommandKind.LOCATE)

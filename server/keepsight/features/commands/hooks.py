"""The command kinds that every device has, and the reactions to connects and unbinds."""

from typing import Any

from sqlalchemy.orm import Session

from keepsight.features.commands import instructions
from keepsight.features.commands.dispatch import resume_commands
from keepsight.features.commands.handlers import ANY_MEMBER, OWNER_ONLY, CommandHandler, Delivery, register_command
from keepsight.features.commands.lifecycle import notify_gateways
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.models import Device
from keepsight.features.devices.signals import device_unbinding
from keepsight.features.units.models import Capability
from keepsight.features.units.service import units_connected

units_connected.connect(resume_commands)


@device_unbinding.connect
def queue_reset(session: Session, device: Device) -> None:
    session.add(Command(unit_id=device.unit_id, kind=CommandKind.RESET, params={"deviceType": device.type}))
    notify_gateways(session, unit_id=device.unit_id)


@register_command
class LocateHandler(CommandHandler):
    kind = CommandKind.LOCATE
    capability = Capability.LOCATE
    requester_roles = ANY_MEMBER

    def build_instruction(self, session: Session, device: Device, command: Command) -> instructions.Locate:
        return instructions.Locate()


@register_command
class RestartHandler(CommandHandler):
    kind = CommandKind.RESTART
    capability = Capability.RESTART
    requester_roles = OWNER_ONLY

    def build_instruction(self, session: Session, device: Device, command: Command) -> instructions.Restart:
        return instructions.Restart()


@register_command
class RingHandler(CommandHandler):
    kind = CommandKind.PLAY_RINGTONE
    capability = Capability.RING
    requester_roles = OWNER_ONLY

    def build_instruction(self, session: Session, device: Device, command: Command) -> instructions.Ring:
        return instructions.Ring()


@register_command
class SetIntervalHandler(CommandHandler):
    kind = CommandKind.SET_INTERVAL
    capability = Capability.REPORT_INTERVAL
    delivery = Delivery.DESIRED_STATE
    requester_roles = OWNER_ONLY
    public_params = frozenset({"intervalS"})

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        # Lost mode queues this kind without params, so that the owner's interval is kept.
        device.report_interval = params.get("intervalS", device.report_interval)

    def build_instruction(self, session: Session, device: Device, command: Command) -> instructions.SetReportInterval:
        return instructions.SetReportInterval(device.effective_report_interval_s)

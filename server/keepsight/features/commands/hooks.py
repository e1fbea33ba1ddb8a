"""The general command kinds, and the reactions to connects, binds and unbinds."""

from sqlalchemy.orm import Session

from keepsight.features.commands import instructions
from keepsight.features.commands.dispatch import resume_commands
from keepsight.features.commands.handlers import ANY_MEMBER, OWNER_ONLY, CommandHandler, register_command
from keepsight.features.commands.lifecycle import lock_commands, notify_gateways, queue_command
from keepsight.features.commands.models import PENDING_STATES, Command, CommandKind
from keepsight.features.commands.report_interval import SetIntervalHandler
from keepsight.features.commands.time_zone import SyncTimeZoneHandler
from keepsight.features.devices.capabilities import get_capabilities
from keepsight.features.devices.models import Device
from keepsight.features.devices.signals import device_bound, device_unbinding, time_zone_changed
from keepsight.features.units.models import Capability
from keepsight.features.units.service import units_connected

units_connected.connect(resume_commands)


@device_unbinding.connect
def lock_pending_commands(session: Session, device: Device) -> None:
    """The gateway locks commands before the device's other rows, so unbinding does too."""
    lock_commands(session, Command.device_id == device.id, Command.state.in_(PENDING_STATES))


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


register_command(SetIntervalHandler)
register_command(SyncTimeZoneHandler)


@device_bound.connect
@time_zone_changed.connect
def queue_time_zone_sync(session: Session, device: Device) -> None:
    if Capability.TIME_ZONE in get_capabilities(device):
        queue_command(session, device=device, kind=CommandKind.SYNC_TIME_ZONE)

from sqlalchemy.orm import Session

from keepsight.features.commands.handlers import CommandHandler, Delivery, register_command
from keepsight.features.commands.instructions import Listen
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.models import Device
from keepsight.features.units.models import Capability


@register_command
class ListenHandler(CommandHandler):
    """Only the listen WebSocket creates this kind, so a collar never streams without a listener."""

    kind = CommandKind.LISTEN
    capability = Capability.LISTEN
    delivery = Delivery.IMMEDIATE
    public_params = frozenset({"durationS"})

    def build_instruction(self, session: Session, device: Device, command: Command) -> Listen:
        return Listen(command.params["durationS"])

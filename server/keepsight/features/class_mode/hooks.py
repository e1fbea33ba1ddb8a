from sqlalchemy.orm import Session

from keepsight.features.class_mode.service import list_class_slots
from keepsight.features.commands.handlers import OWNER_ONLY, CommandHandler, Delivery, register_command
from keepsight.features.commands.instructions import SetClassMode, SilentSlot
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.models import Device
from keepsight.features.units.models import Capability


@register_command
class ClassModeHandler(CommandHandler):
    kind = CommandKind.CLASS_MODE
    capability = Capability.CLASS_MODE
    delivery = Delivery.DESIRED_STATE
    requester_roles = OWNER_ONLY

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetClassMode:
        slots = list_class_slots(session, device=device)
        return SetClassMode(tuple(SilentSlot(tuple(slot.days), slot.start, slot.end) for slot in slots if slot.enabled))

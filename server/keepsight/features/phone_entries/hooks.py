"""Keeps the numbers on the device in step with its entries, its members and its caller policy."""

from sqlalchemy.orm import Session

from keepsight.errors import ConflictError
from keepsight.features.commands.handlers import OWNER_ONLY, CommandHandler, Delivery, register_command
from keepsight.features.commands.instructions import SetAllowedCallers, SetContacts
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.devices.signals import caller_policy_changed, device_bound, members_changed
from keepsight.features.phone_entries.service import list_phone_entries, queue_number_sync
from keepsight.features.phone_entries.watch_callers import build_contacts_instruction, list_guardian_contacts
from keepsight.features.units.models import Capability


class NoGuardianNumberError(ConflictError):
    code = "no_guardian_number"


@register_command
class SyncNumbersHandler(CommandHandler):
    kind = CommandKind.SYNC_NUMBERS
    capability = Capability.CALLER_FILTER
    delivery = Delivery.DESIRED_STATE
    requester_roles = OWNER_ONLY

    def get_required_capability(self, device: Device) -> Capability:
        return Capability.CONTACTS if device.type is DeviceType.WATCH else self.capability

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetAllowedCallers | SetContacts:
        if device.type is DeviceType.WATCH:
            return build_contacts_instruction(session, device=device)
        return SetAllowedCallers(tuple(entry.number for entry in list_phone_entries(session, device=device)))


@device_bound.connect
@members_changed.connect
def sync_guardian_numbers(session: Session, device: Device) -> None:
    if device.type is not DeviceType.WATCH:
        return
    lock_device(session, device)
    if not list_guardian_contacts(session, device=device):
        # No guardian could get through the filter, which would leave the child unreachable.
        session.refresh(device, ["reject_unknown"])
        device.reject_unknown = False
    queue_number_sync(session, device=device)


@caller_policy_changed.connect
def sync_caller_policy(session: Session, device: Device) -> None:
    lock_device(session, device)
    if device.reject_unknown and not list_guardian_contacts(session, device=device):
        raise NoGuardianNumberError(f"reject_unknown=True needs a member of device_id={device.id} with a phone number")
    queue_number_sync(session, device=device)

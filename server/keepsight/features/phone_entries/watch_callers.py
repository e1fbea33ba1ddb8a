"""Who can call a watch and whom it can call: its guardians, who are the device's members, and its contacts."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from keepsight.features.commands.instructions import Contact, SetContacts
from keepsight.features.devices.access import list_members
from keepsight.features.devices.capabilities import require_capability
from keepsight.features.devices.models import Device
from keepsight.features.phone_entries.schemas import GuardianRead, WatchCallersRead
from keepsight.features.phone_entries.service import list_phone_entries
from keepsight.features.units.models import Capability

PHONE_BOOK_SIZE = 10
ALLOWED_NUMBER_COUNT = 10
SOS_SLOT_COUNT = 3


def list_guardian_contacts(session: Session, *, device: Device) -> list[Contact]:
    members = list_members(session, device_id=device.id)
    return [Contact(member.display_name, member.phone) for member in members if member.phone]


def build_contacts_instruction(session: Session, *, device: Device) -> SetContacts:
    """Guardians come first for SOS and incoming calls. In the phone book, they fill the slots that are free."""
    guardians = list_guardian_contacts(session, device=device)
    contacts = _list_entry_contacts(session, device)
    numbers = tuple(contact.number for contact in _deduplicate_contacts([*guardians, *contacts]))
    return SetContacts(
        contacts=tuple(_deduplicate_contacts([*contacts, *guardians])[:PHONE_BOOK_SIZE]),
        allowed_numbers=numbers[:ALLOWED_NUMBER_COUNT],
        sos_numbers=numbers[:SOS_SLOT_COUNT],
        reject_unknown=device.reject_unknown and bool(guardians),
    )


def build_watch_callers(session: Session, *, device: Device) -> WatchCallersRead:
    """The result holds no guardian's number, because co-guardians have not shared those with each other."""
    require_capability(device, Capability.CONTACTS)
    instruction = build_contacts_instruction(session, device=device)
    members = list_members(session, device_id=device.id)
    names = {member.phone: member.display_name for member in members}
    names.update({contact.number: contact.name for contact in instruction.contacts})
    stored_numbers = {*instruction.allowed_numbers, *(contact.number for contact in instruction.contacts)}
    return WatchCallersRead(
        guardians=[
            GuardianRead(
                user_id=member.id,
                name=member.display_name,
                has_number=member.phone is not None,
                can_call=member.phone in stored_numbers,
            )
            for member in members
        ],
        sos_names=[names[number] for number in instruction.sos_numbers],
    )


def _list_entry_contacts(session: Session, device: Device) -> list[Contact]:
    return [Contact(entry.label, entry.number) for entry in list_phone_entries(session, device=device)]


def _deduplicate_contacts(contacts: Iterable[Contact]) -> list[Contact]:
    """Keep the first contact of each number."""
    contacts_by_number: dict[str, Contact] = {}
    for contact in contacts:
        contacts_by_number.setdefault(contact.number, contact)
    return list(contacts_by_number.values())

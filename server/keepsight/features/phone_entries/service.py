from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, NotFoundError
from keepsight.features.commands.lifecycle import queue_command
from keepsight.features.commands.models import CommandKind
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.phone_entries.models import PhoneEntry, PhoneEntryKind
from keepsight.features.phone_entries.schemas import PhoneEntryUpdate
from keepsight.features.users.models import User

MAX_PHONE_ENTRY_COUNT = 10


class PhoneEntryLimitError(ConflictError):
    code = "phone_entry_limit"


class DuplicatePhoneEntryError(ConflictError):
    code = "phone_entry_duplicate"


def list_phone_entries(session: Session, *, device: Device) -> Sequence[PhoneEntry]:
    return session.scalars(select(PhoneEntry).filter_by(device_id=device.id).order_by(PhoneEntry.sequence)).all()


def add_phone_entry(
    session: Session, *, device: Device, label: str, number: str, sender: User | None = None
) -> PhoneEntry:
    entries = _lock_phone_entries(session, device)
    _check_unique_number(entries, number)
    if len(entries) >= MAX_PHONE_ENTRY_COUNT:
        raise PhoneEntryLimitError(
            f"device_id={device.id} already has MAX_PHONE_ENTRY_COUNT={MAX_PHONE_ENTRY_COUNT} entries"
        )
    kind = PhoneEntryKind.CONTACT if device.type is DeviceType.WATCH else PhoneEntryKind.AUTHORIZED
    entry = PhoneEntry(device_id=device.id, label=label, number=number, kind=kind)
    session.add(entry)
    queue_number_sync(session, device=device, sender=sender)
    return entry


def update_phone_entry(
    session: Session, *, device: Device, entry_id: UUID, changes: PhoneEntryUpdate, sender: User
) -> PhoneEntry:
    entries = _lock_phone_entries(session, device)
    entry = _get_phone_entry(entries, entry_id)
    label, number = changes.label or entry.label, changes.number or entry.number
    _check_unique_number([other for other in entries if other is not entry], number)
    if (label, number) != (entry.label, entry.number):
        entry.label, entry.number = label, number
        queue_number_sync(session, device=device, sender=sender)
    return entry


def delete_phone_entry(session: Session, *, device: Device, entry_id: UUID, sender: User) -> None:
    session.delete(_get_phone_entry(_lock_phone_entries(session, device), entry_id))
    queue_number_sync(session, device=device, sender=sender)


def queue_number_sync(session: Session, *, device: Device, sender: User | None = None) -> None:
    """Raise UnsupportedFeatureError for a device that stores no numbers."""
    queue_command(session, device=device, kind=CommandKind.SYNC_NUMBERS, sender=sender)


def _lock_phone_entries(session: Session, device: Device) -> Sequence[PhoneEntry]:
    lock_device(session, device)
    return list_phone_entries(session, device=device)


def _get_phone_entry(entries: Sequence[PhoneEntry], entry_id: UUID) -> PhoneEntry:
    for entry in entries:
        if entry.id == entry_id:
            return entry
    raise NotFoundError(f"entry_id={entry_id} does not exist")


def _check_unique_number(entries: Sequence[PhoneEntry], number: str) -> None:
    for entry in entries:
        if entry.number == number:
            raise DuplicatePhoneEntryError(f"entry_id={entry.id} already has this number")

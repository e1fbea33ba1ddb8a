from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, InvalidInputError, NotFoundError
from keepsight.features.class_mode.models import ClassSlot
from keepsight.features.class_mode.schemas import ClassSlotCreate, ClassSlotUpdate
from keepsight.features.commands.lifecycle import queue_command
from keepsight.features.commands.models import CommandKind
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device
from keepsight.features.users.models import User

MAX_CLASS_SLOT_COUNT = 4


class ClassSlotLimitError(ConflictError):
    code = "class_slot_limit"


class ClassSlotOverlapError(ConflictError):
    code = "class_slot_overlap"


def list_class_slots(session: Session, *, device: Device) -> Sequence[ClassSlot]:
    return session.scalars(
        select(ClassSlot).filter_by(device_id=device.id).order_by(ClassSlot.start, ClassSlot.days)
    ).all()


def add_class_slot(
    session: Session, *, device: Device, request: ClassSlotCreate, sender: User | None = None
) -> ClassSlot:
    slots = _lock_class_slots(session, device)
    if len(slots) >= MAX_CLASS_SLOT_COUNT:
        raise ClassSlotLimitError(
            f"device_id={device.id} already has MAX_CLASS_SLOT_COUNT={MAX_CLASS_SLOT_COUNT} slots"
        )
    slot = ClassSlot(device_id=device.id, **request.model_dump(by_alias=False))
    _validate_class_slot(slot, slots)
    session.add(slot)
    queue_command(session, device=device, kind=CommandKind.CLASS_MODE, sender=sender)
    return slot


def update_class_slot(
    session: Session, *, device: Device, slot_id: UUID, changes: ClassSlotUpdate, sender: User
) -> ClassSlot:
    slots = _lock_class_slots(session, device)
    slot = _get_class_slot(slots, slot_id)
    for field, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(slot, field, value)
    _validate_class_slot(slot, slots)
    queue_command(session, device=device, kind=CommandKind.CLASS_MODE, sender=sender)
    return slot


def delete_class_slot(session: Session, *, device: Device, slot_id: UUID, sender: User) -> None:
    session.delete(_get_class_slot(_lock_class_slots(session, device), slot_id))
    queue_command(session, device=device, kind=CommandKind.CLASS_MODE, sender=sender)


def _lock_class_slots(session: Session, device: Device) -> Sequence[ClassSlot]:
    lock_device(session, device)
    return list_class_slots(session, device=device)


def _get_class_slot(slots: Sequence[ClassSlot], slot_id: UUID) -> ClassSlot:
    for slot in slots:
        if slot.id == slot_id:
            return slot
    raise NotFoundError(f"slot_id={slot_id} does not exist")


def _validate_class_slot(slot: ClassSlot, stored_slots: Sequence[ClassSlot]) -> None:
    """Disabled slots count too, so that switching one on never fails."""
    if slot.end <= slot.start:
        raise InvalidInputError(f"end={slot.end} must be later than start={slot.start}", field="end")
    for other in stored_slots:
        if other is not slot and slot.overlaps(other):
            raise ClassSlotOverlapError(f"start={slot.start} to end={slot.end} overlaps slot_id={other.id}")

from uuid import UUID

from fastapi import APIRouter

from keepsight.api.dependencies import CurrentUser, DatabaseSession, MemberDevice, OwnedDevice
from keepsight.features.class_mode import service
from keepsight.features.class_mode.schemas import ClassSlotCreate, ClassSlotRead, ClassSlotUpdate

router = APIRouter(prefix="/devices/{device_id}/class-slots", tags=["class mode"])


@router.get("")
def list_class_slots(device: MemberDevice, session: DatabaseSession) -> list[ClassSlotRead]:
    return [ClassSlotRead.model_validate(slot) for slot in service.list_class_slots(session, device=device)]


@router.post("", status_code=201)
def create_class_slot(
    device: OwnedDevice, user: CurrentUser, body: ClassSlotCreate, session: DatabaseSession
) -> ClassSlotRead:
    return ClassSlotRead.model_validate(service.add_class_slot(session, device=device, request=body, sender=user))


@router.patch("/{slot_id}")
def update_class_slot(
    device: OwnedDevice, user: CurrentUser, slot_id: UUID, body: ClassSlotUpdate, session: DatabaseSession
) -> ClassSlotRead:
    slot = service.update_class_slot(session, device=device, slot_id=slot_id, changes=body, sender=user)
    return ClassSlotRead.model_validate(slot)


@router.delete("/{slot_id}", status_code=204)
def delete_class_slot(device: OwnedDevice, user: CurrentUser, slot_id: UUID, session: DatabaseSession) -> None:
    service.delete_class_slot(session, device=device, slot_id=slot_id, sender=user)

from uuid import UUID

from fastapi import APIRouter

from keepsight.api.dependencies import DatabaseSession, MemberDevice, OwnedDevice
from keepsight.features.fences import service
from keepsight.features.fences.schemas import FenceCreate, FenceRead, FenceUpdate

router = APIRouter(prefix="/devices/{device_id}/fences", tags=["fences"])


@router.get("")
def list_fences(device: MemberDevice, session: DatabaseSession) -> list[FenceRead]:
    return [FenceRead.model_validate(fence) for fence in service.list_fences(session, device=device)]


@router.post("", status_code=201)
def create_fence(device: OwnedDevice, body: FenceCreate, session: DatabaseSession) -> FenceRead:
    return FenceRead.model_validate(service.create_fence(session, device=device, request=body))


@router.get("/{fence_id}")
def get_fence(device: MemberDevice, fence_id: UUID, session: DatabaseSession) -> FenceRead:
    return FenceRead.model_validate(service.load_fence(session, device=device, fence_id=fence_id))


@router.patch("/{fence_id}")
def update_fence(device: OwnedDevice, fence_id: UUID, body: FenceUpdate, session: DatabaseSession) -> FenceRead:
    return FenceRead.model_validate(service.update_fence(session, device=device, fence_id=fence_id, changes=body))


@router.delete("/{fence_id}", status_code=204)
def delete_fence(device: OwnedDevice, fence_id: UUID, session: DatabaseSession) -> None:
    service.delete_fence(session, device=device, fence_id=fence_id)

from fastapi import APIRouter

from keepsight.api.dependencies import DatabaseSession, MemberDevice, OwnedDevice
from keepsight.features.school_guard import service
from keepsight.features.school_guard.schemas import SchoolGuardRead, SchoolGuardWrite

router = APIRouter(prefix="/devices/{device_id}/school-guard", tags=["school guard"])


@router.get("")
def get_school_guard(device: MemberDevice, session: DatabaseSession) -> SchoolGuardRead | None:
    """Return null if the device has no school guard."""
    return service.read_school_guard(session, device=device)


@router.put("")
def save_school_guard(device: OwnedDevice, body: SchoolGuardWrite, session: DatabaseSession) -> SchoolGuardRead:
    return service.save_school_guard(session, device=device, settings=body)


@router.delete("", status_code=204)
def delete_school_guard(device: OwnedDevice, session: DatabaseSession) -> None:
    service.delete_school_guard(session, device=device)

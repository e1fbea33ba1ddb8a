from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, UploadFile

from keepsight.api.dependencies import DatabaseSession, MemberDevice, OwnedDevice
from keepsight.features.audio.decoding import MAX_AUDIO_UPLOAD_BYTES
from keepsight.features.audio.files import AacResponse, create_aac_response
from keepsight.features.devices.capabilities import require_device_type
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.pets import come_home, correction, lost_mode, photos, profile
from keepsight.features.pets.photo_processing import MAX_PHOTO_BYTES
from keepsight.features.pets.schemas import (
    ComeHomeClipRead,
    CorrectionQuotaRead,
    LostModeRead,
    PetProfileRead,
    PetProfileUpdate,
)

MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(prefix="/devices/{device_id}", tags=["pets"])


async def get_member_pet(device: MemberDevice) -> Device:
    require_device_type(device, DeviceType.PET)
    return device


async def get_owned_pet(device: OwnedDevice) -> Device:
    return await get_member_pet(device)


MemberPet = Annotated[Device, Depends(get_member_pet)]
OwnedPet = Annotated[Device, Depends(get_owned_pet)]


@router.get("/pet-profile")
def get_pet_profile(device: MemberPet, session: DatabaseSession) -> PetProfileRead:
    return profile.build_profile_read(session, device=device)


@router.put("/pet-profile")
def update_pet_profile(device: OwnedPet, body: PetProfileUpdate, session: DatabaseSession) -> PetProfileRead:
    profile.update_profile(session, device=device, changes=body)
    return profile.build_profile_read(session, device=device)


@router.put("/pet-profile/photo", max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
def replace_pet_photo(
    device: OwnedPet, photo: Annotated[UploadFile, File()], session: DatabaseSession
) -> PetProfileRead:
    photos.replace_photo(session, device=device, content=photo.file.read())
    return profile.build_profile_read(session, device=device)


@router.delete("/pet-profile/photo", status_code=204)
def delete_pet_photo(device: OwnedPet, session: DatabaseSession) -> None:
    photos.delete_photo(session, device=device)


@router.get("/photos/{photo_id}", response_class=photos.JpegResponse)
def get_pet_photo(device: MemberPet, photo_id: UUID) -> photos.JpegResponse:
    return photos.create_photo_response(device=device, photo_id=photo_id)


@router.get("/come-home-clip")
def get_come_home_clip(device: MemberPet, session: DatabaseSession) -> ComeHomeClipRead | None:
    clip = come_home.find_clip(session, device=device)
    return come_home.build_clip_read(clip) if clip else None


@router.put("/come-home-clip", max_body_size=MAX_AUDIO_UPLOAD_BYTES)
def replace_come_home_clip(
    device: OwnedPet, audio: Annotated[UploadFile, File()], session: DatabaseSession
) -> ComeHomeClipRead:
    return come_home.build_clip_read(come_home.replace_clip(session, device=device, content=audio.file.read()))


@router.get("/come-home-clip/{clip_id}/audio", response_class=AacResponse)
def get_come_home_audio(device: MemberPet, clip_id: UUID, session: DatabaseSession) -> AacResponse:
    return create_aac_response(key_prefix=come_home.load_clip(session, device=device, clip_id=clip_id).key_prefix)


@router.get("/correction-quota")
def get_correction_quota(device: OwnedPet, session: DatabaseSession) -> CorrectionQuotaRead:
    return correction.get_correction_quota(session, device=device)


@router.put("/lost-mode")
def start_lost_mode(device: OwnedPet, session: DatabaseSession) -> LostModeRead:
    return LostModeRead(lost_mode_until=lost_mode.start_lost_mode(session, device=device))


@router.post("/lost-mode/extend")
def extend_lost_mode(device: OwnedPet, session: DatabaseSession) -> LostModeRead:
    return LostModeRead(lost_mode_until=lost_mode.extend_lost_mode(session, device=device))


@router.delete("/lost-mode", status_code=204)
def stop_lost_mode(device: OwnedPet, session: DatabaseSession) -> None:
    lost_mode.stop_lost_mode(session, device=device)

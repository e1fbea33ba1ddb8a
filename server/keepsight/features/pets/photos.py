"""A pet's photo in the file storage. Each upload gets a new id, and so a new URL."""

from uuid import UUID, uuid4

from fastapi import Response
from sqlalchemy.orm import Session

from keepsight.errors import NotFoundError
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.models import Device
from keepsight.features.pets.photo_processing import process_photo
from keepsight.features.purges.service import get_device_key_prefix, schedule_directory_purge
from keepsight.integrations import get_integrations

PHOTO_FILE_NAME = "photo.jpg"


class JpegResponse(Response):
    media_type = "image/jpeg"


def replace_photo(session: Session, *, device: Device, content: bytes) -> None:
    jpeg_file = process_photo(content)
    delete_photo(session, device=device)
    device.photo_id = uuid4()
    get_integrations().storage.write_file(f"{_get_key_prefix(device)}/{PHOTO_FILE_NAME}", jpeg_file)


def delete_photo(session: Session, *, device: Device) -> None:
    lock_device(session, device)
    session.refresh(device, ["photo_id"])
    if device.photo_id:
        schedule_directory_purge(session, key_prefix=_get_key_prefix(device))
        device.photo_id = None


def create_photo_response(*, device: Device, photo_id: UUID) -> JpegResponse:
    """The caller has authorized the request. Only the current photo of `device` is served."""
    if photo_id != device.photo_id:
        raise NotFoundError(f"photo_id={photo_id} does not exist")
    content = get_integrations().storage.read_file(f"{_get_key_prefix(device)}/{PHOTO_FILE_NAME}")
    return JpegResponse(content, headers={"Cache-Control": "private, max-age=86400, immutable"})


def _get_key_prefix(device: Device) -> str:
    return f"{get_device_key_prefix(device.id)}/photos/{device.photo_id}"

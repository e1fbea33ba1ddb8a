from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from keepsight.schemas import MAX_NAME_LENGTH, ApiModel, Name, validate_single_line

Species = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), AfterValidator(validate_single_line)
]


class PetProfileUpdate(ApiModel):
    pet_name: Name
    species: Species


class PetProfileRead(ApiModel):
    device_id: UUID
    pet_name: str
    species: str
    photo_url: str | None


class ComeHomeClipRead(ApiModel):
    id: UUID
    duration_ms: int
    peaks: list[int]
    audio_url: str


class CorrectionQuotaRead(ApiModel):
    is_enabled: bool
    """False where the server has corrections switched off, whatever the collar supports."""
    max_count: int
    remaining_count: int
    retry_after_s: int | None
    """The time until the next correction is allowed. None while `remaining_count` is positive."""


class LostModeRead(ApiModel):
    lost_mode_until: datetime

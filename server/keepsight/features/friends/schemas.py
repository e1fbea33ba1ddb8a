from datetime import datetime
from typing import Literal
from uuid import UUID

from keepsight.features.friends.models import FriendOrigin, FriendState
from keepsight.schemas import ApiModel


class FriendLinkCreate(ApiModel):
    to_device_id: UUID


class FriendLinkUpdate(ApiModel):
    state: Literal[FriendState.ACCEPTED, FriendState.DECLINED]


class FriendLinkRead(ApiModel):
    """The `peer` fields describe the other device. Only a pet's owner gets a `threadId`."""

    id: UUID
    from_device_id: UUID
    to_device_id: UUID
    state: FriendState
    origin: FriendOrigin
    created_at: datetime
    peer_name: str
    peer_species: str
    peer_photo_url: str | None
    thread_id: UUID | None


class NearbyPetRead(ApiModel):
    device_id: UUID
    pet_name: str
    species: str
    photo_url: str | None
    distance_km: float


class PetBlockCreate(ApiModel):
    device_id: UUID


class PetBlockRead(ApiModel):
    id: UUID
    pet_name: str
    created_at: datetime


def get_peer_photo_url(device_id: UUID, *, peer_id: UUID, photo_id: UUID | None) -> str | None:
    return f"/devices/{device_id}/nearby-pets/{peer_id}/photos/{photo_id}" if photo_id else None

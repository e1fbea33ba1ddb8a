from uuid import UUID

from fastapi import APIRouter, Depends

from keepsight.api.dependencies import CurrentShare, DatabaseSession, OwnedDevice
from keepsight.features.devices.models import DeviceType
from keepsight.features.friends import blocks, links, nearby, pet_friends, watch_friends
from keepsight.features.friends.schemas import (
    FriendLinkCreate,
    FriendLinkRead,
    FriendLinkUpdate,
    NearbyPetRead,
    PetBlockCreate,
    PetBlockRead,
)
from keepsight.features.pets.photos import JpegResponse, create_photo_response
from keepsight.features.pets.router import OwnedPet, get_member_pet, get_owned_pet

router = APIRouter(prefix="/devices/{device_id}", tags=["friends"])


@router.get("/friends")
def list_friends(share: CurrentShare, session: DatabaseSession) -> list[FriendLinkRead]:
    return links.list_link_reads(session, share=share)


@router.post("/friends", status_code=201)
def create_friend_request(device: OwnedPet, body: FriendLinkCreate, session: DatabaseSession) -> FriendLinkRead:
    link = pet_friends.request_friendship(session, device=device, peer_id=body.to_device_id)
    return links.build_link_read(session, device=device, link=link)


@router.patch("/friends/{link_id}")
def answer_friend_request(
    device: OwnedPet, link_id: UUID, body: FriendLinkUpdate, session: DatabaseSession
) -> FriendLinkRead:
    link = pet_friends.answer_request(session, device=device, link_id=link_id, state=body.state)
    return links.build_link_read(session, device=device, link=link)


@router.delete("/friends/{link_id}", status_code=204)
def delete_friend(device: OwnedDevice, link_id: UUID, session: DatabaseSession) -> None:
    remove_link = watch_friends.remove_watch_link if device.type is DeviceType.WATCH else pet_friends.remove_pet_link
    remove_link(session, device=device, link_id=link_id)


@router.get("/nearby-pets")
def list_nearby_pets(device: OwnedPet, session: DatabaseSession) -> list[NearbyPetRead]:
    return nearby.list_nearby_pets(session, device=device)


@router.get(
    "/nearby-pets/{peer_id}/photos/{photo_id}", response_class=JpegResponse, dependencies=[Depends(get_member_pet)]
)
def get_peer_photo(share: CurrentShare, peer_id: UUID, photo_id: UUID, session: DatabaseSession) -> JpegResponse:
    peer = pet_friends.load_visible_pet(session, share=share, peer_id=peer_id)
    return create_photo_response(device=peer, photo_id=photo_id)


@router.get("/pet-blocks")
def list_pet_blocks(device: OwnedPet, session: DatabaseSession) -> list[PetBlockRead]:
    return [PetBlockRead.model_validate(block) for block in blocks.list_blocks(session, owner_id=device.owner_id)]


@router.post("/pet-blocks", status_code=201, dependencies=[Depends(get_owned_pet)])
def create_pet_block(share: CurrentShare, body: PetBlockCreate, session: DatabaseSession) -> PetBlockRead:
    return PetBlockRead.model_validate(blocks.block_pet_owner(session, share=share, peer_id=body.device_id))


@router.delete("/pet-blocks/{block_id}", status_code=204)
def delete_pet_block(device: OwnedPet, block_id: UUID, session: DatabaseSession) -> None:
    blocks.delete_block(session, owner_id=device.owner_id, block_id=block_id)

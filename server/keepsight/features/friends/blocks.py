"""Blocks between pet owners. To the blocked owner, a block looks like a removal followed by an opt-out."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, delete, or_, select
from sqlalchemy.orm import Session

from keepsight.errors import NotFoundError
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.friends.models import FriendLink, FriendOrigin, PetBlock
from keepsight.features.friends.pet_friends import delete_pet_link, load_visible_pet, lock_owners


def list_blocks(session: Session, *, owner_id: UUID) -> Sequence[PetBlock]:
    return session.scalars(select(PetBlock).filter_by(owner_id=owner_id).order_by(PetBlock.created_at)).all()


def block_pet_owner(session: Session, *, share: DeviceShare, peer_id: UUID) -> PetBlock:
    """Block the owner of `peer_id`, and delete every link and thread between the two owners' pets."""
    lock_owners(session, device=share.device, peer_id=peer_id)
    peer = load_visible_pet(session, share=share, peer_id=peer_id)
    own_ids = select(Device.id).filter_by(owner_id=share.user_id)
    blocked_ids = select(Device.id).filter_by(owner_id=peer.owner_id)
    joins_owners = or_(
        and_(FriendLink.from_device_id.in_(own_ids), FriendLink.to_device_id.in_(blocked_ids)),
        and_(FriendLink.from_device_id.in_(blocked_ids), FriendLink.to_device_id.in_(own_ids)),
    )
    for link in session.scalars(select(FriendLink).where(FriendLink.origin == FriendOrigin.NEARBY, joins_owners)).all():
        delete_pet_link(session, link)
    block = PetBlock(owner_id=share.user_id, blocked_owner_id=peer.owner_id, pet_name=peer.name)
    session.add(block)
    session.flush()
    return block


def delete_block(session: Session, *, owner_id: UUID, block_id: UUID) -> None:
    if not session.scalar(delete(PetBlock).filter_by(id=block_id, owner_id=owner_id).returning(PetBlock.id)):
        raise NotFoundError(f"block_id={block_id} does not exist")

"""Friend requests between pets."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import ConflictError, NotFoundError
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.features.friends.links import find_peer_link, is_visible_to, load_link
from keepsight.features.friends.models import FriendLink, FriendOrigin, FriendState
from keepsight.features.friends.nearby import is_nearby_pet
from keepsight.features.messages.threads import create_pet_friend_thread, delete_pet_friend_thread
from keepsight.features.users.models import User
from keepsight.rate_limits import RateLimit

REQUEST_LIFETIME = timedelta(days=30)
"""How long a request waits for its answer, and how long a declined one prevents another."""

FRIEND_REQUESTS = RateLimit("friend_requests", max_count=20, window=timedelta(days=1))


class PetNotFoundError(NotFoundError):
    """The same for an absent, distant, undiscoverable or blocked pet, so that ids cannot be probed."""

    code = "pet_not_found"

    def __init__(self, peer_id: UUID) -> None:
        super().__init__(f"device_id={peer_id} is not a nearby pet")


class RequestDeclinedError(ConflictError):
    code = "friend_request_declined"


class RequestNotAnswerableError(ConflictError):
    code = "friend_request_not_answerable"


def lock_owners(session: Session, *, device: Device, peer_id: UUID) -> None:
    """Serialize the changes to the links and blocks between the owners of two pets."""
    owner_ids = select(Device.owner_id).where(Device.id.in_([device.id, peer_id]))
    session.execute(select(User.id).where(User.id.in_(owner_ids)).order_by(User.id).with_for_update(key_share=True))


def load_visible_pet(session: Session, *, share: DeviceShare, peer_id: UUID) -> Device:
    """Return a pet that is linked to the pet of `share`, or that is near it if `share` is the owner's."""
    device = share.device
    is_link_visible = is_visible_to(share) & (FriendLink.state != FriendState.DECLINED)
    if link := find_peer_link(session, is_link_visible, device=device, peer_id=peer_id):
        return link.get_peer(device)
    if share.user_id == device.owner_id and is_nearby_pet(session, device=device, peer_id=peer_id):
        return session.get_one(Device, peer_id)
    raise PetNotFoundError(peer_id)


def request_friendship(session: Session, *, device: Device, peer_id: UUID) -> FriendLink:
    """A repeated request returns the existing link. A request that crosses a pending one accepts it."""
    lock_owners(session, device=device, peer_id=peer_id)
    link = find_peer_link(session, device=device, peer_id=peer_id)
    if link and link.state is not FriendState.DECLINED:
        if link.to_device_id == device.id:
            _accept_link(session, link)
        return link
    if not is_nearby_pet(session, device=device, peer_id=peer_id):
        raise PetNotFoundError(peer_id)
    if link and link.from_device_id == device.id:
        raise RequestDeclinedError(f"device_id={peer_id} declined link_id={link.id}")
    FRIEND_REQUESTS.consume(str(device.owner_id))
    if link:
        session.delete(link)
    link = FriendLink(
        from_device=device,
        to_device=session.get_one(Device, peer_id),
        state=FriendState.PENDING,
        origin=FriendOrigin.NEARBY,
    )
    session.add(link)
    session.flush()
    return link


def answer_request(session: Session, *, device: Device, link_id: UUID, state: FriendState) -> FriendLink:
    link = _lock_link(session, device=device, link_id=link_id)
    if link.state is state:
        return link
    if link.to_device_id != device.id or link.state is not FriendState.PENDING:
        raise RequestNotAnswerableError(f"link_id={link_id} is not a pending request to device_id={device.id}")
    if state is FriendState.ACCEPTED:
        _accept_link(session, link)
    else:
        link.state = state
    return link


def remove_pet_link(session: Session, *, device: Device, link_id: UUID) -> None:
    """End a friendship or withdraw a request."""
    delete_pet_link(session, _lock_link(session, device=device, link_id=link_id))


def delete_pet_link(session: Session, link: FriendLink) -> None:
    """The caller holds `lock_owners`."""
    delete_pet_friend_thread(session, device_ids=(link.from_device_id, link.to_device_id))
    session.delete(link)


def delete_expired_requests(session: Session) -> None:
    cutoff = get_current_time() - REQUEST_LIFETIME
    session.execute(delete(FriendLink).where(FriendLink.state != FriendState.ACCEPTED, FriendLink.created_at < cutoff))


def _lock_link(session: Session, *, device: Device, link_id: UUID) -> FriendLink:
    peer = load_link(session, device=device, link_id=link_id).get_peer(device)
    lock_owners(session, device=device, peer_id=peer.id)
    # The other owner may have changed or deleted the link before the lock was granted.
    return load_link(session, device=device, link_id=link_id)


def _accept_link(session: Session, link: FriendLink) -> None:
    link.state = FriendState.ACCEPTED
    create_pet_friend_thread(session, device_ids=(link.from_device_id, link.to_device_id))

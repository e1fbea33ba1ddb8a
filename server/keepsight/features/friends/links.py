"""Reads friend links, of watches and of pets."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.errors import NotFoundError
from keepsight.features.devices.models import Device, DeviceShare, Role
from keepsight.features.friends.models import FriendLink, FriendState
from keepsight.features.friends.schemas import FriendLinkRead, get_peer_photo_url
from keepsight.features.messages.models import Thread, ThreadKind
from keepsight.features.messages.threads import list_member_threads
from keepsight.features.pets.models import PetProfile


def includes_device(device_id: UUID) -> ColumnElement[bool]:
    return or_(FriendLink.from_device_id == device_id, FriendLink.to_device_id == device_id)


def list_links(session: Session, *conditions: ColumnElement[bool], device: Device) -> Sequence[FriendLink]:
    return session.scalars(
        select(FriendLink)
        .where(includes_device(device.id), *conditions)
        .order_by(FriendLink.created_at, FriendLink.id)
        .execution_options(populate_existing=True)
    ).all()


def find_peer_link(
    session: Session, *conditions: ColumnElement[bool], device: Device, peer_id: UUID
) -> FriendLink | None:
    links = list_links(session, includes_device(peer_id), *conditions, device=device)
    return next((link for link in links if link.get_peer(device).id == peer_id), None)


def load_link(session: Session, *, device: Device, link_id: UUID) -> FriendLink:
    """A declined link cannot be loaded: it stays until it expires, so that the request is not repeated."""
    links = list_links(session, FriendLink.id == link_id, FriendLink.state != FriendState.DECLINED, device=device)
    if not links:
        raise NotFoundError(f"link_id={link_id} does not exist")
    return links[0]


def is_visible_to(share: DeviceShare) -> ColumnElement[bool]:
    """A viewer sees friends. The owner also sees requests, except those that they declined."""
    if share.role is Role.VIEWER:
        return FriendLink.state == FriendState.ACCEPTED
    return ~and_(FriendLink.state == FriendState.DECLINED, FriendLink.to_device_id == share.device_id)


def list_link_reads(session: Session, *, share: DeviceShare) -> list[FriendLinkRead]:
    links = list_links(session, is_visible_to(share), device=share.device)
    return _build_link_reads(session, links, device=share.device, user_id=share.user_id)


def build_link_read(session: Session, *, device: Device, link: FriendLink) -> FriendLinkRead:
    """Return `link` as the owner of `device` sees it."""
    return _build_link_reads(session, [link], device=device, user_id=device.owner_id)[0]


def _build_link_reads(
    session: Session, links: Sequence[FriendLink], *, device: Device, user_id: UUID
) -> list[FriendLinkRead]:
    peers = {link: link.get_peer(device) for link in links}
    profiles = session.scalars(
        select(PetProfile).where(equals_any(PetProfile.device_id, [peer.id for peer in peers.values()]))
    )
    species = {profile.device_id: profile.species for profile in profiles}
    threads = list_member_threads(session, Thread.kind == ThreadKind.PET_FRIEND, user_id=user_id)
    thread_ids = {frozenset((thread.device_id, thread.peer_device_id)): thread.id for thread in threads}
    return [
        FriendLinkRead(
            id=link.id,
            from_device_id=link.from_device_id,
            to_device_id=link.to_device_id,
            state=link.state,
            origin=link.origin,
            created_at=link.created_at,
            peer_name=peer.name,
            peer_species=species.get(peer.id, ""),
            peer_photo_url=get_peer_photo_url(device.id, peer_id=peer.id, photo_id=peer.photo_id),
            thread_id=thread_ids.get(frozenset((device.id, peer.id))),
        )
        for link, peer in peers.items()
    ]

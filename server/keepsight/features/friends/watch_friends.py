"""Friendships between watches, and the texts that they exchange."""

import zlib
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from keepsight.features.commands.lifecycle import lock_commands, queue_command, set_command_state
from keepsight.features.commands.models import Command, CommandError, CommandKind, CommandState
from keepsight.features.devices.capabilities import get_capabilities
from keepsight.features.devices.models import Device
from keepsight.features.friends.links import find_peer_link, list_links, load_link
from keepsight.features.friends.models import FriendLink, FriendOrigin, FriendState
from keepsight.features.messages.schemas import MAX_BODY_LENGTH
from keepsight.features.units.models import Capability

MAX_STOCK_FRIEND_COUNT = 1
MAX_EXTENDED_FRIEND_COUNT = 10
ADVISORY_LOCK_KEY = zlib.crc32(b"watch_links")


def lock_watch_links(session: Session, *, is_shared: bool = False) -> None:
    """Serialize pairing and removal across processes. A shake's partner is unknown, so there is no row to lock."""
    lock = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    session.execute(select(lock(ADVISORY_LOCK_KEY)))


def pair_watches(session: Session, *, first: Device, second: Device) -> None:
    """The caller holds `lock_watch_links`. Existing friends are told again, which restores a watch's lost list."""
    if find_peer_link(session, device=first, peer_id=second.id) is None:
        is_list_full = {watch: _is_friend_list_full(session, watch) for watch in (first, second)}
        if any(is_list_full.values()):
            for watch, is_full in is_list_full.items():
                queue_command(session, device=watch, kind=CommandKind.REFUSE_FRIEND, params={"isOwnListFull": is_full})
            return
        session.add(
            FriendLink(from_device=first, to_device=second, state=FriendState.ACCEPTED, origin=FriendOrigin.SHAKE)
        )
    for watch, friend in ((first, second), (second, first)):
        _queue_list_change(session, CommandKind.ADD_FRIEND, watch=watch, friend=friend)


def remove_watch_link(session: Session, *, device: Device, link_id: UUID) -> None:
    lock_watch_links(session)
    _delete_watch_link(session, load_link(session, device=device, link_id=link_id))


def remove_friend_by_wire_id(session: Session, *, device: Device, friend_wire_id: str) -> bool:
    lock_watch_links(session)
    link = _find_link_by_wire_id(session, device, friend_wire_id)
    if link:
        _delete_watch_link(session, link)
    return link is not None


def remove_all_watch_links(session: Session, *, device: Device) -> None:
    lock_watch_links(session)
    for link in list_links(session, device=device):
        _delete_watch_link(session, link)


def relay_text(session: Session, *, sender: Device, friend_wire_id: str, text: str) -> bool:
    """Return whether `text` was queued for the friend."""
    if not text.strip() or len(text) > MAX_BODY_LENGTH or "\x00" in text:
        return False
    lock_watch_links(session, is_shared=True)
    link = _find_link_by_wire_id(session, sender, friend_wire_id)
    if link:
        params = {"linkId": str(link.id), "text": f"{sender.name}: {text}"}
        queue_command(session, device=link.get_peer(sender), kind=CommandKind.RELAY_FRIEND_TEXT, params=params)
    return link is not None


def _is_friend_list_full(session: Session, watch: Device) -> bool:
    has_extension = Capability.FRIEND_TEXT in get_capabilities(watch)
    max_count = MAX_EXTENDED_FRIEND_COUNT if has_extension else MAX_STOCK_FRIEND_COUNT
    return len(list_links(session, device=watch)) >= max_count


def _find_link_by_wire_id(session: Session, watch: Device, friend_wire_id: str) -> FriendLink | None:
    links = list_links(session, FriendLink.origin == FriendOrigin.SHAKE, device=watch)
    return next((link for link in links if link.get_peer(watch).unit.wire_id == friend_wire_id), None)


def _delete_watch_link(session: Session, link: FriendLink) -> None:
    watches = (link.from_device, link.to_device)
    for command in lock_commands(
        session,
        Command.unit_id.in_([watch.unit_id for watch in watches]),
        Command.state == CommandState.QUEUED,
        Command.params["linkId"].astext == str(link.id),
    ):
        set_command_state(session, command, CommandState.FAILED, error=CommandError.CANCELLED)
    for watch in watches:
        _queue_list_change(session, CommandKind.REMOVE_FRIEND, watch=watch, friend=link.get_peer(watch))
    session.delete(link)
    session.flush()


def _queue_list_change(session: Session, kind: CommandKind, *, watch: Device, friend: Device) -> None:
    queue_command(session, device=watch, kind=kind, params={"friendWireId": friend.unit.wire_id})

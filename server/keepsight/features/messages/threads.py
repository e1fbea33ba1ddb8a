"""Creates and deletes threads, and decides who their members are."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.errors import NotFoundError
from keepsight.features.devices.models import Device, DeviceShare, Role
from keepsight.features.messages.models import Thread, ThreadKind, get_thread_key_prefix
from keepsight.features.purges.service import schedule_directory_purge

IS_MEMBER_SHARE = and_(
    or_(DeviceShare.device_id == Thread.device_id, DeviceShare.device_id == Thread.peer_device_id),
    or_(Thread.kind == ThreadKind.DEVICE_CHAT, DeviceShare.role == Role.OWNER),
)
"""Joins a thread to its members: everyone on the device of a `deviceChat`, or the two owners of a `petFriend`."""


def create_device_thread(session: Session, *, device: Device) -> None:
    session.add(Thread(kind=ThreadKind.DEVICE_CHAT, device_id=device.id))


def find_device_thread(session: Session, *, device_id: UUID) -> Thread | None:
    return session.scalar(select(Thread).filter_by(device_id=device_id, kind=ThreadKind.DEVICE_CHAT))


def create_pet_friend_thread(session: Session, *, device_ids: tuple[UUID, UUID]) -> Thread:
    """Return the existing thread if the two devices have one. The order of `device_ids` does not matter."""
    values = {"kind": ThreadKind.PET_FRIEND, "device_id": min(device_ids), "peer_device_id": max(device_ids)}
    session.execute(insert(Thread).values(values).on_conflict_do_nothing())
    return session.scalars(select(Thread).where(_connects_devices(device_ids))).one()


def delete_pet_friend_thread(session: Session, *, device_ids: tuple[UUID, UUID]) -> None:
    """Delete the thread with its messages and files. An absent thread is not an error."""
    _delete_threads(session, _connects_devices(device_ids))


def delete_device_threads(session: Session, *, device_id: UUID) -> None:
    _delete_threads(session, or_(Thread.device_id == device_id, Thread.peer_device_id == device_id))


def list_member_threads(session: Session, *conditions: ColumnElement[bool], user_id: UUID) -> Sequence[Thread]:
    member_thread_ids = select(Thread.id).join(DeviceShare, IS_MEMBER_SHARE).where(DeviceShare.user_id == user_id)
    return session.scalars(
        select(Thread).where(Thread.id.in_(member_thread_ids), *conditions).order_by(Thread.created_at, Thread.id)
    ).all()


def load_member_thread(session: Session, *, thread_id: UUID, user_id: UUID) -> Thread:
    """Raise the same error for a non-member as for an absent thread, so that ids cannot be probed."""
    threads = list_member_threads(session, Thread.id == thread_id, user_id=user_id)
    if not threads:
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    return threads[0]


def get_thread_members(session: Session, *, thread_ids: Sequence[UUID]) -> dict[UUID, dict[UUID, UUID]]:
    """Return, per thread id, each member's user id mapped to the id of that member's own device."""
    members: dict[UUID, dict[UUID, UUID]] = {thread_id: {} for thread_id in thread_ids}
    for thread_id, user_id, device_id in session.execute(
        select(Thread.id, DeviceShare.user_id, DeviceShare.device_id)
        .join(DeviceShare, IS_MEMBER_SHARE)
        .where(Thread.id.in_(thread_ids))
        .order_by(DeviceShare.created_at)
    ):
        members[thread_id][user_id] = device_id
    return members


def lock_thread(session: Session, thread: Thread) -> None:
    """Serialize the writers of `thread`, so that its messages commit in the order of their `sequence`."""
    if session.scalar(select(Thread.id).where(Thread.id == thread.id).with_for_update(key_share=True)) is None:
        raise NotFoundError(f"thread_id={thread.id} does not exist")


def _connects_devices(device_ids: tuple[UUID, UUID]) -> ColumnElement[bool]:
    return and_(Thread.device_id == min(device_ids), Thread.peer_device_id == max(device_ids))


def _delete_threads(session: Session, condition: ColumnElement[bool]) -> None:
    for thread_id in session.scalars(delete(Thread).where(condition).returning(Thread.id)).all():
        schedule_directory_purge(session, key_prefix=get_thread_key_prefix(thread_id))

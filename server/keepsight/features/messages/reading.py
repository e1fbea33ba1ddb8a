"""Lists threads and messages, and tracks what each member has read."""

from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from keepsight.errors import NotFoundError
from keepsight.features.messages.models import Message, ReadMarker, Thread
from keepsight.features.messages.schemas import MessageRead, ThreadRead, build_message_read
from keepsight.features.messages.threads import get_thread_members, list_member_threads
from keepsight.schemas import Page

PAGE_SIZE = 50


def list_threads(session: Session, *, user_id: UUID) -> list[ThreadRead]:
    threads = list_member_threads(session, user_id=user_id)
    thread_ids = [thread.id for thread in threads]
    members = get_thread_members(session, thread_ids=thread_ids)
    unread_counts = _count_unread_messages(session, thread_ids=thread_ids, user_id=user_id)
    last_messages = _get_last_messages(session, thread_ids=thread_ids)
    reads = []
    for thread in threads:
        device, peer_device = thread.device, thread.peer_device
        if peer_device and peer_device.owner_id == user_id:
            device, peer_device = peer_device, device
        last_message = last_messages.get(thread.id)
        reads.append(
            ThreadRead(
                id=thread.id,
                kind=thread.kind,
                device_id=device.id,
                peer_device_id=peer_device.id if peer_device else None,
                title=(peer_device or device).name,
                member_ids=list(members[thread.id]),
                unread_count=unread_counts.get(thread.id, 0),
                last_message=build_message_read(thread, last_message) if last_message else None,
            )
        )
    return reads


def list_messages(session: Session, *, thread: Thread, before_sequence: int | None) -> Page[MessageRead]:
    """Return the newest messages first."""
    statement = select(Message).filter_by(thread_id=thread.id).order_by(Message.sequence.desc()).limit(PAGE_SIZE + 1)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    messages = session.scalars(statement).all()
    return Page(
        items=[build_message_read(thread, message) for message in messages[:PAGE_SIZE]],
        next_cursor=str(messages[PAGE_SIZE - 1].sequence) if len(messages) > PAGE_SIZE else None,
    )


def load_message(session: Session, *, thread: Thread, message_id: UUID) -> Message:
    message = session.get(Message, (thread.id, message_id))
    if message is None:
        raise NotFoundError(f"message_id={message_id} does not exist")
    return message


def mark_read(session: Session, *, message: Message, user_id: UUID) -> None:
    """Mark `message` and everything before it as read. The marker never moves back."""
    session.execute(
        insert(ReadMarker)
        .values(thread_id=message.thread_id, user_id=user_id, sequence=message.sequence)
        .on_conflict_do_update(
            index_elements=[ReadMarker.thread_id, ReadMarker.user_id],
            set_={"sequence": func.greatest(ReadMarker.sequence, message.sequence)},
        )
    )


def _count_unread_messages(session: Session, *, thread_ids: list[UUID], user_id: UUID) -> dict[UUID, int]:
    unread_count = select(func.count()).where(
        Message.thread_id == Thread.id,
        Message.sequence > func.coalesce(ReadMarker.sequence, 0),
        Message.sender_id.is_distinct_from(user_id),
    )
    rows = session.execute(
        select(Thread.id, unread_count.scalar_subquery())
        .outerjoin(ReadMarker, (ReadMarker.thread_id == Thread.id) & (ReadMarker.user_id == user_id))
        .where(Thread.id.in_(thread_ids))
    )
    return dict(rows.all())


def _get_last_messages(session: Session, *, thread_ids: list[UUID]) -> dict[UUID, Message]:
    newest = select(Message).where(Message.thread_id == Thread.id).order_by(Message.sequence.desc()).limit(1)
    last_message = aliased(Message, newest.lateral())
    statement = select(last_message).select_from(Thread).join(last_message, true()).where(Thread.id.in_(thread_ids))
    return {message.thread_id: message for message in session.scalars(statement)}

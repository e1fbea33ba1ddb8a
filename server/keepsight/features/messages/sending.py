"""Stores the messages of users and devices."""

import hashlib
from uuid import UUID

from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, ForbiddenError
from keepsight.features.audio.files import TranscodedClip, store_clip, transcode_clip
from keepsight.features.messages.delivery import publish_message_event, queue_delivery
from keepsight.features.messages.models import Message, MessageKind, MessageState, Thread, ThreadKind
from keepsight.features.messages.schemas import MessageCreate
from keepsight.features.messages.threads import lock_thread
from keepsight.features.users.models import User


class MessageIdConflictError(ConflictError):
    code = "message_id_conflict"


def send_message(session: Session, *, thread: Thread, sender: User, request: MessageCreate) -> Message:
    """Return the stored message if `sender` has already sent one with this id."""
    is_for_device = thread.kind is ThreadKind.DEVICE_CHAT
    clip = transcode_clip(request.audio.file.read(), is_for_device=is_for_device) if request.audio else None
    lock_thread(session, thread)
    if existing := session.get(Message, (thread.id, request.id)):
        if existing.sender_id != sender.id:
            raise MessageIdConflictError(f"id={request.id} belongs to a message of another sender")
        return existing

    message = Message(thread_id=thread.id, id=request.id, sender=sender, kind=MessageKind.TEXT, body=request.body)
    _insert_message(session, message, clip)
    if is_for_device:
        queue_delivery(session, thread=thread, message=message)
    publish_message_event(session, thread=thread, message=message)
    return message


def receive_device_clip(session: Session, *, thread: Thread, amr_file: bytes) -> None:
    """A device repeats an upload whose ack it missed, so the message id is derived from the content."""
    message_id = UUID(bytes=hashlib.sha256(amr_file).digest()[:16], version=4)
    clip = transcode_clip(amr_file, is_for_device=False)
    lock_thread(session, thread)
    if session.get(Message, (thread.id, message_id)) is None:
        message = Message(thread_id=thread.id, id=message_id, state=MessageState.DELIVERED)
        _insert_message(session, message, clip)
        publish_message_event(session, thread=thread, message=message)


def retry_message(session: Session, *, thread: Thread, message: Message, user: User) -> None:
    """Deliver a failed message again. In any other state nothing happens, so a repeated request is harmless."""
    if message.sender_id != user.id:
        raise ForbiddenError(f"user_id={user.id} is not the sender of message_id={message.id}")
    session.refresh(message, with_for_update={"of": Message})
    if message.state is MessageState.FAILED:
        queue_delivery(session, thread=thread, message=message)
        publish_message_event(session, thread=thread, message=message)


def _insert_message(session: Session, message: Message, clip: TranscodedClip | None) -> None:
    if clip:
        message.kind, message.duration_ms, message.peaks = MessageKind.VOICE, clip.duration_ms, clip.peaks
    session.add(message)
    session.flush()
    if clip:
        store_clip(clip, key_prefix=message.key_prefix)

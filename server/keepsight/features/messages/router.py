from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query

from keepsight.api.dependencies import CurrentUser, DatabaseSession
from keepsight.errors import NotFoundError
from keepsight.features.audio.decoding import MAX_AUDIO_UPLOAD_BYTES
from keepsight.features.audio.files import AacResponse, create_aac_response
from keepsight.features.messages import reading, sending
from keepsight.features.messages.models import Message, MessageKind, Thread
from keepsight.features.messages.schemas import (
    MessageCreate,
    MessageRead,
    ReadMarkerUpdate,
    ThreadRead,
    build_message_read,
)
from keepsight.features.messages.threads import load_member_thread
from keepsight.schemas import Page

router = APIRouter(prefix="/threads", tags=["messages"])


def get_member_thread(thread_id: UUID, user: CurrentUser, session: DatabaseSession) -> Thread:
    return load_member_thread(session, thread_id=thread_id, user_id=user.id)


MemberThread = Annotated[Thread, Depends(get_member_thread)]


def get_thread_message(message_id: UUID, thread: MemberThread, session: DatabaseSession) -> Message:
    return reading.load_message(session, thread=thread, message_id=message_id)


ThreadMessage = Annotated[Message, Depends(get_thread_message)]


@router.get("")
def list_threads(user: CurrentUser, session: DatabaseSession) -> list[ThreadRead]:
    return reading.list_threads(session, user_id=user.id)


@router.get("/{thread_id}/messages")
def list_messages(
    thread: MemberThread,
    session: DatabaseSession,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> Page[MessageRead]:
    return reading.list_messages(session, thread=thread, before_sequence=int(cursor) if cursor else None)


@router.post("/{thread_id}/messages", status_code=201, max_body_size=MAX_AUDIO_UPLOAD_BYTES)
def create_message(
    thread: MemberThread,
    user: CurrentUser,
    form: Annotated[MessageCreate, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
) -> MessageRead:
    return build_message_read(thread, sending.send_message(session, thread=thread, sender=user, request=form))


@router.post("/{thread_id}/messages/{message_id}/retry")
def retry_message(
    thread: MemberThread, message: ThreadMessage, user: CurrentUser, session: DatabaseSession
) -> MessageRead:
    sending.retry_message(session, thread=thread, message=message, user=user)
    return build_message_read(thread, message)


@router.get("/{thread_id}/messages/{message_id}/audio", response_class=AacResponse)
def get_message_audio(message: ThreadMessage) -> AacResponse:
    if message.kind is not MessageKind.VOICE:
        raise NotFoundError(f"message_id={message.id} has kind={message.kind}, which has no audio")
    return create_aac_response(key_prefix=message.key_prefix)


@router.put("/{thread_id}/read-marker", status_code=204)
def update_read_marker(
    thread: MemberThread, user: CurrentUser, body: ReadMarkerUpdate, session: DatabaseSession
) -> None:
    message = reading.load_message(session, thread=thread, message_id=body.message_id)
    reading.mark_read(session, message=message, user_id=user.id)

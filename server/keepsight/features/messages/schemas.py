from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, StringConstraints, model_validator

from keepsight.features.messages.models import Message, MessageKind, MessageState, Thread, ThreadKind
from keepsight.schemas import ApiModel

MAX_BODY_LENGTH = 1000


def normalize_line_breaks(value: object) -> object:
    """Multipart encoders send each line break as CRLF, which would count as two characters."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


MessageBody = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH, pattern=r"^[^\x00]*$"),
    BeforeValidator(normalize_line_breaks),
]


class MessageCreate(ApiModel):
    id: UUID
    body: MessageBody | None = None
    audio: UploadFile | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if (self.body is None) == (self.audio is None):
            raise ValueError("exactly one of body and audio is required")
        return self


class MessageRead(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int
    sender_id: UUID | None
    sender_name: str
    kind: MessageKind
    body: str | None
    audio_url: str | None
    duration_s: int | None
    duration_ms: int | None
    peaks: list[int] | None
    ts: datetime
    state: MessageState


class ThreadRead(ApiModel):
    """`deviceId` is the caller's device. `title` is the name of the friend's pet, or else of that device."""

    id: UUID
    kind: ThreadKind
    device_id: UUID
    peer_device_id: UUID | None
    title: str
    member_ids: list[UUID]
    unread_count: int
    last_message: MessageRead | None


class ReadMarkerUpdate(ApiModel):
    message_id: UUID


def build_message_read(thread: Thread, message: Message) -> MessageRead:
    is_voice = message.kind is MessageKind.VOICE
    return MessageRead(
        id=message.id,
        thread_id=thread.id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        sender_name=_get_sender_name(thread, message),
        kind=message.kind,
        body=message.body,
        audio_url=f"/threads/{thread.id}/messages/{message.id}/audio" if is_voice else None,
        duration_s=round(message.duration_ms / 1000) if message.duration_ms else None,
        duration_ms=message.duration_ms,
        peaks=message.peaks,
        ts=message.ts,
        state=message.state,
    )


def _get_sender_name(thread: Thread, message: Message) -> str:
    # A default display name is part of an e-mail address, so another owner is known only by the pet's name.
    if thread.peer_device:
        return (thread.peer_device if message.sender_id == thread.peer_device.owner_id else thread.device).name
    return message.sender.display_name if message.sender else thread.device.name

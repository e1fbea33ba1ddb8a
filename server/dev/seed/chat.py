"""A conversation with the watch. The simulator receives the guardians' messages when it first connects."""

import io
import uuid
from datetime import timedelta

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.accounts import Family
from dev.simulators.audio import create_voice_clip
from keepsight.clock import get_current_time
from keepsight.features.messages.models import Message
from keepsight.features.messages.schemas import MessageCreate
from keepsight.features.messages.sending import receive_device_clip, send_message
from keepsight.features.messages.threads import find_device_thread

CONVERSATION_AGE = timedelta(hours=14)
MESSAGE_INTERVAL = timedelta(minutes=3)


def create_chat(session: Session, family: Family) -> None:
    thread = find_device_thread(session, device_id=family.watch.id)
    assert thread
    question = MessageCreate(id=uuid.uuid4(), body="How was your day? Dinner is at six.")
    voice_reply = MessageCreate(id=uuid.uuid4(), audio=UploadFile(io.BytesIO(create_voice_clip(4))))
    offer = MessageCreate(id=uuid.uuid4(), body="I can pick you up at the park.")

    send_message(session, thread=thread, sender=family.owner, request=question)
    receive_device_clip(session, thread=thread, amr_file=create_voice_clip(8))
    send_message(session, thread=thread, sender=family.owner, request=voice_reply)
    send_message(session, thread=thread, sender=family.viewer, request=offer)
    receive_device_clip(session, thread=thread, amr_file=create_voice_clip(3))

    messages = session.scalars(select(Message).filter_by(thread_id=thread.id).order_by(Message.sequence))
    for index, message in enumerate(messages):
        message.ts = get_current_time() - CONVERSATION_AGE + index * MESSAGE_INTERVAL

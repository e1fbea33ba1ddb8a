"""Delivers messages: to the device as commands, and to the members' apps as events.

A command that was never written to a watch waits for as long as it takes. One that was written and not answered
fails instead, because the watch may have it and only the sender can decide on a repeat. A collar plays a clip as
soon as it arrives, so its command gets no more time than any other.
"""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.features.commands.lifecycle import (
    lock_commands,
    publish_command,
    queue_command,
    requeue_command,
)
from keepsight.features.commands.models import Command, CommandKind, CommandState
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.events.service import Event, publish_user_event
from keepsight.features.messages.models import Message, MessageKind, MessageState, Thread
from keepsight.features.messages.schemas import build_message_read
from keepsight.features.messages.threads import get_thread_members

COMMAND_KINDS = {MessageKind.VOICE: CommandKind.VOICE, MessageKind.TEXT: CommandKind.SEND_TEXT}

FINAL_MESSAGE_STATES = {
    CommandState.ACKED: MessageState.DELIVERED,
    CommandState.FAILED: MessageState.FAILED,
    CommandState.EXPIRED: MessageState.FAILED,
}


def publish_message_event(session: Session, *, thread: Thread, message: Message) -> None:
    payload = build_message_read(thread, message)
    for user_id, device_id in get_thread_members(session, thread_ids=[thread.id])[thread.id].items():
        publish_user_event(session, user_id=user_id, event=Event(type="message", device_id=device_id, payload=payload))


def queue_delivery(session: Session, *, thread: Thread, message: Message) -> None:
    command = queue_command(session, device=thread.device, kind=COMMAND_KINDS[message.kind], sender=message.sender)
    message.command_id, message.state = command.id, MessageState.SENT


def find_command_message(session: Session, command: Command) -> Message | None:
    return session.scalar(select(Message).filter_by(command_id=command.id))


def apply_command_state(session: Session, *, device: Device, command: Command) -> None:
    if command.state is CommandState.EXPIRED and command.sent_at is None and device.type is DeviceType.WATCH:
        if device.online:
            requeue_command(command)
    elif command.state in FINAL_MESSAGE_STATES and (message := find_command_message(session, command)):
        message.state = FINAL_MESSAGE_STATES[command.state]
        publish_message_event(session, thread=session.get_one(Thread, message.thread_id), message=message)


def resume_deliveries(session: Session, unit_ids: Sequence[str]) -> None:
    """Requeue the commands that expired while their watch was offline."""
    waiting_command_ids = (
        select(Message.command_id)
        .join(Thread)
        .join(Device, Device.id == Thread.device_id)
        .where(equals_any(Device.unit_id, unit_ids), Message.state == MessageState.SENT)
    )
    for command in lock_commands(session, Command.id.in_(waiting_command_ids), Command.state == CommandState.EXPIRED):
        requeue_command(command)
        publish_command(session, command)

"""The command kinds that carry messages, clips from devices, and the life cycle of threads."""

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from keepsight.features.audio.decoding import InvalidAudioError
from keepsight.features.audio.files import read_amr_parts
from keepsight.features.commands.handlers import CommandHandler, register_command
from keepsight.features.commands.instructions import PlayVoice, ShowText
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.capabilities import get_capabilities
from keepsight.features.devices.models import Device
from keepsight.features.devices.signals import device_bound, device_unbinding
from keepsight.features.ingest.requests import VoiceUpload, handle_device_request
from keepsight.features.messages import delivery, threads
from keepsight.features.messages.models import Message, MessageKind, get_sender_key_prefix
from keepsight.features.messages.sending import receive_device_clip
from keepsight.features.purges.service import schedule_directory_purge
from keepsight.features.units.models import Capability
from keepsight.features.units.service import units_connected
from keepsight.features.users.models import User
from keepsight.features.users.signals import user_deleting

logger = structlog.get_logger(__name__)

units_connected.connect(delivery.resume_deliveries)


@device_bound.connect
def create_device_thread(session: Session, device: Device) -> None:
    if Capability.VOICE in get_capabilities(device):
        threads.create_device_thread(session, device=device)


@device_unbinding.connect
def delete_device_threads(session: Session, device: Device) -> None:
    # The commands go first, so that the gateway cannot claim one whose message is gone.
    session.execute(
        delete(Command).where(Command.device_id == device.id, Command.kind.in_(delivery.COMMAND_KINDS.values()))
    )
    threads.delete_device_threads(session, device_id=device.id)


@user_deleting.connect
def purge_user_messages(session: Session, user: User) -> None:
    """The messages cascade from the user. Their commands and files do not."""
    session.execute(
        delete(Command).where(Command.sender_id == user.id, Command.kind.in_(delivery.COMMAND_KINDS.values()))
    )
    thread_ids = select(Message.thread_id).distinct().filter_by(sender_id=user.id, kind=MessageKind.VOICE)
    for thread_id in session.scalars(thread_ids).all():
        schedule_directory_purge(session, key_prefix=get_sender_key_prefix(thread_id, user.id))


@handle_device_request.register
def handle_voice_upload(request: VoiceUpload, session: Session, device: Device) -> bool:
    thread = threads.find_device_thread(session, device_id=device.id)
    if thread is None:
        return False
    try:
        receive_device_clip(session, thread=thread, amr_file=request.amr_file)
    except InvalidAudioError as error:
        logger.warning("voice_upload_refused", device_id=str(device.id), reason=str(error))
        return False
    return True


class MessageHandler(CommandHandler):
    def handle_state_change(self, session: Session, device: Device, command: Command) -> None:
        delivery.apply_command_state(session, device=device, command=command)


@register_command
class VoiceHandler(MessageHandler):
    kind = CommandKind.VOICE
    capability = Capability.VOICE

    def build_instruction(self, session: Session, device: Device, command: Command) -> PlayVoice:
        message = delivery.find_command_message(session, command)
        assert message
        return PlayVoice(read_amr_parts(key_prefix=message.key_prefix))


@register_command
class SendTextHandler(MessageHandler):
    kind = CommandKind.SEND_TEXT
    capability = Capability.TEXT

    def build_instruction(self, session: Session, device: Device, command: Command) -> ShowText:
        message = delivery.find_command_message(session, command)
        assert message
        assert message.body
        return ShowText(message.body)

"""The command kinds and device requests of watch friends."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.features.commands.handlers import CommandHandler, register_command
from keepsight.features.commands.instructions import AddFriend, RefuseFriend, RemoveFriend, ShowText
from keepsight.features.commands.lifecycle import lock_commands, publish_command, requeue_command
from keepsight.features.commands.models import Command, CommandKind, CommandState
from keepsight.features.devices.capabilities import get_capabilities
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.devices.signals import device_unbinding
from keepsight.features.friends import shakes, watch_friends
from keepsight.features.ingest.requests import FriendRemoval, FriendText, Shake, handle_device_request
from keepsight.features.units.models import Capability
from keepsight.features.units.service import units_connected


@handle_device_request.register
def handle_shake(request: Shake, session: Session, device: Device) -> bool:
    if Capability.FRIENDS not in get_capabilities(device):
        return False
    shakes.record_shake(session, device=device, request=request)
    return True


@handle_device_request.register
def handle_friend_removal(request: FriendRemoval, session: Session, device: Device) -> bool:
    return watch_friends.remove_friend_by_wire_id(session, device=device, friend_wire_id=request.friend_wire_id)


@handle_device_request.register
def handle_friend_text(request: FriendText, session: Session, device: Device) -> bool:
    return watch_friends.relay_text(session, sender=device, friend_wire_id=request.friend_wire_id, text=request.text)


@device_unbinding.connect
def remove_watch_friends(session: Session, device: Device) -> None:
    """The commands for `device` are deleted with it. Its `reset` clears its friend list instead."""
    if device.type is DeviceType.WATCH:
        watch_friends.remove_all_watch_links(session, device=device)


class FriendListHandler(CommandHandler):
    """A change to a watch's friend list waits for as long as the watch is offline, and keeps its order."""

    capability = Capability.FRIENDS

    def handle_state_change(self, session: Session, device: Device, command: Command) -> None:
        if command.state is CommandState.EXPIRED and command.sent_at is None and device.online:
            requeue_command(command)


@units_connected.connect
def resume_friend_list_changes(session: Session, unit_ids: Sequence[str]) -> None:
    for command in lock_commands(
        session,
        Command.device_id.in_(select(Device.id).where(equals_any(Device.unit_id, unit_ids))),
        Command.kind.in_([CommandKind.ADD_FRIEND, CommandKind.REMOVE_FRIEND]),
        Command.state == CommandState.EXPIRED,
        Command.sent_at.is_(None),
    ):
        requeue_command(command)
        publish_command(session, command)


@register_command
class AddFriendHandler(FriendListHandler):
    kind = CommandKind.ADD_FRIEND

    def build_instruction(self, session: Session, device: Device, command: Command) -> AddFriend:
        return AddFriend(command.params["friendWireId"])


@register_command
class RemoveFriendHandler(FriendListHandler):
    kind = CommandKind.REMOVE_FRIEND

    def build_instruction(self, session: Session, device: Device, command: Command) -> RemoveFriend:
        return RemoveFriend(command.params["friendWireId"])


@register_command
class RefuseFriendHandler(CommandHandler):
    kind = CommandKind.REFUSE_FRIEND
    capability = Capability.FRIENDS

    def build_instruction(self, session: Session, device: Device, command: Command) -> RefuseFriend:
        return RefuseFriend(command.params["isOwnListFull"])


@register_command
class RelayFriendTextHandler(CommandHandler):
    kind = CommandKind.RELAY_FRIEND_TEXT
    capability = Capability.TEXT

    def build_instruction(self, session: Session, device: Device, command: Command) -> ShowText:
        return ShowText(command.params["text"])

    def handle_state_change(self, session: Session, device: Device, command: Command) -> None:
        # The command is sent at most once, so the text is not needed after it has left the queue.
        command.params = {}

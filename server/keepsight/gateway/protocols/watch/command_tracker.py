"""Sends the frames of commands one ack at a time. An ack has no request id, so a keyword has one command in flight."""

from collections import deque
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from keepsight.features.commands.instructions import CommandResult, Outcome
from keepsight.features.commands.models import CommandError
from keepsight.gateway.protocols.base import Message, OutgoingFrame
from keepsight.gateway.protocols.watch.encoding import VOICE_KEYWORD, Step
from keepsight.gateway.protocols.watch.packets import Ack

VOICE_PART_TIMEOUT = timedelta(seconds=60)
"""How long an unanswered part of a clip makes later clips wait."""
VOICE_QUEUE_TIMEOUT = timedelta(seconds=110)
"""A clip that has waited longer is not sent, because its command is about to expire."""
MAX_WAITING_CLIP_COUNT = 8


@dataclass(eq=False)
class PendingCommand:
    id: UUID
    steps: list[Step]
    """The remaining steps. In a command in flight, the first has been sent."""
    updated_at: datetime

    def get_keywords(self) -> set[str]:
        return {keyword for step in self.steps for keyword in step.ack_keywords}


class CommandTracker:
    def __init__(self, encode_content: Callable[[bytes], bytes]) -> None:
        self._encode_content = encode_content
        self._commands_in_flight: list[PendingCommand] = []
        self._waiting_clips: deque[PendingCommand] = deque(maxlen=MAX_WAITING_CLIP_COUNT)

    def start_command(self, command_id: UUID, steps: list[Step], now: datetime) -> list[Message]:
        """A clip waits for the clip in flight. Any other command replaces an unanswered one with the same keyword."""
        command = PendingCommand(command_id, steps, now)
        keywords = command.get_keywords()
        conflicts = [other for other in self._commands_in_flight if keywords & other.get_keywords()]
        if VOICE_KEYWORD in keywords and any(now - other.updated_at < VOICE_PART_TIMEOUT for other in conflicts):
            self._waiting_clips.append(command)
            return []
        self._commands_in_flight = [other for other in self._commands_in_flight if other not in conflicts]
        return self._send_steps(command, now)

    def handle_ack(self, ack: Ack, now: datetime) -> list[Message]:
        command = next(
            (other for other in self._commands_in_flight if ack.keyword in other.steps[0].ack_keywords), None
        )
        if command is None:
            return []
        self._commands_in_flight.remove(command)
        step = command.steps.pop(0)
        if ack.is_refusal and step.is_refusable:
            messages: list[Message] = [CommandResult(command.id, Outcome.FAILED, CommandError.REJECTED)]
        else:
            messages = self._send_steps(command, now)
        if ack.keyword == VOICE_KEYWORD and command not in self._commands_in_flight:
            messages += self._send_waiting_clip(now)
        return messages

    def _send_steps(self, command: PendingCommand, now: datetime) -> list[Message]:
        """Send up to the next step that awaits an ack. If none is left, the command is done."""
        messages: list[Message] = []
        while command.steps:
            messages.append(OutgoingFrame(self._encode_content(command.steps[0].content)))
            if command.steps[0].ack_keywords:
                command.updated_at = now
                self._commands_in_flight.append(command)
                return messages
            command.steps.pop(0)
        return [*messages, CommandResult(command.id, Outcome.DONE)]

    def _send_waiting_clip(self, now: datetime) -> list[Message]:
        while self._waiting_clips:
            clip = self._waiting_clips.popleft()
            if now - clip.updated_at < VOICE_QUEUE_TIMEOUT:
                return self._send_steps(clip, now)
        return []

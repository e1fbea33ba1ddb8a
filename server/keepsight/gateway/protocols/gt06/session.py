"""The state of one GT06 connection."""

from dataclasses import replace
from datetime import datetime
from typing import ClassVar

from keepsight.features.commands import instructions
from keepsight.features.commands.instructions import CommandResult, Instruction, Outcome, OutgoingCommand
from keepsight.features.commands.models import CommandError
from keepsight.features.devices.models import DEFAULT_REPORT_INTERVAL_S, DeviceType
from keepsight.features.ingest.telemetry import Telemetry
from keepsight.features.units.models import WireProtocol
from keepsight.gateway.protocols.base import Identity, Message, OutgoingFrame, ProtocolError
from keepsight.gateway.protocols.gt06.decoding import decode_packet
from keepsight.gateway.protocols.gt06.encoding import encode_ack, encode_command, encode_time_reply, get_command_text
from keepsight.gateway.protocols.gt06.framing import Frame, FrameReader
from keepsight.gateway.protocols.gt06.packets import Alarm, Heartbeat, Location, Login, Packet, Reply, TimeRequest
from keepsight.gateway.protocols.gt06.replies import interpret_reply, is_reply_to
from keepsight.gateway.protocols.gt06.telemetry import (
    build_alarm_telemetry,
    build_location_telemetry,
    build_status_telemetry,
)

MAX_UNANSWERED_COMMAND_COUNT = 16
UNTRACKED_SERVER_FLAG = 0xFFFF_FFFF
"""The flag of a command whose reply is ignored. The flags of all other commands are lower, and not 0."""


class Gt06Session:
    protocol: ClassVar[WireProtocol] = WireProtocol.GT06
    idle_timeout_s: ClassVar[float] = 11 * 60

    def __init__(self) -> None:
        self._frame_reader = FrameReader()
        self._imei: str | None = None
        self._serial = 0
        self._commands_by_server_flag: dict[int, OutgoingCommand] = {}

    def receive_data(self, data: bytes, received_at: datetime) -> list[Message]:
        messages: list[Message] = []
        for frame in self._frame_reader.read_frames(data):
            packet = decode_packet(frame)
            if isinstance(packet, Login):
                messages += self._identify_unit(packet.imei)
            # Without an ack, a tracker that skipped the login reconnects and logs in.
            if self._imei:
                messages += self._handle_packet(frame, packet, received_at)
        return messages

    def start_command(self, command: OutgoingCommand) -> list[Message]:
        if command.instruction == instructions.Reset(DeviceType.PET):
            # A collar has no relay and no callers, but it can be unbound in lost mode.
            command = replace(command, instruction=instructions.SetReportInterval(DEFAULT_REPORT_INTERVAL_S))
        server_flag = command.sequence % (UNTRACKED_SERVER_FLAG - 1) or 1
        frames = self._encode_instruction(command, _get_first_instruction(command), server_flag)
        if not frames:
            return [CommandResult(command.id, Outcome.FAILED, CommandError.UNSUPPORTED)]
        self._commands_by_server_flag[server_flag] = command
        if len(self._commands_by_server_flag) > MAX_UNANSWERED_COMMAND_COUNT:
            del self._commands_by_server_flag[next(iter(self._commands_by_server_flag))]
        return frames

    def _identify_unit(self, imei: str) -> list[Message]:
        if self._imei is None:
            self._imei = imei
            return [Identity(imei)]
        if imei != self._imei:
            raise ProtocolError("a login has a different IMEI than the first login of the connection")
        return []

    def _handle_packet(self, frame: Frame, packet: Packet | None, received_at: datetime) -> list[Message]:
        """Every frame gives a `Telemetry`, because even an empty one records when the unit was last seen."""
        match packet:
            case Location():
                return [build_location_telemetry(packet, received_at)]
            case Heartbeat():
                return [OutgoingFrame(encode_ack(frame)), build_status_telemetry(packet.status)]
            case Alarm():
                return [build_alarm_telemetry(packet, ack=encode_ack(frame))]
            case Login():
                return [OutgoingFrame(encode_ack(frame)), Telemetry()]
            case TimeRequest():
                return [OutgoingFrame(encode_time_reply(frame, received_at)), Telemetry()]
            case Reply():
                return self._handle_reply(packet, received_at)
        return [Telemetry()]

    def _handle_reply(self, reply: Reply, received_at: datetime) -> list[Message]:
        server_flag = reply.server_flag or self._find_server_flag(reply.text)
        command = self._commands_by_server_flag.get(server_flag)
        if command is None:
            return [Telemetry()]
        meaning = interpret_reply(_get_first_instruction(command), reply.text, received_at)
        if meaning.outcome is not Outcome.DEFERRED:
            del self._commands_by_server_flag[server_flag]
        messages: list[Message] = [meaning.telemetry or Telemetry()]
        if isinstance(command.instruction, instructions.Reset):
            # Stock firmware lacks WHITELIST, so the reset does not wait for its reply.
            messages += self._encode_instruction(command, instructions.SetAllowedCallers(()), UNTRACKED_SERVER_FLAG)
        return [*messages, CommandResult(command.id, meaning.outcome, meaning.error, reply.text)]

    def _find_server_flag(self, reply_text: str) -> int:
        """Return the flag of the latest unanswered command that `reply_text` fits, or 0."""
        for server_flag, command in reversed(self._commands_by_server_flag.items()):
            if is_reply_to(_get_first_instruction(command), reply_text):
                return server_flag
        return 0

    def _encode_instruction(
        self, command: OutgoingCommand, instruction: Instruction, server_flag: int
    ) -> list[Message]:
        text = get_command_text(instruction, command.dialect)
        if text is None:
            return []
        self._serial = (self._serial + 1) & 0xFFFF
        return [OutgoingFrame(encode_command(text, server_flag=server_flag, serial=self._serial))]


def _get_first_instruction(command: OutgoingCommand) -> Instruction:
    """A reset starts by restoring the fuel supply."""
    is_reset = isinstance(command.instruction, instructions.Reset)
    return instructions.SetFuelCut(is_cut=False) if is_reset else command.instruction

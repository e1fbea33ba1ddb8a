"""The state of one watch-protocol connection."""

from datetime import datetime
from typing import ClassVar

from keepsight.clock import get_current_time
from keepsight.features.commands.instructions import CommandResult, Outcome, OutgoingCommand
from keepsight.features.commands.models import CommandError
from keepsight.features.ingest.requests import FriendRemoval, FriendText, Shake, VoiceUpload
from keepsight.features.ingest.telemetry import Telemetry
from keepsight.features.units.models import Capability, WireProtocol
from keepsight.gateway.protocols.base import Identity, LiveAudio, Message, OutgoingFrame, ProtocolError
from keepsight.gateway.protocols.levels import get_valid_percent
from keepsight.gateway.protocols.watch import packets
from keepsight.gateway.protocols.watch.command_tracker import CommandTracker
from keepsight.gateway.protocols.watch.decoding import decode_packet
from keepsight.gateway.protocols.watch.encoding import build_steps
from keepsight.gateway.protocols.watch.firmware import Firmware, read_firmware
from keepsight.gateway.protocols.watch.framing import MAX_CONTENT_BYTES, FrameReader, Header, encode_frame
from keepsight.gateway.protocols.watch.telemetry import build_fix, build_position_telemetry
from keepsight.gateway.protocols.watch.voice_chunks import VoiceAssembler

COMMAND_INDEX = "0001"


class WatchSession:
    protocol: ClassVar[WireProtocol] = WireProtocol.WATCH
    idle_timeout_s: ClassVar[float] = 17 * 60

    def __init__(self) -> None:
        self._frame_reader = FrameReader()
        self._first_header: Header | None = None
        self._firmware = Firmware()
        self._command_tracker = CommandTracker(self._encode_command_content)
        self._voice_assembler = VoiceAssembler()

    def receive_data(self, data: bytes, received_at: datetime) -> list[Message]:
        messages: list[Message] = []
        for header, content in self._frame_reader.read_frames(data):
            if self._first_header is None:
                self._first_header = header
                messages.append(Identity(header.wire_id))
            elif header.wire_id != self._first_header.wire_id:
                raise ProtocolError("a frame has a different id than the first frame of the connection")
            messages += self._handle_packet(header, decode_packet(content), received_at)
        return messages

    def start_command(self, command: OutgoingCommand) -> list[Message]:
        steps = build_steps(command.instruction, self._firmware)
        if steps is None or any(len(step.content) > MAX_CONTENT_BYTES for step in steps):
            return [CommandResult(command.id, Outcome.FAILED, CommandError.UNSUPPORTED)]
        return self._command_tracker.start_command(command.id, steps, get_current_time())

    def _encode_command_content(self, content: bytes) -> bytes:
        if self._first_header is None:
            raise ProtocolError("a command needs the id from a frame of the unit, and none has arrived")
        prefix, wire_id, index = self._first_header
        return encode_frame(Header(prefix, wire_id, index and COMMAND_INDEX), content)

    def _handle_packet(self, header: Header, packet: packets.Packet, received_at: datetime) -> list[Message]:
        """Every frame gives a `Telemetry`, because even an empty one records when the unit was last seen."""
        match packet:
            case packets.Location(position, is_buffered):
                return [build_position_telemetry(position, is_buffered=is_buffered)]
            case packets.Heartbeat(battery):
                return [_build_ack(header, b"LK"), Telemetry(battery=get_valid_percent(battery))]
            case packets.Alarm(position):
                return [build_position_telemetry(position, ack=encode_frame(header, b"AL"))]
            case packets.Config(values):
                self._firmware = read_firmware(values)
                return [_build_ack(header, b"CONFIG,1"), Telemetry(declared_capabilities=self._firmware.extensions)]
            case packets.ImeiReport(imei, ack_content):
                acks = [_build_ack(header, ack_content)] if ack_content else []
                return [*acks, Telemetry(imei=imei)]
            case packets.Ack():
                return [Telemetry(), *self._command_tracker.handle_ack(packet, received_at)]
        message = self._build_request(header, packet)
        return [Telemetry(), message] if message else [Telemetry()]

    def _build_request(self, header: Header, packet: packets.Packet) -> Message | None:
        match packet:
            case packets.Poll(ack_content):
                return _build_ack(header, ack_content)
            case packets.Voice(amr_file):
                return VoiceUpload(amr_file, **_encode_status_acks(header, b"TK"))
            case packets.VoiceChunk():
                return self._add_voice_chunk(header, packet)
            case packets.ListenAudio(amr_frames) if Capability.LISTEN in self._firmware.extensions:
                return LiveAudio(amr_frames)
            case packets.PairingRequest(position):
                return Shake(build_fix(position), position.network_ids)
            case packets.UnpairingRequest(friend_wire_id):
                return FriendRemoval(friend_wire_id)
            case packets.TextToFriend(friend_wire_id, text) if Capability.FRIEND_TEXT in self._firmware.extensions:
                return FriendText(friend_wire_id, text, **_encode_status_acks(header, b"FRIENDTEXT"))
        return None

    def _add_voice_chunk(self, header: Header, chunk: packets.VoiceChunk) -> Message:
        acks = _encode_status_acks(header, b"JXTKR")
        if not self._voice_assembler.add_chunk(chunk):
            return OutgoingFrame(acks["failure_ack"])
        if chunk.number < chunk.chunk_count:
            return OutgoingFrame(acks["success_ack"])
        return VoiceUpload(self._voice_assembler.take_audio(), **acks)


def _build_ack(header: Header, content: bytes) -> OutgoingFrame:
    return OutgoingFrame(encode_frame(header, content))


def _encode_status_acks(header: Header, keyword: bytes) -> dict[str, bytes]:
    return {"success_ack": encode_frame(header, keyword + b",1"), "failure_ack": encode_frame(header, keyword + b",0")}

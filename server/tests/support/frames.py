"""Builds the frames that a unit sends, and filters the messages of a protocol session."""

import socket
import struct
import uuid
from datetime import UTC, datetime

from keepsight.features.commands.instructions import CommandResult, OutgoingCommand
from keepsight.features.ingest.telemetry import Telemetry
from keepsight.features.units.models import CommandDialect
from keepsight.gateway.protocols.base import OutgoingFrame
from keepsight.gateway.protocols.gt06.framing import Frame, encode_frame

IMEI = "353413532150362"
WATCH_ID = "1353215036"
NOW = datetime(2027, 1, 11, 9, 0, tzinfo=UTC)
CELL = bytes.fromhex("0106 01 1234 005678")
SOCKET_TIMEOUT_S = 15


def build_gt06_frame(packet_type, payload=b"", serial=1):
    return encode_frame(Frame(packet_type, payload, serial))


def build_gt06_login(imei=IMEI):
    return build_gt06_frame(0x01, bytes.fromhex(f"0{imei}"))


def build_gps_block(*, ts=NOW, course_word=0x1400):
    """Return a position at 50 and 10 degrees, at 30 km/h. The default `course_word` is valid, north and east."""
    date = (ts.year - 2000, ts.month, ts.day, ts.hour, ts.minute, ts.second)
    return struct.pack(">7BIIBH", *date, 0xC9, 50 * 1_800_000, 10 * 1_800_000, 30, course_word)


def build_gt06_location(**gps_fields):
    return build_gt06_frame(0x12, build_gps_block(**gps_fields) + CELL)


def build_gt06_alarm(code, *, terminal_info=0, **gps_fields):
    return build_gt06_frame(
        0x26, build_gps_block(**gps_fields) + b"\x09" + CELL + bytes([terminal_info, 6, 4, code, 2])
    )


def build_gt06_reply(server_flag, text):
    return build_gt06_frame(0x15, struct.pack(">BI", 4 + len(text), server_flag) + text.encode() + b"\x00\x02")


def build_watch_frame(content, wire_id=WATCH_ID):
    content = content.encode() if isinstance(content, str) else content
    return b"[3G*%b*%04X*%b]" % (wire_id.encode(), len(content), content)


def create_command(instruction, *, sequence=7, dialect=CommandDialect.CONCOX):
    return OutgoingCommand(uuid.UUID(int=sequence), sequence, instruction, dialect)


def list_frames(messages):
    return [message.frame for message in messages if isinstance(message, OutgoingFrame)]


def list_results(messages):
    return [message for message in messages if isinstance(message, CommandResult)]


def get_telemetry(messages):
    (telemetry,) = (message for message in messages if isinstance(message, Telemetry))
    return telemetry


def open_unit_socket(port):
    return socket.create_connection(("127.0.0.1", port), timeout=SOCKET_TIMEOUT_S)


def receive_bytes(unit_socket, byte_count):
    """Return `byte_count` bytes, or fewer if the gateway closes the connection."""
    data = b""
    while len(data) < byte_count and (chunk := unit_socket.recv(byte_count - len(data))):
        data += chunk
    return data

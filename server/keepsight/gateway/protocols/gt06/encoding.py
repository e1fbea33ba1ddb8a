"""Builds the GT06 frames that the server sends."""

import struct
from datetime import UTC, datetime

from keepsight.features.commands import instructions
from keepsight.features.units.models import CommandDialect
from keepsight.gateway.protocols.gt06.framing import Frame, encode_frame
from keepsight.gateway.protocols.gt06.packets import PacketType

SERVER_FLAG_SIZE = 4


def get_command_text(instruction: instructions.Instruction, dialect: CommandDialect) -> str | None:
    """Return None if GT06 has no command for `instruction`."""
    is_classic = dialect is CommandDialect.CLASSIC
    match instruction:
        case instructions.Locate():
            return "DWXX#" if is_classic else "WHERE#"
        case instructions.SetFuelCut(is_cut=True):
            return "DYD#" if is_classic else "RELAY,1#"
        case instructions.SetFuelCut(is_cut=False):
            return "HFYD#" if is_classic else "RELAY,0#"
        case instructions.SetArmed(is_armed=True):
            return "111#"
        case instructions.SetArmed(is_armed=False):
            return "000#" if is_classic else "DSRESET#"
        case instructions.Restart():
            return "RESET#"
        case instructions.SetReportInterval(interval_s):
            return f"TIMER,{interval_s}#" if is_classic else f"TIMER,{interval_s},{interval_s}#"
        case instructions.SetAllowedCallers(numbers):
            return f"WHITELIST,{','.join(numbers)}#"
    return None


def encode_command(text: str, *, server_flag: int, serial: int) -> bytes:
    payload = struct.pack(">BI", SERVER_FLAG_SIZE + len(text), server_flag) + text.encode("ascii")
    return encode_frame(Frame(PacketType.COMMAND, payload, serial))


def encode_ack(frame: Frame) -> bytes:
    return encode_frame(Frame(frame.type, b"", frame.serial))


def encode_time_reply(frame: Frame, now: datetime) -> bytes:
    utc = now.astimezone(UTC)
    payload = bytes((utc.year % 100, utc.month, utc.day, utc.hour, utc.minute, utc.second))
    return encode_frame(Frame(frame.type, payload, frame.serial))

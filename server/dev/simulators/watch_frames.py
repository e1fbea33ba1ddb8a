"""The device side of the watch protocol."""

import asyncio
import re

from dev.simulators.base import SimulatedFix

ESCAPED_BYTES = b"}[],*"
"""The byte at index i is sent as 7D, i + 1."""
SIGNAL_PERCENT = 80
ACCURACY_M = 8.0
CELL_FIELDS = "1,255,262,1,10768,50001,140"
WIFI_FIELDS = "0"


def encode_frame(wire_id: str, content: bytes) -> bytes:
    return f"[3G*{wire_id}*{len(content):04X}*".encode() + content + b"]"


async def read_frame(reader: asyncio.StreamReader) -> bytes:
    """Return the content of one frame. Like firmware, this trusts LEN, and raises ValueError if it is wrong."""
    header = b"".join([await reader.readuntil(b"*") for _ in range(3)])
    header_match = re.fullmatch(rb"\[\w\w\*\d+\*([0-9A-F]{4})\*", header)
    if not header_match:
        raise ValueError(f"malformed header={header!r}")
    content = await reader.readexactly(int(header_match[1], 16) + 1)
    if not content.endswith(b"]"):
        raise ValueError(f"header={header!r} has a wrong LEN")
    return content[:-1]


def escape_audio(audio: bytes) -> bytes:
    return re.sub(rb"[}\[\],*]", lambda match: bytes([0x7D, ESCAPED_BYTES.index(match[0]) + 1]), audio)


def unescape_audio(content: bytes) -> bytes:
    return re.sub(rb"}([\x01-\x05])", lambda match: bytes([ESCAPED_BYTES[match[1][0] - 1]]), content)


def encode_text(text: str) -> str:
    return text.encode("utf-16-be").hex().upper()


def decode_text(hex_text: str) -> str:
    return bytes.fromhex(hex_text).decode("utf-16-be")


def format_position(fix: SimulatedFix, *, battery: int, status: int = 0) -> str:
    lat, lon = fix.coordinate
    return (
        f"{fix.ts:%d%m%y,%H%M%S},{'A' if fix.is_valid else 'V'},"
        f"{abs(lat):.6f},{'S' if lat < 0 else 'N'},{abs(lon):.6f},{'W' if lon < 0 else 'E'},"
        f"{fix.speed_kmh:.2f},{fix.heading_deg:.1f},0.0,{9 if fix.is_valid else 0},{SIGNAL_PERCENT},{battery},0,0,"
        f"{status:08X},{CELL_FIELDS},{WIFI_FIELDS},{ACCURACY_M if fix.is_valid else 0.0}"
    )

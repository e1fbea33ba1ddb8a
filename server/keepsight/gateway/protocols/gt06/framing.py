"""Splits a GT06 byte stream into frames, and builds frames."""

import binascii
import re
from typing import NamedTuple

SHORT_START = b"\x78\x78"
LONG_START = b"\x79\x79"
STOP = b"\r\n"
START_PATTERN = re.compile(rb"\x78\x78|\x79\x79")

MIN_LENGTH = 5
"""The type, the serial and the CRC."""
MAX_SHORT_LENGTH = 0xFF
MAX_LONG_LENGTH = 1024
"""No decoded packet is longer. The limit bounds the work that a false start marker causes."""

REVERSED_BITS = bytes(int(f"{value:08b}"[::-1], 2) for value in range(256))


class Frame(NamedTuple):
    type: int
    payload: bytes
    serial: int


def compute_crc(data: bytes) -> bytes:
    """Return the big-endian CRC-16/X-25 of `data`, which is the bit-reflected form of `crc_hqx`."""
    reflected_crc = binascii.crc_hqx(data.translate(REVERSED_BITS), 0xFFFF) ^ 0xFFFF
    return reflected_crc.to_bytes(2, "little").translate(REVERSED_BITS)


def encode_frame(frame: Frame) -> bytes:
    length = len(frame.payload) + MIN_LENGTH
    start, length_size = (SHORT_START, 1) if length <= MAX_SHORT_LENGTH else (LONG_START, 2)
    body = length.to_bytes(length_size) + frame.type.to_bytes() + frame.payload + frame.serial.to_bytes(2)
    return start + body + compute_crc(body) + STOP


class FrameReader:
    def __init__(self) -> None:
        self._remainder = b""

    def read_frames(self, data: bytes) -> list[Frame]:
        """Return the frames that `data` completes. Bytes that belong to no valid frame are discarded."""
        buffer = self._remainder + data
        frames: list[Frame] = []
        search_index = 0
        incomplete_start: int | None = None
        while match := START_PATTERN.search(buffer, search_index):
            start = match.start()
            search_index = start + 1
            type_index = start + (3 if match[0] == SHORT_START else 4)
            length = int.from_bytes(buffer[start + 2 : type_index])
            end = type_index + length + len(STOP)
            if length > MAX_LONG_LENGTH:
                continue
            if end > len(buffer):
                # The search continues, so that a corrupt length does not delay the valid frames after it.
                incomplete_start = start if incomplete_start is None else incomplete_start
            elif length >= MIN_LENGTH and _has_valid_trailer(buffer, start, end):
                serial = int.from_bytes(buffer[end - 6 : end - 4])
                frames.append(Frame(buffer[type_index], buffer[type_index + 1 : end - 6], serial))
                search_index, incomplete_start = end, None
        # The last byte can be the first half of a start marker.
        self._remainder = buffer[-1:] if incomplete_start is None else buffer[incomplete_start:]
        return frames


def _has_valid_trailer(buffer: bytes, start: int, end: int) -> bool:
    return buffer[end - 2 : end] == STOP and buffer[end - 4 : end - 2] == compute_crc(buffer[start + 2 : end - 4])

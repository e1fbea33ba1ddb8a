"""Splits a watch-protocol byte stream into frames, and builds frames."""

import re
from typing import NamedTuple

from keepsight.gateway.protocols.base import MAX_FRAME_BYTES, ProtocolError

MAX_CONTENT_BYTES = 0xFFFF
ENCRYPTED_STREAM_START = b"\xffAQSH"
HEADER_PATTERN = re.compile(
    rb"\[(?P<prefix>\w\w)\*(?P<wire_id>\w{1,20})\*(?:(?P<index>[0-9A-Fa-f]{4})\*)?(?P<length>[0-9A-Fa-f]{4})\*"
)
BRACKET_PATTERN = re.compile(rb"[\[\]]")


class Header(NamedTuple):
    prefix: str
    wire_id: str
    frame_index: str | None = None
    """The extra field of `ZJ` units."""


class Frame(NamedTuple):
    header: Header
    content: bytes


def encode_frame(header: Header, content: bytes) -> bytes:
    fields = "*".join(filter(None, header))
    return b"[%b*%04X*%b]" % (fields.encode(), len(content), content)


class FrameReader:
    """Cuts a frame at its declared length if a bracket is there, and otherwise where its brackets balance."""

    def __init__(self) -> None:
        self._buffer = bytearray()
        # The state of the bracket scan persists between reads, so that no byte is scanned twice.
        self._scanned_byte_count = 0
        self._depth = 1

    def read_frames(self, data: bytes) -> list[Frame]:
        """Return the frames that `data` completes. Bytes that belong to no frame are discarded."""
        self._buffer += data
        if self._buffer.startswith(ENCRYPTED_STREAM_START):
            raise ProtocolError("the unit sends the encrypted AQSH stream, which has no public specification")
        frames = self._take_frames() if b"]" in data else []
        if len(self._buffer) > MAX_FRAME_BYTES:
            raise ProtocolError(f"no frame ends within MAX_FRAME_BYTES={MAX_FRAME_BYTES}")
        return frames

    def _take_frames(self) -> list[Frame]:
        buffer = self._buffer
        frames = []
        # A header contains no closing bracket, so each header before `limit` is complete.
        limit = buffer.rfind(b"]") + 1
        start = 0
        while match := HEADER_PATTERN.search(buffer, start, limit):
            end = self._find_end(match.end(), declared_length=int(match["length"], 16), limit=limit)
            if end is None:
                limit = match.start()
                break
            self._scanned_byte_count, self._depth = 0, 1
            if buffer[end] == ord("]"):
                index = match["index"].decode() if match["index"] else None
                header = Header(match["prefix"].decode(), match["wire_id"].decode(), index)
                frames.append(Frame(header, bytes(buffer[match.end() : end])))
            start = end
        del buffer[:limit]
        return frames

    def _find_end(self, content_start: int, *, declared_length: int, limit: int) -> int | None:
        """Return the index of the frame's closing bracket, or of the next header if the frame is truncated."""
        if self._buffer.startswith(b"]", content_start + declared_length):
            return content_start + declared_length
        for bracket in BRACKET_PATTERN.finditer(self._buffer, content_start + self._scanned_byte_count, limit):
            self._depth += 1 if bracket[0] == b"[" else -1
            if self._depth == 0 or HEADER_PATTERN.match(self._buffer, bracket.start()):
                return bracket.start()
        self._scanned_byte_count = limit - content_start
        return None

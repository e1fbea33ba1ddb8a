"""Escapes the bytes of audio that delimit frames and fields."""

import re

ESCAPES = {b"}": b"}\x01", b"[": b"}\x02", b"]": b"}\x03", b",": b"}\x04", b"*": b"}\x05"}
ORIGINAL_BYTES = {escape: original for original, escape in ESCAPES.items()}

RESERVED_BYTE_PATTERN = re.compile(rb"[}\[\],*]")
ESCAPE_PATTERN = re.compile(rb"}[\x01-\x05]")


def escape_audio(audio: bytes) -> bytes:
    return RESERVED_BYTE_PATTERN.sub(lambda match: ESCAPES[match[0]], audio)


def unescape_audio(escaped_audio: bytes) -> bytes:
    return ESCAPE_PATTERN.sub(lambda match: ORIGINAL_BYTES[match[0]], escaped_audio)

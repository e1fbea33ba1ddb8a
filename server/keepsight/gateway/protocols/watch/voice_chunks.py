"""Joins the chunks of a JXTK upload."""

from keepsight.gateway.protocols.watch.packets import VoiceChunk

MAX_UPLOAD_BYTES = 128 * 1024
"""A 60 s clip at the highest AMR-NB rate has 96,000 bytes."""


class VoiceAssembler:
    """Holds one upload. The first chunk of another upload replaces it."""

    def __init__(self) -> None:
        self._file_name: bytes | None = None
        self._last_number = 0
        self._audio = bytearray()

    def add_chunk(self, chunk: VoiceChunk) -> bool:
        """Return whether the upload holds `chunk`. A repetition of the previous chunk is not added again."""
        if chunk.number == 1:
            self._file_name, self._last_number, self._audio = chunk.file_name, 0, bytearray()
        if chunk.file_name != self._file_name:
            return False
        if chunk.number == self._last_number + 1 and len(self._audio) + len(chunk.audio) <= MAX_UPLOAD_BYTES:
            self._last_number = chunk.number
            self._audio += chunk.audio
        return chunk.number == self._last_number

    def take_audio(self) -> bytes:
        audio = bytes(self._audio)
        self._file_name, self._audio = None, bytearray()
        return audio

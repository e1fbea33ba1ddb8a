from collections.abc import Iterator

import av

from keepsight.features.audio.decoding import AMR_CODEC, BYTES_PER_SAMPLE

FRAME_BYTES_BY_TYPE = (13, 14, 16, 18, 20, 21, 27, 32, 6, 1, 1, 1, 1, 1, 1, 1)
"""With the header byte, whose bits 3 to 6 hold the frame type (RFC 4867, section 5.3)."""


class LiveAudioDecoder:
    """Decodes the chunks of one AMR-NB stream. The codec keeps state between frames."""

    def __init__(self) -> None:
        self._codec = av.Codec(AMR_CODEC, "r").create("audio")

    def decode_chunk(self, amr_frames: bytes) -> bytes:
        """Return signed 16-bit mono samples at 8 kHz, or no samples for a corrupt chunk."""
        try:
            frames = [frame for data in _split_frames(amr_frames) for frame in self._codec.decode(av.Packet(data))]
        except av.FFmpegError:
            return b""
        return b"".join(bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE] for frame in frames)


def _split_frames(amr_frames: bytes) -> Iterator[bytes]:
    """The codec takes exactly one frame per packet."""
    offset = 0
    while offset < len(amr_frames):
        end_offset = offset + FRAME_BYTES_BY_TYPE[amr_frames[offset] >> 3 & 0x0F]
        yield amr_frames[offset:end_offset]
        offset = end_offset

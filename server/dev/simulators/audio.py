"""Synthesizes and measures AMR-NB audio."""

import io
import math
import random
from array import array
from collections.abc import Iterable
from typing import cast

import av

SAMPLE_RATE_HZ = 8000
AMR_FILE_HEADER = b"#!AMR\n"
VOICE_BIT_RATE = 5150
"""60 s at this rate fit in one frame."""
STREAM_BIT_RATE = 12_200
PEAK_AMPLITUDE = 12_000


class AmrEncoder:
    def __init__(self, bit_rate: int) -> None:
        self._context = cast(av.AudioCodecContext, av.CodecContext.create("libopencore_amrnb", "w"))
        self._context.sample_rate = SAMPLE_RATE_HZ
        self._context.layout = "mono"
        self._context.format = "s16"
        self._context.bit_rate = bit_rate

    def encode_samples(self, samples: Iterable[float]) -> bytes:
        """Return the AMR frames, without a file header, of `samples` in the range -1 to 1."""
        pcm = array("h", (round(sample * PEAK_AMPLITUDE) for sample in samples))
        frame = av.AudioFrame(format="s16", layout="mono", samples=len(pcm))
        frame.sample_rate = SAMPLE_RATE_HZ
        frame.planes[0].update(pcm.tobytes())
        return b"".join(bytes(packet) for packet in self._context.encode(frame))


def generate_tone(frequency_hz: float, *, start_s: float, duration_s: float) -> list[float]:
    indexes = range(round(start_s * SAMPLE_RATE_HZ), round((start_s + duration_s) * SAMPLE_RATE_HZ))
    return [math.sin(math.tau * frequency_hz * index / SAMPLE_RATE_HZ) for index in indexes]


def create_voice_clip(duration_s: float) -> bytes:
    """Return an AMR file of a tone whose level varies at about the rate of syllables."""
    # The server treats a clip with the same bytes as a repeated upload, so the pitch is random.
    tone = generate_tone(random.uniform(250, 400), start_s=0, duration_s=duration_s)
    samples = (
        sample * abs(math.sin(7.3 * index / SAMPLE_RATE_HZ)) * (0.6 + 0.4 * math.sin(2.1 * index / SAMPLE_RATE_HZ))
        for index, sample in enumerate(tone)
    )
    return AMR_FILE_HEADER + AmrEncoder(VOICE_BIT_RATE).encode_samples(samples)


def measure_duration_s(amr_file: bytes) -> float:
    """Decode `amr_file`. Return 0 if it is not AMR-NB."""
    if not amr_file.startswith(AMR_FILE_HEADER):
        return 0
    try:
        with av.open(io.BytesIO(amr_file), "r", format="amr") as container:
            return sum(frame.samples for frame in container.decode(audio=0)) / SAMPLE_RATE_HZ
    except av.FFmpegError:
        return 0

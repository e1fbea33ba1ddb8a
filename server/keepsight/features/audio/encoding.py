"""Encodes a clip as AAC for phones and as AMR-NB for devices."""

import io
import math

import av

from keepsight.features.audio.decoding import AMR_CODEC, BYTES_PER_SAMPLE, SAMPLE_RATE_HZ, Clip

AAC_BIT_RATE = 32_000
AMR_FILE_HEADER = b"#!AMR\n"
AMR_SAMPLE_RATE_HZ = 8000
AMR_BIT_RATE = 12_200
AMR_FRAME_BYTES = 32
"""The size of every frame at AMR_BIT_RATE."""
AMR_FRAME_DURATION_MS = 20
MAX_AMR_PART_DURATION_MS = 15_000


def encode_aac(clip: Clip) -> bytes:
    """Return an M4A file."""
    return _encode_clip(clip, "ipod", "aac", SAMPLE_RATE_HZ, {"b": str(AAC_BIT_RATE), "aac_coder": "fast"})


def encode_amr(clip: Clip) -> bytes:
    """Return an AMR-NB file, without the frame that the encoder's delay adds."""
    amr_file = _encode_clip(clip, "amr", AMR_CODEC, AMR_SAMPLE_RATE_HZ, {"b": str(AMR_BIT_RATE)})
    frame_count = math.ceil(clip.duration_ms / AMR_FRAME_DURATION_MS)
    return amr_file[: len(AMR_FILE_HEADER) + frame_count * AMR_FRAME_BYTES]


def split_amr(amr_file: bytes) -> tuple[bytes, ...]:
    """Split a result of `encode_amr` into the fewest files of equal length that a device accepts."""
    frames = amr_file.removeprefix(AMR_FILE_HEADER)
    frame_count = len(frames) // AMR_FRAME_BYTES
    part_count = math.ceil(frame_count * AMR_FRAME_DURATION_MS / MAX_AMR_PART_DURATION_MS)
    part_bytes = math.ceil(frame_count / part_count) * AMR_FRAME_BYTES
    return tuple(AMR_FILE_HEADER + frames[start : start + part_bytes] for start in range(0, len(frames), part_bytes))


def _encode_clip(clip: Clip, format_name: str, codec_name: str, sample_rate_hz: int, options: dict[str, str]) -> bytes:
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(clip.pcm) // BYTES_PER_SAMPLE)
    frame.planes[0].update(clip.pcm)
    frame.sample_rate, frame.pts = SAMPLE_RATE_HZ, 0
    output = io.BytesIO()
    with av.open(output, "w", format=format_name) as container:
        stream = container.add_stream(codec_name, rate=sample_rate_hz, layout="mono", options=options)
        assert isinstance(stream, av.AudioStream)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()

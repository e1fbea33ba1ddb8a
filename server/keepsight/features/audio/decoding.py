"""Decodes an untrusted audio file into a clip of a valid length."""

import io
from collections.abc import Iterator
from dataclasses import dataclass

import av
from av.container import InputContainer

from keepsight.errors import InvalidInputError

MAX_AUDIO_UPLOAD_BYTES = 2 * 1024 * 1024
MIN_DURATION_MS = 1000
MAX_DURATION_MS = 60_000
# A recorder starts a little after it is told to, and stops a little after its timer.
MIN_DURATION_TOLERANCE_MS = 100
MAX_DURATION_TOLERANCE_MS = 750
SAMPLE_RATE_HZ = 16_000
BYTES_PER_SAMPLE = 2
BYTES_PER_MS = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE // 1000
AMR_CODEC = "libopencore_amrnb"

INPUT_DECODERS = ("aac", "opus", "libopus", "amrnb", AMR_CODEC, "pcm_u8", "pcm_s16le", "pcm_s24le", "pcm_f32le")
# Playlist formats such as HLS and concat name other files and URLs. The upload is read from memory and needs no
# protocol, so the protocol whitelist names none that exists.
INPUT_OPTIONS = {
    "format_whitelist": "mov,matroska,wav,amr",
    "protocol_whitelist": "none",
    "codec_whitelist": ",".join(INPUT_DECODERS),
}


class InvalidAudioError(InvalidInputError):
    code = "invalid_audio"

    def __init__(self, message: str) -> None:
        super().__init__(message, field="audio")


class AudioTooShortError(InvalidAudioError):
    code = "audio_too_short"


class AudioTooLongError(InvalidAudioError):
    code = "audio_too_long"


@dataclass(frozen=True)
class Clip:
    pcm: bytes
    """Signed 16-bit mono samples at SAMPLE_RATE_HZ."""

    @property
    def duration_ms(self) -> int:
        return len(self.pcm) // BYTES_PER_MS


def decode_clip(content: bytes) -> Clip:
    """Measure the decoded samples, not the declared duration. Raise InvalidAudioError or a subclass of it."""
    try:
        with av.open(io.BytesIO(content), "r", container_options=INPUT_OPTIONS, metadata_errors="ignore") as container:
            pcm = _resample_frames(_decode_frames(container))
    except (av.FFmpegError, ValueError, OSError) as error:
        raise InvalidAudioError("audio is not a readable M4A (AAC), WebM (Opus), WAV or AMR-NB file") from error
    clip = Clip(pcm[: MAX_DURATION_MS * BYTES_PER_MS])
    if clip.duration_ms < MIN_DURATION_MS - MIN_DURATION_TOLERANCE_MS:
        raise AudioTooShortError(f"duration_ms={clip.duration_ms} is under MIN_DURATION_MS={MIN_DURATION_MS}")
    return clip


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    stream = next(iter(container.streams.audio), None)
    if stream is None or stream.codec_context is None or stream.codec_context.name not in INPUT_DECODERS:
        raise InvalidAudioError("audio has no AAC, Opus, PCM or AMR-NB stream")
    decoder = stream.codec_context
    if decoder.name == "amrnb":
        # FFmpeg's own decoder fails on the comfort noise frames that a watch can send in a pause.
        decoder = av.Codec(AMR_CODEC, "r").create("audio")
    duration_ms = 0.0
    for packet in container.demux(stream):
        for frame in decoder.decode(packet):
            duration_ms += 1000 * frame.samples / frame.sample_rate
            if duration_ms > MAX_DURATION_MS + MAX_DURATION_TOLERANCE_MS:
                raise AudioTooLongError(f"audio is longer than MAX_DURATION_MS={MAX_DURATION_MS}")
            yield frame


def _resample_frames(frames: Iterator[av.AudioFrame]) -> bytes:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    resampled_frames = [resampled for frame in frames for resampled in resampler.resample(frame)]
    resampled_frames += resampler.resample(None)
    return b"".join(bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE] for frame in resampled_frames)

"""A clip in the file storage: one directory with the file for phones and, where needed, the file for devices."""

from dataclasses import dataclass

from fastapi import Response

from keepsight.features.audio.decoding import decode_clip
from keepsight.features.audio.encoding import encode_aac, encode_amr, split_amr
from keepsight.features.audio.peaks import compute_peaks
from keepsight.integrations import get_integrations

AAC_FILE_NAME = "clip.m4a"
AMR_FILE_NAME = "clip.amr"


class AacResponse(Response):
    media_type = "audio/mp4"


@dataclass(frozen=True)
class TranscodedClip:
    duration_ms: int
    peaks: list[int]
    aac_file: bytes
    amr_file: bytes | None


def transcode_clip(content: bytes, *, is_for_device: bool) -> TranscodedClip:
    """This takes up to a second of CPU time, so call it before taking a lock. Raises InvalidAudioError."""
    clip = decode_clip(content)
    amr_file = encode_amr(clip) if is_for_device else None
    return TranscodedClip(clip.duration_ms, compute_peaks(clip), encode_aac(clip), amr_file)


def store_clip(clip: TranscodedClip, *, key_prefix: str) -> None:
    storage = get_integrations().storage
    storage.write_file(f"{key_prefix}/{AAC_FILE_NAME}", clip.aac_file)
    if clip.amr_file:
        storage.write_file(f"{key_prefix}/{AMR_FILE_NAME}", clip.amr_file)


def create_aac_response(*, key_prefix: str) -> AacResponse:
    content = get_integrations().storage.read_file(f"{key_prefix}/{AAC_FILE_NAME}")
    return AacResponse(content, headers={"Cache-Control": "private, no-store"})


def read_amr_parts(*, key_prefix: str) -> tuple[bytes, ...]:
    return split_amr(get_integrations().storage.read_file(f"{key_prefix}/{AMR_FILE_NAME}"))

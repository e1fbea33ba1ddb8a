"""The typed content of the frames that a watch or a collar sends."""

from dataclasses import dataclass
from datetime import datetime


@dataclass(slots=True)
class Position:
    """The fields that positions, alarms and friend requests share. None means absent or malformed."""

    ts: datetime | None
    is_valid: bool
    lat: float | None
    lon: float | None
    speed_kmh: float | None
    course: float | None
    signal_percent: int | None
    battery: int | None
    status: int
    network_ids: frozenset[str]
    accuracy_m: float | None


@dataclass(slots=True)
class Heartbeat:
    battery: int | None


@dataclass(slots=True)
class Location:
    position: Position
    is_buffered: bool


@dataclass(slots=True)
class Alarm:
    position: Position


@dataclass(slots=True)
class Poll:
    """Carries no data, and needs `ack_content` as its answer."""

    ack_content: bytes


@dataclass(slots=True)
class ImeiReport:
    imei: str | None
    ack_content: bytes | None


@dataclass(slots=True)
class Config:
    values: dict[str, str]


@dataclass(slots=True)
class Voice:
    amr_file: bytes


@dataclass(slots=True)
class VoiceChunk:
    file_name: bytes
    number: int
    """Counts from 1."""
    chunk_count: int
    audio: bytes


@dataclass(slots=True)
class ListenAudio:
    amr_frames: bytes


@dataclass(slots=True)
class PairingRequest:
    position: Position


@dataclass(slots=True)
class UnpairingRequest:
    friend_wire_id: str


@dataclass(slots=True)
class TextToFriend:
    friend_wire_id: str
    text: str


@dataclass(slots=True)
class Ack:
    """Any other frame. It matters only if a command awaits `keyword`."""

    keyword: str
    is_refusal: bool


Packet = (
    Heartbeat
    | Location
    | Alarm
    | Poll
    | ImeiReport
    | Config
    | Voice
    | VoiceChunk
    | ListenAudio
    | PairingRequest
    | UnpairingRequest
    | TextToFriend
    | Ack
)

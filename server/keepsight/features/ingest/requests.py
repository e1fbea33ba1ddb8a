"""Messages from a unit that one feature handles, each in a transaction of its own."""

from dataclasses import dataclass
from functools import singledispatch

from sqlalchemy.orm import Session

from keepsight.features.devices.models import Device
from keepsight.features.ingest.telemetry import Fix


@dataclass(frozen=True, kw_only=True)
class DeviceRequest:
    """After the commit, the gateway sends the frame that matches the handler's result."""

    success_ack: bytes | None = None
    failure_ack: bytes | None = None


@dataclass(frozen=True)
class VoiceUpload(DeviceRequest):
    amr_file: bytes


@dataclass(frozen=True)
class Shake(DeviceRequest):
    """The child started the make-friends function."""

    fix: Fix | None
    network_ids: frozenset[str]
    """The serving cell and the Wi-Fi MAC addresses in range, as opaque strings."""


@dataclass(frozen=True)
class FriendRemoval(DeviceRequest):
    friend_wire_id: str


@dataclass(frozen=True)
class FriendText(DeviceRequest):
    friend_wire_id: str
    text: str


@singledispatch
def handle_device_request(request: DeviceRequest, session: Session, device: Device) -> bool:
    """Return whether `request` succeeded. A feature registers its implementation in hooks.py."""
    raise NotImplementedError(f"no handler is registered for request type={type(request).__name__}")

"""The stored come-home clip, and the command that plays it."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from keepsight.errors import ConflictError, NotFoundError
from keepsight.features.audio.files import read_amr_parts, store_clip, transcode_clip
from keepsight.features.commands.handlers import ANY_MEMBER, CommandHandler, Delivery
from keepsight.features.commands.instructions import PlayVoice
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.access import lock_device
from keepsight.features.devices.capabilities import require_capability, require_device_type
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.pets.models import ComeHomeClip
from keepsight.features.pets.schemas import ComeHomeClipRead
from keepsight.features.purges.service import schedule_directory_purge
from keepsight.features.units.models import Capability


class ComeHomeClipMissingError(ConflictError):
    code = "come_home_clip_missing"


class ComeHomeHandler(CommandHandler):
    kind = CommandKind.COME_HOME
    capability = Capability.VOICE
    # A collar plays a clip on arrival, and a call that comes minutes late would mislead the pet.
    delivery = Delivery.IMMEDIATE
    requester_roles = ANY_MEMBER

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        require_device_type(device, DeviceType.PET)
        if find_clip(session, device=device) is None:
            raise ComeHomeClipMissingError(f"device_id={device.id} has no come-home clip")

    def build_instruction(self, session: Session, device: Device, command: Command) -> PlayVoice:
        # The shared lock keeps a concurrent `replace_clip` from purging the file before it is read.
        clip = session.get_one(ComeHomeClip, device.id, with_for_update={"read": True})
        return PlayVoice(read_amr_parts(key_prefix=clip.key_prefix))


def find_clip(session: Session, *, device: Device) -> ComeHomeClip | None:
    return session.get(ComeHomeClip, device.id)


def load_clip(session: Session, *, device: Device, clip_id: UUID) -> ComeHomeClip:
    clip = find_clip(session, device=device)
    if clip is None or clip.id != clip_id:
        raise NotFoundError(f"clip_id={clip_id} does not exist")
    return clip


def replace_clip(session: Session, *, device: Device, content: bytes) -> ComeHomeClip:
    require_capability(device, Capability.VOICE)
    transcoded = transcode_clip(content, is_for_device=True)
    lock_device(session, device)
    if previous_clip := find_clip(session, device=device):
        schedule_directory_purge(session, key_prefix=previous_clip.key_prefix)
    clip = session.merge(
        ComeHomeClip(device_id=device.id, id=uuid4(), duration_ms=transcoded.duration_ms, peaks=transcoded.peaks)
    )
    store_clip(transcoded, key_prefix=clip.key_prefix)
    return clip


def build_clip_read(clip: ComeHomeClip) -> ComeHomeClipRead:
    audio_url = f"/devices/{clip.device_id}/come-home-clip/{clip.id}/audio"
    return ComeHomeClipRead(id=clip.id, duration_ms=clip.duration_ms, peaks=clip.peaks, audio_url=audio_url)

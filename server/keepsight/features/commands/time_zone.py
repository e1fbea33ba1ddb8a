"""Keeps a watch's clock at the UTC offset of its time zone. The firmware knows no daylight saving rules."""

from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.commands.handlers import OWNER_ONLY, CommandHandler, Delivery
from keepsight.features.commands.instructions import SetUtcOffset
from keepsight.features.commands.lifecycle import queue_command
from keepsight.features.commands.models import Command, CommandKind
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.units.models import Capability


class SyncTimeZoneHandler(CommandHandler):
    kind = CommandKind.SYNC_TIME_ZONE
    capability = Capability.TIME_ZONE
    delivery = Delivery.DESIRED_STATE
    requester_roles = OWNER_ONLY

    def prepare(self, session: Session, device: Device, params: dict[str, Any]) -> None:
        params["offsetMin"] = get_utc_offset_min(device.time_zone)

    def build_instruction(self, session: Session, device: Device, command: Command) -> SetUtcOffset:
        return SetUtcOffset(get_utc_offset_min(device.time_zone))


def get_utc_offset_min(time_zone: str) -> int:
    offset = get_current_time().astimezone(ZoneInfo(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def sync_utc_offsets(session: Session) -> None:
    """Queue a command for each watch whose current offset differs from that of its latest command."""
    latest_offset_min = (
        select(Command.params["offsetMin"].as_integer())
        .where(Command.device_id == Device.id, Command.kind == CommandKind.SYNC_TIME_ZONE)
        .order_by(Command.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )
    watches = select(Device.id, Device.time_zone, latest_offset_min).where(Device.type == DeviceType.WATCH)
    for device_id, time_zone, offset_min in session.execute(watches).all():
        if offset_min != get_utc_offset_min(time_zone) and (device := session.get(Device, device_id)):
            queue_command(session, device=device, kind=CommandKind.SYNC_TIME_ZONE)

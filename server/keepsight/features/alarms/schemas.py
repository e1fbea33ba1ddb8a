from datetime import datetime
from uuid import UUID

from pydantic import Field

from keepsight.features.alarms.models import Alarm, AlarmType, FixFreshness
from keepsight.features.devices.models import Device, DeviceType
from keepsight.schemas import ApiModel

MAX_UNREAD_COUNT = 100
"""Counting stops here for each device, so that the cost does not grow with a backlog."""


class AlarmRead(ApiModel):
    id: UUID
    device_id: UUID
    device_name: str
    device_type: DeviceType
    type: AlarmType
    ts: datetime
    lat: float | None
    lon: float | None
    fix_at: datetime | None
    fix_freshness: FixFreshness
    last_seen_at: datetime | None
    place_name: str | None
    speed_kmh: float | None
    read: bool


class AlarmUpdate(ApiModel):
    read: bool


class AlarmFilter(ApiModel):
    device_id: UUID | None = None
    type: AlarmType | None = None


class AlarmPageQuery(AlarmFilter):
    cursor: str | None = None


class UnreadAlarmsRead(ApiModel):
    total_count: int = Field(description="The sum of `countsByDevice`.")
    counts_by_device: dict[UUID, int] = Field(
        description=f"Only devices with unread alarms. Each count is capped at {MAX_UNREAD_COUNT}."
    )
    latest_sos: AlarmRead | None


def build_alarm_read(alarm: Alarm, *, device_name: str, device_type: DeviceType, read: bool) -> AlarmRead:
    field_names = AlarmRead.model_fields.keys() - {"device_name", "device_type", "read"}
    fields = {name: getattr(alarm, name) for name in field_names}
    return AlarmRead(device_name=device_name, device_type=device_type, read=read, **fields)


def build_new_alarm_read(alarm: Alarm, device: Device) -> AlarmRead:
    return build_alarm_read(alarm, device_name=device.name, device_type=device.type, read=False)

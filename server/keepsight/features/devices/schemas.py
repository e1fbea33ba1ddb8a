from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keepsight.features.devices.imei import Imei
from keepsight.features.devices.models import DeviceType, Role
from keepsight.features.positions.schemas import PositionRead
from keepsight.features.units.models import Capability, CommandDialect
from keepsight.schemas import ApiModel, Name, PhoneNumber, TimeZoneName


class DeviceCreate(ApiModel):
    imei: Imei
    type: DeviceType
    name: Name
    sim_number: PhoneNumber
    time_zone: TimeZoneName = "UTC"


class DeviceUpdate(ApiModel):
    name: Name | None = None
    sim_number: PhoneNumber | None = None
    time_zone: TimeZoneName | None = None
    overspeed_kmh: Annotated[int, Field(ge=30, le=200)] | None = None
    reject_unknown: bool | None = None
    command_dialect: CommandDialect | None = None


class PlaceRead(ApiModel):
    """The fence that the device is in. With `left_at`, the fence that it last left."""

    name: str
    entered_at: datetime | None
    left_at: datetime | None


class DeviceStatusRead(ApiModel):
    """The live part of a device, which is the same for every member. It is the payload of a `device` event."""

    online: bool
    last_seen_at: datetime
    battery: int | None
    signal: int | None
    gps_fixed: bool | None
    ignition_on: bool | None
    armed: bool | None
    fuel_cut: bool | None
    external_power: bool | None
    place: PlaceRead | None
    lost_mode_until: datetime | None


class DeviceRead(DeviceStatusRead):
    id: UUID
    imei: str
    type: DeviceType
    name: str
    sim_number: str
    owner_id: UUID
    role: Role
    created_at: datetime
    time_zone: str
    report_interval: int
    overspeed_kmh: int
    reject_unknown: bool
    command_dialect: CommandDialect
    capabilities: list[Capability]
    photo_url: str | None
    last_fix_at: datetime | None
    last_position: PositionRead | None


class GatewayAddressRead(ApiModel):
    host: str
    gt06_port: int
    watch_port: int

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dev.simulators.base import ReplyMode
from dev.town import HOME
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import CommandDialect
from keepsight.schemas import ApiModel, Latitude, Longitude, Name


class SimulatorCreate(ApiModel):
    type: DeviceType
    name: Name = "Simulator"
    lat: Latitude = HOME.lat
    lon: Longitude = HOME.lon
    dialect: CommandDialect = CommandDialect.CONCOX
    has_extensions: bool = True


class SimulatorUpdate(ApiModel):
    is_online: bool | None = None
    reply_mode: ReplyMode | None = None
    battery: Annotated[int, Field(ge=0, le=100)] | None = None
    has_gps_fix: bool | None = None
    cruise_speed_kmh: Annotated[float, Field(ge=1, le=250)] | None = None
    is_ignition_on: bool | None = None
    has_external_power: bool | None = None
    defers_fuel_cut: bool | None = None
    dialect: CommandDialect | None = None
    tone_frequency_hz: Annotated[float, Field(ge=100, le=3400)] | None = None


class PlainAction(ApiModel):
    kind: Literal["move", "stop", "report", "shake"]


class TravelAction(ApiModel):
    kind: Literal["jumpTo", "driveTo"]
    lat: Latitude
    lon: Longitude


class AlarmAction(ApiModel):
    kind: Literal["raiseAlarm"]
    alarm_type: Literal["sos", "powerCut", "vibration", "overspeed", "lowBattery"]


class CallAction(ApiModel):
    kind: Literal["receiveCall"]
    number: str


class VoiceAction(ApiModel):
    kind: Literal["sendVoice"]
    duration_s: Annotated[float, Field(ge=0.1, le=60)]


class FriendTextAction(ApiModel):
    kind: Literal["textFriend"]
    friend_wire_id: Annotated[str, Field(pattern=r"^[0-9]{10,15}$")]
    text: Annotated[str, Field(min_length=1, max_length=200)]


SimulatorAction = PlainAction | TravelAction | AlarmAction | CallAction | VoiceAction | FriendTextAction


class CallRead(ApiModel):
    number: str
    is_accepted: bool


class ContactRead(ApiModel):
    name: str
    number: str


class SimulatorStateRead(ApiModel):
    is_online: bool
    is_connected: bool
    has_extensions: bool
    reply_mode: ReplyMode
    battery: int
    has_gps_fix: bool
    report_interval_s: int
    restart_count: int
    received_commands: list[str]


class TrackerRead(SimulatorStateRead):
    dialect: CommandDialect
    is_ignition_on: bool
    has_external_power: bool
    is_armed: bool
    is_fuel_cut: bool
    defers_fuel_cut: bool
    is_fuel_cut_deferred: bool
    allowed_numbers: list[str]
    calls: list[CallRead]


class WearableRead(SimulatorStateRead):
    wire_id: str
    ring_count: int
    received_clip_durations_s: list[float]


class WatchRead(WearableRead):
    contacts: list[ContactRead]
    allowed_numbers: list[str]
    sos_numbers: list[str]
    rejects_unknown_callers: bool
    class_slots: list[str]
    is_class_mode_active: bool
    utc_offset_min: int
    friend_wire_ids: list[str]
    received_texts: list[str]
    calls: list[CallRead]


class CollarRead(WearableRead):
    tone_frequency_hz: float
    is_streaming: bool
    correction_levels: list[int]


class SimulatorRead(ApiModel):
    imei: str
    type: DeviceType
    name: str
    is_bound: bool
    device_id: UUID | None
    lat: float
    lon: float
    is_moving: bool
    speed_kmh: float
    cruise_speed_kmh: float
    state: TrackerRead | WatchRead | CollarRead

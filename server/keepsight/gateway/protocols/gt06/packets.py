"""The typed content of the GT06 frames that a tracker sends."""

from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum


class PacketType(IntEnum):
    LOGIN = 0x01
    LOCATION_V1 = 0x12
    HEARTBEAT = 0x13
    REPLY_V1 = 0x15
    ALARM_V1 = 0x16
    REPLY_V2 = 0x21
    LOCATION_V2 = 0x22
    VOLTAGE_HEARTBEAT = 0x23
    ALARM_V2 = 0x26
    FENCE_ALARM = 0x27
    COMMAND = 0x80
    TIME_REQUEST = 0x8A
    LOCATION_4G = 0xA0
    ALARM_4G = 0xA4


@dataclass(slots=True)
class GpsBlock:
    ts: datetime | None
    """None if the date is not a calendar date."""
    is_valid: bool
    lat: float
    lon: float
    speed_kmh: int
    course: int


@dataclass(slots=True)
class StatusBlock:
    fuel_cut: bool
    gps_fixed: bool
    alarm_bits: int
    external_power: bool
    ignition_on: bool
    armed: bool
    voltage_level: int | None
    gsm_level: int


@dataclass(slots=True)
class Login:
    imei: str


@dataclass(slots=True)
class Heartbeat:
    status: StatusBlock


@dataclass(slots=True)
class Location:
    gps: GpsBlock
    ignition_on: bool | None
    is_reupload: bool | None
    """None if the packet type has no such field."""


@dataclass(slots=True)
class Alarm:
    gps: GpsBlock
    status: StatusBlock
    code: int


@dataclass(slots=True)
class TimeRequest:
    pass


@dataclass(slots=True)
class Reply:
    server_flag: int
    text: str


Packet = Login | Heartbeat | Location | Alarm | TimeRequest | Reply

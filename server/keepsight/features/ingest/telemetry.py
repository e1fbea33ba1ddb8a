"""What a unit reports about itself, independent of its protocol. None means not reported."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from keepsight.features.alarms.models import AlarmType
from keepsight.features.positions.models import PositionSource
from keepsight.features.units.models import Capability

DEFAULT_GPS_ACCURACY_M = 10


@dataclass(slots=True)
class Fix:
    """A position that the unit marked as valid."""

    ts: datetime
    lat: float
    lon: float
    speed_kmh: float = 0
    heading: int = 0
    accuracy_m: int = DEFAULT_GPS_ACCURACY_M
    source: PositionSource = PositionSource.GPS
    ignition_on: bool | None = None


@dataclass(slots=True)
class Telemetry:
    fix: Fix | None = None
    gps_fixed: bool | None = None
    battery: int | None = None
    """0 to 100."""
    signal: int | None = None
    """0 to 5."""
    ignition_on: bool | None = None
    """The present state. A buffered fix sets only `Fix.ignition_on`."""
    armed: bool | None = None
    fuel_cut: bool | None = None
    external_power: bool | None = None
    alarm_types: tuple[AlarmType, ...] = ()
    imei: str | None = None
    declared_capabilities: frozenset[Capability] | None = None
    ack: bytes | None = None
    """The frame that the gateway sends after the commit."""


class ReceivedTelemetry(NamedTuple):
    unit_id: str
    received_at: datetime
    telemetry: Telemetry

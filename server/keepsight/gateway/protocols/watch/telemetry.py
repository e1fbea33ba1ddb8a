"""Translates watch-protocol positions into telemetry."""

import math

from keepsight.features.alarms.models import AlarmType
from keepsight.features.ingest.telemetry import DEFAULT_GPS_ACCURACY_M, Fix, Telemetry
from keepsight.gateway.protocols.levels import get_signal_bar_count, get_valid_percent
from keepsight.gateway.protocols.watch.packets import Position

# Bits 18 and 19 are absent: they report a fence stored in the watch, which is none of the owner's fences.
ALARM_TYPES_BY_STATUS_MASK = {1 << 16: AlarmType.SOS, 1 << 17: AlarmType.LOW_BATTERY}


def build_fix(position: Position) -> Fix | None:
    if not position.is_valid or position.ts is None or position.lat is None or position.lon is None:
        return None
    return Fix(
        ts=position.ts,
        lat=position.lat,
        lon=position.lon,
        speed_kmh=max(0, position.speed_kmh or 0),
        heading=round(position.course or 0) % 360,
        accuracy_m=math.ceil(position.accuracy_m or DEFAULT_GPS_ACCURACY_M),
    )


def build_position_telemetry(position: Position, *, is_buffered: bool = False, ack: bytes | None = None) -> Telemetry:
    fix = build_fix(position)
    alarm_types = tuple(alarm_type for mask, alarm_type in ALARM_TYPES_BY_STATUS_MASK.items() if position.status & mask)
    if is_buffered:
        # Its battery and signal levels are from the past.
        return Telemetry(fix=fix, gps_fixed=None if fix else False, alarm_types=alarm_types)
    return Telemetry(
        fix=fix,
        gps_fixed=fix is not None,
        battery=get_valid_percent(position.battery),
        signal=get_signal_bar_count(position.signal_percent),
        alarm_types=alarm_types,
        ack=ack,
    )

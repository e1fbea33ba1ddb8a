"""Translates GT06 packets into telemetry."""

from datetime import datetime, timedelta

from keepsight.features.alarms.models import AlarmType
from keepsight.features.ingest.telemetry import Fix, Telemetry
from keepsight.gateway.protocols.gt06.packets import Alarm, GpsBlock, Location, StatusBlock
from keepsight.gateway.protocols.levels import get_signal_bar_count, get_valid_percent

MAX_VOLTAGE_LEVEL = 6
MAX_GSM_LEVEL = 4
MAX_LIVE_FIX_AGE = timedelta(seconds=60)
"""An older fix counts as buffered if its packet has no re-upload field."""

# Codes 04 and 05 are absent: they report a fence stored in the tracker, which is none of the owner's fences.
ALARM_TYPES_BY_CODE = {
    0x01: AlarmType.SOS,
    0x02: AlarmType.POWER_CUT,
    0x03: AlarmType.VIBRATION,
    0x06: AlarmType.OVERSPEED,
    0x09: AlarmType.VIBRATION,
    0x0E: AlarmType.LOW_BATTERY,
    0x0F: AlarmType.LOW_BATTERY,
    0x15: AlarmType.LOW_BATTERY,
    0x19: AlarmType.LOW_BATTERY,
}
ALARM_TYPES_BY_STATUS_BITS = {
    1: AlarmType.VIBRATION,
    2: AlarmType.POWER_CUT,
    3: AlarmType.LOW_BATTERY,
    4: AlarmType.SOS,
}


def build_status_telemetry(status: StatusBlock) -> Telemetry:
    signal_percent = status.gsm_level * 100 // MAX_GSM_LEVEL if status.gsm_level <= MAX_GSM_LEVEL else status.gsm_level
    return Telemetry(
        gps_fixed=status.gps_fixed,
        battery=_get_battery_percent(status.voltage_level),
        signal=get_signal_bar_count(signal_percent),
        ignition_on=status.ignition_on,
        armed=status.armed,
        fuel_cut=status.fuel_cut,
        external_power=status.external_power,
    )


def build_location_telemetry(location: Location, received_at: datetime) -> Telemetry:
    fix = _build_fix(location.gps, location.ignition_on)
    if _is_buffered(location, received_at):
        return Telemetry(fix=fix, gps_fixed=None if fix else False)
    return Telemetry(fix=fix, gps_fixed=fix is not None, ignition_on=location.ignition_on)


def build_alarm_telemetry(alarm: Alarm, *, ack: bytes) -> Telemetry:
    alarm_types = (ALARM_TYPES_BY_CODE.get(alarm.code), ALARM_TYPES_BY_STATUS_BITS.get(alarm.status.alarm_bits))
    telemetry = build_status_telemetry(alarm.status)
    telemetry.fix = _build_fix(alarm.gps, alarm.status.ignition_on)
    telemetry.gps_fixed = telemetry.fix is not None
    telemetry.alarm_types = tuple(dict.fromkeys(filter(None, alarm_types)))
    telemetry.ack = ack
    return telemetry


def _is_buffered(location: Location, received_at: datetime) -> bool:
    if location.is_reupload is not None:
        return location.is_reupload
    return location.gps.ts is not None and received_at - location.gps.ts > MAX_LIVE_FIX_AGE


def _build_fix(gps: GpsBlock, ignition_on: bool | None) -> Fix | None:
    if not gps.is_valid or gps.ts is None:
        return None
    return Fix(gps.ts, gps.lat, gps.lon, gps.speed_kmh, gps.course % 360, ignition_on=ignition_on)


def _get_battery_percent(voltage_level: int | None) -> int | None:
    if voltage_level is not None and voltage_level <= MAX_VOLTAGE_LEVEL:
        return voltage_level * 100 // MAX_VOLTAGE_LEVEL
    return get_valid_percent(voltage_level)

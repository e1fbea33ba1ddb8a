"""The plain text of the e-mail or SMS for an urgent alarm. Times are in the device's time zone."""

from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from keepsight.features.alarms.models import Alarm, AlarmType, FixFreshness
from keepsight.features.devices.models import Device, DeviceType

MAP_URL = "https://yandex.com/maps/?pt={lon:.5f},{lat:.5f}&z=16"

HARDWARE_NAMES = {DeviceType.VEHICLE: "tracker", DeviceType.WATCH: "watch", DeviceType.PET: "collar"}
AREA_NAMES = {DeviceType.VEHICLE: "a fence", DeviceType.WATCH: "a safe area", DeviceType.PET: "the safe area"}

SUBJECTS = {
    AlarmType.SOS: "SOS from {name}",
    AlarmType.FENCE_OUT: "{name} left {place}",
    AlarmType.POWER_CUT: "Power to the {hardware} of {name} was cut",
    AlarmType.VIBRATION: "{name} was shaken or moved while armed",
    AlarmType.SCHOOL_LATE: "{name} has not arrived at school",
    AlarmType.DEVICE_OFFLINE: "{name}'s {hardware} is offline",
}
NO_SIGNAL_SCHOOL_LATE_SUBJECT = "No signal from {name}'s watch at school time"


class AlarmMessage(NamedTuple):
    subject: str
    text: str


def compose_alarm_message(alarm: Alarm, device: Device) -> AlarmMessage:
    time_zone = ZoneInfo(device.time_zone)
    template = NO_SIGNAL_SCHOOL_LATE_SUBJECT if _is_late_without_signal(alarm) else SUBJECTS[alarm.type]
    subject = template.format(
        name=device.name, place=alarm.place_name or AREA_NAMES[device.type], hardware=HARDWARE_NAMES[device.type]
    )
    # A name may hold a Unicode line separator, which is not valid in a header.
    subject = " ".join(subject.split())

    lines = [f"Keepsight: {subject}.", f"Time: {_format_time(alarm.ts, time_zone)}."]
    if _is_late_without_signal(alarm):
        lines.append("There is no signal, so the arrival at school cannot be confirmed.")
    if alarm.type is AlarmType.DEVICE_OFFLINE and alarm.last_seen_at:
        lines.append(f"No contact since {_format_time(alarm.last_seen_at, time_zone)}.")
    lines.append(_describe_position(alarm, time_zone))
    return AlarmMessage(subject, "\n".join(lines))


def _is_late_without_signal(alarm: Alarm) -> bool:
    return alarm.type is AlarmType.SCHOOL_LATE and alarm.fix_freshness in (FixFreshness.STALE, FixFreshness.ABSENT)


def _describe_position(alarm: Alarm, time_zone: ZoneInfo) -> str:
    if alarm.fix_at is None:
        return "No location has been reported yet."
    map_url = MAP_URL.format(lat=alarm.lat, lon=alarm.lon)
    if alarm.fix_freshness is FixFreshness.CURRENT:
        return f"Location: {map_url}"
    return f"Last seen at {_format_time(alarm.fix_at, time_zone)}, here: {map_url}"


def _format_time(time: datetime, time_zone: ZoneInfo) -> str:
    local_time = time.astimezone(time_zone)
    return f"{local_time:%H:%M} on {local_time.day} {local_time:%B}"

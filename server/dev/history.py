"""Generates past days of a device, and stores them through the real ingest."""

import random
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from dev.simulators.motion import Motion
from dev.town import HOME, LAKE, MARKET, OFFICE, PARK, SCHOOL, SPORTS_HALL, Coordinate
from keepsight.clock import get_current_time
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.ingest.service import ingest_telemetry
from keepsight.features.ingest.telemetry import Fix, ReceivedTelemetry, Telemetry

FIX_INTERVAL = timedelta(seconds=10)
REST_FIX_INTERVAL = timedelta(minutes=15)
DEPARTURE_SPREAD_MIN = 8
CRUISE_SPEEDS_KMH = {DeviceType.VEHICLE: (38, 68), DeviceType.WATCH: (5, 6), DeviceType.PET: (5, 8)}
DAILY_BATTERY_USE = {DeviceType.VEHICLE: (4, 16), DeviceType.WATCH: (35, 65), DeviceType.PET: (20, 45)}


class Departure(NamedTuple):
    local_time: time
    destination: Coordinate
    probability: float = 1


WEEKDAY_ROUTINES = {
    DeviceType.VEHICLE: [
        Departure(time(7, 50), SCHOOL),
        Departure(time(8, 10), OFFICE),
        Departure(time(12, 20), LAKE, 0.3),
        Departure(time(13, 15), OFFICE),
        Departure(time(17, 5), MARKET, 0.6),
        Departure(time(17, 55), HOME),
        Departure(time(19, 0), SPORTS_HALL, 0.4),
        Departure(time(20, 40), HOME),
    ],
    DeviceType.WATCH: [
        Departure(time(7, 30), SCHOOL),
        Departure(time(14, 5), HOME),
        Departure(time(16, 0), PARK, 0.5),
        Departure(time(17, 20), HOME),
    ],
    DeviceType.PET: [
        Departure(time(6, 50), PARK),
        Departure(time(7, 25), HOME),
        Departure(time(13, 0), SCHOOL, 0.4),
        Departure(time(14, 5), HOME),
        Departure(time(18, 30), PARK),
        Departure(time(19, 15), HOME),
    ],
}
WEEKEND_ROUTINES = {
    DeviceType.VEHICLE: [
        Departure(time(9, 40), MARKET),
        Departure(time(10, 50), HOME),
        Departure(time(13, 30), LAKE),
        Departure(time(16, 10), SPORTS_HALL, 0.5),
        Departure(time(17, 45), HOME),
    ],
    DeviceType.WATCH: [Departure(time(10, 30), PARK), Departure(time(12, 10), HOME)],
    DeviceType.PET: [
        Departure(time(8, 30), PARK),
        Departure(time(9, 20), HOME),
        Departure(time(15, 0), MARKET),
        Departure(time(16, 0), HOME),
    ],
}


def get_local_today(device: Device) -> date:
    return get_current_time().astimezone(ZoneInfo(device.time_zone)).date()


def insert_history(session: Session, *, device: Device, day: date, is_continuous: bool = False) -> int:
    """Store the fixes of the local `day` up to now, and return their count.

    With `is_continuous`, the device moves all day, which gives 8,640 fixes.
    """
    generator = random.Random(f"{device.type}:{day}")
    day_start = datetime.combine(day, time(), ZoneInfo(device.time_zone))
    battery_use = generator.randint(*DAILY_BATTERY_USE[device.type])
    generate_fixes = _generate_continuous_fixes if is_continuous else _generate_routine_fixes
    now = get_current_time()
    reports = [
        ReceivedTelemetry(
            device.unit_id, fix.ts, Telemetry(fix=fix, battery=100 - battery_use * fix.ts.hour // 24, gps_fixed=True)
        )
        for fix in generate_fixes(device.type, day_start, generator)
        if fix.ts < now
    ]
    # Ingest ignores a frame that is older than the binding.
    device.created_at = min(device.created_at, day_start)
    session.flush()
    live_battery = device.state.battery
    ingest_telemetry(session, reports)
    device.state.battery = live_battery
    return len(reports)


def _create_motion(device_type: DeviceType, generator: random.Random) -> Motion:
    speed_kmh = generator.uniform(*CRUISE_SPEEDS_KMH[device_type])
    return Motion(HOME, cruise_speed_kmh=speed_kmh, roam_radius_blocks=12, generator=generator)


def _build_fix(motion: Motion, ts: datetime, device_type: DeviceType) -> Fix:
    ignition_on = motion.is_moving if device_type is DeviceType.VEHICLE else None
    return Fix(ts, *motion.coordinate, round(motion.speed_kmh, 1), motion.heading_deg, ignition_on=ignition_on)


def _generate_continuous_fixes(device_type: DeviceType, day_start: datetime, generator: random.Random) -> Iterator[Fix]:
    motion = _create_motion(device_type, generator)
    motion.start_roaming()
    for index in range(timedelta(days=1) // FIX_INTERVAL):
        motion.advance(FIX_INTERVAL.total_seconds())
        yield _build_fix(motion, day_start + index * FIX_INTERVAL, device_type)


def _generate_routine_fixes(device_type: DeviceType, day_start: datetime, generator: random.Random) -> Iterator[Fix]:
    motion = _create_motion(device_type, generator)
    routine = (WEEKDAY_ROUTINES if day_start.isoweekday() <= 5 else WEEKEND_ROUTINES)[device_type]
    ts = day_start
    for local_time, destination, probability in routine:
        if destination == motion.coordinate or generator.random() > probability:
            continue
        departs_at = datetime.combine(day_start, local_time, day_start.tzinfo)
        departs_at = max(ts, departs_at + timedelta(minutes=generator.randint(0, DEPARTURE_SPREAD_MIN)))
        yield from _generate_rest_fixes(motion, device_type, start=ts, end=departs_at)
        ts = departs_at
        yield _build_fix(motion, ts, device_type)
        motion.cruise_speed_kmh = generator.uniform(*CRUISE_SPEEDS_KMH[device_type])
        motion.start_route(destination)
        while motion.is_moving:
            ts += FIX_INTERVAL
            motion.advance(FIX_INTERVAL.total_seconds())
            yield _build_fix(motion, ts, device_type)
        ts += FIX_INTERVAL
    yield from _generate_rest_fixes(motion, device_type, start=ts, end=day_start + timedelta(days=1))


def _generate_rest_fixes(motion: Motion, device_type: DeviceType, *, start: datetime, end: datetime) -> Iterator[Fix]:
    while start < end:
        yield _build_fix(motion, start, device_type)
        start += REST_FIX_INTERVAL

"""Decides whether a reported fix is stored, and at what time."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from keepsight.features.devices.models import DeviceType
from keepsight.features.ingest.telemetry import Fix
from keepsight.features.positions.models import RETENTION, MovementStatus
from keepsight.metrics import DROPPED_FIXES

GPS_ROLLOVER_PERIOD = timedelta(weeks=1024)
MAX_CLOCK_SKEW = timedelta(seconds=60)
MIN_MOVING_SPEED_KMH = 3


@dataclass(slots=True)
class AcceptedFix:
    fix: Fix
    ts: datetime
    is_time_estimated: bool


def has_usable_coordinates(fix: Fix) -> bool:
    return -90 <= fix.lat <= 90 and -180 <= fix.lon <= 180 and (fix.lat != 0 or fix.lon != 0)


def accept_fix(fix: Fix, *, received_at: datetime) -> AcceptedFix | None:
    """Return `fix` with its corrected time, or count it as dropped and return None."""
    if not has_usable_coordinates(fix):
        DROPPED_FIXES.labels(reason="invalid_coordinates").inc()
        return None
    age = received_at - fix.ts
    if age < -MAX_CLOCK_SKEW:
        return AcceptedFix(fix, received_at.replace(microsecond=0), is_time_estimated=True)
    if age <= RETENTION:
        return AcceptedFix(fix, fix.ts, is_time_estimated=False)
    if -MAX_CLOCK_SKEW <= age - GPS_ROLLOVER_PERIOD <= RETENTION:
        return AcceptedFix(fix, fix.ts + GPS_ROLLOVER_PERIOD, is_time_estimated=False)
    DROPPED_FIXES.labels(reason="older_than_retention").inc()
    return None


def is_latest_fix(accepted: AcceptedFix, *, latest_ts: datetime | None, is_latest_time_estimated: bool) -> bool:
    if latest_ts is None:
        return True
    # A time of receipt can be slightly later than the timestamp of the next correctly dated fix.
    if is_latest_time_estimated and not accepted.is_time_estimated:
        return accepted.ts >= latest_ts - MAX_CLOCK_SKEW
    return accepted.ts > latest_ts


def get_movement_status(*, speed_kmh: float, ignition_on: bool | None, device_type: DeviceType) -> MovementStatus:
    # Speed comes first, because a tracker with no ignition wire always reports the ignition off.
    if speed_kmh >= MIN_MOVING_SPEED_KMH:
        return MovementStatus.MOVING
    if ignition_on is False and device_type is DeviceType.VEHICLE:
        return MovementStatus.IGNITION_OFF
    return MovementStatus.STOPPED

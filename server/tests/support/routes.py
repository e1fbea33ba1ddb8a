"""Builds routes along the meridian of HOME."""

from datetime import timedelta

from keepsight.features.playback.fixes import TrackFix
from tests.support.hardware import HOME, create_fix

METERS_PER_DEGREE = 111_195.08


def get_point_north(distance_m):
    return HOME[0] + distance_m / METERS_PER_DEGREE, HOME[1]


def create_track_fix(time_s, north_m, *, speed_kmh=0, accuracy_m=10):
    return TrackFix(time_s, *get_point_north(north_m), speed_kmh, accuracy_m)


def create_leg(*, start_s=0, start_m=0, duration_s, speed_kmh, interval_s=10, reported_speed_kmh=None):
    """Return the TrackFixes of a movement at a constant speed, with both of its ends."""
    reported = speed_kmh if reported_speed_kmh is None else reported_speed_kmh
    return [
        create_track_fix(start_s + elapsed_s, start_m + elapsed_s * speed_kmh / 3.6, speed_kmh=reported)
        for elapsed_s in range(0, duration_s + 1, interval_s)
    ]


def create_trip_fixes(start, *, distance_km, start_km=0):
    """Return the telemetry fixes of a trip at 60 km/h, one a minute."""
    return [
        create_fix(get_point_north((start_km + minute) * 1000), ts=start + timedelta(minutes=minute), speed_kmh=60)
        for minute in range(distance_km + 1)
    ]

"""Distances on the sphere. Coordinates are in degrees."""

import math

EARTH_RADIUS_M = 6_371_008.8


def compute_distance_m(start_lat: float, start_lon: float, end_lat: float, end_lon: float) -> float:
    """Return the haversine distance."""
    haversine = (
        math.sin(math.radians(end_lat - start_lat) / 2) ** 2
        + math.cos(math.radians(start_lat))
        * math.cos(math.radians(end_lat))
        * math.sin(math.radians(end_lon - start_lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(1.0, haversine)))


def wrap_longitude(lon: float) -> float:
    """Map a longitude, or a difference of longitudes, to [-180, 180)."""
    return (lon + 180) % 360 - 180

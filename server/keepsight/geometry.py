"""Distances and regions on the sphere. Coordinates are in degrees."""

import math
from collections.abc import Sequence
from itertools import combinations, pairwise

EARTH_RADIUS_M = 6_371_008.8
RADIANS_PER_DEGREE = math.pi / 180
METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

Point = tuple[float, float]
"""Latitude, then longitude."""
Segment = tuple[Point, Point]


def compute_distance_m(start_lat: float, start_lon: float, end_lat: float, end_lon: float) -> float:
    """Return the haversine distance. A day's track calls this 26,000 times, so it makes as few calls as it can."""
    lat_sine = math.sin((end_lat - start_lat) * RADIANS_PER_DEGREE / 2)
    lon_sine = math.sin((end_lon - start_lon) * RADIANS_PER_DEGREE / 2)
    cosine_product = math.cos(start_lat * RADIANS_PER_DEGREE) * math.cos(end_lat * RADIANS_PER_DEGREE)
    haversine = lat_sine * lat_sine + cosine_product * lon_sine * lon_sine
    return 2 * EARTH_RADIUS_M * (math.asin(math.sqrt(haversine)) if haversine < 1 else math.pi / 2)


def wrap_longitude(lon: float) -> float:
    """Map a longitude, or a difference of longitudes, to [-180, 180)."""
    return (lon + 180) % 360 - 180


class Circle:
    __slots__ = ("lat", "lon", "radius_m")

    def __init__(self, center: Point, radius_m: float) -> None:
        self.lat, self.lon = center
        self.radius_m = radius_m

    def contains(self, lat: float, lon: float) -> bool:
        # The difference in latitude is a lower bound of the distance, and it is much cheaper.
        if abs(lat - self.lat) * METERS_PER_DEGREE > self.radius_m:
            return False
        return compute_distance_m(self.lat, self.lon, lat, lon) <= self.radius_m

    def compute_boundary_distance_m(self, lat: float, lon: float) -> float:
        return abs(compute_distance_m(self.lat, self.lon, lat, lon) - self.radius_m)

    def compute_area_m2(self) -> float:
        return math.pi * self.radius_m**2


class Polygon:
    """Edges are straight in latitude and longitude. Longitudes are stored as offsets from the first vertex's,
    so a polygon may cross the antimeridian."""

    __slots__ = ("edges", "origin_lon")

    def __init__(self, points: Sequence[Point]) -> None:
        self.origin_lon = points[0][1]
        vertices = [(lat, wrap_longitude(lon - self.origin_lon)) for lat, lon in points]
        self.edges: list[Segment] = list(pairwise([*vertices, vertices[0]]))

    def contains(self, lat: float, lon: float) -> bool:
        """Cast a ray to the east, and count the edges that it crosses."""
        offset = wrap_longitude(lon - self.origin_lon)
        is_inside = False
        for (start_lat, start_offset), (end_lat, end_offset) in self.edges:
            if (start_lat > lat) != (end_lat > lat):
                fraction = (lat - start_lat) / (end_lat - start_lat)
                is_inside ^= offset < start_offset + fraction * (end_offset - start_offset)
        return is_inside

    def compute_boundary_distance_m(self, lat: float, lon: float) -> float:
        """Measure in the plane that is tangent at the given point."""
        offset, lon_scale = wrap_longitude(lon - self.origin_lon), math.cos(math.radians(lat))
        return METERS_PER_DEGREE * min(
            _compute_origin_distance(
                (start[0] - lat, (start[1] - offset) * lon_scale), (end[0] - lat, (end[1] - offset) * lon_scale)
            )
            for start, end in self.edges
        )

    def compute_area_m2(self) -> float:
        origin = self.edges[0][0]
        square_degrees = abs(sum(_compute_cross_product(origin, start, end) for start, end in self.edges)) / 2
        return square_degrees * METERS_PER_DEGREE**2 * math.cos(math.radians(origin[0]))

    def compute_longitude_span(self) -> float:
        offsets = [start[1] for start, _ in self.edges]
        return max(offsets) - min(offsets)

    def is_self_intersecting(self) -> bool:
        """Return whether two edges that are not neighbors cross or touch."""
        return any(
            _do_segments_intersect(self.edges[first], self.edges[second])
            for first, second in combinations(range(len(self.edges)), 2)
            if 1 < second - first < len(self.edges) - 1
        )


Region = Circle | Polygon


def create_rectangle(corner: Point, opposite_corner: Point) -> Polygon:
    return Polygon([corner, (corner[0], opposite_corner[1]), opposite_corner, (opposite_corner[0], corner[1])])


def _compute_cross_product(origin: Point, first: Point, second: Point) -> float:
    return (first[0] - origin[0]) * (second[1] - origin[1]) - (first[1] - origin[1]) * (second[0] - origin[0])


def _compute_origin_distance(start: Point, end: Point) -> float:
    """Return the planar distance from (0, 0) to the segment from `start` to `end`."""
    delta_y, delta_x = end[0] - start[0], end[1] - start[1]
    squared_length = delta_y**2 + delta_x**2
    fraction = -(start[0] * delta_y + start[1] * delta_x) / squared_length if squared_length else 0
    fraction = min(1, max(0, fraction))
    return math.hypot(start[0] + fraction * delta_y, start[1] + fraction * delta_x)


def _do_segments_intersect(first: Segment, second: Segment) -> bool:
    """Each segment must reach the other's line. The bounding boxes decide for collinear segments."""
    return all(
        _compute_cross_product(*segment, other[0]) * _compute_cross_product(*segment, other[1]) <= 0
        and all(min(point[axis] for point in segment) <= max(point[axis] for point in other) for axis in (0, 1))
        for segment, other in ((first, second), (second, first))
    )

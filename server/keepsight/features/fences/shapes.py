"""Turns a fence's shape fields into a region, and validates them."""

from collections.abc import Sequence
from enum import StrEnum

from keepsight.errors import InvalidInputError
from keepsight.geometry import Circle, Polygon, Region, create_rectangle

MIN_RADIUS_M = 100
MAX_RADIUS_M = 5000
MAX_POINT_COUNT = 20
MIN_AREA_M2 = 25
MAX_LONGITUDE_SPAN = 180


class FenceShape(StrEnum):
    CIRCLE = "circle"
    POLYGON = "polygon"
    RECT = "rect"


POINT_COUNT_RANGES = {FenceShape.CIRCLE: (1, 1), FenceShape.RECT: (2, 2), FenceShape.POLYGON: (3, MAX_POINT_COUNT)}


class SelfIntersectingFenceError(InvalidInputError):
    code = "fence_self_intersecting"


class FenceTooSmallError(InvalidInputError):
    code = "fence_too_small"


def build_region(shape: FenceShape, points: Sequence[Sequence[float]], radius_m: int | None) -> Region:
    vertices = [(lat, lon) for lat, lon in points]
    if radius_m is not None:
        return Circle(vertices[0], radius_m)
    return create_rectangle(*vertices) if shape == FenceShape.RECT else Polygon(vertices)


def validate_shape(shape: FenceShape, points: Sequence[Sequence[float]], radius_m: int | None) -> None:
    min_count, max_count = POINT_COUNT_RANGES[shape]
    if not min_count <= len(points) <= max_count:
        message = f"shape={shape} takes {min_count} to {max_count} points, got {len(points)}"
        raise InvalidInputError(message, field="points")
    if (shape == FenceShape.CIRCLE) != (radius_m is not None):
        raise InvalidInputError("radiusM is required for shape=circle, and must be null otherwise", field="radiusM")

    region = build_region(shape, points, radius_m)
    if isinstance(region, Circle):
        return
    if region.compute_longitude_span() >= MAX_LONGITUDE_SPAN:
        raise InvalidInputError(f"points must span less than {MAX_LONGITUDE_SPAN} degrees of longitude", field="points")
    if shape == FenceShape.POLYGON and region.is_self_intersecting():
        raise SelfIntersectingFenceError("two edges of the polygon cross or touch", field="points")
    if region.compute_area_m2() < MIN_AREA_M2:
        raise FenceTooSmallError(f"points enclose less than MIN_AREA_M2={MIN_AREA_M2}", field="points")

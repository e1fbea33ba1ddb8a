"""The street grid that the app's stand-in map draws. Grid points are in blocks from the center."""

import json
import math
import random
from pathlib import Path
from typing import NamedTuple

from keepsight.geometry import EARTH_RADIUS_M, wrap_longitude


class Coordinate(NamedTuple):
    lat: float
    lon: float


GridPoint = tuple[float, float]

_layout = json.loads((Path(__file__).parents[2] / "dev" / "town.json").read_text())

CENTER = Coordinate(**_layout["center"])
BLOCK_SIZE_M: float = _layout["blockSizeM"]
ROTATION_RAD = math.radians(_layout["counterclockwiseRotationDeg"])
METERS_PER_LAT_DEG = math.radians(EARTH_RADIUS_M)
METERS_PER_LON_DEG = METERS_PER_LAT_DEG * math.cos(math.radians(CENTER.lat))
TIME_ZONE = "Europe/Berlin"


def convert_to_coordinate(x: float, y: float) -> Coordinate:
    east_m = (x * math.cos(ROTATION_RAD) - y * math.sin(ROTATION_RAD)) * BLOCK_SIZE_M
    north_m = (x * math.sin(ROTATION_RAD) + y * math.cos(ROTATION_RAD)) * BLOCK_SIZE_M
    return Coordinate(
        CENTER.lat + north_m / METERS_PER_LAT_DEG, wrap_longitude(CENTER.lon + east_m / METERS_PER_LON_DEG)
    )


def convert_to_grid_point(coordinate: Coordinate) -> GridPoint:
    east = wrap_longitude(coordinate.lon - CENTER.lon) * METERS_PER_LON_DEG / BLOCK_SIZE_M
    north = (coordinate.lat - CENTER.lat) * METERS_PER_LAT_DEG / BLOCK_SIZE_M
    return (
        round(east * math.cos(ROTATION_RAD) + north * math.sin(ROTATION_RAD), 6),
        round(north * math.cos(ROTATION_RAD) - east * math.sin(ROTATION_RAD), 6),
    )


HOME = CENTER
SCHOOL = convert_to_coordinate(4, 3)
OFFICE = convert_to_coordinate(-10, 9)
MARKET = convert_to_coordinate(7, -6)
SPORTS_HALL = convert_to_coordinate(11, 8)
LAKE = convert_to_coordinate(-12, -12)
PARK = convert_to_coordinate(-3, -2)


def plan_route(start: Coordinate, end: Coordinate, generator: random.Random) -> list[Coordinate]:
    """Return the waypoints after `start` of a route along the streets. The last one is `end`."""
    start_point, end_point = convert_to_grid_point(start), convert_to_grid_point(end)
    start_street_point, (start_x, start_y) = _find_street_access(start_point, toward=end_point)
    end_street_point, (end_x, end_y) = _find_street_access(end_point, toward=(start_x, start_y))
    turn_x = round(generator.uniform(start_x, end_x))
    points = [
        start_street_point,
        (start_x, start_y),
        (turn_x, start_y),
        (turn_x, end_y),
        (end_x, end_y),
        end_street_point,
    ]
    waypoints = [point for point in dict.fromkeys(points) if point not in (start_point, end_point)]
    return [*(convert_to_coordinate(*point) for point in waypoints), end]


def choose_crossing(center: Coordinate, *, radius_blocks: int, generator: random.Random) -> Coordinate:
    x, y = (round(value) + generator.randint(-radius_blocks, radius_blocks) for value in convert_to_grid_point(center))
    return convert_to_coordinate(x, y)


def _find_street_access(point: GridPoint, *, toward: GridPoint) -> tuple[GridPoint, GridPoint]:
    """Return the street point nearest to `point`, and the next crossing on that street in the direction `toward`."""
    x, y = point
    if abs(x - round(x)) <= abs(y - round(y)):
        return (round(x), y), (round(x), math.ceil(y) if toward[1] > y else math.floor(y))
    return (x, round(y)), (math.ceil(x) if toward[0] > x else math.floor(x), round(y))

"""A fixed worldwide grid of cells of about 500 m by 500 m. Pet discovery sees a position only as its cell."""

import math
from typing import NamedTuple

from keepsight.geometry import METERS_PER_DEGREE, Point, compute_distance_m

CELL_SIZE_M = 500
ROW_COUNT = round(180 * METERS_PER_DEGREE / CELL_SIZE_M)
ROW_HEIGHT_DEG = 180 / ROW_COUNT
MAX_COLUMN_COUNT = 2 * ROW_COUNT


class Cell(NamedTuple):
    """Rows count from the south pole, and columns from the antimeridian."""

    row: int
    column: int

    @property
    def id(self) -> int:
        return self.row * MAX_COLUMN_COUNT + self.column

    @property
    def center(self) -> Point:
        return _get_row_latitude(self.row), (self.column + 0.5) * 360 / _count_columns(self.row) - 180

    @property
    def bounds(self) -> dict[str, float]:
        lat, lon = self.center
        half_height, half_width = ROW_HEIGHT_DEG / 2, 180 / _count_columns(self.row)
        return {
            "south": lat - half_height,
            "north": lat + half_height,
            "west": lon - half_width,
            "east": lon + half_width,
        }


def snap_to_cell(lat: float, lon: float) -> Cell:
    row = min(int((lat + 90) / ROW_HEIGHT_DEG), ROW_COUNT - 1)
    return Cell(row, _get_column(row, lon))


def compute_cell_distances_m(origin: Cell, *, radius_m: float) -> dict[Cell, float]:
    """Return each cell whose center is within `radius_m` of the center of `origin`, with that distance."""
    lat, lon = origin.center
    row_span = math.ceil(radius_m / CELL_SIZE_M)
    # Near a pole the rows are tight circles, so `radius_m` spans more columns than rows.
    column_span = 2 * row_span
    candidates = {
        Cell(row, (_get_column(row, lon) + offset) % _count_columns(row))
        for row in range(max(0, origin.row - row_span), min(ROW_COUNT, origin.row + row_span + 1))
        for offset in range(-column_span, column_span + 1)
    }
    distances_m = {cell: compute_distance_m(lat, lon, *cell.center) for cell in candidates}
    return {cell: distance_m for cell, distance_m in distances_m.items() if distance_m <= radius_m}


def _get_row_latitude(row: int) -> float:
    return (row + 0.5) * ROW_HEIGHT_DEG - 90


def _count_columns(row: int) -> int:
    return int(MAX_COLUMN_COUNT * math.cos(math.radians(_get_row_latitude(row))))


def _get_column(row: int, lon: float) -> int:
    column_count = _count_columns(row)
    return min(int((lon + 180) / 360 * column_count), column_count - 1)

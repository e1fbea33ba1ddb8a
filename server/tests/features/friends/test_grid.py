import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from keepsight.features.friends.grid import compute_cell_distances_m, snap_to_cell
from keepsight.geometry import compute_distance_m, wrap_longitude

latitudes = st.floats(-90, 90)
longitudes = st.floats(-180, 180)
offsets = st.floats(-1, 1)


@given(latitudes, longitudes)
def test_point_is_within_the_bounds_of_its_cell(lat, lon):
    bounds = snap_to_cell(lat, lon).bounds

    assert bounds["south"] - 1e-9 <= lat <= bounds["north"] + 1e-9
    assert bounds["west"] - 1e-9 <= lon <= bounds["east"] + 1e-9


@given(st.floats(-89, 89), longitudes)
def test_cell_is_500_m_on_each_side(lat, lon):
    cell = snap_to_cell(lat, lon)
    (center_lat, center_lon), bounds = cell.center, cell.bounds

    assert compute_distance_m(bounds["south"], center_lon, bounds["north"], center_lon) == pytest.approx(500, abs=1)
    assert compute_distance_m(center_lat, bounds["west"], center_lat, bounds["east"]) == pytest.approx(500, abs=1)


@given(latitudes, longitudes)
def test_center_snaps_to_its_own_cell(lat, lon):
    cell = snap_to_cell(lat, lon)

    assert snap_to_cell(*cell.center) == cell


@given(latitudes, longitudes, offsets, offsets)
@example(-16.8, 179.999, 0, 0.5)
def test_search_includes_exactly_the_cells_within_the_radius(lat, lon, lat_offset, lon_offset):
    origin = snap_to_cell(lat, lon)
    cell_width_deg = origin.bounds["east"] - origin.bounds["west"]
    other_lat = max(-90, min(90, lat + lat_offset * 0.035))
    other = snap_to_cell(other_lat, wrap_longitude(lon + lon_offset * 8 * cell_width_deg))

    is_included = other in compute_cell_distances_m(origin, radius_m=3000)

    assert is_included == (compute_distance_m(*origin.center, *other.center) <= 3000)

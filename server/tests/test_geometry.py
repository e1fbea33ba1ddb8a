import math

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from keepsight.geometry import METERS_PER_DEGREE, Circle, Polygon, compute_distance_m, create_rectangle, wrap_longitude

latitudes = st.floats(-70, 70)
longitudes = st.floats(-180, 180) | st.floats(179.99, 180)
centers = st.tuples(latitudes, longitudes)
bearings = st.floats(0, 2 * math.pi)
radii = st.integers(100, 5000)


def move_point(point, distance_m, bearing):
    lat, lon = point
    degrees = distance_m / METERS_PER_DEGREE
    lon_delta = degrees * math.sin(bearing) / math.cos(math.radians(lat))
    return lat + degrees * math.cos(bearing), wrap_longitude(lon + lon_delta)


def list_regular_vertices(center, radius_m, vertex_count):
    return [move_point(center, radius_m, 2 * math.pi * index / vertex_count) for index in range(vertex_count)]


def test_distance_across_the_antimeridian_is_the_short_one():
    assert compute_distance_m(-16.8, 179.99, -16.8, -179.99) == pytest.approx(2129, abs=1)


@given(centers, radii, st.floats(0, 10_000), bearings)
def test_circle_contains_exactly_the_points_within_its_radius(center, radius_m, distance_m, bearing):
    point = move_point(center, distance_m, bearing)

    assert Circle(center, radius_m).contains(*point) == (compute_distance_m(*center, *point) <= radius_m)


@given(centers, radii, st.integers(3, 20), st.floats(0, 0.49), bearings)
def test_regular_polygon_contains_its_inscribed_circle(center, radius_m, vertex_count, fraction, bearing):
    polygon = Polygon(list_regular_vertices(center, radius_m, vertex_count))

    assert polygon.contains(*move_point(center, radius_m * fraction, bearing))


@given(centers, radii, st.integers(3, 20), st.floats(1.01, 100), bearings)
def test_regular_polygon_excludes_points_beyond_its_vertices(center, radius_m, vertex_count, factor, bearing):
    polygon = Polygon(list_regular_vertices(center, radius_m, vertex_count))

    assert not polygon.contains(*move_point(center, radius_m * factor, bearing))


@given(centers, radii, st.integers(3, 20))
def test_boundary_distance_of_the_center_is_the_apothem(center, radius_m, vertex_count):
    polygon = Polygon(list_regular_vertices(center, radius_m, vertex_count))

    expected_m = radius_m * math.cos(math.pi / vertex_count)
    assert polygon.compute_boundary_distance_m(*center) == pytest.approx(expected_m, rel=0.001)


@given(centers, radii, st.integers(3, 20))
def test_regular_polygon_is_not_self_intersecting(center, radius_m, vertex_count):
    assert not Polygon(list_regular_vertices(center, radius_m, vertex_count)).is_self_intersecting()


@given(centers, radii, st.integers(4, 20), st.integers(0, 18))
def test_swapping_two_neighbors_makes_a_convex_polygon_self_intersecting(center, radius_m, vertex_count, index):
    assume(index + 1 < vertex_count)
    vertices = list_regular_vertices(center, radius_m, vertex_count)
    vertices[index], vertices[index + 1] = vertices[index + 1], vertices[index]

    assert Polygon(vertices).is_self_intersecting()


def test_separate_collinear_edges_do_not_intersect():
    u_shape = [(0, 0), (0, 3), (2, 3), (2, 2), (1, 2), (1, 1), (2, 1), (2, 0)]

    assert not Polygon(u_shape).is_self_intersecting()


def test_concave_polygon_excludes_its_notch():
    u_shape = [(0, 0), (0, 3), (2, 3), (2, 2), (1, 2), (1, 1), (2, 1), (2, 0)]

    assert not Polygon(u_shape).contains(1.5, 1.5)


@given(centers, radii, st.sampled_from([1, 3, 5, 7]))
def test_rectangle_area_is_the_same_for_any_pair_of_opposite_corners(center, radius_m, octant):
    bearing = octant * math.pi / 4
    rectangle = create_rectangle(move_point(center, radius_m, bearing), move_point(center, -radius_m, bearing))

    assert rectangle.compute_area_m2() == pytest.approx(2 * radius_m**2, rel=0.01)

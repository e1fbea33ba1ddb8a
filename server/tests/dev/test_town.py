import itertools
import random

from hypothesis import given
from hypothesis import strategies as st

from dev.town import convert_to_coordinate, convert_to_grid_point, plan_route

street_points = st.builds(
    lambda street, offset, is_swapped: (offset / 10, street) if is_swapped else (street, offset / 10),
    st.integers(-14, 14),
    st.integers(-140, 140),
    st.booleans(),
)


@given(street_points, street_points)
def test_every_segment_of_a_route_lies_on_one_street(start_point, end_point):
    start, end = convert_to_coordinate(*start_point), convert_to_coordinate(*end_point)

    points = [convert_to_grid_point(waypoint) for waypoint in [start, *plan_route(start, end, random.Random(1))]]

    for (start_x, start_y), (end_x, end_y) in itertools.pairwise(points):
        assert (start_x == end_x and start_x.is_integer()) or (start_y == end_y and start_y.is_integer())

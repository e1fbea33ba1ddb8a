from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.playback.track import SegmentKind, build_track, clip_track, list_segments, summarize_track
from keepsight.geometry import wrap_longitude
from tests.support.routes import create_leg, create_track_fix

STEPS = st.tuples(
    st.sampled_from([1, 10, 60, 200, 600, 30_000]),
    st.one_of(st.integers(-60, 60), st.integers(-3000, 3000), st.sampled_from([-50_000, 50_000])),
    st.sampled_from([0, 0, 4, 60]),
    st.sampled_from([0, 10, 10, 60, 1500]),
)


@st.composite
def generate_fixes(draw):
    time_s = north_m = 0
    fixes = []
    for duration_s, step_m, speed_kmh, accuracy_m in draw(st.lists(STEPS, max_size=40)):
        time_s, north_m = time_s + duration_s, north_m + step_m
        fixes.append(create_track_fix(time_s, north_m, speed_kmh=speed_kmh, accuracy_m=accuracy_m))
    return fixes


@given(generate_fixes(), st.randoms())
def test_track_is_independent_of_arrival_order(fixes, random):
    assert build_track(random.sample(fixes, len(fixes))) == build_track(fixes)


@given(generate_fixes())
def test_time_and_distance_never_decrease(fixes):
    assert all(a.time_s <= b.time_s and a.distance_m <= b.distance_m for a, b in pairwise(build_track(fixes)))


@given(generate_fixes())
def test_trips_and_stops_alternate_without_a_gap(fixes):
    segments = list_segments(build_track(fixes))

    assert all(a.kind != b.kind and a.end_index == b.start_index for a, b in pairwise(segments))


@given(generate_fixes())
def test_stop_lasts_over_3_min_and_has_no_distance(fixes):
    track = build_track(fixes)
    stops = [(track[start], track[end]) for kind, start, end in list_segments(track) if kind is SegmentKind.STOP]

    assert all(end.time_s - start.time_s > 180 and end.distance_m == start.distance_m for start, end in stops)


@given(generate_fixes(), st.integers(0, 100_000))
def test_parts_of_a_split_period_add_up(fixes, split_s):
    track = build_track(fixes)

    before, after = summarize_track(clip_track(track, 0, split_s)), summarize_track(clip_track(track, split_s, 1e9))

    total = (before.distance_m + after.distance_m, before.moving_s + after.moving_s)
    assert total == pytest.approx(summarize_track(track)[:2])


@given(st.lists(st.tuples(st.integers(1, 3600), st.floats(-24, 24)), max_size=60))
def test_drift_adds_no_distance(steps):
    fixes = [create_track_fix(index * 3600 + time_s, north_m) for index, (time_s, north_m) in enumerate(steps)]

    assert summarize_track(build_track(fixes)).distance_m == 0


@given(st.integers(4, 200), st.integers(-1, 30), st.integers(20_000, 3_000_000))
def test_one_jump_leaves_the_track_unchanged(speed_kmh, index, jump_m):
    drive = create_leg(duration_s=300, speed_kmh=speed_kmh)

    assert build_track([*drive, create_track_fix(index * 10 + 5, -jump_m)]) == build_track(drive)


@given(st.floats(179.9, 180), st.integers(4, 200))
def test_distance_is_the_same_across_the_antimeridian(start_lon, speed_kmh):
    leg = create_leg(duration_s=600, speed_kmh=speed_kmh)
    fixes = [fix._replace(lat=0.0, lon=wrap_longitude(start_lon + fix.lat - leg[0].lat)) for fix in leg]

    assert summarize_track(build_track(fixes)).distance_m == pytest.approx(speed_kmh * 1000 / 6)

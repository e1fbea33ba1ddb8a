import random

import pytest

from keepsight.features.playback.fixes import TrackFix
from keepsight.features.playback.track import build_track, clip_track, list_segments, summarize_track
from tests.support.routes import create_leg, create_track_fix


def summarize_fixes(fixes):
    return summarize_track(build_track(fixes))


def list_spans(fixes):
    track = build_track(fixes)
    return [(kind, round(track[start].time_s), round(track[end].time_s)) for kind, start, end in list_segments(track)]


def create_drive_with_pause(pause_s):
    return [
        *create_leg(duration_s=90, speed_kmh=36),
        *create_leg(start_s=100, start_m=1000, duration_s=pause_s, speed_kmh=0),
        *create_leg(start_s=110 + pause_s, start_m=1100, duration_s=90, speed_kmh=36),
    ]


def test_no_fixes_give_an_empty_track():
    assert build_track([]) == []


def test_drive_has_its_distance_time_and_top_speed():
    assert summarize_fixes(create_leg(duration_s=600, speed_kmh=60)) == pytest.approx((10_000, 600, 60))


def test_pause_over_3_min_is_a_stop():
    assert list_spans(create_drive_with_pause(190)) == [("trip", 0, 100), ("stop", 100, 290), ("trip", 290, 390)]


def test_pause_of_3_min_is_part_of_the_trip():
    assert list_spans(create_drive_with_pause(180)) == [("trip", 0, 380)]


def test_drift_is_one_stop_with_no_distance():
    fixes = [TrackFix(minute * 60, 50.0003 if minute % 2 else 50.0, 10.0, 0, 10) for minute in range(61)]

    assert (summarize_fixes(fixes).distance_m, list_spans(fixes)) == (0, [("stop", 0, 3600)])


def test_drift_shorter_than_a_stop_adds_no_distance():
    fixes = [create_track_fix(index * 10, 30 * (index % 2)) for index in range(10)]

    assert summarize_fixes(fixes).distance_m == 0


@pytest.mark.parametrize(("outlier_m", "speed_kmh"), [(80, 0), (200, 0), (80, 5)])
def test_outlier_does_not_split_a_stop(outlier_m, speed_kmh):
    fixes = [create_track_fix(minute * 60, 0) for minute in range(21)]
    fixes[10] = create_track_fix(600, outlier_m, speed_kmh=speed_kmh)

    assert list_spans(fixes) == [("stop", 0, 1200)]


def test_day_of_indoor_drift_adds_under_200_m():
    generator = random.Random(1)
    fixes = [create_track_fix(minute * 60, generator.gauss(0, 40)) for minute in range(1440)]

    assert summarize_fixes(fixes).distance_m < 200


def test_visit_200_m_away_is_not_drift():
    fixes = [create_track_fix(index * 600, north_m) for index, north_m in enumerate([0, 0, 200, 200, 0, 0])]

    assert summarize_fixes(fixes).distance_m == pytest.approx(400)


def test_speed_reported_during_a_stop_is_not_the_top_speed():
    fixes = [create_track_fix(minute * 60, 0, speed_kmh=14 if minute == 5 else 0) for minute in range(11)]

    assert summarize_fixes(fixes).max_speed_kmh == 0


def test_coarse_fixes_around_a_stop_add_no_distance():
    coarse_fixes = [create_track_fix(600, 1400, accuracy_m=1500), create_track_fix(1200, -900, accuracy_m=1500)]

    assert summarize_fixes([create_track_fix(0, 0), *coarse_fixes, create_track_fix(1800, 0)]).distance_m == 0


def test_coarse_fix_on_a_trip_adds_no_detour():
    fixes = [*create_leg(duration_s=600, speed_kmh=60), create_track_fix(305, 3000, accuracy_m=3500)]

    assert summarize_fixes(fixes).distance_m == pytest.approx(10_000, abs=1)


@pytest.mark.parametrize("jump_times_s", [[-10], [5], [305], [595], [610], [303, 306], [-30, -20, -10], [105, 305]])
def test_jump_is_excluded(jump_times_s):
    drive = create_leg(duration_s=600, speed_kmh=60)
    jumps = [create_track_fix(time_s, 500_000, speed_kmh=250) for time_s in jump_times_s]

    assert build_track([*drive, *jumps]) == build_track(drive)


def test_bad_first_fix_after_a_silence_is_excluded():
    times_s = [0, 28_810, 28_820, 28_830]
    fixes = [*(create_track_fix(time_s, 0) for time_s in times_s), create_track_fix(28_800, 40_000)]

    assert list_spans(fixes) == [("stop", 0, 28_830)]


def test_permanent_change_at_an_impossible_speed_adds_no_distance():
    second_leg = create_leg(start_s=70, start_m=900_000, duration_s=60, speed_kmh=60)

    assert summarize_fixes([*create_leg(duration_s=60, speed_kmh=60), *second_leg]).distance_m == pytest.approx(2000)


def test_high_speed_train_is_not_a_jump():
    assert summarize_fixes(create_leg(duration_s=360, speed_kmh=340)).distance_m == pytest.approx(34_000)


def test_walk_is_one_trip():
    fixes = create_leg(duration_s=900, speed_kmh=4)

    assert (round(summarize_fixes(fixes).distance_m), list_spans(fixes)) == (1000, [("trip", 0, 900)])


@pytest.mark.parametrize("interval_s", [10, 60, 300])
def test_walk_without_a_reported_speed_has_its_distance(interval_s):
    fixes = create_leg(duration_s=1800, speed_kmh=4, reported_speed_kmh=0, interval_s=interval_s)

    assert summarize_fixes(fixes).distance_m == pytest.approx(2000, abs=100)


def test_drive_reported_every_10_min_has_no_stop():
    assert list_spans(create_leg(duration_s=3600, speed_kmh=50, interval_s=600)) == [("trip", 0, 3600)]


def test_silence_is_a_stop_until_the_estimated_departure():
    fixes = [create_track_fix(0, 0), *create_leg(start_s=28_800, start_m=200, duration_s=100, speed_kmh=36)]

    assert list_spans(fixes) == [("stop", 0, 28_780), ("trip", 28_780, 28_900)]


def test_route_across_the_antimeridian_takes_the_short_way():
    fixes = [TrackFix(0, -16.8, 179.99, 60, 10), TrackFix(120, -16.8, -179.99, 60, 10)]

    assert round(summarize_fixes(fixes).distance_km, 1) == 2.1


def test_stop_on_the_antimeridian_stays_there():
    fixes = [TrackFix(minute * 60, -16.8, 179.9999 * (-1) ** minute, 0, 10) for minute in range(10)]

    assert abs(build_track(fixes)[0].lon) == pytest.approx(180)


def test_clip_cuts_a_step_in_proportion():
    track = build_track(create_leg(duration_s=600, speed_kmh=60, interval_s=600))

    assert summarize_track(clip_track(track, 60, 240)) == pytest.approx((3000, 180, 60))


def test_clip_outside_the_track_is_empty():
    assert clip_track(build_track(create_leg(duration_s=600, speed_kmh=60)), 700, 800) == []

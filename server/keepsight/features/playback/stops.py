"""Replaces the drift of a stationary device with one position, and finds the stops."""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple

from keepsight.features.ingest.fix_quality import MIN_MOVING_SPEED_KMH
from keepsight.features.playback.fixes import KMH_PER_MPS, TrackFix, compute_step_distance_m
from keepsight.geometry import compute_distance_m, wrap_longitude

MIN_STOP_DURATION_S = 180
CLUSTER_RADIUS_M = 50
STOP_DRIFT_RADIUS_M = 100
"""Replaces CLUSTER_RADIUS_M for a fix that reports no movement, once its cluster has lasted long enough for a stop."""

MAX_OUTLIER_DISTANCE_M = 250
"""Indoors, reflected signals move a few fixes this far, sometimes with a low speed."""
MAX_OUTLIER_SPEED_KMH = 10
MAX_OUTLIER_COUNT = 4

MAX_REPORT_GAP_S = 900
"""Longer than the longest report interval, so a longer gap means that the device was asleep or had no signal."""
MAX_WAKE_UP_DISTANCE_M = 300
MAX_WALKING_DISTANCE_M = 1000
WALKING_SPEED_KMH = 4
DRIVING_SPEED_KMH = 40


class Visit(NamedTuple):
    """A position on the route. It is a stop if `departure_s` is later than `fix.time_s`."""

    fix: TrackFix
    departure_s: float


def iterate_visits(fixes: Sequence[TrackFix]) -> Iterator[Visit]:
    """Yield each moving fix of the time-ordered `fixes`, and one visit for each cluster of stationary ones."""
    start = 0
    while start < len(fixes):
        end = _find_cluster_end(fixes, start)
        if end == start + 1:
            yield Visit(fixes[start], fixes[start].time_s)
        else:
            yield from _split_cluster(fixes[start:end])
        start = end


def estimate_departure_s(visit: Visit, next_fix: TrackFix, distance_m: float) -> float:
    """Return when the device left `visit`. The part of a gap that covering `distance_m` does not need is a stop."""
    gap_s = next_fix.time_s - visit.departure_s
    if gap_s <= MIN_STOP_DURATION_S or (gap_s <= MAX_REPORT_GAP_S and distance_m > MAX_WAKE_UP_DISTANCE_M):
        return visit.departure_s
    default_speed_kmh = WALKING_SPEED_KMH if distance_m <= MAX_WALKING_DISTANCE_M else DRIVING_SPEED_KMH
    travel_s = distance_m * KMH_PER_MPS / max(default_speed_kmh, visit.fix.speed_kmh, next_fix.speed_kmh)
    return next_fix.time_s - travel_s if gap_s - travel_s > MIN_STOP_DURATION_S else visit.departure_s


class _Centroid:
    """The mean position of fixes, weighted by their accuracy."""

    __slots__ = ("accuracy_m", "lat", "lon", "weight")

    def __init__(self, fix: TrackFix) -> None:
        self.lat, self.lon, self.accuracy_m = fix.lat, fix.lon, fix.accuracy_m
        self.weight = _get_weight(fix)

    def add_fix(self, fix: TrackFix) -> None:
        weight = _get_weight(fix)
        self.weight += weight
        self.lat += (fix.lat - self.lat) * weight / self.weight
        self.lon += wrap_longitude(fix.lon - self.lon) * weight / self.weight
        self.accuracy_m = min(self.accuracy_m, fix.accuracy_m)

    def is_near(self, fix: TrackFix, radius_m: float) -> bool:
        """Return whether `fix` is within `radius_m`, or the two accuracy circles overlap."""
        distance_m = compute_distance_m(self.lat, self.lon, fix.lat, fix.lon)
        return distance_m <= radius_m or distance_m <= self.accuracy_m + fix.accuracy_m


def _get_weight(fix: TrackFix) -> float:
    return 1 / (1 + fix.accuracy_m * fix.accuracy_m)


def _find_cluster_end(fixes: Sequence[TrackFix], start: int) -> int:
    """Return the index of the first fix that is clear of the fixes from `start` up to it."""
    centroid = _Centroid(fixes[start])
    stop_time_s = fixes[start].time_s + MIN_STOP_DURATION_S
    for index in range(start + 1, len(fixes)):
        fix = fixes[index]
        drift_radius_m = STOP_DRIFT_RADIUS_M if fixes[index - 1].time_s > stop_time_s else CLUSTER_RADIUS_M
        radius_m = drift_radius_m if fix.speed_kmh < MIN_MOVING_SPEED_KMH else CLUSTER_RADIUS_M
        if not centroid.is_near(fix, radius_m) and not _has_outlier_run(fixes, index, centroid, drift_radius_m):
            return index
        centroid.add_fix(fix)
    return len(fixes)


def _has_outlier_run(fixes: Sequence[TrackFix], start: int, centroid: _Centroid, radius_m: float) -> bool:
    """Return whether the fixes from `start` stray briefly and then come to rest within `radius_m` again."""
    if fixes[start].speed_kmh > MAX_OUTLIER_SPEED_KMH:
        return False
    for outlier, following in pairwise(fixes[start : start + MAX_OUTLIER_COUNT + 1]):
        if outlier.time_s - fixes[start].time_s > MIN_STOP_DURATION_S:
            return False
        if not centroid.is_near(outlier, MAX_OUTLIER_DISTANCE_M):
            return False
        if following.speed_kmh < MIN_MOVING_SPEED_KMH and centroid.is_near(following, radius_m):
            return True
    return False


def _split_cluster(cluster: Sequence[TrackFix]) -> Iterator[Visit]:
    """Keep the fixes of the approach and the departure, which is all of them at a walking speed, and merge the rest."""
    first, last = 0, len(cluster) - 1
    while first < last and _is_movement(cluster[first], cluster[first + 1]):
        first += 1
    while first < last and _is_movement(cluster[last - 1], cluster[last]):
        last -= 1
    yield from (Visit(fix, fix.time_s) for fix in cluster[:first])
    yield _merge_fixes(cluster[first : last + 1])
    yield from (Visit(fix, fix.time_s) for fix in cluster[last + 1 :])


def _is_movement(start: TrackFix, end: TrackFix) -> bool:
    """Return whether the reported speed and the displacement both show movement."""
    if max(start.speed_kmh, end.speed_kmh) < MIN_MOVING_SPEED_KMH:
        return False
    distance_m = compute_step_distance_m(start, end)
    accuracy_m = max(start.accuracy_m, end.accuracy_m)
    if accuracy_m > CLUSTER_RADIUS_M and distance_m <= accuracy_m:
        return False
    return distance_m * KMH_PER_MPS >= MIN_MOVING_SPEED_KMH * (end.time_s - start.time_s)


def _merge_fixes(fixes: Sequence[TrackFix]) -> Visit:
    centroid = _Centroid(fixes[0])
    for fix in fixes[1:]:
        centroid.add_fix(fix)
    arrival_s, departure_s = fixes[0].time_s, fixes[-1].time_s
    speed_kmh = 0.0
    if departure_s - arrival_s <= MIN_STOP_DURATION_S:
        arrival_s = departure_s = (arrival_s + departure_s) / 2
        speed_kmh = max(fix.speed_kmh for fix in fixes)
    lon = centroid.lon if -180 <= centroid.lon <= 180 else wrap_longitude(centroid.lon)
    return Visit(TrackFix(arrival_s, centroid.lat, lon, speed_kmh, centroid.accuracy_m), departure_s)

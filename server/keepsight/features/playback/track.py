"""The cleaned route that the timeline, the statistics and the GPX export share. It has no I/O."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from enum import StrEnum
from operator import attrgetter
from typing import NamedTuple

from keepsight.features.playback.fixes import TrackFix, compute_step_distance_m, exclude_jumps, is_reachable
from keepsight.features.playback.stops import estimate_departure_s, iterate_visits
from keepsight.geometry import wrap_longitude


class TrackPoint(NamedTuple):
    time_s: float
    lat: float
    lon: float
    speed_kmh: float
    distance_m: float
    """Cumulative."""
    moving_s: float
    """Cumulative time on trips."""
    is_stop_start: bool
    """Whether the device stays here until the next point."""


Track = Sequence[TrackPoint]


class SegmentKind(StrEnum):
    TRIP = "trip"
    STOP = "stop"


class Segment(NamedTuple):
    """The points from `start_index` to `end_index`, inclusive. The next segment starts at `end_index`."""

    kind: SegmentKind
    start_index: int
    end_index: int


class TrackSummary(NamedTuple):
    distance_m: float
    moving_s: float
    max_speed_kmh: float

    @property
    def distance_km(self) -> float:
        """Rounded to the meter."""
        return round(self.distance_m) / 1000


def build_track(fixes: Iterable[TrackFix]) -> Track:
    """Clean `fixes`, which can be in any order."""
    visits = iterate_visits(exclude_jumps(sorted(fixes)))
    points: list[TrackPoint] = []
    distance_m = moving_s = 0.0
    next_visit = next(visits, None)
    while visit := next_visit:
        next_visit = next(visits, None)
        fix, departure_s = visit
        step_m = step_s = 0.0
        if next_visit:
            next_fix = next_visit.fix
            step_m = compute_step_distance_m(fix, next_fix)
            departure_s = estimate_departure_s(visit, next_fix, step_m)
            step_s = next_fix.time_s - departure_s
            if not is_reachable(fix, next_fix, distance_m=step_m, duration_s=next_fix.time_s - visit.departure_s):
                step_m = 0
        is_stop = departure_s > fix.time_s
        points.append(TrackPoint(fix.time_s, fix.lat, fix.lon, fix.speed_kmh, distance_m, moving_s, is_stop))
        if is_stop:
            points.append(TrackPoint(departure_s, fix.lat, fix.lon, 0, distance_m, moving_s, False))
        distance_m += step_m
        moving_s += step_s
    return points


def clip_track(track: Track, start_s: float, end_s: float) -> Track:
    """Return the part from `start_s` to `end_s`. A step that crosses either time is cut in proportion."""
    first = bisect_left(track, start_s, key=attrgetter("time_s"))
    end = bisect_right(track, end_s, key=attrgetter("time_s"))
    points = list(track[first:end])
    if 0 < first < len(track) and track[first].time_s > start_s:
        points.insert(0, _interpolate_point(track[first - 1], track[first], start_s))
    if 0 < end < len(track) and track[end - 1].time_s < end_s:
        points.append(_interpolate_point(track[end - 1], track[end], end_s))
    return points


def list_segments(track: Track) -> list[Segment]:
    segments: list[Segment] = []
    start_index = 0
    for index in range(1, len(track)):
        is_stop = track[index - 1].is_stop_start
        if track[index].is_stop_start != is_stop or index == len(track) - 1:
            segments.append(Segment(SegmentKind.STOP if is_stop else SegmentKind.TRIP, start_index, index))
            start_index = index
    return segments


def summarize_track(track: Track) -> TrackSummary:
    if not track:
        return TrackSummary(0, 0, 0)
    return TrackSummary(
        distance_m=track[-1].distance_m - track[0].distance_m,
        moving_s=track[-1].moving_s - track[0].moving_s,
        max_speed_kmh=max(point.speed_kmh for point in track),
    )


def _interpolate_point(start: TrackPoint, end: TrackPoint, time_s: float) -> TrackPoint:
    if start.is_stop_start:
        return start._replace(time_s=time_s, speed_kmh=0)
    fraction = (time_s - start.time_s) / (end.time_s - start.time_s)
    return TrackPoint(
        time_s=time_s,
        lat=start.lat + (end.lat - start.lat) * fraction,
        lon=wrap_longitude(start.lon + wrap_longitude(end.lon - start.lon) * fraction),
        speed_kmh=min(start.speed_kmh, end.speed_kmh),
        distance_m=start.distance_m + (end.distance_m - start.distance_m) * fraction,
        moving_s=start.moving_s + (end.moving_s - start.moving_s) * fraction,
        is_stop_start=False,
    )

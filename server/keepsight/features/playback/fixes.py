"""The input of the track analysis, and the filter that excludes jumps from it."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from keepsight.geometry import compute_distance_m

KMH_PER_MPS = 3.6
MAX_PLAUSIBLE_SPEED_KMH = 300
REPORTED_SPEED_TOLERANCE = 1.5
MAX_JUMP_FIX_COUNT = 3


class TrackFix(NamedTuple):
    time_s: float
    """Unix time."""
    lat: float
    lon: float
    speed_kmh: float
    accuracy_m: int


def compute_step_distance_m(start: TrackFix, end: TrackFix) -> float:
    return compute_distance_m(start.lat, start.lon, end.lat, end.lon)


def is_reachable(start: TrackFix, end: TrackFix, *, distance_m: float, duration_s: float) -> bool:
    """Return whether `distance_m` can be covered in time. Two fixes that both report a high speed raise the limit."""
    required_kmh_s = (distance_m - start.accuracy_m - end.accuracy_m) * KMH_PER_MPS
    return (
        required_kmh_s <= MAX_PLAUSIBLE_SPEED_KMH * duration_s
        or required_kmh_s <= REPORTED_SPEED_TOLERANCE * min(start.speed_kmh, end.speed_kmh) * duration_s
    )


def _is_possible_step(start: TrackFix, end: TrackFix) -> bool:
    return is_reachable(
        start, end, distance_m=compute_step_distance_m(start, end), duration_s=end.time_s - start.time_s
    )


def exclude_jumps(fixes: Sequence[TrackFix]) -> list[TrackFix]:
    """Return the time-ordered `fixes` without runs of up to MAX_JUMP_FIX_COUNT that need an impossible speed."""
    kept: list[TrackFix] = []
    index = 0
    while index < len(fixes):
        fix = fixes[index]
        if kept and not _is_possible_step(kept[-1], fix):
            preceding = kept[-MAX_JUMP_FIX_COUNT - 1 :]
            preceding_count, following_count = _locate_jump(preceding, fixes[index : index + MAX_JUMP_FIX_COUNT + 1])
            if following_count:
                index += following_count
                continue
            del kept[len(kept) - preceding_count :]
        kept.append(fix)
        index += 1
    return kept


def _locate_jump(preceding: Sequence[TrackFix], following: Sequence[TrackFix]) -> tuple[int, int]:
    """Return how many fixes to exclude before and after the impossible step between the two sequences.

    Either end of the step can be the wrong one, so the exclusion that leaves the shorter possible path is chosen.
    (0, 0) means that the position changed permanently.
    """
    for count in range(1, MAX_JUMP_FIX_COUNT + 1):
        options: list[tuple[float, int, int]] = []
        for preceding_count, following_count in ((0, count), (count, 0)):
            before = preceding[-count - 1 : len(preceding) - preceding_count]
            after = following[following_count : count + 1]
            if not before or not after or _is_possible_step(before[-1], after[0]):
                length_m = sum(compute_step_distance_m(*step) for step in pairwise([*before, *after]))
                options.append((length_m, preceding_count, following_count))
        if options:
            _, preceding_count, following_count = min(options)
            return min(preceding_count, len(preceding)), following_count
    return 0, 0

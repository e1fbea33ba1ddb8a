"""The state machine that tracks on which side of a region's boundary a device is."""

from collections.abc import Sequence
from enum import StrEnum

from keepsight.features.monitoring.fixes import StoredFix
from keepsight.geometry import Region

MAX_TRUSTED_ACCURACY_M = 50


class Presence(StrEnum):
    INSIDE = "inside"
    LEAVING = "leaving"
    """Inside, and the last fix was outside."""
    OUTSIDE = "outside"
    ENTERING = "entering"
    """Outside, and the last fix was inside."""
    ASSUMED_INSIDE = "assumedInside"
    """The device had no fix when the region was defined. It counts as inside for alarms, but not as a place."""
    ASSUMED_LEAVING = "assumedLeaving"


KNOWN_INSIDE_STATES = frozenset({Presence.INSIDE, Presence.LEAVING})
OUTSIDE_STATES = frozenset({Presence.OUTSIDE, Presence.ENTERING})
UNCONFIRMED_STATES = frozenset({Presence.LEAVING, Presence.ENTERING, Presence.ASSUMED_LEAVING})

# The next state by the present state, after a fix inside and after a fix outside.
TRANSITIONS = {
    Presence.INSIDE: (Presence.INSIDE, Presence.LEAVING),
    Presence.LEAVING: (Presence.INSIDE, Presence.OUTSIDE),
    Presence.OUTSIDE: (Presence.ENTERING, Presence.OUTSIDE),
    Presence.ENTERING: (Presence.INSIDE, Presence.OUTSIDE),
    Presence.ASSUMED_INSIDE: (Presence.INSIDE, Presence.ASSUMED_LEAVING),
    Presence.ASSUMED_LEAVING: (Presence.INSIDE, Presence.OUTSIDE),
}


def classify_fix(region: Region, fix: StoredFix) -> bool | None:
    """Return whether `fix` is inside `region`, or None if it is inaccurate and its circle crosses the boundary."""
    if (
        fix.accuracy_m > MAX_TRUSTED_ACCURACY_M
        and region.compute_boundary_distance_m(fix.lat, fix.lon) < fix.accuracy_m
    ):
        return None
    return region.contains(fix.lat, fix.lon)


def advance_presence(presence: Presence, is_inside: bool | None) -> Presence:
    return presence if is_inside is None else TRANSITIONS[presence][0 if is_inside else 1]


def is_crossing(previous: Presence, current: Presence) -> bool:
    return (previous in OUTSIDE_STATES) != (current in OUTSIDE_STATES)


def get_initial_presence(region: Region, recent_fixes: Sequence[StoredFix]) -> Presence:
    """Use the newest conclusive fix of `recent_fixes` (newest first), or else the center of the newest fix."""
    if not recent_fixes:
        return Presence.ASSUMED_INSIDE
    fix = next((fix for fix in recent_fixes if classify_fix(region, fix) is not None), recent_fixes[0])
    return Presence.INSIDE if region.contains(fix.lat, fix.lon) else Presence.OUTSIDE

"""Decides whether a fuel cut is safe to send."""

from datetime import datetime, timedelta

from keepsight.features.commands.models import HoldReason
from keepsight.features.devices.models import DeviceState
from keepsight.features.positions.models import PositionSource

MAX_CUT_SPEED_KMH = 20
MAX_FIX_AGE = timedelta(seconds=30)
MAX_CLOCK_LEAD = timedelta(seconds=5)


def get_cut_hold_reason(state: DeviceState, *, connected_at: datetime, now: datetime) -> HoldReason | None:
    # A cell or Wi-Fi fix carries no measured speed.
    if state.speed_kmh is None or state.source is not PositionSource.GPS:
        return HoldReason.AWAITING_FIX
    is_fresh = _is_fix_fresh(state, now)
    if state.speed_kmh > MAX_CUT_SPEED_KMH:
        return HoldReason.TOO_FAST if is_fresh else HoldReason.AWAITING_FIX
    return None if is_fresh or _is_parked(state, connected_at) else HoldReason.AWAITING_FIX


def _is_fix_fresh(state: DeviceState, now: datetime) -> bool:
    # A fix that was stored at its time of receipt may be a buffered one of any age.
    if state.fix_at is None or state.fix_received_at is None or state.is_fix_time_estimated:
        return False
    # A fix cannot be newer than its receipt. One that claims so comes from a clock that runs ahead.
    if state.fix_at > state.fix_received_at + MAX_CLOCK_LEAD:
        return False
    return now - min(state.fix_at, state.fix_received_at) < MAX_FIX_AGE


def _is_parked(state: DeviceState, connected_at: datetime) -> bool:
    # A tracker with no ignition wire reports off while it moves, and its first heartbeat can precede its first fix.
    if state.gps_fixed and state.fix_at is not None and state.fix_at < connected_at:
        return False
    reported_at = state.ignition_reported_at
    return state.ignition_on is False and reported_at is not None and reported_at >= connected_at

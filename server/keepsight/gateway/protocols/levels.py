"""Converts battery and signal readings to the ranges of `Telemetry`."""

import math

MAX_SIGNAL_BAR_COUNT = 5


def get_valid_percent(value: int | None) -> int | None:
    return value if value is not None and 0 <= value <= 100 else None


def get_signal_bar_count(percent: int | None) -> int | None:
    valid_percent = get_valid_percent(percent)
    return None if valid_percent is None else math.ceil(valid_percent * MAX_SIGNAL_BAR_COUNT / 100)

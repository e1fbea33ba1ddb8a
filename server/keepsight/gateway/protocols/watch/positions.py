"""Decodes the position fields of the watch protocol. A malformed field does not invalidate the others."""

import re
from datetime import UTC, datetime

from keepsight.gateway.protocols.watch.packets import Position

FIXED_FIELD_COUNT = 16
MAX_MAGNITUDE = 1_000_000
"""Bounds every number, which also excludes NaN and infinity."""
FIELDS_PER_NETWORK = 3
MAC_ADDRESS_PATTERN = re.compile(r"[0-9a-f]{1,2}(?::[0-9a-f]{1,2}){5}")


def parse_number(field: str) -> float | None:
    try:
        value = float(field)
    except ValueError:
        return None
    return value if abs(value) < MAX_MAGNITUDE else None


def parse_integer(field: str) -> int | None:
    value = parse_number(field)
    return None if value is None else int(value)


def decode_position(fields: list[str], *, includes_networks: bool = False) -> Position:
    """`includes_networks` fills `network_ids`, which only a friend request needs."""
    fixed_fields = fields[:FIXED_FIELD_COUNT] + [""] * (FIXED_FIELD_COUNT - len(fields))
    date, time, validity, lat, north_south, lon, east_west, speed, course = fixed_fields[:9]
    signal, battery, _steps, _rolls, status = fixed_fields[11:]
    tail = fields[FIXED_FIELD_COUNT:]
    return Position(
        ts=_parse_time(date, time),
        is_valid=validity == "A",
        lat=_parse_coordinate(lat, is_negative=north_south == "S"),
        lon=_parse_coordinate(lon, is_negative=east_west == "W"),
        speed_kmh=parse_number(speed),
        course=parse_number(course),
        signal_percent=parse_integer(signal),
        battery=parse_integer(battery),
        status=_parse_status(status),
        network_ids=_parse_network_ids(tail) if includes_networks else frozenset(),
        accuracy_m=_parse_accuracy(tail),
    )


def _parse_time(date: str, time: str) -> datetime | None:
    try:
        return datetime.fromisoformat(f"20{date[4:]}-{date[2:4]}-{date[:2]}T{time}").replace(tzinfo=UTC)
    except ValueError:
        return None


def _parse_coordinate(field: str, *, is_negative: bool) -> float | None:
    value = parse_number(field)
    return -abs(value) if value and is_negative else value


def _parse_status(field: str) -> int:
    try:
        return max(0, int(field, 16))
    except ValueError:
        return 0


def _parse_count(tail: list[str], index: int) -> int | None:
    count = parse_integer(tail[index]) if index < len(tail) else None
    return count if count is not None and count >= 0 else None


def _parse_accuracy(tail: list[str]) -> float | None:
    """Return the field after the cells and the Wi-Fi networks, if their counts make it the last one."""
    cell_count = _parse_count(tail, 0)
    if cell_count is None:
        return None
    # The timing advance, the MCC and the MNC precede the cells.
    wifi_index = 4 + cell_count * FIELDS_PER_NETWORK if cell_count else 1
    wifi_count = _parse_count(tail, wifi_index)
    if wifi_count is None or len(tail) != wifi_index + wifi_count * FIELDS_PER_NETWORK + 2:
        return None
    accuracy_m = parse_number(tail[-1])
    return accuracy_m if accuracy_m and accuracy_m > 0 else None


def _parse_network_ids(tail: list[str]) -> frozenset[str]:
    # Placeholders of zeros are excluded, because they would be equal on unrelated watches.
    fields = (field.strip().lower() for field in tail)
    network_ids = {f"wifi:{field}" for field in fields if MAC_ADDRESS_PATTERN.fullmatch(field) and field.strip("0:")}
    serving_cell = tail[2:6]
    if _parse_count(tail, 0) and len(serving_cell) == 4 and serving_cell[-1].strip("0"):
        network_ids.add("cell:" + "-".join(field.lstrip("0") or "0" for field in serving_cell))
    return frozenset(network_ids)

"""Derives the place that the app shows for a device from its fences and its school guard."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.features.devices.models import Device
from keepsight.features.devices.status import publish_device_statuses
from keepsight.features.fences.models import Fence
from keepsight.features.monitoring.presence import KNOWN_INSIDE_STATES, OUTSIDE_STATES, Presence
from keepsight.features.school_guard.models import HOME_NAME, SCHOOL_NAME, SchoolGuard
from keepsight.geometry import Region


class NamedRegion(NamedTuple):
    name: str
    region: Region
    presence: Presence
    crossed_at: datetime | None


class Place(NamedTuple):
    name: str | None = None
    entered_at: datetime | None = None
    left_at: datetime | None = None


def load_named_regions(session: Session, device_ids: Sequence[UUID]) -> dict[UUID, list[NamedRegion]]:
    """Return the school guard's two regions and the fences of each device."""
    regions: dict[UUID, list[NamedRegion]] = {device_id: [] for device_id in device_ids}
    for guard in session.scalars(select(SchoolGuard).where(equals_any(SchoolGuard.device_id, device_ids))):
        regions[guard.device_id] += [
            NamedRegion(SCHOOL_NAME, guard.school_region, guard.school_presence, guard.school_crossed_at),
            NamedRegion(HOME_NAME, guard.home_region, guard.home_presence, guard.home_crossed_at),
        ]
    fences = select(Fence).where(equals_any(Fence.device_id, device_ids)).order_by(Fence.sequence)
    for fence in session.scalars(fences.execution_options(populate_existing=True)):
        regions[fence.device_id].append(NamedRegion(fence.name, fence.region, fence.presence, fence.crossed_at))
    return regions


def select_place(regions: Sequence[NamedRegion]) -> Place:
    """Return the smallest region that the device is in, or else the one that it left last."""
    if occupied := [named for named in regions if named.presence in KNOWN_INSIDE_STATES]:
        smallest = min(occupied, key=lambda named: named.region.compute_area_m2())
        return Place(smallest.name, entered_at=smallest.crossed_at)
    exits = [
        (named.crossed_at, named.name) for named in regions if named.crossed_at and named.presence in OUTSIDE_STATES
    ]
    if not exits:
        return Place()
    left_at, name = max(exits)
    return Place(name, left_at=left_at)


def refresh_places(session: Session, devices: Sequence[Device]) -> None:
    """Store and publish each place that changed. The caller holds the monitor locks of `devices`."""
    if not devices:
        return
    regions = load_named_regions(session, [device.id for device in devices])
    changed_devices = []
    for device in devices:
        monitor, place = device.monitor, select_place(regions[device.id])
        if place != (monitor.place_name, monitor.place_entered_at, monitor.place_left_at):
            monitor.place_name, monitor.place_entered_at, monitor.place_left_at = place
            changed_devices.append(device)
    publish_device_statuses(session, changed_devices)

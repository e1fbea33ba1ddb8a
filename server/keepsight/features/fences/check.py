"""The fence check. It reads only geometry and state, and loads a whole fence only when that state changes."""

import json
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import Text, cast, select
from sqlalchemy.orm import Session

from keepsight.database import equals_any
from keepsight.features.alarms.models import AlarmType
from keepsight.features.fences.models import Fence
from keepsight.features.fences.schedule import FenceSchedule, is_schedule_active
from keepsight.features.fences.shapes import FenceShape, build_region
from keepsight.features.monitoring.findings import DetectedAlarm, Findings
from keepsight.features.monitoring.fixes import MonitoredDevice, StoredFix
from keepsight.features.monitoring.presence import (
    UNCONFIRMED_STATES,
    Presence,
    advance_presence,
    classify_fix,
    is_crossing,
)
from keepsight.geometry import Region

REGION_CACHE_SIZE = 65_536


class Transition(NamedTuple):
    presence: Presence
    fix: StoredFix


def check_fences(
    session: Session, pages: Sequence[tuple[MonitoredDevice, list[StoredFix]]], findings: Findings
) -> None:
    pages_by_device_id = {page[0].id: page for page in pages}
    rows = session.connection().execute(
        select(
            Fence.sequence, Fence.device_id, Fence.shape, cast(Fence.points, Text), Fence.radius_m, Fence.presence
        ).where(equals_any(Fence.device_id, pages_by_device_id))
    )
    transitions_by_sequence = {}
    for sequence, device_id, shape, points_json, radius_m, presence in rows.all():
        _, fixes = pages_by_device_id[device_id]
        if transitions := _list_transitions(_parse_region(shape, points_json, radius_m), presence, fixes):
            transitions_by_sequence[sequence] = transitions
    if not transitions_by_sequence:
        return

    changed_fences = select(Fence).where(equals_any(Fence.sequence, transitions_by_sequence)).order_by(Fence.sequence)
    for fence in session.scalars(changed_fences.execution_options(populate_existing=True)).all():
        device, _ = pages_by_device_id[fence.device_id]
        _apply_transitions(device, fence, transitions_by_sequence[fence.sequence], findings)
    session.flush()


@lru_cache(maxsize=REGION_CACHE_SIZE)
def _parse_region(shape: FenceShape, points_json: str, radius_m: int | None) -> Region:
    return build_region(shape, json.loads(points_json), radius_m)


def _list_transitions(region: Region, presence: Presence, fixes: Sequence[StoredFix]) -> list[Transition]:
    transitions = []
    for fix in fixes:
        next_presence = advance_presence(presence, classify_fix(region, fix))
        if next_presence is not presence:
            presence = next_presence
            transitions.append(Transition(presence, fix))
    return transitions


def _apply_transitions(
    device: MonitoredDevice, fence: Fence, transitions: Sequence[Transition], findings: Findings
) -> None:
    for presence, fix in transitions:
        if is_crossing(fence.presence, presence):
            fence.crossed_at = fix.ts
            alarm_type = AlarmType.FENCE_IN if presence is Presence.INSIDE else AlarmType.FENCE_OUT
            if _is_alarm_enabled(fence, alarm_type, fix, time_zone=device.time_zone):
                findings.alarms.append(DetectedAlarm(device.id, alarm_type, fix, fence.name))
        if presence not in UNCONFIRMED_STATES:
            findings.relocated_device_ids.add(device.id)
        fence.presence = presence
    if fence.active and fence.presence in UNCONFIRMED_STATES:
        findings.unconfirmed_device_ids.add(device.id)


def _is_alarm_enabled(fence: Fence, alarm_type: AlarmType, fix: StoredFix, *, time_zone: str) -> bool:
    if not fence.active or not (fence.on_enter if alarm_type is AlarmType.FENCE_IN else fence.on_exit):
        return False
    return fence.schedule is None or is_schedule_active(
        FenceSchedule.model_validate(fence.schedule), ts=fix.ts, time_zone=time_zone
    )

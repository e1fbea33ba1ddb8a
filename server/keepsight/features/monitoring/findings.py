"""Collects what the checks conclude, so that only the affected devices are loaded as ORM objects."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from keepsight.features.alarms.models import AlarmType
from keepsight.features.monitoring.fixes import StoredFix


class DetectedAlarm(NamedTuple):
    device_id: UUID
    type: AlarmType
    fix: StoredFix
    place_name: str | None = None


@dataclass(slots=True)
class Findings:
    alarms: list[DetectedAlarm] = field(default_factory=list)
    unconfirmed_device_ids: set[UUID] = field(default_factory=set)
    """The devices with a new change that a second fix has to confirm."""
    relocated_device_ids: set[UUID] = field(default_factory=set)
    """The devices whose place may have changed."""

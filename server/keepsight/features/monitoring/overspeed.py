"""The overspeed check."""

from collections.abc import Sequence

from keepsight.features.alarms.models import AlarmType
from keepsight.features.monitoring.findings import DetectedAlarm, Findings
from keepsight.features.monitoring.fixes import MonitoredDevice, StoredFix
from keepsight.features.monitoring.presence import MAX_TRUSTED_ACCURACY_M


def check_overspeed(device: MonitoredDevice, fixes: Sequence[StoredFix], findings: Findings) -> None:
    """Add the first accurate fix above the device's speed limit to `findings`."""
    for fix in fixes:
        if fix.speed_kmh > device.overspeed_kmh and fix.accuracy_m <= MAX_TRUSTED_ACCURACY_M:
            findings.alarms.append(DetectedAlarm(device.id, AlarmType.OVERSPEED, fix))
            return

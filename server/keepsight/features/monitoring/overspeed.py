"""The overspeed check. Two consecutive accurate fixes must exceed the limit, so one bad fix raises no alarm."""

from collections.abc import Sequence

from keepsight.features.alarms.models import AlarmType
from keepsight.features.monitoring.findings import DetectedAlarm, Findings
from keepsight.features.monitoring.fixes import MonitoredDevice, StoredFix
from keepsight.features.monitoring.presence import MAX_TRUSTED_ACCURACY_M


def check_overspeed(device: MonitoredDevice, fixes: Sequence[StoredFix], findings: Findings) -> bool:
    """Add at most one alarm to `findings`, and return the new value of `device.is_speeding`."""
    is_speeding = device.is_speeding
    confirming_fix = None
    for fix in fixes:
        if fix.accuracy_m <= MAX_TRUSTED_ACCURACY_M:
            was_speeding, is_speeding = is_speeding, fix.speed_kmh > device.overspeed_kmh
            if was_speeding and is_speeding and confirming_fix is None:
                confirming_fix = fix
    if confirming_fix:
        findings.alarms.append(DetectedAlarm(device.id, AlarmType.OVERSPEED, confirming_fix))
    elif is_speeding and not device.is_speeding:
        findings.unconfirmed_device_ids.add(device.id)
    return is_speeding

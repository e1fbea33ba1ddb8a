"""Which alarms are sent by e-mail or SMS, and when."""

from datetime import timedelta

from keepsight.features.alarms.models import AlarmType
from keepsight.features.devices.models import DeviceType

UNREAD_DELAY = timedelta(seconds=60)
THROTTLE_WINDOW = timedelta(minutes=10)
MIN_RETRY_DELAY_S = 10
MAX_RETRY_DELAY_S = 600
MAX_FAILURE_COUNT = 40
"""With the delays above, sending is retried for about six hours."""

ALWAYS_URGENT_TYPES = {AlarmType.POWER_CUT, AlarmType.SCHOOL_LATE}
ARMED_VEHICLE_URGENT_TYPES = {AlarmType.FENCE_OUT, AlarmType.VIBRATION}
WEARABLE_URGENT_TYPES = {AlarmType.FENCE_OUT, AlarmType.DEVICE_OFFLINE}


def get_send_delay(alarm_type: AlarmType, *, device_type: DeviceType, is_armed: bool) -> timedelta | None:
    """Return None for an alarm that is not urgent."""
    if alarm_type is AlarmType.SOS:
        return timedelta(0)
    if device_type is DeviceType.VEHICLE:
        is_urgent_for_device = is_armed and alarm_type in ARMED_VEHICLE_URGENT_TYPES
    else:
        is_urgent_for_device = alarm_type in WEARABLE_URGENT_TYPES
    return UNREAD_DELAY if is_urgent_for_device or alarm_type in ALWAYS_URGENT_TYPES else None


def get_retry_delay(failure_count: int) -> timedelta:
    return timedelta(seconds=min(MIN_RETRY_DELAY_S * 2 ** (failure_count - 1), MAX_RETRY_DELAY_S))

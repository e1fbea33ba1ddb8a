from keepsight.features.devices.signals import time_zone_changed
from keepsight.features.school_guard.service import restart_monitoring

time_zone_changed.connect(restart_monitoring)

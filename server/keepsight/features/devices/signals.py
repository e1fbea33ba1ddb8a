from keepsight.features.devices.models import Device
from keepsight.signals import Signal

device_bound = Signal[Device]()

device_unbinding = Signal[Device]()
"""Sent before the device's row is deleted, for whatever a foreign key does not cascade to."""

time_zone_changed = Signal[Device]()

members_changed = Signal[Device]()
"""Sent after a viewer was added or removed, or after a member's name or phone number changed."""

caller_policy_changed = Signal[Device]()
"""Sent after `reject_unknown` changed. A receiver refuses the change by raising."""

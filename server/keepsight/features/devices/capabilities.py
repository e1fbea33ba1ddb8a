"""What a device can do, given its hardware and its type."""

from keepsight.config import get_settings
from keepsight.errors import ConflictError
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.units.models import Capability, WireProtocol

LOCATION_CAPABILITIES = {Capability.LOCATE, Capability.REPORT_INTERVAL, Capability.RESTART}

STOCK_CAPABILITIES = {
    (WireProtocol.GT06, DeviceType.VEHICLE): {Capability.FUEL_RELAY, Capability.ARM, Capability.CALLER_FILTER},
    (WireProtocol.GT06, DeviceType.PET): set(),
    (WireProtocol.WATCH, DeviceType.PET): {Capability.VOICE, Capability.RING},
    (WireProtocol.WATCH, DeviceType.WATCH): {
        Capability.CONTACTS,
        Capability.CLASS_MODE,
        Capability.TIME_ZONE,
        Capability.TEXT,
        Capability.VOICE,
        Capability.RING,
        Capability.FRIENDS,
    },
}
"""Its keys are the combinations that can be bound."""

# A unit bound as a child's watch never gets `correct` or `listen`, whatever it declares.
ALLOWED_EXTENSIONS = {
    DeviceType.VEHICLE: set(),
    DeviceType.WATCH: {Capability.FRIEND_TEXT},
    DeviceType.PET: {Capability.CORRECT, Capability.LISTEN},
}


class UnsupportedFeatureError(ConflictError):
    code = "unsupported_feature"


def get_capabilities(device: Device) -> set[Capability]:
    extensions = ALLOWED_EXTENSIONS[device.type].intersection(device.unit.declared_capabilities)
    capabilities = LOCATION_CAPABILITIES | STOCK_CAPABILITIES[device.unit.protocol, device.type]
    capabilities |= {Capability(extension) for extension in extensions}
    if not get_settings().correction_enabled:
        capabilities.discard(Capability.CORRECT)
    return capabilities


def require_capability(device: Device, capability: Capability) -> None:
    if capability not in get_capabilities(device):
        raise UnsupportedFeatureError(f"device_id={device.id} lacks capability={capability}")


def require_device_type(device: Device, device_type: DeviceType) -> None:
    if device.type is not device_type:
        raise UnsupportedFeatureError(f"device_id={device.id} has type={device.type}, expected type={device_type}")

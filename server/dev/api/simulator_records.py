"""What the database knows about the simulated units. These functions block, so routes call them in a thread."""

from collections.abc import Iterable
from dataclasses import replace

from sqlalchemy import select

from dev.fleet import SIMULATOR_IMEI_PREFIX, UnitSpec
from dev.seed.catalog import UNITS
from dev.town import Coordinate
from keepsight.database import equals_any, open_transaction
from keepsight.features.devices.models import Device
from keepsight.features.units.models import HardwareUnit


def list_initial_specs() -> list[UnitSpec]:
    """Return the seeded units and every other simulator that is still bound, each at its last position."""
    with open_transaction() as session:
        unit_ids = set(session.scalars(select(HardwareUnit.id)))
        devices = session.scalars(select(Device).where(Device.imei.startswith(SIMULATOR_IMEI_PREFIX))).all()
    specs = {spec.imei: spec for spec in UNITS if spec.unit_id in unit_ids}
    for device in devices:
        spec = specs.get(device.imei) or UnitSpec(device.imei, device.type, device.name, dialect=device.command_dialect)
        lat, lon = device.state.lat, device.state.lon
        specs[device.imei] = spec if lat is None or lon is None else replace(spec, coordinate=Coordinate(lat, lon))
    return list(specs.values())


def find_devices(unit_ids: Iterable[str]) -> dict[str, Device]:
    with open_transaction() as session:
        devices = session.scalars(select(Device).where(equals_any(Device.unit_id, unit_ids)))
        return {device.unit_id: device for device in devices}


def is_unit_online(unit_id: str) -> bool:
    with open_transaction() as session:
        unit = session.get(HardwareUnit, unit_id)
        return unit is not None and unit.online

"""The simulators of one dev server. They run in the event loop of its API process."""

import asyncio
import secrets
from dataclasses import dataclass

from dev.simulators import CollarSimulator, TrackerSimulator, WatchSimulator
from dev.town import HOME, Coordinate
from keepsight.config import get_settings
from keepsight.errors import NotFoundError
from keepsight.features.devices.imei import compute_luhn_digit, get_watch_wire_id
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import CommandDialect, WireProtocol, get_unit_id

SIMULATOR_IMEI_PREFIX = "86990001"
SERIAL_COUNT = 1_000_000
RESERVED_SERIAL_COUNT = 1000
"""The seed uses the serials below this."""

AnySimulator = TrackerSimulator | WatchSimulator | CollarSimulator


def build_imei(serial: int) -> str:
    digits = f"{SIMULATOR_IMEI_PREFIX}{serial:06d}"
    return f"{digits}{compute_luhn_digit(digits)}"


def create_random_imei() -> str:
    return build_imei(RESERVED_SERIAL_COUNT + secrets.randbelow(SERIAL_COUNT - RESERVED_SERIAL_COUNT))


class UnitIdentity:
    """Derives how a simulated unit connects from the `imei` and the `type` of a subclass."""

    imei: str
    type: DeviceType

    @property
    def protocol(self) -> WireProtocol:
        return WireProtocol.GT06 if self.type is DeviceType.VEHICLE else WireProtocol.WATCH

    @property
    def wire_id(self) -> str:
        return self.imei if self.protocol is WireProtocol.GT06 else get_watch_wire_id(self.imei)

    @property
    def unit_id(self) -> str:
        return get_unit_id(self.protocol, self.wire_id)


@dataclass(frozen=True)
class UnitSpec(UnitIdentity):
    imei: str
    type: DeviceType
    name: str
    coordinate: Coordinate = HOME
    dialect: CommandDialect = CommandDialect.CONCOX
    has_extensions: bool = True
    is_moving: bool = False


@dataclass(frozen=True)
class FleetUnit:
    spec: UnitSpec
    simulator: AnySimulator


def create_simulator(spec: UnitSpec) -> AnySimulator:
    settings = get_settings()
    host = "127.0.0.1" if settings.bind_host == "0.0.0.0" else settings.bind_host
    if spec.type is DeviceType.VEHICLE:
        return TrackerSimulator(
            spec.imei,
            host=host,
            port=settings.gt06_port,
            coordinate=spec.coordinate,
            dialect=spec.dialect,
            has_extensions=spec.has_extensions,
        )
    simulator_class = WatchSimulator if spec.type is DeviceType.WATCH else CollarSimulator
    return simulator_class(
        spec.imei, host=host, port=settings.watch_port, coordinate=spec.coordinate, has_extensions=spec.has_extensions
    )


class Fleet:
    def __init__(self) -> None:
        self.units: dict[str, FleetUnit] = {}

    def add_unit(self, spec: UnitSpec) -> FleetUnit:
        unit = self.units[spec.imei] = FleetUnit(spec, create_simulator(spec))
        unit.simulator.start()
        if spec.is_moving:
            unit.simulator.start_moving()
        return unit

    def get_unit(self, imei: str) -> FleetUnit:
        if imei not in self.units:
            raise NotFoundError(f"no simulator has imei={imei}")
        return self.units[imei]

    async def remove_unit(self, imei: str) -> None:
        await self.units.pop(imei).simulator.close()

    async def close(self) -> None:
        await asyncio.gather(*(self.remove_unit(imei) for imei in list(self.units)))

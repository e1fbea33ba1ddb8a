"""Lists, creates and controls simulators. The routes are async because the simulators share their event loop."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Body, Depends, FastAPI, Request

from dev.api import simulator_records as records
from dev.api.simulator_controls import apply_update, perform_action
from dev.api.simulator_schemas import (
    CollarRead,
    SimulatorAction,
    SimulatorCreate,
    SimulatorRead,
    SimulatorUpdate,
    TrackerRead,
    WatchRead,
)
from dev.fleet import Fleet, FleetUnit, UnitSpec, create_random_imei
from dev.town import Coordinate
from keepsight.errors import UnavailableError
from keepsight.features.devices.models import Device, DeviceType

CONNECTION_TIMEOUT_S = 30
POLL_INTERVAL_S = 0.05
STATE_MODELS: dict[DeviceType, type[TrackerRead | WatchRead | CollarRead]] = {
    DeviceType.VEHICLE: TrackerRead,
    DeviceType.WATCH: WatchRead,
    DeviceType.PET: CollarRead,
}


@asynccontextmanager
async def run_fleet(app: FastAPI) -> AsyncIterator[None]:
    fleet = app.state.fleet = Fleet()
    for spec in await asyncio.to_thread(records.list_initial_specs):
        fleet.add_unit(spec)
    yield
    await fleet.close()


async def get_fleet(request: Request) -> Fleet:
    fleet: Fleet = request.app.state.fleet
    return fleet


CurrentFleet = Annotated[Fleet, Depends(get_fleet)]


async def get_unit(imei: str, fleet: CurrentFleet) -> FleetUnit:
    return fleet.get_unit(imei)


CurrentUnit = Annotated[FleetUnit, Depends(get_unit)]

router = APIRouter(prefix="/simulators", lifespan=run_fleet)


@router.get("")
async def list_simulators(fleet: CurrentFleet) -> list[SimulatorRead]:
    return await _read_units(*fleet.units.values())


@router.post("", status_code=201)
async def create_simulator(body: SimulatorCreate, fleet: CurrentFleet) -> SimulatorRead:
    """Responds when the unit can be bound."""
    coordinate = Coordinate(body.lat, body.lon)
    spec = UnitSpec(create_random_imei(), body.type, body.name, coordinate, body.dialect, body.has_extensions)
    unit = fleet.add_unit(spec)
    await _wait_until_recorded(unit)
    return (await _read_units(unit))[0]


@router.get("/{imei}")
async def get_simulator(unit: CurrentUnit) -> SimulatorRead:
    return (await _read_units(unit))[0]


@router.patch("/{imei}", status_code=204)
async def update_simulator(unit: CurrentUnit, body: SimulatorUpdate) -> None:
    """Responds to a change of `isOnline` when the server has recorded it."""
    await apply_update(unit.simulator, body)
    if body.is_online is not None:
        await _wait_until_recorded(unit)


@router.post("/{imei}/actions", status_code=204)
async def create_action(unit: CurrentUnit, action: Annotated[SimulatorAction, Body(discriminator="kind")]) -> None:
    await perform_action(unit.simulator, action)


@router.delete("/{imei}", status_code=204)
async def delete_simulator(unit: CurrentUnit, fleet: CurrentFleet) -> None:
    await fleet.remove_unit(unit.spec.imei)


async def _wait_until_recorded(unit: FleetUnit) -> None:
    for _ in range(round(CONNECTION_TIMEOUT_S / POLL_INTERVAL_S)):
        if await asyncio.to_thread(records.is_unit_online, unit.spec.unit_id) == unit.simulator.is_online:
            return
        await asyncio.sleep(POLL_INTERVAL_S)
    raise UnavailableError(f"the gateway did not record the connection state in timeout_s={CONNECTION_TIMEOUT_S}")


async def _read_units(*units: FleetUnit) -> list[SimulatorRead]:
    devices = await asyncio.to_thread(records.find_devices, [unit.spec.unit_id for unit in units])
    return [_build_simulator_read(unit, devices.get(unit.spec.unit_id)) for unit in units]


def _build_simulator_read(unit: FleetUnit, device: Device | None) -> SimulatorRead:
    motion = unit.simulator.motion
    return SimulatorRead(
        imei=unit.spec.imei,
        type=unit.spec.type,
        name=device.name if device else unit.spec.name,
        is_bound=device is not None,
        device_id=device.id if device else None,
        lat=motion.coordinate.lat,
        lon=motion.coordinate.lon,
        is_moving=motion.is_moving,
        speed_kmh=motion.speed_kmh,
        cruise_speed_kmh=motion.cruise_speed_kmh,
        state=STATE_MODELS[unit.spec.type].model_validate(unit.simulator),
    )

import asyncio
from contextlib import ExitStack

import pytest
import time_machine
from anyio.from_thread import start_blocking_portal

from dev.api.simulator_records import is_unit_online
from dev.fleet import UnitSpec, create_random_imei
from dev.simulators import CollarSimulator, TrackerSimulator, WatchSimulator
from keepsight.clock import get_current_time
from keepsight.features.devices.models import DeviceType
from tests.support.gateway import wait_until

SIMULATOR_CLASSES = {
    DeviceType.VEHICLE: TrackerSimulator,
    DeviceType.WATCH: WatchSimulator,
    DeviceType.PET: CollarSimulator,
}


class BoundSimulator:
    """A simulator in another thread's event loop, and the owner's view of its device."""

    def __init__(self, portal, simulator, owner, device_id):
        self.simulator = simulator
        self.url = f"/devices/{device_id}"
        self._portal = portal
        self._owner = owner

    def call(self, function, *args):
        return self._portal.call(function, *args)

    def get_device(self):
        return self._owner.get(self.url).json()

    def send_command(self, kind, **params):
        response = self._owner.post(f"{self.url}/commands", json={"kind": kind, "params": params})
        assert response.status_code == 201, response.text
        return response.json()["id"]

    def get_command(self, command_id):
        commands = self._owner.get(f"{self.url}/commands").json()
        return next(command for command in commands if command["id"] == command_id)


@pytest.fixture
def bind_simulator(owner, gateway_ports):
    """Connects a simulator to the real gateway and binds it. The clock runs, because a simulator reads it."""
    with time_machine.travel(get_current_time()), start_blocking_portal() as portal, ExitStack() as stack:

        def bind(device_type, **options):
            spec = UnitSpec(create_random_imei(), device_type, "Simulator")
            port = gateway_ports[spec.protocol]
            simulator = SIMULATOR_CLASSES[device_type](spec.imei, host="127.0.0.1", port=port, **options)
            stack.enter_context(portal.wrap_async_context_manager(simulator))
            portal.call(asyncio.wait_for, simulator.wait_until_connected(), 15)
            wait_until(lambda: is_unit_online(spec.unit_id))
            body = {"imei": spec.imei, "type": device_type, "name": spec.name, "simNumber": "+4915112345678"}
            return BoundSimulator(portal, simulator, owner, owner.post("/devices", json=body).json()["id"])

        yield bind

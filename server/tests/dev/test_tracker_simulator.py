import pytest

from dev.simulators.base import IncomingCall, ReplyMode
from dev.town import HOME, Coordinate
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import CommandDialect
from tests.support.gateway import wait_until


@pytest.mark.parametrize("dialect", CommandDialect)
def test_server_stores_a_southern_and_western_fix(bind_simulator, dialect):
    car = bind_simulator(DeviceType.VEHICLE, dialect=dialect)

    car.call(car.simulator.jump_to, Coordinate(-34.6, -58.4))

    position = wait_until(lambda: car.get_device()["lastPosition"])
    assert (position["lat"], position["lon"]) == pytest.approx((-34.6, -58.4))


@pytest.mark.parametrize("dialect", CommandDialect)
def test_fuel_cut_opens_the_relay(bind_simulator, owner, dialect):
    car = bind_simulator(DeviceType.VEHICLE, dialect=dialect)
    owner.patch(car.url, json={"commandDialect": dialect})

    car.send_command("cutFuel")

    wait_until(lambda: car.get_device()["fuelCut"])
    assert car.simulator.is_fuel_cut


def test_deferred_cut_executes_when_the_tracker_stops_deferring(bind_simulator):
    car = bind_simulator(DeviceType.VEHICLE)
    car.simulator.defers_fuel_cut = True
    car.send_command("cutFuel")
    wait_until(lambda: car.simulator.is_fuel_cut_deferred)

    car.simulator.defers_fuel_cut = False

    wait_until(lambda: car.get_device()["fuelCut"])
    assert not car.simulator.is_fuel_cut_deferred


def test_error_reply_fails_the_command(bind_simulator):
    car = bind_simulator(DeviceType.VEHICLE)
    car.simulator.reply_mode = ReplyMode.ERROR

    command_id = car.send_command("arm")

    wait_until(lambda: car.get_command(command_id)["state"] == "failed")
    assert not car.simulator.is_armed


def test_call_from_an_unlisted_number_is_dropped(bind_simulator, owner):
    car = bind_simulator(DeviceType.VEHICLE)
    owner.post(f"{car.url}/numbers", json={"label": "Anna", "number": "+4915100000001"})
    wait_until(lambda: car.simulator.allowed_numbers)

    car.simulator.receive_call("+4915100000001")
    car.simulator.receive_call("+4915100000002")

    assert list(car.simulator.calls) == [IncomingCall("+4915100000001", True), IncomingCall("+4915100000002", False)]


def test_fix_taken_without_coverage_arrives_after_the_reconnect(bind_simulator, owner):
    car = bind_simulator(DeviceType.VEHICLE)
    car.call(setattr, car.simulator, "is_online", False)
    car.call(car.simulator.jump_to, Coordinate(50.001, 10))
    car.call(car.simulator.jump_to, HOME)

    car.call(setattr, car.simulator, "is_online", True)

    period = {"from": "2027-01-11T09:00:00Z", "to": "2027-01-11T10:00:00Z"}
    positions = wait_until(lambda: owner.get(f"{car.url}/positions", params=period).json())
    assert positions[0]["lat"] == pytest.approx(50.001)

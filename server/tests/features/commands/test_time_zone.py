from datetime import UTC, datetime

import pytest

from keepsight.features.commands.instructions import SetUtcOffset
from keepsight.features.commands.tasks import sync_utc_offsets
from keepsight.features.devices.models import DeviceType
from keepsight.jobs.timers import run_timer
from tests.support.commands import receive_instructions
from tests.support.factories import create_device
from tests.support.hardware import acknowledge_commands


@pytest.fixture
def berlin_watch(owner):
    watch = create_device(owner, DeviceType.WATCH, time_zone="Europe/Berlin")
    acknowledge_commands(watch)
    return watch


@pytest.mark.parametrize(("time_zone", "offset_min"), [("Asia/Kathmandu", 345), ("America/St_Johns", -210)])
def test_binding_sends_the_offset(owner, time_zone, offset_min):
    watch = create_device(owner, DeviceType.WATCH, time_zone=time_zone)

    assert receive_instructions(watch, SetUtcOffset) == [SetUtcOffset(offset_min)]


def test_zone_change_sends_the_offset(owner, berlin_watch):
    owner.patch(f"/devices/{berlin_watch.id}", json={"timeZone": "Asia/Tokyo"})

    assert acknowledge_commands(berlin_watch) == [SetUtcOffset(540)]


def test_zone_change_of_a_vehicle_sends_nothing(owner, vehicle):
    owner.patch(f"/devices/{vehicle.id}", json={"timeZone": "Asia/Tokyo"})

    assert acknowledge_commands(vehicle) == []


def test_unchanged_offset_sends_nothing(berlin_watch, clock):
    clock.move_to(datetime(2027, 3, 28, 0, 59, tzinfo=UTC))

    run_timer(sync_utc_offsets)

    assert acknowledge_commands(berlin_watch) == []


def test_daylight_saving_change_sends_the_new_offset_once(berlin_watch, clock):
    clock.move_to(datetime(2027, 3, 28, 1, 0, tzinfo=UTC))

    run_timer(sync_utc_offsets)
    instructions = acknowledge_commands(berlin_watch)
    run_timer(sync_utc_offsets)

    assert instructions + acknowledge_commands(berlin_watch) == [SetUtcOffset(120)]

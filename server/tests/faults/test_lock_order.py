"""Unbinding runs while another transaction holds one of the device's rows. A deadlock would abort one of them."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from keepsight.clock import get_current_time
from keepsight.database import open_transaction
from keepsight.features.alarms.models import AlarmType
from keepsight.features.alarms.raising import raise_alarm
from keepsight.features.commands.models import Command
from keepsight.features.devices.models import Device, DeviceState
from keepsight.features.monitoring.models import DeviceMonitor
from tests.support.commands import request_command
from tests.support.gateway import wait_until
from tests.support.locks import count_lock_waits


@pytest.mark.parametrize("model", [DeviceState, DeviceMonitor, Command])
def test_unbinding_waits_for_a_transaction_that_raises_an_alarm(owner, vehicle, model):
    request_command(owner, vehicle, "locate")

    with ThreadPoolExecutor() as executor, open_transaction() as session:
        session.execute(select(model.device_id).where(model.device_id == vehicle.id).with_for_update())
        unbinding = executor.submit(owner.delete, f"/devices/{vehicle.id}")
        wait_until(count_lock_waits)
        raise_alarm(session, device=session.get(Device, vehicle.id), alarm_type=AlarmType.SOS, ts=get_current_time())

    assert unbinding.result().status_code == 204

"""Helpers for the tests of fences, overspeed and the school guard."""

from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import select

from keepsight.database import open_transaction
from keepsight.features.alarms.models import Alarm
from keepsight.features.commands.models import Command, CommandKind
from tests.support.hardware import HOME

HOME_FENCE = {"name": "Home", "shape": "circle", "points": [HOME], "radiusM": 500, "onEnter": True, "onExit": True}


def post_fence(account, device, **fields):
    return account.post(f"/devices/{device.id}/fences", json=HOME_FENCE | fields)


def create_fence(account, device, **fields):
    response = post_fence(account, device, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def patch_fence(account, fence, **fields):
    return account.patch(f"/devices/{fence['deviceId']}/fences/{fence['id']}", json=fields)


def list_alarms(device):
    with open_transaction() as session:
        return session.scalars(select(Alarm).filter_by(device_id=device.id).order_by(Alarm.ts)).all()


def list_alarm_types(device):
    return [alarm.type for alarm in list_alarms(device)]


def count_fix_requests(device):
    with open_transaction() as session:
        return len(session.scalars(select(Command).filter_by(device_id=device.id, kind=CommandKind.LOCATE)).all())


def get_place(account, device):
    return account.get(f"/devices/{device.id}").json()["place"]


@contextmanager
def drop_check_jobs():
    """Store fixes without running their check, as when the broker loses the job."""
    with patch("keepsight.features.ingest.service.enqueue_job"):
        yield

"""The clock starts on Monday at 09:00 UTC, one hour before the school of GUARD_SETTINGS."""

from keepsight.features.school_guard.tasks import check_school_deadlines
from keepsight.jobs.timers import run_timer
from tests.support.hardware import HOME

SCHOOL = (50.018, 10.0)
STREET = (50.009, 10.0)
GUARD_SETTINGS = {
    "homeLat": HOME[0],
    "homeLon": HOME[1],
    "schoolLat": SCHOOL[0],
    "schoolLon": SCHOOL[1],
    "start": "10:00",
    "end": "15:00",
    "days": [1, 2, 3, 4, 5],
    "enabled": True,
}


def put_guard(account, device, **fields):
    return account.put(f"/devices/{device.id}/school-guard", json=GUARD_SETTINGS | fields)


def save_guard(account, device, **fields):
    response = put_guard(account, device, **fields)
    assert response.status_code == 200, response.text
    return response.json()


def get_today(account, device):
    return account.get(f"/devices/{device.id}/school-guard").json()["today"]


def run_deadline_timer(clock, **time_fields):
    """Move `clock` to the UTC time that `time_fields` give on its date, and run the timer."""
    clock.move_to(clock.now.replace(second=0, **time_fields))
    run_timer(check_school_deadlines)

from datetime import date, timedelta

import pytest

from keepsight.database import open_transaction
from keepsight.features.positions.partitions import create_partitions, list_partition_mondays
from keepsight.features.positions.tasks import maintain_partitions
from keepsight.jobs.timers import run_timer
from tests.support.hardware import HOME, create_fix, report_fixes
from tests.support.positions import list_stored_positions


@pytest.fixture
def run_maintenance(database, clock):
    """Runs the timer some days later. The partitions that it drops are restored for the other tests."""

    def run_after(days):
        clock.advance(days=days)
        run_timer(maintain_partitions)
        clock.advance(days=-days)

    yield run_after
    run_timer(create_partitions)


def test_retention_removes_only_positions_older_than_180_days(vehicle, clock, run_maintenance):
    report_fixes(vehicle, [create_fix(HOME, ts=clock.now - timedelta(days=age)) for age in (179, 167, 166)])

    run_maintenance(14)

    assert [(clock.now - position.ts).days for position in list_stored_positions()] == [166]


def test_partitions_span_retention_and_the_next_8_weeks(run_maintenance):
    run_maintenance(14)

    with open_transaction() as session:
        mondays = list_partition_mondays(session)
    assert (min(mondays), date(2027, 3, 22) in mondays) == (date(2026, 7, 27), True)


@pytest.mark.parametrize(
    ("start", "status_code"),
    [("2027-01-10T09:00Z", 200), ("2027-01-10T08:59Z", 422), ("2027-01-12T09:00Z", 422), ("2027-01-11T08:00", 422)],
    ids=["24 h", "over 24 h", "inverted", "no offset"],
)
def test_period_is_validated(owner, vehicle, start, status_code):
    response = owner.get(f"/devices/{vehicle.id}/positions", params={"from": start, "to": "2027-01-11T09:00Z"})

    assert response.status_code == status_code

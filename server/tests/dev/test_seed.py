import pytest

from dev.seed import seed_database
from tests.support.factories import create_account


@pytest.fixture
def seeded_owner(client):
    seed_database()
    return create_account(client, "owner@example.com")


def test_second_run_leaves_the_three_devices(seeded_owner):
    seed_database()

    names = [device["name"] for device in seeded_owner.get("/devices").json()]
    assert sorted(names) == ["Family car", "Mila", "Pixel"]


def test_car_drove_on_every_day_of_the_previous_week(seeded_owner):
    car = next(device for device in seeded_owner.get("/devices").json() if device["type"] == "vehicle")

    report = seeded_owner.get(f"/devices/{car['id']}/reports", params={"range": "week", "date": "2027-01-04"}).json()

    assert [stat["distanceKm"] > 5 for stat in report["dailyStats"]] == [True] * 7

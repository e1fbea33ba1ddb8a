from sqlalchemy import select

from keepsight.database import open_transaction
from keepsight.features.units.models import HardwareUnit, WireProtocol
from keepsight.features.units.tasks import delete_dead_gateways, delete_unbound_units
from keepsight.jobs.timers import run_timer
from tests.support.hardware import connect_unit


def list_unit_ids_after(clock, **duration):
    clock.advance(**duration)
    run_timer(delete_dead_gateways)
    run_timer(delete_unbound_units)
    with open_transaction() as session:
        return session.scalars(select(HardwareUnit.id)).all()


def test_only_the_unbound_unit_is_deleted_after_7_days(clock, vehicle):
    connect_unit(WireProtocol.WATCH, "1234567890")

    assert list_unit_ids_after(clock, days=8) == [vehicle.unit_id]


def test_unit_that_awaits_its_reset_is_kept(clock, owner, vehicle):
    owner.delete(f"/devices/{vehicle.id}")

    assert list_unit_ids_after(clock, days=8) == [vehicle.unit_id]

from keepsight.database import open_transaction
from keepsight.features.units.service import record_disconnections
from keepsight.features.units.tasks import delete_dead_gateways
from keepsight.jobs.timers import run_timer
from tests.support.events import open_event_stream, receive_event
from tests.support.hardware import connect_unit, reconnect_device


def test_end_of_a_replaced_connection_leaves_the_device_online(owner, vehicle):
    old_connection = connect_unit(vehicle.unit.protocol, vehicle.unit.wire_id)
    reconnect_device(vehicle)

    with open_transaction() as session:
        record_disconnections(session, connections=[old_connection])

    assert owner.get(f"/devices/{vehicle.id}").json()["online"] is True


def test_devices_of_a_dead_gateway_are_published_as_offline(owner, vehicle, clock):
    clock.advance(seconds=31)
    with open_event_stream(owner) as socket:
        run_timer(delete_dead_gateways)

        assert receive_event(socket, "device")["payload"]["online"] is False

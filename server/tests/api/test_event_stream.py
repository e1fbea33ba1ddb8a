from tests.support.events import open_event_stream, receive_event
from tests.support.hardware import HOME, create_fix, report_telemetry


def test_new_fix_reaches_the_owner(owner, vehicle):
    with open_event_stream(owner) as socket:
        report_telemetry(vehicle, fix=create_fix(HOME), battery=80)

        event = receive_event(socket, "position")

    assert (event["deviceId"], event["payload"]["lat"]) == (str(vehicle.id), 50.0)

import pytest

from keepsight.features.devices.models import DeviceType
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import create_device
from tests.support.hardware import HOME, create_fix, report_telemetry


def test_new_fix_reaches_the_owner(owner, vehicle):
    with open_event_stream(owner) as socket:
        report_telemetry(vehicle, fix=create_fix(HOME), battery=80)

        event = receive_event(socket, "position")

    assert (event["deviceId"], event["payload"]["lat"]) == (str(vehicle.id), 50.0)


def test_non_member_gets_no_event(other_account, vehicle):
    own_vehicle = create_device(other_account, DeviceType.VEHICLE)
    with open_event_stream(other_account) as socket:
        report_telemetry(vehicle, fix=create_fix(HOME))
        report_telemetry(own_vehicle, fix=create_fix(HOME))

        assert receive_event(socket, "position")["deviceId"] == str(own_vehicle.id)


def test_sign_out_closes_the_stream(owner):
    with open_event_stream(owner) as socket:
        owner.post("/auth/sign-out")

        assert socket.receive()["code"] == 4401


@pytest.mark.parametrize("first_message", ['{"token": "wrong"}', "{}", "text"])
def test_stream_without_a_valid_token_is_closed(client, first_message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(first_message)

        assert socket.receive()["code"] == 4401

"""Plays the gateway's part without a socket: calls the services that the gateway calls. Each call commits."""

import uuid

from keepsight.clock import get_current_time
from keepsight.database import open_transaction
from keepsight.features.commands.dispatch import claim_next_command, record_command_result
from keepsight.features.commands.instructions import CommandResult, Outcome
from keepsight.features.devices.models import Device
from keepsight.features.ingest.requests import handle_device_request
from keepsight.features.ingest.service import ingest_telemetry
from keepsight.features.ingest.telemetry import Fix, ReceivedTelemetry, Telemetry
from keepsight.features.units.models import HardwareUnit
from keepsight.features.units.service import (
    UnitConnection,
    record_connections,
    record_disconnections,
    record_gateway_heartbeat,
)

GATEWAY_ID = uuid.uuid4()

HOME = (50.0, 10.0)
POINT_800_M_NORTH = (50.0072, 10.0)


def connect_unit(protocol, wire_id):
    connection = UnitConnection(uuid.uuid4(), protocol, wire_id, get_current_time())
    with open_transaction() as session:
        record_gateway_heartbeat(session, gateway_id=GATEWAY_ID)
        record_connections(session, gateway_id=GATEWAY_ID, connections=[connection])
    return connection


def reconnect_device(device):
    connect_unit(device.unit.protocol, device.unit.wire_id)


def disconnect_device(device):
    with open_transaction() as session:
        unit = session.get(HardwareUnit, device.unit_id)
        connection = UnitConnection(unit.connection_id, unit.protocol, unit.wire_id, unit.connected_at)
        record_disconnections(session, connections=[connection])


def create_fix(point, *, ts=None, **fields):
    return Fix(ts or get_current_time(), *point, **fields)


def report_telemetry(device, **fields):
    with open_transaction() as session:
        ingest_telemetry(session, [ReceivedTelemetry(device.unit_id, get_current_time(), Telemetry(**fields))])


def report_fixes(device, fixes):
    """Ingest `fixes` as one batch, in this order of arrival."""
    reports = [ReceivedTelemetry(device.unit_id, get_current_time(), Telemetry(fix=fix)) for fix in fixes]
    with open_transaction() as session:
        ingest_telemetry(session, reports)


def report_route(device, clock, points, *, interval_s=10, **fields):
    """Report one fix per point, advancing `clock` by `interval_s` before each."""
    for point in points:
        clock.advance(seconds=interval_s)
        report_telemetry(device, fix=create_fix(point, **fields))


def send_request(device, request):
    with open_transaction() as session:
        return handle_device_request(request, session, session.get(Device, device.id))


def claim_command(device):
    """Return the next OutgoingCommand that the gateway would send, or None."""
    with open_transaction() as session:
        unit = session.get(HardwareUnit, device.unit_id)
        return claim_next_command(session, unit_id=unit.id, connection_id=unit.connection_id)


def answer_command(command, outcome=Outcome.DONE, **fields):
    with open_transaction() as session:
        record_command_result(session, CommandResult(command.id, outcome, **fields))


def acknowledge_commands(device):
    """Claim and acknowledge every sendable command, and return their instructions."""
    instructions = []
    while command := claim_command(device):
        answer_command(command)
        instructions.append(command.instruction)
    return instructions

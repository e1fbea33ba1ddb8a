import asyncio
import uuid
from datetime import timedelta

from keepsight.features.ingest.telemetry import ReceivedTelemetry, Telemetry
from keepsight.gateway.batch_writer import BatchWriter
from tests.support.hardware import HOME, create_fix
from tests.support.positions import list_stored_positions


def test_report_that_cannot_be_stored_costs_only_itself(vehicle, clock):
    acks = []
    writer = BatchWriter(uuid.uuid4(), send_frame=lambda _, frame: acks.append(frame))
    for index, battery in enumerate([50, 2**40, 48]):
        received_at = clock.now + timedelta(seconds=index)
        telemetry = Telemetry(create_fix(HOME, ts=received_at), battery=battery, ack=b"%d" % index)
        writer.pending.reports.append(ReceivedTelemetry(vehicle.unit_id, received_at, telemetry))
    writer.stop()

    asyncio.run(writer.write_batches())

    assert ([position.ts.second for position in list_stored_positions()], acks) == ([0, 2], [b"0", b"2"])

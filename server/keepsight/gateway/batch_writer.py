"""Collects what connections report and stores it in one transaction per batch."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from keepsight.features.ingest.service import ingest_telemetry
from keepsight.features.ingest.telemetry import ReceivedTelemetry
from keepsight.features.units.service import UnitConnection, record_connections, record_disconnections
from keepsight.gateway.transactions import run_transaction
from keepsight.metrics import DROPPED_FIXES

MAX_PENDING_REPORT_COUNT = 20_000
FLUSH_INTERVAL_S = 0.02

logger = structlog.get_logger(__name__)


@dataclass
class Batch:
    connections: list[UnitConnection] = field(default_factory=list)
    reports: list[ReceivedTelemetry] = field(default_factory=list)
    disconnections: list[UnitConnection] = field(default_factory=list)


class BatchWriter:
    def __init__(self, gateway_id: UUID, *, send_frame: Callable[[str, bytes], None]) -> None:
        self.pending = Batch()
        self._gateway_id = gateway_id
        self._send_frame = send_frame
        self._batch_taken = asyncio.Event()
        self._is_stopping = False
        # Voice transcoding and lock waits can occupy every thread of the default executor.
        self._executor = ThreadPoolExecutor(max_workers=1)

    async def wait_for_capacity(self) -> None:
        """A connection awaits this before it decodes, so a full batch stops the socket reads."""
        while len(self.pending.reports) >= MAX_PENDING_REPORT_COUNT:
            self._batch_taken.clear()
            await self._batch_taken.wait()

    async def write_batches(self) -> None:
        """Write until `stop` was called and nothing is pending."""
        while not (self._is_stopping and self.pending == Batch()):
            await asyncio.sleep(FLUSH_INTERVAL_S)
            batch, self.pending = self.pending, Batch()
            self._batch_taken.set()
            if batch != Batch():
                await self._write_batch(batch)

    def stop(self) -> None:
        self._is_stopping = True

    async def _write_batch(self, batch: Batch) -> None:
        try:
            await run_transaction(lambda session: self._store_batch(session, batch), executor=self._executor)
        except Exception:
            logger.exception("batch_failed", report_count=len(batch.reports))
            parts = split_batch(batch)
            if not parts and any(report.telemetry.fix for report in batch.reports):
                DROPPED_FIXES.labels(reason="storage_error").inc()
            for part in parts:
                await self._write_batch(part)
            return
        for report in batch.reports:
            if report.telemetry.ack:
                self._send_frame(report.unit_id, report.telemetry.ack)

    def _store_batch(self, session: Session, batch: Batch) -> None:
        record_connections(session, gateway_id=self._gateway_id, connections=batch.connections)
        ingest_telemetry(session, batch.reports)
        record_disconnections(session, connections=batch.disconnections)


def split_batch(batch: Batch) -> list[Batch]:
    """Halve `batch` in storage order, so that one bad entry costs only itself. A single entry gives no parts."""
    connection_count, report_count = len(batch.connections), len(batch.reports)
    middle = (connection_count + report_count + len(batch.disconnections)) // 2
    if middle == 0:
        return []
    report_index = max(0, middle - connection_count)
    disconnection_index = max(0, report_index - report_count)
    return [
        Batch(batch.connections[:middle], batch.reports[:report_index], batch.disconnections[:disconnection_index]),
        Batch(batch.connections[middle:], batch.reports[report_index:], batch.disconnections[disconnection_index:]),
    ]

"""The TCP listeners and the registry of their connections."""

import asyncio
import signal
import sys
import uuid
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from functools import partial

import structlog
import uvloop
from sqlalchemy import delete

from keepsight.config import get_settings
from keepsight.features.commands.dispatch import list_units_with_queued_commands
from keepsight.features.commands.lifecycle import COMMAND_CHANNEL
from keepsight.features.units.models import Gateway, WireProtocol
from keepsight.features.units.service import UnitConnection, record_gateway_heartbeat
from keepsight.gateway.batch_writer import BatchWriter
from keepsight.gateway.connection import READ_SIZE_BYTES, Connection
from keepsight.gateway.protocols import PROTOCOL_SESSIONS
from keepsight.gateway.protocols.base import ProtocolError
from keepsight.gateway.transactions import run_transaction
from keepsight.metrics import OPEN_CONNECTIONS
from keepsight.pubsub import receive_messages

LISTEN_BACKLOG = 16_384
SWEEP_INTERVAL_S = 1
CANCEL_RETRY_INTERVAL_S = 0.1
THREAD_SWITCH_INTERVAL_S = 0.0002
"""While a batch is stored, each event loop iteration waits this long for the GIL. The default is 5 ms."""

logger = structlog.get_logger(__name__)


class GatewayServer:
    def __init__(self) -> None:
        self._id = uuid.uuid4()
        self._batch_writer = BatchWriter(self._id, send_frame=self._send_frame)
        self._connection_tasks: dict[Connection, asyncio.Task[None]] = {}
        self._connections_by_unit_id: dict[str, Connection] = {}
        # A heartbeat that waits behind other transactions would get every unit of this gateway marked offline.
        self._heartbeat_executor = ThreadPoolExecutor(max_workers=1)

    @asynccontextmanager
    async def serve(
        self, host: str, ports: Mapping[WireProtocol, int], *, reuse_port: bool = False
    ) -> AsyncIterator[dict[WireProtocol, int]]:
        """Listen on `ports` and yield the bound ports. On exit, store the pending batch."""
        await self._record_heartbeat()
        listeners = {
            protocol: await asyncio.start_server(
                partial(self._accept_connection, protocol),
                host,
                port,
                backlog=LISTEN_BACKLOG,
                limit=READ_SIZE_BYTES,
                reuse_port=reuse_port,
            )
            for protocol, port in ports.items()
        }
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(self._batch_writer.write_batches())
            sweeps = (self._close_idle_connections, self._record_heartbeat, self._request_queued_deliveries)
            loops = [
                task_group.create_task(loop) for loop in (self._forward_notifications(), *map(_repeat_sweep, sweeps))
            ]
            yield {protocol: listener.sockets[0].getsockname()[1] for protocol, listener in listeners.items()}
            for task in loops:
                await _cancel_task(task)
            for listener in listeners.values():
                listener.close()
            for connection in self._connection_tasks:
                connection.close()
            await asyncio.gather(*self._connection_tasks.values())
            self._batch_writer.stop()
        await run_transaction(lambda session: session.execute(delete(Gateway).where(Gateway.id == self._id)))

    def _accept_connection(
        self, protocol: WireProtocol, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        connection = Connection(writer, PROTOCOL_SESSIONS[protocol](), self._batch_writer, on_identified=self._register)
        self._connection_tasks[connection] = asyncio.create_task(self._serve_connection(protocol, connection, reader))

    async def _serve_connection(
        self, protocol: WireProtocol, connection: Connection, reader: asyncio.StreamReader
    ) -> None:
        try:
            with OPEN_CONNECTIONS.labels(protocol=protocol).track_inprogress():
                await connection.read_frames(reader)
        except (OSError, ProtocolError) as error:
            logger.debug("connection_closed", protocol=protocol, error_type=type(error).__name__)
        except Exception:
            logger.exception("connection_failed", protocol=protocol)
        finally:
            connection.close()
            self._unregister(connection)

    def _register(self, connection: Connection, unit: UnitConnection) -> None:
        if previous_connection := self._connections_by_unit_id.get(unit.unit_id):
            previous_connection.close()
        self._connections_by_unit_id[unit.unit_id] = connection
        self._batch_writer.pending.connections.append(unit)

    def _unregister(self, connection: Connection) -> None:
        del self._connection_tasks[connection]
        if connection.unit and self._connections_by_unit_id.get(connection.unit.unit_id) is connection:
            del self._connections_by_unit_id[connection.unit.unit_id]
            self._batch_writer.pending.disconnections.append(connection.unit)

    def _send_frame(self, unit_id: str, frame: bytes) -> None:
        if connection := self._connections_by_unit_id.get(unit_id):
            connection.send_frame(frame)

    def _request_delivery(self, unit_id: str) -> None:
        if connection := self._connections_by_unit_id.get(unit_id):
            connection.request_delivery()

    async def _forward_notifications(self) -> None:
        async for unit_id in receive_messages(COMMAND_CHANNEL):
            self._request_delivery(unit_id.decode())

    async def _close_idle_connections(self) -> None:
        now_s = asyncio.get_running_loop().time()
        for connection in self._connection_tasks:
            if connection.deadline_s < now_s:
                connection.close()

    async def _request_queued_deliveries(self) -> None:
        """Deliver the commands that were held, queued offline or not notified."""
        for unit_id in await run_transaction(partial(list_units_with_queued_commands, gateway_id=self._id)):
            self._request_delivery(unit_id)

    async def _record_heartbeat(self) -> None:
        record_heartbeat = partial(record_gateway_heartbeat, gateway_id=self._id)
        if not await run_transaction(record_heartbeat, executor=self._heartbeat_executor):
            # The scheduler deleted this gateway during a database outage, which marked its units offline.
            units = [connection.unit for connection in self._connections_by_unit_id.values() if connection.unit]
            self._batch_writer.pending.connections.extend(units)


async def _repeat_sweep(sweep: Callable[[], Awaitable[None]]) -> None:
    """Each sweep has its own task, so one that waits for the database or fails does not stop the others."""
    while True:
        await asyncio.sleep(SWEEP_INTERVAL_S)
        try:
            await sweep()
        except Exception:
            logger.exception("sweep_failed", sweep=sweep.__name__)


async def _cancel_task(task: asyncio.Task[None]) -> None:
    """Cancel until `task` ends, because the Redis client can discard a cancellation while it connects."""
    while task.cancel():
        await asyncio.wait([task], timeout=CANCEL_RETRY_INTERVAL_S)


async def serve_until_signal() -> None:
    settings = get_settings()
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    ports = {WireProtocol.GT06: settings.gt06_port, WireProtocol.WATCH: settings.watch_port}
    async with GatewayServer().serve(settings.bind_host, ports, reuse_port=settings.gateway_reuse_port):
        logger.info("gateway_started", gt06_port=settings.gt06_port, watch_port=settings.watch_port)
        await stop_requested.wait()


def run_gateway() -> None:
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_S)
    uvloop.run(serve_until_signal())

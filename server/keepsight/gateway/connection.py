"""One device's TCP connection."""

import asyncio
import uuid
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime

import redis
import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.commands.dispatch import claim_next_command, record_command_result
from keepsight.features.commands.instructions import CommandResult
from keepsight.features.devices.models import Device
from keepsight.features.ingest.requests import DeviceRequest, handle_device_request
from keepsight.features.ingest.telemetry import ReceivedTelemetry, Telemetry
from keepsight.features.units.models import get_live_audio_channel
from keepsight.features.units.service import UnitConnection
from keepsight.gateway.batch_writer import BatchWriter
from keepsight.gateway.protocols.base import Identity, LiveAudio, Message, OutgoingFrame, ProtocolSession
from keepsight.gateway.transactions import run_transaction
from keepsight.pubsub import publish_message

FIRST_FRAME_TIMEOUT_S = 30
READ_SIZE_BYTES = 4096
MAX_BYTES_PER_S = 512 * 1024
MAX_MESSAGES_PER_S = 500
MAX_UNSENT_BYTES = 256 * 1024
COMMAND_REPLY_TIMEOUT_S = 8
"""How long an unanswered command delays the next one. A later reply is still matched."""

logger = structlog.get_logger(__name__)


class Connection:
    def __init__(
        self,
        writer: asyncio.StreamWriter,
        protocol_session: ProtocolSession,
        batch_writer: BatchWriter,
        *,
        on_identified: Callable[["Connection", UnitConnection], None],
    ) -> None:
        self.unit: UnitConnection | None = None
        self.deadline_s = asyncio.get_running_loop().time() + FIRST_FRAME_TIMEOUT_S
        """The event loop time at which the gateway closes the connection unless a valid frame arrives."""
        self._writer = writer
        self._protocol_session = protocol_session
        self._batch_writer = batch_writer
        self._on_identified = on_identified
        self._delivery_task: asyncio.Task[None] | None = None
        self._is_delivery_requested = False
        self._awaited_command_id: uuid.UUID | None = None
        self._reply_wait_ended = asyncio.Event()

    async def read_frames(self, reader: asyncio.StreamReader) -> None:
        loop = asyncio.get_running_loop()
        while data := await reader.read(READ_SIZE_BYTES):
            received_at = get_current_time()
            await self._batch_writer.wait_for_capacity()
            if messages := self._protocol_session.receive_data(data, received_at):
                self.deadline_s = loop.time() + self._protocol_session.idle_timeout_s
                await self._handle_messages(messages, received_at)
            if len(data) == READ_SIZE_BYTES:
                # A read of buffered data does not yield, so an endless sender would starve the other connections.
                await asyncio.sleep(max(len(data) / MAX_BYTES_PER_S, len(messages) / MAX_MESSAGES_PER_S))

    def send_frame(self, frame: bytes) -> None:
        if self._writer.is_closing():
            return
        self._writer.write(frame)
        if self._writer.transport.get_write_buffer_size() > MAX_UNSENT_BYTES:
            self.close()

    def close(self) -> None:
        self._writer.transport.abort()
        self._reply_wait_ended.set()

    def request_delivery(self) -> None:
        """Send the unit's queued commands, one at a time."""
        self._is_delivery_requested = True
        if self.unit and (self._delivery_task is None or self._delivery_task.done()):
            self._delivery_task = asyncio.create_task(self._run_delivery(self.unit))

    async def _handle_messages(self, messages: list[Message], received_at: datetime) -> None:
        for message in messages:
            if isinstance(message, OutgoingFrame):
                self.send_frame(message.frame)
            elif isinstance(message, Identity):
                self.unit = UnitConnection(uuid.uuid4(), self._protocol_session.protocol, message.wire_id, received_at)
                self._on_identified(self, self.unit)
            elif self.unit and isinstance(message, Telemetry):
                self._batch_writer.pending.reports.append(ReceivedTelemetry(self.unit.unit_id, received_at, message))
            elif isinstance(message, CommandResult):
                await self._record_result(message)
            elif self.unit and isinstance(message, DeviceRequest):
                await self._handle_request(self.unit.unit_id, message)
            elif self.unit and isinstance(message, LiveAudio):
                with suppress(redis.RedisError):
                    channel = get_live_audio_channel(self.unit.unit_id)
                    await asyncio.to_thread(publish_message, channel, message.amr_frames)

    async def _record_result(self, result: CommandResult) -> None:
        await run_transaction(lambda session: record_command_result(session, result))
        if result.command_id == self._awaited_command_id:
            self._reply_wait_ended.set()

    async def _handle_request(self, unit_id: str, request: DeviceRequest) -> None:
        def handle_request(session: Session) -> bool:
            device = session.scalar(select(Device).where(Device.unit_id == unit_id))
            return device is not None and handle_device_request(request, session, device)

        try:
            is_successful = await run_transaction(handle_request)
        except Exception:
            # Closing the connection would make the unit reconnect and repeat the request without end.
            logger.exception("device_request_failed", request_type=type(request).__name__)
            is_successful = False
        if ack := request.success_ack if is_successful else request.failure_ack:
            self.send_frame(ack)

    async def _run_delivery(self, unit: UnitConnection) -> None:
        try:
            await self._deliver_commands(unit)
        except Exception:
            # The sweep requests another delivery while a command is queued.
            logger.exception("command_delivery_failed", protocol=unit.protocol)

    async def _deliver_commands(self, unit: UnitConnection) -> None:
        while self._is_delivery_requested and not self._writer.is_closing():
            self._is_delivery_requested = False
            command = await run_transaction(
                lambda session: claim_next_command(session, unit_id=unit.unit_id, connection_id=unit.id)
            )
            if command:
                self._is_delivery_requested = True
                self._awaited_command_id = command.id
                self._reply_wait_ended.clear()
                await self._handle_messages(self._protocol_session.start_command(command), get_current_time())
                with suppress(TimeoutError):
                    await asyncio.wait_for(self._reply_wait_ended.wait(), COMMAND_REPLY_TIMEOUT_S)

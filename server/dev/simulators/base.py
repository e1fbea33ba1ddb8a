"""What every simulator does: hold a TCP connection, move, and report."""

import asyncio
import random
import time
from abc import ABC, abstractmethod
from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from typing import ClassVar, Self

import structlog

from dev.simulators.motion import Motion
from dev.town import HOME, Coordinate
from keepsight.errors import ConflictError

TICK_INTERVAL_S = 1
RECONNECT_DELAY_S = 1
HEARTBEAT_INTERVAL_S = 15
FACTORY_REPORT_INTERVAL_S = 60
MAX_BUFFERED_FIX_COUNT = 1000
MAX_LOG_LENGTH = 50

logger = structlog.get_logger(__name__)


class ReplyMode(StrEnum):
    NORMAL = "normal"
    SILENT = "silent"
    ERROR = "error"


class UnsupportedControlError(ConflictError):
    """The simulator cannot perform the control in its present state, or at all."""

    code = "unsupported_control"


@dataclass(frozen=True)
class SimulatedFix:
    ts: datetime
    coordinate: Coordinate
    speed_kmh: float
    heading_deg: int
    is_valid: bool


@dataclass(frozen=True)
class IncomingCall:
    number: str
    is_accepted: bool


class Simulator(ABC):
    """Use it as an async context manager, or call `start` and `close`."""

    CRUISE_SPEED_KMH: ClassVar[float]
    ROAM_RADIUS_BLOCKS: ClassVar[int]
    REPORT_DISTANCE_M: ClassVar[float]
    """A moving unit also reports after this distance and at each turn, whatever its report interval."""

    def __init__(self, imei: str, *, host: str, port: int, coordinate: Coordinate = HOME) -> None:
        self.imei = imei
        self.motion = Motion(
            coordinate,
            cruise_speed_kmh=self.CRUISE_SPEED_KMH,
            roam_radius_blocks=self.ROAM_RADIUS_BLOCKS,
            generator=random.Random(imei),
        )
        self.battery = 84
        self.has_gps_fix = True
        self.reply_mode = ReplyMode.NORMAL
        self.report_interval_s = FACTORY_REPORT_INTERVAL_S
        self.restart_count = 0
        self.received_commands: deque[str] = deque(maxlen=MAX_LOG_LENGTH)
        self._address = (host, port)
        self._writer: asyncio.StreamWriter | None = None
        self._acknowledged = asyncio.Event()
        self._network_enabled = asyncio.Event()
        self._network_enabled.set()
        self._report_lock = asyncio.Lock()
        self._report_requested = False
        self._buffered_fixes: deque[SimulatedFix] = deque(maxlen=MAX_BUFFERED_FIX_COUNT)
        self._reported_at_s = 0
        self._reported_odometer_m = 0.0
        self._tasks: list[asyncio.Task[None]] = []

    async def __aenter__(self) -> Self:
        self.start()
        return self

    async def __aexit__(self, *_: object) -> None:
        await self.close()

    def start(self) -> None:
        loops = (self._maintain_connection(), self._run_ticks(), self._send_heartbeats())
        self._tasks = [asyncio.create_task(loop) for loop in loops]

    async def close(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)
        self._close_connection()

    @property
    def is_connected(self) -> bool:
        """Whether the gateway has acknowledged the present connection."""
        return self._acknowledged.is_set()

    @property
    def is_online(self) -> bool:
        """Whether the unit has cellular coverage. Without it, the unit buffers its fixes."""
        return self._network_enabled.is_set()

    @is_online.setter
    def is_online(self, value: bool) -> None:
        if value:
            self._network_enabled.set()
        else:
            self._network_enabled.clear()
            self._close_connection()

    async def wait_until_connected(self) -> None:
        await self._acknowledged.wait()

    def start_moving(self) -> None:
        self.motion.start_roaming()

    def drive_to(self, destination: Coordinate) -> None:
        self.motion.start_route(destination)

    async def stop_moving(self) -> None:
        self.motion.stop()
        await self.report_position()

    async def jump_to(self, coordinate: Coordinate) -> None:
        self.motion.stop()
        self.motion.coordinate = coordinate
        await self.report_position()

    async def report_position(self) -> None:
        """Send one fix. Timestamps have a resolution of 1 s, so this waits until the fix has one of its own."""
        async with self._report_lock:
            while int(time.time()) == self._reported_at_s:
                await asyncio.sleep(1 - time.time() % 1)
            fix = self._get_fix()
            self._reported_at_s, self._reported_odometer_m = int(fix.ts.timestamp()), self.motion.odometer_m
            self._report_requested = False
            if self._writer:
                self._send_fix(fix, is_buffered=False)
            else:
                self._buffered_fixes.append(fix)

    @abstractmethod
    def send_heartbeat(self) -> None: ...

    @abstractmethod
    def raise_alarm(self, alarm_type: str) -> None: ...

    @abstractmethod
    def _send_greeting(self) -> None: ...

    @abstractmethod
    def _send_fix(self, fix: SimulatedFix, *, is_buffered: bool) -> None: ...

    @abstractmethod
    async def _receive_frame(self, reader: asyncio.StreamReader) -> None: ...

    @abstractmethod
    def _get_timer_interval_s(self) -> float:
        """Return the time between periodic fixes in the present state."""

    def _update_firmware_state(self) -> None:  # noqa: B027
        """Called on every tick."""

    def _get_fix(self) -> SimulatedFix:
        motion = self.motion
        return SimulatedFix(
            datetime.now(UTC), motion.coordinate, motion.speed_kmh, motion.heading_deg, self.has_gps_fix
        )

    def _write(self, frame: bytes) -> None:
        if self._writer:
            self._writer.write(frame)

    def _restart(self) -> None:
        self.restart_count += 1
        self._close_connection()

    def _close_connection(self) -> None:
        self._acknowledged.clear()
        if self._writer:
            self._writer.close()
            self._writer = None

    async def _maintain_connection(self) -> None:
        while await self._network_enabled.wait():
            try:
                await self._run_connection()
            except ValueError:
                logger.exception("simulator_received_malformed_frame", imei=self.imei)
            except (OSError, asyncio.IncompleteReadError):
                pass
            self._close_connection()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _run_connection(self) -> None:
        reader, self._writer = await asyncio.open_connection(*self._address)
        if not self.is_online:
            return
        self._send_greeting()
        while self._buffered_fixes:
            self._send_fix(self._buffered_fixes.popleft(), is_buffered=True)
        await self.report_position()
        while self._writer:
            await self._receive_frame(reader)

    async def _send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_S)
            self.send_heartbeat()

    async def _run_ticks(self) -> None:
        while True:
            await asyncio.sleep(TICK_INTERVAL_S)
            has_reached_waypoint = self.motion.advance(TICK_INTERVAL_S)
            self._update_firmware_state()
            if (
                has_reached_waypoint
                or self._report_requested
                or self.motion.odometer_m - self._reported_odometer_m >= self.REPORT_DISTANCE_M
                or time.time() - self._reported_at_s >= self._get_timer_interval_s()
            ):
                await self.report_position()

"""The part of the watch protocol that watches and collars share."""

import asyncio
import math
from collections import deque
from typing import ClassVar

from dev.simulators import watch_frames as frames
from dev.simulators.audio import measure_duration_s
from dev.simulators.base import MAX_LOG_LENGTH, ReplyMode, SimulatedFix, Simulator, UnsupportedControlError
from dev.town import HOME, Coordinate

ALARM_BITS = {"sos": 16, "lowBattery": 17}
ACKNOWLEDGED_KEYWORDS = {"LK", "AL", "CONFIG"}
KEYWORDS_WITH_STATUS = {"TK", "CORRECT"}
"""The commands that have an error reply. A unit that fails any other command does not reply."""


class WearableSimulator(Simulator):
    CRUISE_SPEED_KMH = 6
    ROAM_RADIUS_BLOCKS = 2
    REPORT_DISTANCE_M = 8
    EXTENSION_KEYS: ClassVar[tuple[str, ...]]

    def __init__(
        self, imei: str, *, host: str, port: int, coordinate: Coordinate = HOME, has_extensions: bool = True
    ) -> None:
        super().__init__(imei, host=host, port=port, coordinate=coordinate)
        self.wire_id = imei[4:14]
        self.has_extensions = has_extensions
        self.ring_count = 0
        self.received_clip_durations_s: deque[float] = deque(maxlen=MAX_LOG_LENGTH)

    def send_heartbeat(self) -> None:
        self._send(f"LK,0,0,{self.battery}")

    def raise_alarm(self, alarm_type: str) -> None:
        if alarm_type not in ALARM_BITS:
            raise UnsupportedControlError(f"alarm_type={alarm_type} is not one of {list(ALARM_BITS)}")
        status = 1 << ALARM_BITS[alarm_type]
        self._send(f"AL,{frames.format_position(self._get_fix(), battery=self.battery, status=status)}")

    def _send(self, content: str, audio: bytes = b"") -> None:
        self._write(frames.encode_frame(self.wire_id, content.encode("ascii") + frames.escape_audio(audio)))

    def _send_greeting(self) -> None:
        extensions = [f"{key}:1" for key in self.EXTENSION_KEYS if self.has_extensions]
        self._send(",".join(["CONFIG", "TB:1", *extensions]))
        self.send_heartbeat()

    def _send_fix(self, fix: SimulatedFix, *, is_buffered: bool) -> None:
        self._send(f"{'UD2' if is_buffered else 'UD'},{frames.format_position(fix, battery=self.battery)}")

    def _get_timer_interval_s(self) -> float:
        return self.report_interval_s if self.motion.is_moving else math.inf

    async def _receive_frame(self, reader: asyncio.StreamReader) -> None:
        keyword_bytes, _, argument = (await frames.read_frame(reader)).partition(b",")
        keyword = keyword_bytes.decode("ascii").upper()
        if keyword in ACKNOWLEDGED_KEYWORDS or (keyword == "TK" and len(argument) == 1):
            self._acknowledged.set()
            return
        fields = [keyword, *argument.decode("ascii").split(",")] if argument and keyword != "TK" else [keyword]
        self.received_commands.append(",".join(fields))
        if self.reply_mode is ReplyMode.NORMAL:
            if reply := self._store_clip(argument) if keyword == "TK" else self._execute_command(fields):
                self._send(reply)
        elif self.reply_mode is ReplyMode.ERROR and keyword in KEYWORDS_WITH_STATUS:
            self._send(f"{keyword},0")

    def _store_clip(self, escaped_audio: bytes) -> str:
        duration_s = measure_duration_s(frames.unescape_audio(escaped_audio))
        if not duration_s:
            return "TK,0"
        self.received_clip_durations_s.append(duration_s)
        return "TK,1"

    def _execute_command(self, fields: list[str]) -> str | None:
        """Return the reply. Firmware ignores a command that it does not know."""
        match fields:
            case ["CR"]:
                self._report_requested = True
            case ["UPLOAD", interval_s]:
                self.report_interval_s = int(interval_s)
            case ["FIND"]:
                self.ring_count += 1
            case ["RESET"]:
                asyncio.get_running_loop().call_soon(self._restart)
            case _:
                return None
        return fields[0]

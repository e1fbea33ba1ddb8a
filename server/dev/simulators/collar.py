"""A pet collar on the watch protocol."""

import asyncio
import time
from collections import deque

from dev.simulators.audio import STREAM_BIT_RATE, AmrEncoder, generate_tone
from dev.simulators.base import MAX_LOG_LENGTH
from dev.simulators.wearable import WearableSimulator
from dev.town import HOME, Coordinate

AUDIO_CHUNK_DURATION_S = 0.2


class CollarSimulator(WearableSimulator):
    EXTENSION_KEYS = ("KSCORRECT", "KSLISTEN")

    def __init__(
        self, imei: str, *, host: str, port: int, coordinate: Coordinate = HOME, has_extensions: bool = True
    ) -> None:
        super().__init__(imei, host=host, port=port, coordinate=coordinate, has_extensions=has_extensions)
        self.tone_frequency_hz = 440.0
        self.correction_levels: deque[int] = deque(maxlen=MAX_LOG_LENGTH)
        self._stream_task: asyncio.Task[None] | None = None

    @property
    def is_streaming(self) -> bool:
        return self._stream_task is not None and not self._stream_task.done()

    def _execute_command(self, fields: list[str]) -> str | None:
        match fields:
            case ["CORRECT", level, deadline_s] if self.has_extensions:
                if time.time() > int(deadline_s) or not 1 <= int(level) <= 5:
                    return "CORRECT,0"
                self.correction_levels.append(int(level))
                return "CORRECT,1"
            case ["LISTEN", duration_s] if self.has_extensions:
                self._stop_stream()
                self._stream_task = asyncio.create_task(self._stream_tone(int(duration_s)))
                return "LISTEN"
        return super()._execute_command(fields)

    def _close_connection(self) -> None:
        self._stop_stream()
        super()._close_connection()

    def _stop_stream(self) -> None:
        if self._stream_task:
            self._stream_task.cancel()

    async def _stream_tone(self, duration_s: int) -> None:
        encoder = AmrEncoder(STREAM_BIT_RATE)
        loop = asyncio.get_running_loop()
        started_at_s = loop.time()
        for sequence in range(round(duration_s / AUDIO_CHUNK_DURATION_S)):
            offset_s = sequence * AUDIO_CHUNK_DURATION_S
            await asyncio.sleep(started_at_s + offset_s + AUDIO_CHUNK_DURATION_S - loop.time())
            tone = generate_tone(self.tone_frequency_hz, start_s=offset_s, duration_s=AUDIO_CHUNK_DURATION_S)
            self._send(f"AUDIO,{sequence},", encoder.encode_samples(tone))

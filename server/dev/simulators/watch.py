"""A child's phone watch."""

from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from dev.simulators import watch_frames as frames
from dev.simulators.audio import create_voice_clip
from dev.simulators.base import MAX_LOG_LENGTH, IncomingCall, UnsupportedControlError
from dev.simulators.wearable import WearableSimulator
from dev.town import HOME, Coordinate


@dataclass(frozen=True)
class WatchContact:
    name: str
    number: str


class WatchSimulator(WearableSimulator):
    EXTENSION_KEYS = ("KSFRIENDS",)

    def __init__(
        self, imei: str, *, host: str, port: int, coordinate: Coordinate = HOME, has_extensions: bool = True
    ) -> None:
        super().__init__(imei, host=host, port=port, coordinate=coordinate, has_extensions=has_extensions)
        self.sos_numbers: list[str] = []
        self.rejects_unknown_callers = False
        self.class_slots: list[str] = []
        """As on the wire: `08:00-12:00-0111110`, with flags from Sunday to Saturday."""
        self.utc_offset_min = 0
        self.friend_wire_ids: list[str] = []
        self.received_texts: deque[str] = deque(maxlen=MAX_LOG_LENGTH)
        self.calls: deque[IncomingCall] = deque(maxlen=MAX_LOG_LENGTH)
        self._contact_pages: dict[str, list[WatchContact]] = {"PHB": [], "PHB2": []}
        self._whitelist_pages: dict[str, list[str]] = {"WHITELIST1": [], "WHITELIST2": []}

    @property
    def contacts(self) -> list[WatchContact]:
        return [contact for page in self._contact_pages.values() for contact in page]

    @property
    def allowed_numbers(self) -> list[str]:
        return [number for page in self._whitelist_pages.values() for number in page]

    @property
    def is_class_mode_active(self) -> bool:
        now = self._get_local_time()
        return any(
            flags[now.isoweekday() % 7] == "1" and start.zfill(5) <= f"{now:%H:%M}" < end.zfill(5)
            for start, end, flags in (slot.split("-") for slot in self.class_slots)
        )

    def receive_call(self, number: str) -> None:
        is_known = number in [*self.sos_numbers, *self.allowed_numbers, *(contact.number for contact in self.contacts)]
        is_accepted = not self.is_class_mode_active and (is_known or not self.rejects_unknown_callers)
        self.calls.append(IncomingCall(number, is_accepted))

    def send_voice(self, duration_s: float) -> None:
        self._send("TK,", create_voice_clip(duration_s))

    def shake(self) -> None:
        position = frames.format_position(self._get_fix(), battery=self.battery)
        self._send(f"PP,{self._get_local_time():%H%M%S},{position}")

    def text_friend(self, friend_wire_id: str, text: str) -> None:
        if not self.has_extensions:
            raise UnsupportedControlError("FRIENDTEXT needs has_extensions=True")
        self._send(f"FRIENDTEXT,{friend_wire_id},{frames.encode_text(text)}")

    def _get_local_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(minutes=self.utc_offset_min)

    def _execute_command(self, fields: list[str]) -> str | None:
        match fields:
            case ["PHB" | "PHB2" as page, *values]:
                pairs = zip(values[::2], values[1::2], strict=False)
                self._contact_pages[page] = [
                    WatchContact(frames.decode_text(name), number) for number, name in pairs if number
                ]
            case ["WHITELIST1" | "WHITELIST2" as page, *numbers]:
                self._whitelist_pages[page] = [number for number in numbers if number]
            case ["SOS", *numbers]:
                self.sos_numbers = [number for number in numbers if number]
            case ["DEVREFUSEPHONESWITCH", switch]:
                self.rejects_unknown_callers = switch == "1"
            case ["SILENCETIME2", *slots]:
                self.class_slots = [slot for slot in slots if slot]
            case ["LZ", _, hours] | ["ZONE", hours]:
                self.utc_offset_min = round(float(hours) * 60)
            case ["MESSAGE", hex_text]:
                self.received_texts.append(frames.decode_text(hex_text))
            case ["PP" | "PPR", *_]:
                self._update_friends(fields)
                return None
            case _:
                return super()._execute_command(fields)
        return fields[0]

    def _update_friends(self, fields: list[str]) -> None:
        match fields:
            case ["PP", wire_id] if wire_id not in ("1", "2", *self.friend_wire_ids):
                self.friend_wire_ids.append(wire_id)
            case ["PPR"]:
                self.friend_wire_ids.clear()
            case ["PPR", wire_id] if wire_id in self.friend_wire_ids:
                self.friend_wire_ids.remove(wire_id)

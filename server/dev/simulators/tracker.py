"""A GT06 vehicle tracker, in either command dialect."""

import asyncio
import itertools
from collections import deque

from dev.simulators import gt06_frames as frames
from dev.simulators.base import (
    FACTORY_REPORT_INTERVAL_S,
    MAX_LOG_LENGTH,
    IncomingCall,
    ReplyMode,
    SimulatedFix,
    Simulator,
    UnsupportedControlError,
)
from dev.town import HOME, Coordinate
from keepsight.features.units.models import CommandDialect

ALARM_CODES = {"sos": 0x01, "powerCut": 0x02, "vibration": 0x03, "overspeed": 0x06, "lowBattery": 0x19}
MAX_FUEL_CUT_SPEED_KMH = 20
MAX_VOLTAGE_LEVEL = 6
ERROR_REPLY = "Command error!"


class TrackerSimulator(Simulator):
    CRUISE_SPEED_KMH = 50
    ROAM_RADIUS_BLOCKS = 9
    REPORT_DISTANCE_M = 30

    def __init__(
        self,
        imei: str,
        *,
        host: str,
        port: int,
        coordinate: Coordinate = HOME,
        dialect: CommandDialect = CommandDialect.CONCOX,
        has_extensions: bool = True,
    ) -> None:
        super().__init__(imei, host=host, port=port, coordinate=coordinate)
        self.dialect = dialect
        self.has_extensions = has_extensions
        self.is_ignition_on = False
        self.has_external_power = True
        self.is_armed = False
        self.is_fuel_cut = False
        self.defers_fuel_cut = False
        """Whether to defer a cut even when the unit is slow and has a fix."""
        self.is_fuel_cut_deferred = False
        self.allowed_numbers: list[str] = []
        self.calls: deque[IncomingCall] = deque(maxlen=MAX_LOG_LENGTH)
        self._parked_report_interval_s = FACTORY_REPORT_INTERVAL_S
        self._serials = itertools.count(1)

    def start_moving(self) -> None:
        self._start_engine()
        super().start_moving()

    def drive_to(self, destination: Coordinate) -> None:
        self._start_engine()
        super().drive_to(destination)

    def receive_call(self, number: str) -> None:
        self.calls.append(IncomingCall(number, not self.allowed_numbers or number in self.allowed_numbers))

    def send_heartbeat(self) -> None:
        self._send(frames.HEARTBEAT, self._encode_status_block(alarm_code=0))

    def raise_alarm(self, alarm_type: str) -> None:
        if alarm_type not in ALARM_CODES:
            raise UnsupportedControlError(f"alarm_type={alarm_type} is not one of {list(ALARM_CODES)}")
        if alarm_type == "powerCut":
            self.has_external_power = False
        cell_block = bytes([len(frames.CELL_BLOCK) + 1]) + frames.CELL_BLOCK
        status_block = self._encode_status_block(alarm_code=ALARM_CODES[alarm_type])
        self._send(
            frames.CONCOX_ALARM if self._is_concox else frames.CLASSIC_ALARM,
            frames.encode_gps_block(self._get_fix()) + cell_block + status_block,
        )

    @property
    def _is_concox(self) -> bool:
        return self.dialect is CommandDialect.CONCOX

    @property
    def _is_fuel_cut_safe(self) -> bool:
        return self.has_gps_fix and self.motion.speed_kmh <= MAX_FUEL_CUT_SPEED_KMH and not self.defers_fuel_cut

    def _start_engine(self) -> None:
        if self.is_fuel_cut:
            raise UnsupportedControlError("the vehicle cannot move while is_fuel_cut=True")
        self.is_ignition_on = True
        self.send_heartbeat()

    def _send(self, frame_type: int, payload: bytes) -> None:
        self._write(frames.encode_frame(frame_type, payload, serial=next(self._serials) % 0x10000))

    def _encode_status_block(self, *, alarm_code: int) -> bytes:
        terminal_info = (
            self.is_fuel_cut << 7
            | self.has_gps_fix << 6
            | self.has_external_power << 2
            | self.is_ignition_on << 1
            | self.is_armed
        )
        voltage_level = round(self.battery * MAX_VOLTAGE_LEVEL / 100)
        return bytes([terminal_info, voltage_level, frames.STRONG_SIGNAL, alarm_code, frames.ENGLISH])

    def _send_greeting(self) -> None:
        self._send(frames.LOGIN, bytes.fromhex(f"0{self.imei}"))
        self.send_heartbeat()

    def _send_fix(self, fix: SimulatedFix, *, is_buffered: bool) -> None:
        payload = frames.encode_gps_block(fix) + frames.CELL_BLOCK
        if self._is_concox:
            self._send(frames.CONCOX_LOCATION, payload + bytes([self.is_ignition_on, 0, is_buffered]))
        else:
            self._send(frames.CLASSIC_LOCATION, payload)

    def _get_timer_interval_s(self) -> float:
        return self.report_interval_s if self.is_ignition_on else self._parked_report_interval_s

    def _update_firmware_state(self) -> None:
        if self.is_fuel_cut_deferred and self._is_fuel_cut_safe:
            self._set_relay(is_cut=True)

    async def _receive_frame(self, reader: asyncio.StreamReader) -> None:
        frame = await frames.read_frame(reader)
        if frame.type == frames.LOGIN:
            self._acknowledged.set()
        elif frame.type == frames.COMMAND:
            self._handle_command(*frames.decode_command(frame.payload))

    def _handle_command(self, server_flag: bytes, text: str) -> None:
        self.received_commands.append(text)
        if self.reply_mode is ReplyMode.SILENT:
            return
        reply = ERROR_REPLY if self.reply_mode is ReplyMode.ERROR else self._execute_command(text)
        if self._is_concox:
            self._send(frames.CONCOX_REPLY, frames.encode_concox_reply(server_flag, reply))
        else:
            self._send(frames.CLASSIC_REPLY, frames.encode_classic_reply(server_flag, reply))

    def _execute_command(self, text: str) -> str:
        match text.removesuffix("#").split(","):
            case ["RESET"]:
                asyncio.get_running_loop().call_soon(self._restart)
                return "OK!"
            case ["GMT", "E" | "W", *_] | ["SPEED" | "SENALM", "ON" | "OFF", *_]:
                return "OK!"
            case ["111"]:
                return self._set_armed(is_armed=True)
            case ["WHITELIST", *numbers] if self.has_extensions:
                self.allowed_numbers = [number for number in numbers if number]
                return "WHITELIST OK"
            case fields:
                return (
                    self._execute_concox_command(fields) if self._is_concox else self._execute_classic_command(fields)
                )

    def _execute_concox_command(self, fields: list[str]) -> str:
        match fields:
            case ["WHERE"]:
                return f"Current position!{self._format_position(date_format='%Y-%m-%d')}"
            case ["RELAY", "1"] if self.is_fuel_cut:
                return "Already in the state of fuel supply cut off,the command is not running!"
            case ["RELAY", "1"] if not self._is_fuel_cut_safe:
                self.is_fuel_cut_deferred = True
                return "GPS not fixed, Cut off the fuel supply operation delay execution!"
            case ["RELAY", "1"]:
                self._set_relay(is_cut=True)
                return "Cut off the fuel supply: Success!"
            case ["RELAY", "0"]:
                self._set_relay(is_cut=False)
                return "Restore fuel supply: Success!"
            case ["DSRESET"]:
                return self._set_armed(is_armed=False)
            case ["TIMER", driving_s, parked_s]:
                return self._set_timer(int(driving_s), int(parked_s))
        return ERROR_REPLY

    def _execute_classic_command(self, fields: list[str]) -> str:
        match fields:
            case ["DWXX", *_]:
                return f"DWXX={self._format_position(date_format='%y-%m-%d')}"
            case ["DYD", *_] if not self.has_gps_fix:
                return "DYD=Unvalued Fix"
            case ["DYD", *_] if self.motion.speed_kmh > MAX_FUEL_CUT_SPEED_KMH:
                return f"DYD=Speed Limit, Speed {self.motion.speed_kmh:.0f}km/h"
            case ["DYD" | "HFYD" as keyword, *_]:
                self._set_relay(is_cut=keyword == "DYD")
                return f"{keyword}=Success!"
            case ["000"]:
                return self._set_armed(is_armed=False)
            case ["TIMER", interval_s]:
                return self._set_timer(int(interval_s), int(interval_s))
        return ERROR_REPLY

    def _set_relay(self, *, is_cut: bool) -> None:
        self.is_fuel_cut, self.is_fuel_cut_deferred = is_cut, False
        if is_cut:
            self.motion.stop()
        asyncio.get_running_loop().call_soon(self.send_heartbeat)

    def _set_armed(self, *, is_armed: bool) -> str:
        self.is_armed = is_armed
        asyncio.get_running_loop().call_soon(self.send_heartbeat)
        return "OK!"

    def _set_timer(self, driving_interval_s: int, parked_interval_s: int) -> str:
        self.report_interval_s, self._parked_report_interval_s = driving_interval_s, parked_interval_s
        return f"TIMER ACC ON:{driving_interval_s}s,ACC OFF:{parked_interval_s}s"

    def _format_position(self, *, date_format: str) -> str:
        fix = self._get_fix()
        if not fix.is_valid:
            return "Lat:,Lon:,Course:,Speed:,DateTime:"
        lat, lon = fix.coordinate
        return (
            f"Lat:{'S' if lat < 0 else 'N'}{abs(lat):.6f},Lon:{'W' if lon < 0 else 'E'}{abs(lon):.6f},"
            f"Course:{fix.heading_deg:.2f},Speed:{fix.speed_kmh:.4f},DateTime:{fix.ts:{date_format} %H:%M:%S}"
        )

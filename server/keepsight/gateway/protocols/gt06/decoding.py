"""Decodes GT06 frames into packets."""

import struct
from collections.abc import Callable
from datetime import UTC, datetime

from keepsight.gateway.protocols.gt06.framing import Frame
from keepsight.gateway.protocols.gt06.packets import (
    Alarm,
    GpsBlock,
    Heartbeat,
    Location,
    Login,
    Packet,
    PacketType,
    Reply,
    StatusBlock,
    TimeRequest,
)

GPS_BLOCK = struct.Struct(">6BxIIBH")
UNITS_PER_DEGREE = 1_800_000
IMEI_BYTE_COUNT = 8
UTF16_ENCODING_CODE = 2

COURSE_MASK = 0x03FF
NORTH_BIT = 1 << 10
WEST_BIT = 1 << 11
VALID_FIX_BIT = 1 << 12
IGNITION_PRESENT_BIT = 1 << 14
IGNITION_ON_BIT = 1 << 15

PACKET_TYPES_4G = frozenset({PacketType.LOCATION_4G, PacketType.ALARM_4G})


def decode_packet(frame: Frame) -> Packet | None:
    """Return None for a type that the server does not use, and for a payload that is too short for its type."""
    decode = DECODERS.get(frame.type)
    try:
        return decode(frame) if decode else None
    except (IndexError, struct.error):
        return None


def _decode_login(frame: Frame) -> Login | None:
    digits = frame.payload[:IMEI_BYTE_COUNT].hex()
    return Login(digits[1:]) if len(digits) == 2 * IMEI_BYTE_COUNT and digits.isdigit() else None


def _decode_heartbeat(frame: Frame) -> Heartbeat:
    return Heartbeat(_decode_status(frame.payload[0], voltage_level=frame.payload[1], gsm_level=frame.payload[2]))


def _decode_voltage_heartbeat(frame: Frame) -> Heartbeat:
    return Heartbeat(_decode_status(frame.payload[0], voltage_level=None, gsm_level=frame.payload[3]))


def _decode_location_v1(frame: Frame) -> Location:
    gps = _decode_gps(frame.payload)
    course_word = int.from_bytes(frame.payload[GPS_BLOCK.size - 2 : GPS_BLOCK.size])
    ignition_on = bool(course_word & IGNITION_ON_BIT) if course_word & IGNITION_PRESENT_BIT else None
    return Location(gps, ignition_on, is_reupload=None)


def _decode_location_v2(frame: Frame) -> Location:
    index = _find_cell_end(frame, GPS_BLOCK.size)
    if len(frame.payload) < index + 3:
        return _decode_location_v1(frame)
    return Location(_decode_gps(frame.payload), bool(frame.payload[index]), bool(frame.payload[index + 2]))


def _decode_alarm(frame: Frame) -> Alarm:
    # The cell length byte after the GPS block is unreliable, so it is skipped.
    index = _find_cell_end(frame, GPS_BLOCK.size + 1)
    terminal_info, voltage_level, gsm_level, code = struct.unpack_from("4B", frame.payload, index)
    status = _decode_status(terminal_info, voltage_level=voltage_level, gsm_level=gsm_level)
    return Alarm(_decode_gps(frame.payload), status, code)


def _decode_reply_v1(frame: Frame) -> Reply:
    # The length byte is 0 on some models, so the text runs up to the language field.
    (server_flag,) = struct.unpack_from(">xI", frame.payload)
    return Reply(server_flag, _decode_text(frame.payload[5:-2], "ascii"))


def _decode_reply_v2(frame: Frame) -> Reply:
    server_flag, encoding_code = struct.unpack_from(">IB", frame.payload)
    encoding = "utf-16-be" if encoding_code == UTF16_ENCODING_CODE else "ascii"
    return Reply(server_flag, _decode_text(frame.payload[5:], encoding))


def _decode_text(data: bytes, encoding: str) -> str:
    return data.decode(encoding, errors="replace").replace("\0", "").strip()


def _find_cell_end(frame: Frame, cell_start: int) -> int:
    """Return the index after the MCC, MNC, LAC and cell id. Bit 15 of the MCC announces a 2-byte MNC."""
    mnc_size = 2 if frame.payload[cell_start] & 0x80 else 1
    lac_and_cell_id_size = 12 if frame.type in PACKET_TYPES_4G else 5
    return cell_start + 2 + mnc_size + lac_and_cell_id_size


def _decode_gps(payload: bytes) -> GpsBlock:
    year, month, day, hour, minute, second, lat, lon, speed_kmh, course_word = GPS_BLOCK.unpack_from(payload)
    try:
        ts = datetime(2000 + year, month, day, hour, minute, second, tzinfo=UTC)
    except ValueError:
        ts = None
    return GpsBlock(
        ts=ts,
        is_valid=bool(course_word & VALID_FIX_BIT),
        lat=(lat if course_word & NORTH_BIT else -lat) / UNITS_PER_DEGREE,
        lon=(-lon if course_word & WEST_BIT else lon) / UNITS_PER_DEGREE,
        speed_kmh=speed_kmh,
        course=course_word & COURSE_MASK,
    )


def _decode_status(terminal_info: int, *, voltage_level: int | None, gsm_level: int) -> StatusBlock:
    return StatusBlock(
        fuel_cut=bool(terminal_info & 0b1000_0000),
        gps_fixed=bool(terminal_info & 0b0100_0000),
        alarm_bits=(terminal_info & 0b0011_1000) >> 3,
        external_power=bool(terminal_info & 0b0000_0100),
        ignition_on=bool(terminal_info & 0b0000_0010),
        armed=bool(terminal_info & 0b0000_0001),
        voltage_level=voltage_level,
        gsm_level=gsm_level,
    )


DECODERS: dict[int, Callable[[Frame], Packet | None]] = {
    PacketType.LOGIN: _decode_login,
    PacketType.HEARTBEAT: _decode_heartbeat,
    PacketType.VOLTAGE_HEARTBEAT: _decode_voltage_heartbeat,
    PacketType.LOCATION_V1: _decode_location_v1,
    PacketType.LOCATION_V2: _decode_location_v2,
    PacketType.LOCATION_4G: _decode_location_v2,
    PacketType.ALARM_V1: _decode_alarm,
    PacketType.ALARM_V2: _decode_alarm,
    PacketType.FENCE_ALARM: _decode_alarm,
    PacketType.ALARM_4G: _decode_alarm,
    PacketType.TIME_REQUEST: lambda frame: TimeRequest(),
    PacketType.REPLY_V1: _decode_reply_v1,
    PacketType.REPLY_V2: _decode_reply_v2,
}

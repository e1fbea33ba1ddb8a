"""Decodes the content of watch-protocol frames into packets."""

import re
from collections.abc import Callable

from keepsight.gateway.protocols.watch import packets
from keepsight.gateway.protocols.watch.escaping import unescape_audio
from keepsight.gateway.protocols.watch.packets import Packet
from keepsight.gateway.protocols.watch.positions import decode_position, parse_integer

IMEI_PATTERN = re.compile("[0-9]{15}")
WIRE_ID_PATTERN = re.compile(r"\w{1,20}", re.ASCII)
VALIDITY_FIELD_INDEX = 2


def decode_packet(content: bytes) -> Packet:
    keyword_bytes, _, arguments = content.partition(b",")
    keyword = keyword_bytes.decode("latin-1").upper()
    # The suffix of UD_LTE or AL_WCDMA names only the radio network.
    decode = DECODERS.get(keyword.partition("_")[0])
    packet = decode(arguments) if decode else None
    return packet or packets.Ack(keyword, is_refusal=arguments == b"0")


def _split_fields(arguments: bytes) -> list[str]:
    return arguments.decode("latin-1").split(",")


def _decode_heartbeat(arguments: bytes) -> packets.Heartbeat:
    match [parse_integer(field) for field in _split_fields(arguments)[:3]]:
        # Some SG units put the battery level between two zeros.
        case [0, int(battery), 0] if 1 <= battery <= 100:
            return packets.Heartbeat(battery)
        case [_, _, last_value]:
            return packets.Heartbeat(last_value)
    return packets.Heartbeat(None)


def _decode_location(arguments: bytes, *, is_buffered: bool) -> packets.Location:
    return packets.Location(decode_position(_split_fields(arguments)), is_buffered)


def _decode_alarm(arguments: bytes) -> packets.Alarm | None:
    return packets.Alarm(decode_position(_split_fields(arguments))) if arguments else None


def _decode_imei(arguments: bytes, *, field_index: int, ack_content: bytes | None) -> packets.ImeiReport:
    imei = "".join(_split_fields(arguments)[field_index : field_index + 1])
    return packets.ImeiReport(imei if IMEI_PATTERN.fullmatch(imei) else None, ack_content)


def _decode_config(arguments: bytes) -> packets.Config | None:
    pairs = (field.partition(":") for field in _split_fields(arguments))
    values = {key.strip().upper(): value.strip() for key, separator, value in pairs if separator}
    # `CONFIG,1` is an echo of the server's ack.
    return None if arguments == b"1" else packets.Config(values)


def _decode_voice(arguments: bytes) -> packets.Voice | None:
    return packets.Voice(unescape_audio(arguments)) if len(arguments) > 1 else None


def _decode_voice_chunk(arguments: bytes) -> packets.VoiceChunk | None:
    try:
        _flag, file_name, number, chunk_count, audio = arguments.split(b",", 4)
        return packets.VoiceChunk(file_name, int(number), int(chunk_count), unescape_audio(audio))
    except ValueError:
        return None


def _decode_listen_audio(arguments: bytes) -> packets.ListenAudio | None:
    _sequence_number, _, audio = arguments.partition(b",")
    return packets.ListenAudio(unescape_audio(audio)) if audio else None


def _decode_pairing_request(arguments: bytes) -> packets.PairingRequest | None:
    fields = _split_fields(arguments)
    # Most firmware puts the watch's local time before the position.
    for position_fields in (fields[1:], fields):
        if position_fields[VALIDITY_FIELD_INDEX : VALIDITY_FIELD_INDEX + 1] in (["A"], ["V"]):
            return packets.PairingRequest(decode_position(position_fields, includes_networks=True))
    return None


def _decode_unpairing_request(arguments: bytes) -> packets.UnpairingRequest | None:
    wire_id = arguments.decode("latin-1")
    return packets.UnpairingRequest(wire_id) if WIRE_ID_PATTERN.fullmatch(wire_id) else None


def _decode_text_to_friend(arguments: bytes) -> packets.TextToFriend | None:
    try:
        wire_id, text_hex = _split_fields(arguments)
        text = bytes.fromhex(text_hex).decode("utf-16-be", errors="replace").replace("\0", "")
    except ValueError:
        return None
    return packets.TextToFriend(wire_id, text) if WIRE_ID_PATTERN.fullmatch(wire_id) else None


DECODERS: dict[str, Callable[[bytes], Packet | None]] = {
    "LK": _decode_heartbeat,
    "UD": lambda arguments: _decode_location(arguments, is_buffered=False),
    "UD2": lambda arguments: _decode_location(arguments, is_buffered=True),
    "AL": _decode_alarm,
    "TKQ": lambda arguments: packets.Poll(b"TKQ"),
    "TKQ2": lambda arguments: packets.Poll(b"TKQ2"),
    "INIT": lambda arguments: packets.Poll(b"INIT,1"),
    "RYIMEI": lambda arguments: _decode_imei(arguments, field_index=0, ack_content=b"RYIMEI,1"),
    "ICCID": lambda arguments: _decode_imei(arguments, field_index=1, ack_content=None),
    "CONFIG": _decode_config,
    "TK": _decode_voice,
    "JXTK": _decode_voice_chunk,
    "AUDIO": _decode_listen_audio,
    "PP": _decode_pairing_request,
    "PPR": _decode_unpairing_request,
    "FRIENDTEXT": _decode_text_to_friend,
}

"""Checks the decoders against frames from vendor documents and device captures, which are kept outside the project."""

import json
import os
from dataclasses import asdict
from datetime import datetime
from pathlib import Path

import pytest

from keepsight.gateway.protocols.gt06 import decoding as gt06_decoding
from keepsight.gateway.protocols.gt06 import framing as gt06_framing
from keepsight.gateway.protocols.gt06.session import Gt06Session
from keepsight.gateway.protocols.watch import decoding as watch_decoding
from keepsight.gateway.protocols.watch import framing as watch_framing
from keepsight.gateway.protocols.watch.session import WatchSession
from tests.support.frames import NOW, build_gt06_login

VECTORS_DIRECTORY = os.environ.get("PROTOCOL_VECTORS_DIRECTORY")
VECTOR_KEYS_BY_FIELD = {
    "ts": "time",
    "is_valid": "valid",
    "ignition_on": "acc",
    "is_reupload": "reupload",
    "is_buffered": "reupload",
    "gps_fixed": "gps_bit",
    "alarm_bits": "info_alarm",
    "external_power": "charging",
    "code": "alarm_code",
    "signal_percent": "signal",
    "number": "chunk",
    "chunk_count": "chunks",
    "audio": "audio_hex",
    "amr_file": "audio_hex",
    "keyword": "type",
}
GT06_INFORMATION_TYPE = 0x94
GT06_TIME_REQUEST_TYPE = "0x8A"

pytestmark = pytest.mark.skipif(not VECTORS_DIRECTORY, reason="PROTOCOL_VECTORS_DIRECTORY is not set")


def load_vectors(protocol):
    vectors = json.loads(Path(VECTORS_DIRECTORY, f"{protocol}.json").read_text())["frames"] if VECTORS_DIRECTORY else []
    return [pytest.param(vector, id=vector["id"]) for vector in vectors if vector["direction"] == "device_to_server"]


def convert_fields(fields):
    """Flatten the `fields` of a packet, with the keys and value formats of the vector files."""
    converted = {}
    for name, value in fields.items():
        if isinstance(value, dict):
            converted |= convert_fields(value)
            continue
        if isinstance(value, datetime):
            value = f"{value:%Y-%m-%dT%H:%M:%SZ}"
        elif isinstance(value, bytes):
            value = value.decode() if name == "file_name" else value.hex()
        converted[VECTOR_KEYS_BY_FIELD.get(name, name)] = value
    return converted


def assert_fields_match(decoded, expected):
    """Compare the fields that the server decodes. It has no use for others, such as satellites and steps."""
    keys = decoded.keys() & expected.keys()
    assert {key: decoded[key] for key in keys} == pytest.approx({key: expected[key] for key in keys}, abs=1e-5)


def list_acks(messages):
    acks = (getattr(message, name, None) for message in messages for name in ("frame", "ack", "success_ack"))
    return [ack.hex() for ack in acks if ack]


@pytest.mark.parametrize("vector", load_vectors("gt06"))
def test_gt06_frame_decodes_as_expected(vector):
    (frame,) = gt06_framing.FrameReader().read_frames(bytes.fromhex(vector["hex"]))

    packet = gt06_decoding.decode_packet(frame)

    fields = {} if frame.type == GT06_INFORMATION_TYPE else convert_fields(asdict(packet))
    assert_fields_match(fields | {"type": f"0x{frame.type:02X}", "serial": frame.serial}, vector["expected"])


@pytest.mark.parametrize("vector", load_vectors("gt06"))
def test_gt06_frame_gets_the_expected_ack(vector):
    session = Gt06Session()
    if vector["expected"]["type"] != "0x01":
        session.receive_data(build_gt06_login(), NOW)

    acks = list_acks(session.receive_data(bytes.fromhex(vector["hex"]), NOW))

    if vector["expected"]["type"] == GT06_TIME_REQUEST_TYPE:
        assert [ack[6:20] for ack in acks] == ["8a1b010b090000"]
    else:
        assert acks == list(filter(None, [vector["ack_hex"]]))


@pytest.mark.parametrize("vector", load_vectors("watch"))
def test_watch_frame_decodes_as_expected(vector):
    (frame,) = watch_framing.FrameReader().read_frames(bytes.fromhex(vector["hex"]))

    fields = convert_fields(asdict(watch_decoding.decode_packet(frame.content)))

    header_fields = dict(zip(("prefix", "device_id", "index"), frame.header, strict=True))
    # An accuracy of 0 on the wire means unknown.
    expected = vector["expected"] | ({"accuracy_m": None} if vector["expected"].get("accuracy_m") == 0 else {})
    assert_fields_match(fields | header_fields, expected)


@pytest.mark.parametrize("vector", load_vectors("watch"))
def test_watch_frame_gets_the_expected_ack(vector):
    session, expected = WatchSession(), vector["expected"]
    for number in range(1, expected.get("chunk", 1)):
        earlier_chunk = f"JXTK,0,{expected['file_name']},{number},{expected['chunks']},x".encode()
        session.receive_data(watch_framing.encode_frame(("ZJ", expected["device_id"]), earlier_chunk), NOW)

    acks = list_acks(session.receive_data(bytes.fromhex(vector["hex"]), NOW))

    assert acks == list(filter(None, [vector["ack_hex"]]))

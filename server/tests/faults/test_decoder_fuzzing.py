"""Mutated streams of valid frames reach deeper into the decoders than random bytes do."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from keepsight.features.ingest.telemetry import Telemetry
from keepsight.gateway.protocols.base import ProtocolError
from keepsight.gateway.protocols.gt06.session import Gt06Session
from keepsight.gateway.protocols.watch.session import WatchSession
from tests.support import frames

POSITION = "110127,090000,A,50.0,N,10.0,E,3.00,90.0,0.0,9,80,84,0,0,00010000,1,255,262,1,10768,50001,140,0,8.0"
WATCH_CONTENTS = [f"UD,{POSITION}", f"AL,{POSITION}", f"PP,090000,{POSITION}", "LK,0,0,84", "TK,#!AMR\n", "CONFIG,TB:1"]
GT06_PAYLOAD = frames.build_gps_block() + b"\x09" + frames.CELL + bytes([0, 6, 4, 1, 2])


@st.composite
def mutate_bytes(draw, original):
    data = bytearray(original)
    for index, length, replacement in draw(
        st.lists(st.tuples(st.integers(0, len(data)), st.integers(0, 4), st.binary(max_size=4)), max_size=4)
    ):
        data[index : index + length] = replacement
    return bytes(data)


GT06_FRAMES = st.builds(frames.build_gt06_frame, st.integers(2, 255), mutate_bytes(GT06_PAYLOAD))
WATCH_FRAMES = st.sampled_from(WATCH_CONTENTS).map(str.encode).flatmap(mutate_bytes).map(frames.build_watch_frame)


@pytest.mark.parametrize(
    ("session_class", "greeting", "valid_frames"),
    [
        (Gt06Session, frames.build_gt06_login(), GT06_FRAMES),
        (WatchSession, frames.build_watch_frame("LK"), WATCH_FRAMES),
    ],
    ids=["gt06", "watch"],
)
@settings(max_examples=500)
@given(data=st.data())
def test_any_stream_gives_storable_values_or_a_protocol_error(session_class, greeting, valid_frames, data):
    reads = data.draw(st.lists(valid_frames | valid_frames.flatmap(mutate_bytes) | st.binary(), max_size=5))
    session = session_class()

    try:
        messages = [message for read in [greeting, *reads] for message in session.receive_data(read, frames.NOW)]
    except ProtocolError:
        return

    for telemetry in (message for message in messages if isinstance(message, Telemetry)):
        assert 0 <= (telemetry.battery or 0) <= 100
        if fix := telemetry.fix:
            assert 0 <= fix.speed_kmh < 10_000
            assert 0 <= fix.heading < 2**31
            assert 0 <= fix.accuracy_m < 2**31

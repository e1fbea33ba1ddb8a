import pytest
from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.ingest.requests import FriendRemoval, FriendText, Shake, VoiceUpload
from keepsight.features.ingest.telemetry import Fix, Telemetry
from keepsight.gateway.protocols.base import LiveAudio, ProtocolError
from keepsight.gateway.protocols.watch.decoding import DECODERS
from keepsight.gateway.protocols.watch.escaping import escape_audio, unescape_audio
from keepsight.gateway.protocols.watch.framing import FrameReader
from keepsight.gateway.protocols.watch.session import WatchSession
from tests.support.frames import NOW, build_watch_frame, get_telemetry, list_frames

POSITION = (
    "110127,090000,A,50.0,N,10.0,W,4.5,90.0,0,9,60,80,0,0,00000000,1,0,262,1,11,22,140,1,Home,AA:0:0:0:0:1,-60,25"
)
FIX = Fix(NOW, 50, -10, 4.5, 90, accuracy_m=25)
FIELDS = st.sampled_from([b"", b"A", b"0", b"1", b"-1", b"nan", b"1e999", b"\xb2", b"110127", b"090000", b"zz"])


def receive_content(*contents):
    """Return the messages for the last of `contents`."""
    session = WatchSession()
    return [session.receive_data(build_watch_frame(content), NOW) for content in contents][-1]


def create_acks(keyword):
    return {"success_ack": build_watch_frame(f"{keyword},1"), "failure_ack": build_watch_frame(f"{keyword},0")}


@given(st.binary() | st.lists(st.sampled_from(b"}\x01\x02[],*")).map(bytes))
def test_unescaping_reverses_escaping(audio):
    assert unescape_audio(escape_audio(audio)) == audio


@given(st.lists(st.binary(max_size=80), max_size=5), st.integers(1, 64))
def test_frames_survive_any_split(clips, read_size):
    contents = [b"TK," + escape_audio(clip) for clip in clips]
    stream, reader = b"".join(map(build_watch_frame, contents)), FrameReader()
    reads = [stream[index : index + read_size] for index in range(0, len(stream), read_size)]

    assert [frame.content for data in reads for frame in reader.read_frames(data)] == contents


@pytest.mark.parametrize("read_size", [1, 100])
@pytest.mark.parametrize(
    ("stream", "expected"),
    [
        (b"[3G*1*0002*LK,1,2][3G*1*0003*TKQ]", [b"LK,1,2", b"TKQ"]),
        (b"[3G*1*00ff*UD,[a][b],1][3G*1*0003*TKQ]", [b"UD,[a][b],1", b"TKQ"]),
        (b"[3G*1*0005*UD,[a]", [b"UD,[a"]),
        (b"]x[[3G*1*0040*UD,11[3G*1*0003*TKQ]", [b"TKQ"]),
    ],
    ids=["short length", "long length", "unbalanced bracket", "garbage and a truncated frame"],
)
def test_framing_defects_are_tolerated(stream, expected, read_size):
    reader = FrameReader()
    reads = [stream[index : index + read_size] for index in range(0, len(stream), read_size)]

    assert [frame.content for data in reads for frame in reader.read_frames(data)] == expected


@pytest.mark.parametrize(
    "stream",
    [b"[3G*1*0002*" + b"x" * 68_000, b"\xffAQSH+", b"[3G*1*0002*LK][3G*2*0002*LK]"],
    ids=["over 66 KB", "encrypted", "second identity"],
)
def test_unrecoverable_stream_is_a_protocol_error(stream):
    with pytest.raises(ProtocolError):
        WatchSession().receive_data(stream, NOW)


@pytest.mark.parametrize("keyword", DECODERS)
@given(fields=st.lists(FIELDS, max_size=30) | st.lists(FIELDS, min_size=17, max_size=30))
def test_any_arguments_give_telemetry(keyword, fields):
    messages = receive_content(b",".join([keyword.encode(), *fields]))

    assert any(isinstance(message, Telemetry) for message in messages)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("LK,10,0,77", Telemetry(battery=77)),
        (f"ud_lte,{POSITION}", Telemetry(FIX, True, battery=80, signal=3)),
        (f"UD2,{POSITION}", Telemetry(FIX)),
        (f"UD,{POSITION.replace(',A,', ',V,')}", Telemetry(None, False, battery=80, signal=3)),
        ("AL,,,V,,,,,,,,,,,,,000D0000", Telemetry(None, False, alarm_types=("sos",), ack=build_watch_frame("AL"))),
        ("ICCID,8949,353413532150362", Telemetry(imei="353413532150362")),
        ("CONFIG,KSLISTEN:1,KSCORRECT:0", Telemetry(declared_capabilities=frozenset({"listen"}))),
    ],
)
def test_content_gives_telemetry(content, expected):
    assert get_telemetry(receive_content(content)) == expected


@pytest.mark.parametrize(
    ("contents", "expected"),
    [
        ([b"TK,#!AMR\n}\x04"], VoiceUpload(b"#!AMR\n,", **create_acks("TK"))),
        (
            ["JXTK,0,a,1,3,x", "JXTK,0,a,2,3,y", "JXTK,0,a,2,3,y", "JXTK,0,a,3,3,z"],
            VoiceUpload(b"xyz", **create_acks("JXTKR")),
        ),
        ([f"PP,100000,{POSITION}"], Shake(FIX, frozenset({"cell:262-1-11-22", "wifi:aa:0:0:0:0:1"}))),
        (["PP,110127,090000,V,0,N,0,E,0,0,0,0,0,0,0,0,0,1,0,0,0,0,0,0,0"], Shake(None, frozenset())),
        (["PPR,0123456789"], FriendRemoval("0123456789")),
        (["CONFIG,KSFRIENDS:1", "FRIENDTEXT,42,00480069"], FriendText("42", "Hi", **create_acks("FRIENDTEXT"))),
        (["CONFIG,KSLISTEN:1", b"AUDIO,1,}\x04x"], LiveAudio(b",x")),
        (["AUDIO,1,x"], Telemetry()),
    ],
)
def test_content_gives_a_request(contents, expected):
    assert receive_content(*contents)[-1] == expected


@pytest.mark.parametrize("content", ["CR", "FIND", "RESET", "TK,1", "TK,0", "PP", "PPR", "AL", "CONFIG,1", "OTHER,1"])
def test_ack_is_not_answered(content):
    assert receive_content("LK", content) == [Telemetry()]


@pytest.mark.parametrize(
    "contents",
    [["JXTK,0,a,1,3,x", "JXTK,0,a,3,3,z"], [f"JXTK,0,a,{number},9,{'x' * 60_000}" for number in (1, 2, 3)]],
    ids=["missing chunk", "over the size limit"],
)
def test_chunk_that_cannot_be_added_is_refused(contents):
    assert list_frames(receive_content(*contents)) == [build_watch_frame("JXTKR,0")]

from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.commands import instructions
from keepsight.features.commands.instructions import Locate, Outcome, Reset, Restart, SetFuelCut
from keepsight.features.devices.models import DeviceType
from keepsight.features.ingest.telemetry import Fix, Telemetry
from keepsight.features.units.models import CommandDialect
from keepsight.gateway.protocols.base import Identity, ProtocolError
from keepsight.gateway.protocols.gt06.framing import Frame, FrameReader, compute_crc, encode_frame
from keepsight.gateway.protocols.gt06.packets import PacketType
from keepsight.gateway.protocols.gt06.session import Gt06Session
from tests.support import frames
from tests.support.frames import NOW, create_command, get_telemetry, list_frames, list_results

CUT = SetFuelCut(is_cut=True)
CALLERS = instructions.SetAllowedCallers(("+4915100000001", "+4915100000002"))
FRAMES = st.builds(Frame, st.integers(0, 255), st.binary(max_size=300), st.integers(0, 0xFFFF))


def create_session(*commands):
    session = Gt06Session()
    session.receive_data(frames.build_gt06_login(), NOW)
    for command in commands:
        session.start_command(command)
    return session


def receive_reply(instruction, text, *, server_flag=7):
    return create_session(create_command(instruction)).receive_data(frames.build_gt06_reply(server_flag, text), NOW)


def test_crc_has_the_check_value_of_x25():
    assert compute_crc(b"123456789") == b"\x90\x6e"


@given(st.lists(FRAMES, max_size=5), st.integers(1, 64))
def test_frames_survive_any_split(sent_frames, read_size):
    stream, reader = b"".join(map(encode_frame, sent_frames)), FrameReader()
    reads = [stream[index : index + read_size] for index in range(0, len(stream), read_size)]

    assert [frame for data in reads for frame in reader.read_frames(data)] == sent_frames


@given(st.lists(st.sampled_from([b"\x78", b"\x79", b"\x03", b"\xff", b"\r\n"])).map(b"".join), FRAMES)
def test_false_start_markers_do_not_delay_the_next_frame(garbage, frame):
    assert FrameReader().read_frames(garbage + encode_frame(frame)) == [frame]


def test_frame_with_a_wrong_crc_is_discarded():
    assert FrameReader().read_frames(bytes.fromhex("787805010001D9DD0D0A")) == []


@given(st.sampled_from([member for member in PacketType if member is not PacketType.LOGIN]), st.binary(max_size=60))
def test_any_payload_gives_telemetry(packet_type, payload):
    messages = create_session(create_command(Locate())).receive_data(frames.build_gt06_frame(packet_type, payload), NOW)

    assert any(isinstance(message, Telemetry) for message in messages)


def test_frame_before_the_login_is_ignored():
    messages = Gt06Session().receive_data(frames.build_gt06_alarm(1) + frames.build_gt06_login(), NOW)

    assert (messages[0], get_telemetry(messages)) == (Identity(frames.IMEI), Telemetry())


def test_login_with_another_imei_is_a_protocol_error():
    with pytest.raises(ProtocolError):
        create_session().receive_data(frames.build_gt06_login("123456789012345"), NOW)


def test_time_request_gets_the_utc_time():
    (reply,) = list_frames(create_session().receive_data(frames.build_gt06_frame(0x8A), NOW))

    assert list(reply[4:10]) == [27, 1, 11, 9, 0, 0]


@pytest.mark.parametrize(
    ("frame", "expected"),
    [
        (frames.build_gt06_location(course_word=0x185A), Telemetry(Fix(NOW, -50, -10, 30, 90), gps_fixed=True)),
        (frames.build_gt06_location(course_word=0x0400), Telemetry(gps_fixed=False)),
        (
            frames.build_gt06_frame(0x22, frames.build_gps_block() + frames.CELL + b"\x01\x00\x00"),
            Telemetry(Fix(NOW, 50, 10, 30, ignition_on=True), gps_fixed=True, ignition_on=True),
        ),
        (
            frames.build_gt06_frame(0x22, frames.build_gps_block() + frames.CELL + b"\x00\x00\x01"),
            Telemetry(Fix(NOW, 50, 10, 30, ignition_on=False)),
        ),
        (
            frames.build_gt06_location(ts=NOW - timedelta(hours=1), course_word=0x5400),
            Telemetry(Fix(NOW - timedelta(hours=1), 50, 10, 30, ignition_on=False)),
        ),
        (
            frames.build_gt06_frame(0x13, bytes([0b1110_0101, 3, 4, 1, 2])),
            Telemetry(None, True, 50, 5, ignition_on=False, armed=True, fuel_cut=True, external_power=True),
        ),
    ],
    ids=["south-west", "no fix", "live ignition", "re-upload", "old without a flag", "heartbeat"],
)
def test_frame_gives_telemetry(frame, expected):
    assert get_telemetry(create_session().receive_data(frame, NOW)) == expected


@pytest.mark.parametrize(
    ("code", "terminal_info", "expected"),
    [
        (0x01, 0b100_000, ("sos",)),
        (0x02, 0, ("powerCut",)),
        (0x06, 0, ("overspeed",)),
        (0x09, 0, ("vibration",)),
        (0x00, 0b011_000, ("lowBattery",)),
        (0x04, 0, ()),
        (0x05, 0, ()),
        (0x77, 0, ()),
    ],
)
def test_alarm_code_and_status_bits_give_alarm_types(code, terminal_info, expected):
    frame = frames.build_gt06_alarm(code, terminal_info=terminal_info, course_word=0)

    assert get_telemetry(create_session().receive_data(frame, NOW)).alarm_types == expected


@pytest.mark.parametrize(
    ("instruction", "expected_texts"),
    [
        (Locate(), [b"WHERE#", b"DWXX#"]),
        (CUT, [b"RELAY,1#", b"DYD#"]),
        (SetFuelCut(is_cut=False), [b"RELAY,0#", b"HFYD#"]),
        (instructions.SetArmed(is_armed=True), [b"111#", b"111#"]),
        (instructions.SetArmed(is_armed=False), [b"DSRESET#", b"000#"]),
        (Restart(), [b"RESET#", b"RESET#"]),
        (instructions.SetReportInterval(30), [b"TIMER,30,30#", b"TIMER,30#"]),
        (CALLERS, [b"WHITELIST,+4915100000001,+4915100000002#"] * 2),
        (Reset(DeviceType.VEHICLE), [b"RELAY,0#", b"HFYD#"]),
    ],
)
def test_instruction_has_a_text_in_each_dialect(instruction, expected_texts):
    commands = [create_command(instruction, dialect=dialect) for dialect in CommandDialect]

    assert [list_frames(create_session().start_command(command))[0][9:-6] for command in commands] == expected_texts


def test_instruction_without_a_command_is_unsupported():
    (result,) = create_session().start_command(create_command(instructions.Ring()))

    assert (result.outcome, result.error) == (Outcome.FAILED, "unsupported")


@pytest.mark.parametrize(
    ("instruction", "text", "outcome", "error"),
    [
        (CUT, "DYD=Success!", Outcome.DONE, None),
        (CUT, "Already in the state of fuel supply cut off,the command is not running!", Outcome.DONE, None),
        (CUT, "GPS not fixed, Cut off the fuel supply operation delay execution!", Outcome.DEFERRED, None),
        (CUT, "DYD=Unvalued Fix", Outcome.FAILED, "noFix"),
        (CUT, "DYD=Speed Limit, Speed 40km/h", Outcome.FAILED, "tooFast"),
        (CUT, "OK", Outcome.FAILED, "rejected"),
        (Restart(), "OK!", Outcome.DONE, None),
        (Restart(), "Command error!", Outcome.FAILED, "rejected"),
        (CALLERS, "WHITELIST OK", Outcome.DONE, None),
        (CALLERS, "Command error!", Outcome.FAILED, "unsupported"),
        (Locate(), "DWXX=Lat:,Lon:,Course:,Speed:,DateTime:", Outcome.FAILED, "noFix"),
    ],
)
def test_reply_is_classified(instruction, text, outcome, error):
    (result,) = list_results(receive_reply(instruction, text))

    assert (result.outcome, result.error, result.reply_text) == (outcome, error, text)


@pytest.mark.parametrize(
    ("instruction", "text", "expected"),
    [
        (CUT, "Cut off the fuel supply: Success!", Telemetry(fuel_cut=True)),
        (CUT, "Cut off the fuel supply operation delay execution!", Telemetry()),
        (instructions.SetArmed(is_armed=False), "OK", Telemetry(armed=False)),
        (Locate(), "Lat:S50.5,Lon:W10d30.0m,Course:90.2,Speed:4Km/h", Telemetry(Fix(NOW, -50.5, -10.5, 4, 90), True)),
        (Locate(), "Last position!Lat:N50.5,Lon:E10.5,Course:0,Speed:0", Telemetry(gps_fixed=False)),
    ],
)
def test_reply_gives_telemetry(instruction, text, expected):
    assert get_telemetry(receive_reply(instruction, text)) == expected


@pytest.mark.parametrize(("text", "result_count"), [("DYD=Success!", 1), ("HFYD=Success!", 0), ("ICCID:8949", 0)])
def test_reply_with_flag_0_matches_only_if_its_text_fits(text, result_count):
    assert len(list_results(receive_reply(CUT, text, server_flag=0))) == result_count


@pytest.mark.parametrize(("command_count", "expected_ids"), [(16, [1]), (17, [])])
def test_late_reply_matches_one_of_the_last_16_commands(command_count, expected_ids):
    session = create_session(*(create_command(Restart(), sequence=index + 1) for index in range(command_count)))

    results = list_results(session.receive_data(frames.build_gt06_reply(1, "OK!"), NOW))

    assert [result.command_id.int for result in results] == expected_ids


def test_reset_clears_the_callers_without_waiting_for_that_reply():
    messages = receive_reply(Reset(DeviceType.VEHICLE), "Restore fuel supply: Success!")

    assert (list_frames(messages)[0][9:-6], list_results(messages)[0].outcome) == (b"WHITELIST,#", Outcome.DONE)


def test_reset_of_a_collar_is_confirmed_by_the_interval_reply():
    messages = receive_reply(Reset(DeviceType.PET), "TIMER ACC ON:60s,ACC OFF:60s")

    assert (list_frames(messages), list_results(messages)[0].outcome) == ([], Outcome.DONE)

from datetime import timedelta

import pytest
import time_machine

from keepsight.features.commands import instructions
from keepsight.features.commands.instructions import Contact, Outcome, PlayVoice, SetContacts
from keepsight.features.devices.models import DeviceType
from keepsight.gateway.protocols.watch.session import WatchSession
from tests.support.frames import NOW, build_watch_frame, create_command, list_frames, list_results

ALL_EXTENSIONS = "CONFIG,KSCORRECT:1,KSLISTEN:1,KSFRIENDS:1"
CONTACTS = SetContacts((Contact("Mum,]*", "+491"),), ("+492",), ("+493",), reject_unknown=True)
NAME_HEX = "004D0075006D002C005D002A"


@pytest.fixture(autouse=True)
def traveller():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


def create_session(first_content="LK"):
    session = WatchSession()
    session.receive_data(build_watch_frame(first_content), NOW)
    return session


def list_contents(messages):
    return [frame[20:-1].decode() for frame in list_frames(messages)]


def run_command(instruction, *, first_content="LK", ignored_keywords=()):
    """Return the messages of a command whose frames the watch acknowledges, except those of `ignored_keywords`."""
    session = create_session(first_content)
    messages = session.start_command(create_command(instruction))
    for message in messages:
        for content in list_contents([message]):
            if (keyword := content.partition(",")[0]) not in ignored_keywords:
                messages += session.receive_data(build_watch_frame(keyword), NOW)
    return messages


@pytest.mark.parametrize(
    ("instruction", "expected"),
    [
        (instructions.Locate(), ["CR"]),
        (instructions.Restart(), ["RESET"]),
        (instructions.Ring(), ["FIND"]),
        (instructions.SetReportInterval(10), ["UPLOAD,10"]),
        (instructions.SetUtcOffset(-210), ["ZONE,-3.5", "LZ,0,-3.5"]),
        (instructions.ShowText("Hi"), ["MESSAGE,00480069"]),
        (
            instructions.SetClassMode((instructions.SilentSlot((1, 7), "08:00", "12:00"),)),
            ["SILENCETIME2,08:00-12:00-1100000,,,"],
        ),
        (PlayVoice((b"a,", b"b")), ["TK,a}\x04", "TK,b"]),
        (instructions.Correct(3, NOW), ["CORRECT,3,1799658000"]),
        (instructions.Listen(60), ["LISTEN,60"]),
        (instructions.AddFriend("42"), ["pp,42"]),
        (instructions.RefuseFriend(is_own_list_full=True), ["pp,2"]),
        (instructions.RemoveFriend("42"), ["PPR,42"]),
        (instructions.Reset(DeviceType.PET), ["LISTEN,0", "UPLOAD,60"]),
        (
            CONTACTS,
            [
                "SOS,+493,,",
                f"PHB,+491,{NAME_HEX},,,,,,,,",
                "PHB2,,,,,,,,,,",
                "WHITELIST1,+492,,,,",
                "WHITELIST2,,,,,",
                "DEVREFUSEPHONESWITCH,1",
            ],
        ),
    ],
)
def test_instruction_is_done_after_its_frames(instruction, expected):
    messages = run_command(instruction, first_content=ALL_EXTENSIONS)

    assert (list_contents(messages), [result.outcome for result in list_results(messages)]) == (
        expected,
        [Outcome.DONE],
    )


@pytest.mark.parametrize(
    "instruction", [instructions.Correct(1, NOW), instructions.Listen(60), instructions.SetFuelCut(True), CONTACTS]
)
def test_instruction_that_the_firmware_lacks_sends_nothing(instruction):
    (result,) = run_command(instruction, first_content="CONFIG,TB:0")

    assert (result.outcome, result.error) == (Outcome.FAILED, "unsupported")


def test_large_phone_book_uses_phbx_and_deletes_the_other_slots():
    contents = list_contents(run_command(CONTACTS, first_content="CONFIG,TB:3"))

    assert contents[1:11] == [f"PHBX,1,{NAME_HEX},+491,", *(f"DPHBX,{slot}" for slot in range(2, 11))]


def test_long_name_is_not_cut_inside_a_surrogate_pair():
    instruction = SetContacts((Contact("a" * 9 + "😀", "+491"),), (), (), reject_unknown=True)

    assert list_contents(run_command(instruction))[1].split(",")[2] == "0061" * 9


def test_callers_are_not_rejected_before_the_allowed_numbers_are_confirmed():
    messages = run_command(CONTACTS, ignored_keywords={"WHITELIST1"})

    assert (list_contents(messages)[-1], list_results(messages)) == ("WHITELIST1,+492,,,,", [])


def test_reset_finishes_on_firmware_that_ignores_optional_keywords():
    ignored_keywords = {"WHITELIST1", "WHITELIST2", "DEVREFUSEPHONESWITCH", "SILENCETIME2", "PPR", "PHB", "PHB2"}

    messages = run_command(instructions.Reset(DeviceType.WATCH), ignored_keywords=ignored_keywords)

    assert [result.outcome for result in list_results(messages)] == [Outcome.DONE]


def test_refused_voice_part_fails_the_clip():
    session = create_session()
    session.start_command(create_command(PlayVoice((b"a", b"b"))))

    messages = session.receive_data(build_watch_frame("TK,0"), NOW)

    assert (list_contents(messages), list_results(messages)[0].error) == ([], "rejected")


@pytest.mark.parametrize(("delay_s", "at_start", "after_ack"), [(59, [], ["TK,b"]), (60, ["TK,b"], [])])
def test_clip_waits_for_an_unanswered_clip_of_the_last_60_s(traveller, delay_s, at_start, after_ack):
    session = create_session()
    session.start_command(create_command(PlayVoice((b"a",)), sequence=1))
    traveller.shift(timedelta(seconds=delay_s))

    assert list_contents(session.start_command(create_command(PlayVoice((b"b",)), sequence=2))) == at_start
    assert list_contents(session.receive_data(build_watch_frame("TK,1"), NOW + timedelta(seconds=delay_s))) == after_ack


def test_command_replaces_an_unanswered_one_with_the_same_keyword():
    session = create_session()
    for sequence in (1, 2):
        session.start_command(create_command(instructions.Locate(), sequence=sequence))

    results = list_results(session.receive_data(build_watch_frame("CR") * 2, NOW))

    assert [result.command_id.int for result in results] == [2]

import pytest

from keepsight.features.commands.instructions import Outcome, PlayVoice, ShowText
from tests.support.commands import advance_and_expire
from tests.support.events import open_event_stream, receive_event
from tests.support.factories import add_viewer
from tests.support.hardware import (
    acknowledge_commands,
    answer_command,
    claim_command,
    disconnect_device,
    reconnect_device,
)
from tests.support.messages import get_thread, list_messages, post_audio, post_text


@pytest.fixture
def thread(owner, watch):
    """The thread of a watch that has answered the commands of its binding."""
    acknowledge_commands(watch)
    return get_thread(owner)


def list_states(account, thread):
    return [message["state"] for message in list_messages(account, thread)]


def receive_texts(device):
    return [instruction.text for instruction in acknowledge_commands(device) if isinstance(instruction, ShowText)]


def count_received_clips(device):
    return sum(isinstance(instruction, PlayVoice) for instruction in acknowledge_commands(device))


def post_retry(account, message):
    return account.post(f"/threads/{message['threadId']}/messages/{message['id']}/retry")


def test_unanswered_message_is_sent(owner, watch, thread):
    post_text(owner, thread)

    claim_command(watch)

    assert list_states(owner, thread) == ["sent"]


def test_acknowledged_message_is_delivered(owner, watch, thread):
    post_audio(owner, thread)

    assert (count_received_clips(watch), list_states(owner, thread)) == (1, ["delivered"])


def test_delivery_is_published(owner, watch, thread):
    with open_event_stream(owner) as socket:
        post_text(owner, thread)
        acknowledge_commands(watch)

        assert [receive_event(socket, "message")["payload"]["state"] for _ in range(2)] == ["sent", "delivered"]


def test_rejected_message_fails(owner, watch, thread):
    post_audio(owner, thread)

    answer_command(claim_command(watch), Outcome.FAILED)

    assert list_states(owner, thread) == ["failed"]


def test_message_without_an_ack_fails_after_120_s(owner, watch, thread, clock):
    post_text(owner, thread)
    claim_command(watch)

    advance_and_expire(clock, seconds=120)

    assert list_states(owner, thread) == ["failed"]


def test_late_ack_marks_a_failed_message_delivered(owner, watch, thread, clock):
    post_text(owner, thread)
    command = claim_command(watch)
    advance_and_expire(clock, seconds=120)

    answer_command(command)

    assert list_states(owner, thread) == ["delivered"]


def test_message_that_the_watch_may_have_is_not_repeated_on_reconnect(owner, watch, thread, clock):
    post_text(owner, thread)
    claim_command(watch)
    advance_and_expire(clock, seconds=120)

    reconnect_device(watch)

    assert receive_texts(watch) == []


def test_repeated_retry_delivers_once(owner, watch, thread):
    message = post_text(owner, thread, "Dinner").json()
    answer_command(claim_command(watch), Outcome.FAILED)

    post_retry(owner, message)
    post_retry(owner, message)

    assert (receive_texts(watch), list_states(owner, thread)) == (["Dinner"], ["delivered"])


def test_only_the_sender_may_retry(owner, other_account, watch, thread):
    add_viewer(watch, other_account)

    assert post_retry(other_account, post_text(owner, thread).json()).status_code == 403


def test_message_for_an_offline_watch_outlives_its_command(owner, watch, thread, clock):
    disconnect_device(watch)
    post_text(owner, thread)

    advance_and_expire(clock, hours=5)

    assert list_states(owner, thread) == ["sent"]


def test_expired_and_queued_messages_arrive_in_order_on_reconnect(owner, watch, thread, clock):
    disconnect_device(watch)
    post_text(owner, thread, "Expired by the timer")
    advance_and_expire(clock, hours=5)
    post_text(owner, thread, "Overdue")
    clock.advance(minutes=11)
    post_text(owner, thread, "Queued")

    reconnect_device(watch)

    assert receive_texts(watch) == ["Expired by the timer", "Overdue", "Queued"]


def test_second_reconnect_repeats_nothing(owner, watch, thread, clock):
    disconnect_device(watch)
    post_audio(owner, thread)
    advance_and_expire(clock, hours=5)
    reconnect_device(watch)
    first_count = count_received_clips(watch)

    reconnect_device(watch)

    assert (first_count, count_received_clips(watch)) == (1, 0)


def test_backlog_of_an_online_watch_does_not_expire(owner, watch, thread, clock):
    post_text(owner, thread, "Still waiting")

    advance_and_expire(clock, seconds=120)

    assert receive_texts(watch) == ["Still waiting"]


def test_clip_reaches_a_collar_that_reconnects_within_10_min(owner, collar, clock):
    disconnect_device(collar)
    post_audio(owner, get_thread(owner))
    advance_and_expire(clock, minutes=9)

    reconnect_device(collar)

    assert count_received_clips(collar) == 1


def test_clip_does_not_play_on_a_collar_hours_later(owner, collar, clock):
    thread = get_thread(owner)
    disconnect_device(collar)
    post_audio(owner, thread)
    clock.advance(hours=3)

    reconnect_device(collar)

    assert (count_received_clips(collar), list_states(owner, thread)) == (0, ["failed"])


def test_message_to_a_friend_reaches_neither_collar(owner, collar, friend_collar, friend_thread):
    post_audio(owner, friend_thread)

    assert (count_received_clips(collar), count_received_clips(friend_collar)) == (0, 0)

import uuid

import pytest
from sqlalchemy import insert

from keepsight.database import open_transaction
from keepsight.features.messages.models import Message, MessageKind
from tests.support.factories import add_viewer
from tests.support.messages import get_thread, list_messages, post_text


def insert_device_texts(thread, count):
    rows = [
        {"thread_id": thread["id"], "id": uuid.uuid4(), "kind": MessageKind.TEXT, "body": str(index)}
        for index in range(count)
    ]
    with open_transaction() as session:
        session.execute(insert(Message), rows)


def put_read_marker(account, message):
    account.put(f"/threads/{message['threadId']}/read-marker", json={"messageId": message["id"]})


def test_pages_hold_each_message_once_while_new_ones_arrive(owner, thread):
    insert_device_texts(thread, 100)
    path = f"/threads/{thread['id']}/messages"

    first_page = owner.get(path).json()
    post_text(owner, thread)
    second_page = owner.get(path, params={"cursor": first_page["nextCursor"]}).json()

    assert [int(item["body"]) for item in first_page["items"] + second_page["items"]] == list(range(99, -1, -1))
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 30])
def test_invalid_cursor_is_refused(owner, thread, cursor):
    assert owner.get(f"/threads/{thread['id']}/messages", params={"cursor": cursor}).status_code == 422


def test_thread_shows_its_newest_message(owner, thread):
    post_text(owner, thread, "First")
    post_text(owner, thread, "Second")

    assert get_thread(owner)["lastMessage"]["body"] == "Second"


def test_own_messages_are_not_unread(owner, thread):
    insert_device_texts(thread, 2)
    post_text(owner, thread)

    assert get_thread(owner)["unreadCount"] == 2


def test_messages_after_the_read_marker_stay_unread(owner, thread):
    insert_device_texts(thread, 3)

    put_read_marker(owner, list_messages(owner, thread)[1])

    assert get_thread(owner)["unreadCount"] == 1


def test_read_marker_does_not_move_back(owner, thread):
    insert_device_texts(thread, 3)
    newest, _, oldest = list_messages(owner, thread)

    put_read_marker(owner, newest)
    put_read_marker(owner, oldest)

    assert get_thread(owner)["unreadCount"] == 0


def test_read_marker_is_per_user(owner, other_account, watch, thread):
    add_viewer(watch, other_account)
    insert_device_texts(thread, 1)

    put_read_marker(owner, list_messages(owner, thread)[0])

    assert get_thread(other_account)["unreadCount"] == 1

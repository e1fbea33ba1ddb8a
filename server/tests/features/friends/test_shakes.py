from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from keepsight.database import open_transaction
from keepsight.features.commands.instructions import AddFriend, RefuseFriend
from keepsight.features.friends.models import PendingShake
from keepsight.features.friends.tasks import delete_expired_shakes
from keepsight.jobs.timers import run_timer
from tests.support.friends import create_watch, list_friends, pair_watches, shake_watch
from tests.support.hardware import HOME, POINT_800_M_NORTH, acknowledge_commands
from tests.support.routes import get_point_north

CELL = ["cell:262-1-10768-50001"]


def count_pending_shakes():
    with open_transaction() as session:
        return session.scalar(select(func.count()).select_from(PendingShake))


def test_pairing_tells_each_watch_the_id_of_the_other(mila, noah):
    shake_watch(mila)
    shake_watch(noah)

    assert acknowledge_commands(mila) == [AddFriend(noah.unit.wire_id)]
    assert acknowledge_commands(noah) == [AddFriend(mila.unit.wire_id)]


@pytest.mark.parametrize(("delay_s", "expected_count"), [(15, 1), (16, 0)])
def test_shakes_pair_within_15_s(owner, mila, noah, clock, delay_s, expected_count):
    shake_watch(mila)
    clock.advance(seconds=delay_s)
    shake_watch(noah)

    assert len(list_friends(owner, mila)) == expected_count


@pytest.mark.parametrize(
    ("point", "network_ids", "expected_count"),
    [
        pytest.param(get_point_north(90), [], 1, id="fixes 90 m apart"),
        pytest.param(get_point_north(110), [], 0, id="fixes 110 m apart"),
        pytest.param(POINT_800_M_NORTH, CELL, 0, id="distant fixes in one cell"),
        pytest.param(None, CELL, 1, id="no fix and a shared network"),
        pytest.param((0, 0), CELL, 1, id="null fix and a shared network"),
        pytest.param(None, ["wifi:a0:b1:c2:d3:e4:f5"], 0, id="no fix and another network"),
        pytest.param(None, [], 0, id="no location"),
    ],
)
def test_shakes_pair_at_the_same_location(owner, mila, noah, point, network_ids, expected_count):
    shake_watch(mila, HOME, network_ids=CELL)
    shake_watch(noah, point, network_ids=network_ids)

    assert len(list_friends(owner, mila)) == expected_count


def test_old_fix_does_not_locate_a_shake(owner, mila, noah, clock):
    shake_watch(mila)
    shake_watch(noah, ts=clock.now - timedelta(hours=1))

    assert list_friends(owner, mila) == []


def test_watch_does_not_pair_with_itself(owner, mila):
    shake_watch(mila)
    shake_watch(mila)

    assert list_friends(owner, mila) == []


def test_collar_does_not_pair(owner, mila, collar):
    shake_watch(collar)
    shake_watch(mila)

    assert list_friends(owner, mila) == []


def test_concurrent_shakes_pair_every_watch_once(owner):
    watches = [create_watch(owner, f"Watch {number}") for number in range(6)]

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(shake_watch, watches))

    assert [len(list_friends(owner, watch)) for watch in watches] == [1, 1, 1, 1, 1, 1]


def test_friends_who_shake_again_keep_one_link(owner, mila, noah, watch_link):
    pair_watches(noah, mila)

    assert list_friends(owner, mila) == [watch_link]


@pytest.mark.parametrize(("has_extension", "max_count"), [(False, 1), (True, 10)])
def test_full_friend_list_refuses_both_watches(owner, noah, has_extension, max_count):
    watch = create_watch(owner, "Mila", has_extension=has_extension)
    for number in range(max_count):
        pair_watches(watch, create_watch(owner, f"Friend {number}"))

    shake_watch(watch)
    shake_watch(noah)

    assert len(list_friends(owner, watch)) == max_count
    assert acknowledge_commands(watch) == [RefuseFriend(is_own_list_full=True)]
    assert acknowledge_commands(noah) == [RefuseFriend(is_own_list_full=False)]


def test_matched_shakes_leave_no_location(watch_link):
    assert count_pending_shakes() == 0


def test_unmatched_shake_is_deleted_after_the_window(mila, clock):
    shake_watch(mila)
    clock.advance(seconds=16)

    run_timer(delete_expired_shakes)

    assert count_pending_shakes() == 0

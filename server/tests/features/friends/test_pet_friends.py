import uuid
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest

from keepsight.features.friends.tasks import delete_expired_friend_requests
from keepsight.jobs.timers import run_timer
from tests.support.factories import add_viewer
from tests.support.friends import (
    answer_request,
    create_discoverable_pet,
    create_neighbor,
    delete_link,
    list_friends,
    request_friendship,
    set_discoverable,
)
from tests.support.messages import get_thread, list_messages, post_text
from tests.support.routes import get_point_north


def list_states(account, pet):
    return [link["state"] for link in list_friends(account, pet)]


def test_request_reaches_the_other_owner_with_only_public_fields(other_account, pixel, biscuit, pending_link):
    assert list_friends(other_account, biscuit) == [
        {
            "id": pending_link["id"],
            "fromDeviceId": str(pixel.id),
            "toDeviceId": str(biscuit.id),
            "state": "pending",
            "origin": "nearby",
            "createdAt": "2027-01-11T09:00:00Z",
            "peerName": "Pixel",
            "peerSpecies": "",
            "peerPhotoUrl": None,
            "threadId": None,
        }
    ]


def test_accepted_request_opens_a_chat(owner, other_account, pet_link):
    post_text(other_account, {"id": pet_link["threadId"]}, "Park at five?")

    assert [message["body"] for message in list_messages(owner, get_thread(owner, "petFriend"))] == ["Park at five?"]


def test_repeated_request_returns_the_same_link(owner, pixel, biscuit, pending_link):
    assert request_friendship(owner, pixel, biscuit).json() == pending_link


def test_concurrent_crossing_requests_make_one_friendship(owner, other_account, pixel, biscuit):
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(request_friendship, [owner, other_account], [pixel, biscuit], [biscuit, pixel]))

    assert list_states(owner, pixel) == ["accepted"]


def test_unlisted_pets_are_refused_like_an_absent_one(client, owner, other_account, pixel, biscuit, noah):
    distant_pet = create_discoverable_pet(create_neighbor(client), "Rex", get_point_north(9000))
    set_discoverable(other_account, False)
    peers = [SimpleNamespace(id=uuid.uuid4()), distant_pet, biscuit, noah, pixel]

    responses = [request_friendship(owner, pixel, peer) for peer in peers]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(404, "pet_not_found")}


def test_sender_cannot_accept_their_own_request(owner, pixel, pending_link):
    assert answer_request(owner, pixel, pending_link, "accepted").json()["code"] == "friend_request_not_answerable"


def test_third_owner_cannot_answer_a_request(client, pending_link):
    neighbor = create_neighbor(client)

    assert (
        answer_request(neighbor, create_discoverable_pet(neighbor, "Rex"), pending_link, "accepted").status_code == 404
    )


class TestDeclinedRequest:
    @pytest.fixture(autouse=True)
    def decline_request(self, other_account, biscuit, pending_link):
        answer_request(other_account, biscuit, pending_link, "declined").raise_for_status()

    def test_is_listed_only_for_its_sender(self, owner, other_account, pixel, biscuit):
        assert (list_states(owner, pixel), list_states(other_account, biscuit)) == (["declined"], [])

    def test_cannot_be_withdrawn_and_repeated(self, owner, pixel, biscuit, pending_link):
        delete_link(owner, pixel, pending_link)

        assert request_friendship(owner, pixel, biscuit).json()["code"] == "friend_request_declined"

    def test_is_replaced_by_a_request_from_its_recipient(self, owner, other_account, pixel, biscuit):
        request_friendship(other_account, biscuit, pixel)

        assert list_states(owner, pixel) == ["pending"]

    def test_expires_after_30_days(self, owner, pixel, clock):
        clock.advance(days=30, seconds=1)

        run_timer(delete_expired_friend_requests)

        assert list_friends(owner, pixel) == []


def test_friendship_does_not_expire(owner, pixel, pet_link, clock):
    clock.advance(days=31)

    run_timer(delete_expired_friend_requests)

    assert list_states(owner, pixel) == ["accepted"]


def test_21st_request_in_a_day_is_refused(owner, pixel, biscuit):
    for _ in range(20):
        delete_link(owner, pixel, request_friendship(owner, pixel, biscuit).json())

    assert request_friendship(owner, pixel, biscuit).status_code == 429


def test_friendship_outlasts_an_opt_out(owner, other_account, pixel, pet_link):
    set_discoverable(other_account, False)

    assert list_states(owner, pixel) == ["accepted"]


def test_removal_ends_the_chat(owner, other_account, pixel, pet_link):
    delete_link(owner, pixel, pet_link)

    assert post_text(other_account, {"id": pet_link["threadId"]}).status_code == 404


def test_unbind_removes_the_friendship(owner, other_account, pixel, biscuit, pet_link):
    other_account.delete(f"/devices/{biscuit.id}")

    assert list_friends(owner, pixel) == []


def test_viewer_sees_friends_without_requests_or_threads(client, pixel, pet_link):
    viewer, neighbor = create_neighbor(client), create_neighbor(client)
    add_viewer(pixel, viewer)
    request_friendship(neighbor, create_discoverable_pet(neighbor, "Rex"), pixel)

    assert [(link["peerName"], link["threadId"]) for link in list_friends(viewer, pixel)] == [("Biscuit", None)]

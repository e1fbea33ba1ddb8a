import pytest

from tests.support.factories import add_viewer, create_account, create_imei
from tests.support.sharing import add_viewers, request_access


@pytest.fixture
def request_url(owner, other_account, watch):
    request_access(other_account, watch.imei)
    return f"/access-requests/{owner.get('/access-requests').json()[0]['id']}"


def test_owner_sees_who_asks(owner, request_url):
    (request,) = owner.get("/access-requests").json()

    assert (request["displayName"], request["address"]) == ("other", "other@example.com")


def test_request_alone_grants_nothing(other_account, request_url):
    assert [other_account.get(path).json() for path in ("/devices", "/access-requests")] == [[], []]


def test_approval_adds_a_viewer(owner, other_account, request_url):
    owner.post(f"{request_url}/approve")

    assert [device["role"] for device in other_account.get("/devices").json()] == ["viewer"]


def test_requester_cannot_approve(other_account, request_url):
    assert other_account.post(f"{request_url}/approve").status_code == 404


def test_declined_request_cannot_be_approved(owner, request_url):
    owner.delete(request_url)

    assert owner.post(f"{request_url}/approve").status_code == 404


def test_request_expires_after_seven_days(owner, request_url, clock):
    clock.advance(days=7)

    assert owner.get("/access-requests").json() == []


def test_approval_respects_the_viewer_limit(client, owner, watch, request_url):
    add_viewers(client, watch, 20)

    assert owner.post(f"{request_url}/approve").json()["code"] == "viewer_limit"


def test_response_is_the_same_for_a_bound_and_an_unknown_imei(other_account, watch):
    responses = [request_access(other_account, imei) for imei in (watch.imei, create_imei())]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_sixth_request_in_a_day_is_refused(other_account):
    assert [request_access(other_account, create_imei()).status_code for _ in range(6)] == [204] * 5 + [429]


def test_repeated_request_is_listed_once(owner, other_account, watch, request_url):
    request_access(other_account, watch.imei)

    assert len(owner.get("/access-requests").json()) == 1


def test_request_of_a_member_is_ignored(owner, other_account, watch):
    add_viewer(watch, other_account)

    request_access(other_account, watch.imei)

    assert owner.get("/access-requests").json() == []


def test_device_holds_twenty_requests(client, owner, watch):
    for index in range(21):
        request_access(create_account(client, f"person{index}@example.com"), watch.imei)

    assert len(owner.get("/access-requests").json()) == 20

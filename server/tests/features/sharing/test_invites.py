from concurrent.futures import ThreadPoolExecutor

import pytest

from keepsight.database import open_transaction
from keepsight.features.sharing.models import Invite
from keepsight.features.sharing.tasks import delete_expired_invites_and_requests
from keepsight.integrations.sms import SmsUnavailableError
from keepsight.jobs.timers import run_timer
from tests.support.factories import add_viewer, create_account
from tests.support.sharing import accept_invite, add_address, add_viewers, create_invite, remove_viewer


@pytest.fixture
def invite(owner, watch):
    return create_invite(owner, watch).json()


def test_invitee_becomes_a_viewer(other_account, watch, invite):
    accept_invite(other_account, invite)

    assert other_account.get(f"/devices/{watch.id}").json()["role"] == "viewer"


def test_account_that_signs_up_later_finds_its_invite(client, owner, watch):
    create_invite(owner, watch, "+4917011111111")

    (received,) = create_account(client, "+4917011111111").get("/invites").json()

    assert (received["ownerName"], received["deviceName"], received["deviceType"]) == ("owner", "Test device", "watch")


def test_account_with_another_address_cannot_accept(client, invite):
    assert accept_invite(create_account(client, "third@example.com"), invite).status_code == 404


@pytest.mark.parametrize(("elapsed_s", "status_code"), [(604_799, 200), (604_800, 404)])
def test_invite_lasts_seven_days(other_account, invite, clock, elapsed_s, status_code):
    clock.advance(seconds=elapsed_s)

    assert accept_invite(other_account, invite).status_code == status_code


def test_expired_invite_is_deleted(invite, clock):
    clock.advance(days=7)

    run_timer(delete_expired_invites_and_requests)

    with open_transaction() as session:
        assert session.query(Invite).count() == 0


def test_repeated_invite_renews_the_first(owner, watch, invite, clock):
    clock.advance(days=6)

    assert create_invite(owner, watch).json() == invite | {"expiresAt": "2027-01-24T09:00:00Z"}


def test_response_does_not_reveal_whether_the_account_exists(owner, other_account, watch):
    known, unknown = (create_invite(owner, watch, f"{name}@example.com").json() for name in ("other", "nobody"))

    assert [field for field in known if known[field] != unknown[field]] == ["id", "address"]


def test_withdrawn_invite_cannot_be_accepted(owner, other_account, watch, invite):
    owner.delete(f"/devices/{watch.id}/invites/{invite['id']}")

    assert accept_invite(other_account, invite).status_code == 404


def test_declined_invite_leaves_the_owners_list(owner, other_account, watch, invite):
    other_account.delete(f"/invites/{invite['id']}")

    assert owner.get(f"/devices/{watch.id}/invites").json() == []


def test_member_cannot_be_invited(owner, watch):
    assert create_invite(owner, watch, "owner@example.com").json()["code"] == "already_member"


def test_owner_who_adds_an_invited_address_stays_the_owner(owner, watch, outbox):
    invite = create_invite(owner, watch, "+4917011111111").json()
    add_address(owner, outbox, "+4917011111111")

    assert accept_invite(owner, invite).json()["role"] == "owner"


def test_removed_viewer_cannot_rejoin_through_a_second_address(owner, other_account, watch, outbox):
    add_viewer(watch, other_account)
    invite = create_invite(owner, watch, "+4917011111111").json()
    add_address(other_account, outbox, "+4917011111111")
    remove_viewer(owner, watch, other_account)

    assert accept_invite(other_account, invite).status_code == 404


def test_notice_holds_the_link(invite, outbox):
    assert (outbox.messages[0].to, outbox.messages[0].text.split()[-1]) == (
        "other@example.com",
        f"keepsight://invites/{invite['id']}",
    )


def test_notice_omits_the_device_name(invite, outbox):
    assert "Test device" not in outbox.messages[0].text


def test_address_gets_three_notices_a_day(owner, watch, outbox):
    status_codes = [create_invite(owner, watch).status_code for _ in range(4)]

    assert (status_codes, len(outbox.messages)) == ([201] * 4, 3)


def test_invite_survives_a_failed_notice(owner, watch, outbox, monkeypatch):
    def raise_unavailable(**_):
        raise SmsUnavailableError("the gateway is down")

    monkeypatch.setattr(outbox, "send_sms", raise_unavailable)

    create_invite(owner, watch, "+4917011111111")

    assert [invite["address"] for invite in owner.get(f"/devices/{watch.id}/invites").json()] == ["+4917011111111"]


def test_owner_sends_fifty_invites_a_day(owner, watch):
    assert [create_invite(owner, watch).status_code for _ in range(51)] == [201] * 50 + [429]


def test_twenty_first_open_invite_is_refused(owner, watch):
    responses = [create_invite(owner, watch, f"person{index}@example.com") for index in range(21)]

    assert [response.json().get("code") for response in responses] == [None] * 20 + ["invite_limit"]


def test_full_device_takes_no_invite(client, owner, vehicle):
    add_viewers(client, vehicle, 20)

    assert "MAX_VIEWER_COUNT=20" in create_invite(owner, vehicle).json()["message"]


def test_viewer_limit_holds_under_concurrent_acceptances(client, owner, vehicle):
    add_viewers(client, vehicle, 18)
    accounts = [create_account(client, f"person{index}@example.com") for index in range(8)]
    invites = [create_invite(owner, vehicle, account.user.email).json() for account in accounts]

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(accept_invite, accounts, invites))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 6


def test_summary_counts_viewers_and_invites(client, owner, watch, invite):
    add_viewers(client, watch, 2)

    assert owner.get("/sharing-summaries").json() == [{"deviceId": str(watch.id), "viewerCount": 2, "inviteCount": 1}]

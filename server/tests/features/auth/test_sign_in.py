from dataclasses import replace

import pytest
from passlib.hash import pbkdf2_sha256

from keepsight.database import open_transaction
from keepsight.features.auth.models import SignInCode
from keepsight.integrations import get_integrations, set_integrations

ADDRESS = "parent@example.com"


def request_code(client, outbox, address=ADDRESS):
    client.post("/auth/code", json={"emailOrPhone": address})
    return outbox.get_latest_code()


def verify_code(client, code, address=ADDRESS):
    return client.post("/auth/verify", json={"emailOrPhone": address, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_correct_code_returns_a_working_token(client, outbox):
    token = verify_code(client, request_code(client, outbox)).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == ADDRESS


def test_wrong_code_is_refused(client, outbox):
    response = verify_code(client, get_wrong_code(request_code(client, outbox)))

    assert (response.status_code, response.json()["code"]) == (401, "wrong_code")


def test_five_wrong_codes_lock_the_address_for_15_minutes(client, outbox, clock):
    code = request_code(client, outbox)
    for _ in range(5):
        clock.advance(minutes=1)
        verify_code(client, get_wrong_code(code))

    response = verify_code(client, code)

    assert (response.status_code, response.json()["retryAfterS"]) == (429, 900)


def test_lock_ends_after_15_minutes(client, outbox, clock):
    for _ in range(5):
        verify_code(client, "000000")
    clock.advance(minutes=15)

    assert verify_code(client, request_code(client, outbox)).status_code == 200


def test_locked_address_keeps_its_signed_in_phone(client, owner):
    statuses = [verify_code(client, "000000", "owner@example.com").status_code for _ in range(6)]

    assert (statuses[-1], owner.get("/me").status_code) == (429, 200)


@pytest.mark.parametrize(("age_s", "status_code"), [(599, 200), (600, 401)])
def test_code_works_for_10_minutes(client, outbox, clock, age_s, status_code):
    code = request_code(client, outbox)
    clock.advance(seconds=age_s)

    assert verify_code(client, code).status_code == status_code


def test_code_works_once(client, outbox):
    code = request_code(client, outbox)

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_new_code_replaces_the_previous_one(client, outbox):
    codes = [request_code(client, outbox) for _ in range(2)]

    assert [verify_code(client, code).status_code for code in codes] == [401, 200]


def test_code_does_not_work_for_another_address(client, outbox):
    assert verify_code(client, request_code(client, outbox), "other@example.com").status_code == 401


def test_only_the_hash_of_a_code_is_stored(client, outbox):
    code = request_code(client, outbox)

    with open_transaction() as session:
        assert pbkdf2_sha256.verify(code, session.get(SignInCode, ADDRESS).code_hash)


def test_typed_address_and_pasted_code_reach_the_same_account(client, outbox, owner):
    code = request_code(client, outbox, "  Owner@Example.COM ")

    response = verify_code(client, f"{code[:3]} {code[3:]}", "OWNER@example.com")

    assert response.json()["user"]["id"] == str(owner.user.id)


@pytest.mark.parametrize("address", ["", "parent", "parent@", "015112345678", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_refused(client, address):
    response = client.post("/auth/code", json={"emailOrPhone": address})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["emailOrPhone"])


def test_phone_number_signs_in_by_sms(client, outbox):
    response = verify_code(client, request_code(client, outbox, "+4915112345678"), "+4915112345678")

    assert (outbox.messages[0].subject, response.json()["user"]["phone"]) == (None, "+4915112345678")


def test_phone_sign_in_without_an_sms_gateway_is_unavailable(client):
    set_integrations(replace(get_integrations(), sms=None))

    response = client.post("/auth/code", json={"emailOrPhone": "+4915112345678"})

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


@pytest.mark.parametrize(
    "addresses", [[ADDRESS] * 6, [f"user{index}@example.com" for index in range(31)]], ids=["address", "client"]
)
def test_codes_per_hour_are_limited(client, addresses):
    *accepted, refused = [client.post("/auth/code", json={"emailOrPhone": address}) for address in addresses]

    assert {response.status_code for response in accepted} == {204}
    assert (refused.status_code, refused.headers["Retry-After"]) == (429, "3600")

import pytest

from tests.support.factories import create_account


@pytest.mark.parametrize(("path", "statuses"), [("sign-out", [401, 200]), ("sign-out-everywhere", [401, 401])])
def test_sign_out_revokes_tokens(client, owner, path, statuses):
    second_phone = create_account(client, "owner@example.com")

    owner.post(f"/auth/{path}")

    assert [phone.get("/me").status_code for phone in (owner, second_phone)] == statuses


def test_unused_token_expires_after_90_days(owner, clock):
    clock.advance(days=90)

    assert owner.get("/me").status_code == 401


def test_use_renews_a_token(owner, clock):
    clock.advance(days=89)
    owner.get("/me")
    clock.advance(days=89)

    assert owner.get("/me").status_code == 200


def test_token_with_a_wrong_signature_is_refused(owner):
    owner.token = f"{owner.token.rpartition('.')[0]}.{'A' * 43}"

    assert owner.get("/me").status_code == 401

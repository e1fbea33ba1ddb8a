"""Typed input gives the same result as clean input. The app parses phone numbers, so the API takes only E.164."""

import pytest

from keepsight.features.units.models import WireProtocol
from tests.support.hardware import connect_unit
from tests.support.sharing import accept_invite, create_invite, request_access

IMEI = "353413532150362"
IMEI_FORMS = ["35-341353-215036-2", " 35 341353 215036 2 ", "IMEI:353413532150362"]


def bind_tracker(account, imei):
    connect_unit(WireProtocol.GT06, IMEI)
    return account.post(
        "/devices", json={"imei": imei, "type": "vehicle", "name": "Car", "simNumber": "+4915112345678"}
    )


@pytest.mark.parametrize("imei", IMEI_FORMS)
def test_typed_imei_binds(owner, imei):
    assert bind_tracker(owner, imei).json()["imei"] == IMEI


@pytest.mark.parametrize("imei", IMEI_FORMS)
def test_typed_imei_requests_access(owner, other_account, imei):
    bind_tracker(owner, IMEI)

    request_access(other_account, imei)

    assert len(owner.get("/access-requests").json()) == 1


def test_typed_email_address_is_invited(owner, other_account, watch):
    invite = create_invite(owner, watch, "  Other@EXAMPLE.com ").json()

    assert accept_invite(other_account, invite).status_code == 200


def test_typed_email_address_and_pasted_code_sign_in(client, owner, outbox):
    client.post("/auth/code", json={"emailOrPhone": " OWNER@example.com"})
    code = outbox.get_latest_code()

    response = client.post(
        "/auth/verify", json={"emailOrPhone": "Owner@Example.com ", "code": f"{code[:3]} {code[3:]}"}
    )

    assert response.json()["user"]["id"] == str(owner.user.id)


@pytest.mark.parametrize("name", ["Мила", "小明", "ليلى", "Rex 🐶", "👨‍👩‍👧", "🐶" * 60, "<b>Rex</b>", "=1+1"])
def test_name_is_kept(owner, vehicle, name):
    assert owner.patch(f"/devices/{vehicle.id}", json={"name": name}).json()["name"] == name


def test_name_over_sixty_characters_names_the_limit(owner):
    assert "at most 60 characters" in owner.patch("/me", json={"displayName": "a" * 61}).json()["message"]

import pytest

from keepsight.features.commands.instructions import Contact
from tests.support.hardware import acknowledge_commands
from tests.support.sharing import add_address

PHONE = "+4917011111111"


@pytest.mark.parametrize(
    "changes", [{"displayName": "Анна 🌻"}, {"units": "imperial"}, {"mutedAlarmTypes": ["overspeed", "lowBattery"]}]
)
def test_setting_is_stored(owner, changes):
    owner.patch("/me", json=changes)

    assert changes.items() <= owner.get("/me").json().items()


def test_second_address_signs_in_to_the_same_account(client, owner, outbox):
    add_address(owner, outbox, PHONE)
    client.post("/auth/code", json={"emailOrPhone": PHONE})

    response = client.post("/auth/verify", json={"emailOrPhone": PHONE, "code": outbox.get_latest_code()})

    assert response.json()["user"]["id"] == str(owner.user.id)


def test_address_of_the_same_kind_replaces_the_previous_one(owner, outbox):
    assert add_address(owner, outbox, "new@example.com").json()["email"] == "new@example.com"


def test_wrong_code_is_not_a_401(owner):
    response = owner.post("/me/addresses", json={"emailOrPhone": PHONE, "code": "000000"})

    assert (response.status_code, response.json()["code"]) == (422, "wrong_code")


def test_sixth_wrong_code_is_locked_out(owner):
    responses = [owner.post("/me/addresses", json={"emailOrPhone": PHONE, "code": "000000"}) for _ in range(6)]

    assert responses[-1].json()["code"] == "address_locked"


def test_address_of_another_account_is_refused(owner, other_account, outbox):
    assert add_address(owner, outbox, "other@example.com").json()["code"] == "address_taken"


def test_taken_address_is_not_revealed_without_its_code(owner, other_account):
    response = owner.post("/me/addresses", json={"emailOrPhone": "other@example.com", "code": "000000"})

    assert response.json()["code"] == "wrong_code"


def test_new_phone_number_reaches_the_watch(owner, watch, outbox):
    acknowledge_commands(watch)

    add_address(owner, outbox, PHONE)

    assert [instruction.contacts for instruction in acknowledge_commands(watch)] == [(Contact("owner", PHONE),)]


def test_new_name_reaches_the_watch(owner, watch, outbox):
    add_address(owner, outbox, PHONE)
    acknowledge_commands(watch)

    owner.patch("/me", json={"displayName": "Mum"})

    assert [instruction.contacts for instruction in acknowledge_commands(watch)] == [(Contact("Mum", PHONE),)]


def test_other_settings_send_nothing_to_the_watch(owner, watch):
    acknowledge_commands(watch)

    owner.patch("/me", json={"units": "imperial"})

    assert acknowledge_commands(watch) == []

import pytest
from sqlalchemy import delete

from keepsight.database import open_transaction
from keepsight.features.commands.instructions import Contact, SetContacts
from keepsight.features.devices.models import Device, DeviceShare, DeviceType
from keepsight.features.devices.signals import members_changed
from tests.support.commands import receive_instructions
from tests.support.factories import add_viewer, create_account, create_device

GUARDIAN_NUMBER = "+491510000001"


@pytest.fixture
def guardian(client):
    account = create_account(client, GUARDIAN_NUMBER)
    account.patch("/me", json={"displayName": "Dad"})
    return account


def add_contacts(account, watch, count):
    for index in range(count):
        account.post(f"/devices/{watch.id}/numbers", json={"label": f"C{index}", "number": f"+49170000000{index}"})


def set_reject_unknown(account, watch, is_enabled):
    return account.patch(f"/devices/{watch.id}", json={"rejectUnknown": is_enabled})


def remove_viewer(watch, account):
    with open_transaction() as session:
        session.execute(delete(DeviceShare).filter_by(device_id=watch.id, user_id=account.user.id))
        members_changed.send(session, session.get(Device, watch.id))


def receive_contacts(watch):
    [instruction] = receive_instructions(watch, SetContacts)
    return instruction


def test_binding_sends_the_owners_number(guardian):
    watch = create_device(guardian, DeviceType.WATCH)

    assert receive_contacts(watch) == SetContacts(
        contacts=(Contact("Dad", GUARDIAN_NUMBER),),
        allowed_numbers=(GUARDIAN_NUMBER,),
        sos_numbers=(GUARDIAN_NUMBER,),
        reject_unknown=False,
    )


def test_guardians_fill_the_sos_slots_before_contacts(owner, guardian, watch):
    add_contacts(owner, watch, 3)
    receive_contacts(watch)

    add_viewer(watch, guardian)

    assert receive_contacts(watch).sos_numbers == (GUARDIAN_NUMBER, "+491700000000", "+491700000001")


def test_guardian_who_is_also_a_contact_takes_one_slot(owner, guardian, watch):
    add_viewer(watch, guardian)

    owner.post(f"/devices/{watch.id}/numbers", json={"label": "Papa", "number": GUARDIAN_NUMBER})

    assert receive_contacts(watch).contacts == (Contact("Papa", GUARDIAN_NUMBER),)


def test_guardian_may_call_when_the_phone_book_is_full(owner, guardian, watch):
    add_viewer(watch, guardian)
    add_contacts(owner, watch, 10)

    instruction = receive_contacts(watch)

    assert (len(instruction.contacts), instruction.allowed_numbers[0]) == (10, GUARDIAN_NUMBER)


def test_removed_guardian_leaves_the_watch(guardian, watch):
    add_viewer(watch, guardian)
    receive_contacts(watch)

    remove_viewer(watch, guardian)

    assert receive_contacts(watch) == SetContacts((), (), (), reject_unknown=False)


def test_reject_unknown_is_refused_without_a_guardian_number(owner, watch):
    add_contacts(owner, watch, 1)

    assert set_reject_unknown(owner, watch, True).json()["code"] == "no_guardian_number"
    assert owner.get(f"/devices/{watch.id}").json()["rejectUnknown"] is False


def test_reject_unknown_is_sent_to_the_watch(owner, guardian, watch):
    add_viewer(watch, guardian)
    receive_contacts(watch)

    set_reject_unknown(owner, watch, True)

    assert receive_contacts(watch).reject_unknown is True


def test_reject_unknown_is_turned_off_when_the_last_guardian_number_goes(owner, guardian, watch):
    add_viewer(watch, guardian)
    set_reject_unknown(owner, watch, True)
    receive_contacts(watch)

    remove_viewer(watch, guardian)

    assert receive_contacts(watch).reject_unknown is False
    assert owner.get(f"/devices/{watch.id}").json()["rejectUnknown"] is False


def test_callers_list_guardians_and_sos_names(owner, guardian, watch):
    add_viewer(watch, guardian)
    add_contacts(owner, watch, 1)

    assert owner.get(f"/devices/{watch.id}/callers").json() == {
        "guardians": [
            {"userId": str(owner.user.id), "name": "owner", "hasNumber": False, "canCall": False},
            {"userId": str(guardian.user.id), "name": "Dad", "hasNumber": True, "canCall": True},
        ],
        "sosNames": ["Dad", "C0"],
    }

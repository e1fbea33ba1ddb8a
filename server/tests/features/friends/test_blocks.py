from tests.support.friends import (
    block_pet,
    create_discoverable_pet,
    create_neighbor,
    list_friends,
    list_nearby_names,
    pair_watches,
    request_friendship,
)
from tests.support.messages import post_text
from tests.support.routes import get_point_north


def list_blocks(account, pet):
    return account.get(f"/devices/{pet.id}/pet-blocks").json()


def test_block_hides_the_pets_from_each_other(owner, other_account, pixel, biscuit):
    block_pet(owner, pixel, biscuit)

    assert (list_nearby_names(owner, pixel), list_nearby_names(other_account, biscuit)) == ([], [])


def test_no_message_arrives_after_a_block(owner, other_account, pixel, biscuit, pet_link):
    block_pet(owner, pixel, biscuit)

    assert post_text(other_account, {"id": pet_link["threadId"]}).status_code == 404


def test_block_removes_the_links_of_all_pets_of_both_owners(owner, other_account, pixel, biscuit):
    second_pet = create_discoverable_pet(owner, "Second pet")
    request_friendship(other_account, create_discoverable_pet(other_account, "Rex"), second_pet).raise_for_status()

    block_pet(owner, pixel, biscuit)

    assert list_friends(owner, second_pet) == []


def test_block_keeps_the_friendship_of_the_owners_watches(owner, pixel, biscuit, mila, noah):
    pair_watches(mila, noah)

    block_pet(owner, pixel, biscuit)

    assert len(list_friends(owner, mila)) == 1


def test_new_collar_does_not_evade_a_block(owner, other_account, pixel, biscuit):
    block_pet(owner, pixel, biscuit)
    other_account.delete(f"/devices/{biscuit.id}")

    response = request_friendship(other_account, create_discoverable_pet(other_account, "Rex"), pixel)

    assert response.json()["code"] == "pet_not_found"


def test_block_is_listed_only_for_its_owner(owner, other_account, pixel, biscuit):
    block_id = block_pet(owner, pixel, biscuit).json()["id"]

    assert list_blocks(owner, pixel) == [{"id": block_id, "petName": "Biscuit", "createdAt": "2027-01-11T09:00:00Z"}]
    assert list_blocks(other_account, biscuit) == []


def test_unblock_lists_the_pet_again(owner, pixel, biscuit):
    block = block_pet(owner, pixel, biscuit).json()

    owner.delete(f"/devices/{pixel.id}/pet-blocks/{block['id']}")

    assert list_nearby_names(owner, pixel) == ["Biscuit"]


def test_blocked_owner_cannot_delete_the_block(owner, other_account, pixel, biscuit):
    block = block_pet(owner, pixel, biscuit).json()

    assert other_account.delete(f"/devices/{biscuit.id}/pet-blocks/{block['id']}").status_code == 404


def test_block_does_not_reveal_the_name_of_a_distant_pet(client, owner, pixel):
    distant_pet = create_discoverable_pet(create_neighbor(client), "Rex", get_point_north(9000))

    assert block_pet(owner, pixel, distant_pet).json()["code"] == "pet_not_found"

import io

import pytest
from PIL import Image

from tests.support.factories import add_viewer
from tests.support.friends import block_pet, create_neighbor, list_nearby_pets, set_discoverable


@pytest.fixture
def photo_url(owner, other_account, pixel, biscuit):
    photo = io.BytesIO()
    Image.new("RGB", (64, 64), "brown").save(photo, "PNG")
    other_account.put(f"/devices/{biscuit.id}/pet-profile/photo", files={"photo": photo.getvalue()}).raise_for_status()
    return list_nearby_pets(owner, pixel)[0]["photoUrl"]


def test_photo_of_a_nearby_pet_is_served(owner, photo_url):
    assert Image.open(io.BytesIO(owner.get(photo_url).content)).format == "JPEG"


def test_photo_is_refused_after_an_opt_out(owner, other_account, photo_url):
    set_discoverable(other_account, False)

    assert owner.get(photo_url).status_code == 404


def test_photo_of_a_friend_is_served_after_an_opt_out(owner, other_account, photo_url, pet_link):
    set_discoverable(other_account, False)

    assert owner.get(photo_url).status_code == 200


def test_photo_is_refused_after_a_block(owner, other_account, pixel, biscuit, photo_url, pet_link):
    block_pet(other_account, biscuit, pixel)

    assert owner.get(photo_url).status_code == 404


def test_viewer_gets_no_photo_of_a_pet_that_is_only_nearby(client, pixel, photo_url):
    viewer = create_neighbor(client)
    add_viewer(pixel, viewer)

    assert viewer.get(photo_url).status_code == 404

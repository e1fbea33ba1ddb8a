import pytest

from tests.support.friends import (
    answer_request,
    create_discoverable_pet,
    create_watch,
    list_friends,
    pair_watches,
    request_friendship,
)
from tests.support.routes import get_point_north


@pytest.fixture
def pixel(owner):
    return create_discoverable_pet(owner, "Pixel")


@pytest.fixture
def biscuit(other_account):
    return create_discoverable_pet(other_account, "Biscuit", get_point_north(1000))


@pytest.fixture
def pending_link(owner, pixel, biscuit):
    return request_friendship(owner, pixel, biscuit).json()


@pytest.fixture
def pet_link(other_account, biscuit, pending_link):
    return answer_request(other_account, biscuit, pending_link, "accepted").json()


@pytest.fixture
def mila(owner):
    return create_watch(owner, "Mila")


@pytest.fixture
def noah(other_account):
    return create_watch(other_account, "Noah")


@pytest.fixture
def watch_link(owner, mila, noah):
    pair_watches(mila, noah)
    return list_friends(owner, mila)[0]

import pytest

from keepsight.database import open_transaction
from keepsight.features.devices.models import DeviceType
from keepsight.features.messages.threads import create_pet_friend_thread
from tests.support.factories import create_device
from tests.support.messages import get_thread


@pytest.fixture
def thread(owner, watch):
    return get_thread(owner)


@pytest.fixture
def friend_collar(other_account):
    return create_device(other_account, DeviceType.PET, name="Biscuit")


@pytest.fixture
def friend_thread(owner, collar, friend_collar):
    with open_transaction() as session:
        create_pet_friend_thread(session, device_ids=(collar.id, friend_collar.id))
    return get_thread(owner, "petFriend")

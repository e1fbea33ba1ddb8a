from sqlalchemy.orm import Session

from keepsight.features.commands.handlers import register_command
from keepsight.features.devices.models import Device, DeviceType
from keepsight.features.devices.signals import device_bound
from keepsight.features.pets.come_home import ComeHomeHandler
from keepsight.features.pets.correction import CorrectHandler
from keepsight.features.pets.models import PetProfile

register_command(ComeHomeHandler)
register_command(CorrectHandler)


@device_bound.connect
def create_pet_profile(session: Session, device: Device) -> None:
    if device.type is DeviceType.PET:
        session.add(PetProfile(device_id=device.id))

from sqlalchemy.orm import Session

from keepsight.features.devices.models import Device
from keepsight.features.devices.status import get_photo_url
from keepsight.features.pets.models import PetProfile
from keepsight.features.pets.schemas import PetProfileRead, PetProfileUpdate


def build_profile_read(session: Session, *, device: Device) -> PetProfileRead:
    species = session.get_one(PetProfile, device.id).species
    return PetProfileRead(device_id=device.id, pet_name=device.name, species=species, photo_url=get_photo_url(device))


def update_profile(session: Session, *, device: Device, changes: PetProfileUpdate) -> None:
    device.name = changes.pet_name
    session.get_one(PetProfile, device.id).species = changes.species

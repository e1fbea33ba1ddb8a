from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base
from keepsight.features.purges.service import get_device_key_prefix


class PetProfile(Base):
    """Created when a collar is bound. The pet's name and photo are `Device.name` and `Device.photo_id`."""

    __tablename__ = "pet_profiles"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    species: Mapped[str] = mapped_column(default="")
    """Empty until the owner sets it."""


class ComeHomeClip(Base):
    """The recording that a `comeHome` command plays."""

    __tablename__ = "come_home_clips"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID]
    """Changes with every recording, so that a cached file is never stale."""
    duration_ms: Mapped[int]
    peaks: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))

    @property
    def key_prefix(self) -> str:
        return f"{get_device_key_prefix(self.device_id)}/come-home/{self.id}"

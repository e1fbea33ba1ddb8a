from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keepsight.database import Base, CreationTime, UuidPrimaryKey
from keepsight.features.devices.models import Device


class FriendState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class FriendOrigin(StrEnum):
    SHAKE = "shake"
    NEARBY = "nearby"


class FriendLink(Base):
    """Joins two watches or two pets. A pair has one link: writers hold a lock that covers both directions."""

    __tablename__ = "friend_links"
    __table_args__ = (UniqueConstraint("from_device_id", "to_device_id"),)

    id: Mapped[UuidPrimaryKey]
    from_device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    to_device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), index=True)
    state: Mapped[FriendState]
    origin: Mapped[FriendOrigin]
    created_at: Mapped[CreationTime]

    from_device: Mapped[Device] = relationship(lazy="selectin", foreign_keys="FriendLink.from_device_id")
    to_device: Mapped[Device] = relationship(lazy="selectin", foreign_keys="FriendLink.to_device_id")

    def get_peer(self, device: Device) -> Device:
        return self.to_device if device.id == self.from_device_id else self.from_device


class PendingShake(Base):
    """A shake that waits for a second one. A match or the end of the pairing window deletes it."""

    __tablename__ = "pending_shakes"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    received_at: Mapped[datetime]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    network_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))


class PetCell(Base):
    """The grid cell of a pet's last fix. It is the spatial index that the write-heavy `device_states` must not have."""

    __tablename__ = "pet_cells"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    owner_id: Mapped[UUID]
    """A copy of `Device.owner_id`, which never changes. The search filters on it before it reads any device."""
    cell_id: Mapped[int] = mapped_column(BigInteger, index=True)
    south: Mapped[float]
    north: Mapped[float]
    west: Mapped[float]
    east: Mapped[float]


class PetBlock(Base):
    """Joins two owners, so it covers all their present and future collars."""

    __tablename__ = "pet_blocks"
    __table_args__ = (UniqueConstraint("owner_id", "blocked_owner_id"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    blocked_owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    pet_name: Mapped[str]
    """The name at the time of the block, which is all that `owner_id` knows of the other owner."""
    created_at: Mapped[CreationTime]

from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, UuidPrimaryKey


class PhoneEntryKind(StrEnum):
    AUTHORIZED = "authorized"
    CONTACT = "contact"


class PhoneEntry(Base):
    """A number that may call a vehicle's tracker, or a contact of a watch."""

    __tablename__ = "phone_entries"
    __table_args__ = (UniqueConstraint("device_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order of creation."""
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    label: Mapped[str]
    number: Mapped[str]
    kind: Mapped[PhoneEntryKind]

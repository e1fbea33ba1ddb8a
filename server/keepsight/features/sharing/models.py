from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keepsight.database import Base, CreationTime, UuidPrimaryKey
from keepsight.features.devices.models import Device
from keepsight.features.users.models import User

PENDING_LIFETIME = timedelta(days=7)
"""How long an invite or an access request waits for its answer."""


class Invite(Base):
    """It names an address and no user. Its id is not a secret: only an account with that address can use it."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("device_id", "address"),)

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    address: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]

    device: Mapped[Device] = relationship(lazy="selectin")


class AccessRequest(Base):
    __tablename__ = "access_requests"
    __table_args__ = (UniqueConstraint("device_id", "user_id"),)

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    device: Mapped[Device] = relationship(lazy="selectin")
    user: Mapped[User] = relationship(lazy="selectin")

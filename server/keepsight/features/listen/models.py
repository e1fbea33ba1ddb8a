from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base


class ListenLease(Base):
    """The exclusive right to a collar's live audio. It expires, so a crashed API process does not keep it."""

    __tablename__ = "listen_leases"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    command_id: Mapped[UUID]
    """The command that starts the stream. It identifies the lease."""
    expires_at: Mapped[datetime]

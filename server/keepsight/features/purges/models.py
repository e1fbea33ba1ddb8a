from uuid import UUID

from sqlalchemy.orm import Mapped

from keepsight.database import Base, UuidPrimaryKey


class PendingPurge(Base):
    """Data that no foreign key cascades to: a storage directory and, with `device_id`, that device's positions."""

    __tablename__ = "pending_purges"

    id: Mapped[UuidPrimaryKey]
    key_prefix: Mapped[str]
    device_id: Mapped[UUID | None]

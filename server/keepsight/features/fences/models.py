from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, UuidPrimaryKey
from keepsight.features.fences.shapes import FenceShape, build_region
from keepsight.features.monitoring.presence import KNOWN_INSIDE_STATES, OUTSIDE_STATES, Presence
from keepsight.geometry import Region


class Fence(Base):
    """A row changes only under the lock of its device's monitor."""

    __tablename__ = "fences"

    id: Mapped[UuidPrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    """The order of creation."""
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    shape: Mapped[FenceShape]
    points: Mapped[list[list[float]]] = mapped_column(JSONB)
    radius_m: Mapped[int | None]
    on_enter: Mapped[bool]
    on_exit: Mapped[bool]
    schedule: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    active: Mapped[bool]
    """An inactive fence raises no alarm. Its state is still tracked, so activating it raises none either."""

    presence: Mapped[Presence]
    crossed_at: Mapped[datetime | None]
    """The time of the last confirmed entry or exit since the fence got its shape."""

    @property
    def region(self) -> Region:
        return build_region(self.shape, self.points, self.radius_m)

    @property
    def is_inside(self) -> bool | None:
        """None while the state is only assumed."""
        if self.presence in KNOWN_INSIDE_STATES:
            return True
        return False if self.presence in OUTSIDE_STATES else None

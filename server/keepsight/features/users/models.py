from enum import StrEnum

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, CreationTime, UuidPrimaryKey


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    created_at: Mapped[CreationTime]
    pet_discoverable: Mapped[bool] = mapped_column(default=False)
    units: Mapped[Units] = mapped_column(default=Units.METRIC)
    muted_alarm_types: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    @property
    def addresses(self) -> list[str]:
        """One or two, with the e-mail address first."""
        return [address for address in (self.email, self.phone) if address]

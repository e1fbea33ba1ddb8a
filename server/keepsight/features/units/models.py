"""Hardware units, and the gateway processes that hold their connections."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from keepsight.database import Base, UuidPrimaryKey


class WireProtocol(StrEnum):
    GT06 = "gt06"
    WATCH = "watch"


class CommandDialect(StrEnum):
    """The two families of GT06 command strings."""

    CONCOX = "concox"
    CLASSIC = "classic"


class Capability(StrEnum):
    LOCATE = "locate"
    REPORT_INTERVAL = "reportInterval"
    RESTART = "restart"
    FUEL_RELAY = "fuelRelay"
    ARM = "arm"
    CALLER_FILTER = "callerFilter"
    CONTACTS = "contacts"
    CLASS_MODE = "classMode"
    TIME_ZONE = "timeZone"
    TEXT = "text"
    VOICE = "voice"
    RING = "ring"
    FRIENDS = "friends"
    FRIEND_TEXT = "friendText"
    CORRECT = "correct"
    LISTEN = "listen"


class Gateway(Base):
    """A running gateway process. Deleting the row marks its units offline."""

    __tablename__ = "gateways"

    id: Mapped[UuidPrimaryKey]
    heartbeat_at: Mapped[datetime]


class HardwareUnit(Base):
    """A wire identity that has connected. It holds nothing about any owner."""

    __tablename__ = "hardware_units"

    id: Mapped[str] = mapped_column(primary_key=True)
    protocol: Mapped[WireProtocol]
    wire_id: Mapped[str]
    imei: Mapped[str | None] = mapped_column(index=True)
    declared_capabilities: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    command_dialect: Mapped[CommandDialect] = mapped_column(default=CommandDialect.CONCOX)
    gateway_id: Mapped[UUID | None] = mapped_column(ForeignKey("gateways.id", ondelete="SET NULL"), index=True)
    connection_id: Mapped[UUID]
    connected_at: Mapped[datetime]

    @property
    def online(self) -> bool:
        return self.gateway_id is not None


def get_unit_id(protocol: WireProtocol, wire_id: str) -> str:
    return f"{protocol}:{wire_id}"


def get_live_audio_channel(unit_id: str) -> str:
    """Return the Redis channel on which the gateway publishes the unit's AMR-NB frames."""
    return f"live_audio:{unit_id}"

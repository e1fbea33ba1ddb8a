from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keepsight.database import Base, CreationTime, UuidPrimaryKey
from keepsight.features.devices.models import Device
from keepsight.features.users.models import User


class ThreadKind(StrEnum):
    DEVICE_CHAT = "deviceChat"
    PET_FRIEND = "petFriend"


class MessageKind(StrEnum):
    VOICE = "voice"
    TEXT = "text"


class MessageState(StrEnum):
    """Until the server has stored a message, its state (`sending` or `failed`) exists only in the app."""

    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class Thread(Base):
    """Its members are not stored: they follow from its devices."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("device_id", "peer_device_id"),)

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ThreadKind]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    peer_device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), index=True)
    """The greater of the two device ids of a `petFriend` thread."""
    created_at: Mapped[CreationTime]

    device: Mapped[Device] = relationship(lazy="joined", innerjoin=True, foreign_keys="Thread.device_id")
    peer_device: Mapped[Device | None] = relationship(lazy="selectin", foreign_keys="Thread.peer_device_id")


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "thread_id", "sequence"),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    """Chosen by the sender, so that a repeated upload is recognized."""
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order of creation."""
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    """None for a message from the device."""
    kind: Mapped[MessageKind]
    body: Mapped[str | None]
    duration_ms: Mapped[int | None]
    peaks: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    ts: Mapped[CreationTime]
    state: Mapped[MessageState] = mapped_column(default=MessageState.SENT)
    command_id: Mapped[UUID | None] = mapped_column(ForeignKey("commands.id", ondelete="SET NULL"), index=True)
    """The latest attempt to deliver the message to the device."""

    sender: Mapped[User | None] = relationship(lazy="joined")

    @property
    def key_prefix(self) -> str:
        return f"{get_sender_key_prefix(self.thread_id, self.sender_id)}/{self.id}"


class ReadMarker(Base):
    __tablename__ = "read_markers"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    """The `sequence` of the newest message that the user has seen."""


def get_thread_key_prefix(thread_id: UUID) -> str:
    return f"threads/{thread_id}"


def get_sender_key_prefix(thread_id: UUID, sender_id: UUID | None) -> str:
    return f"{get_thread_key_prefix(thread_id)}/{sender_id or 'device'}"

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Identity, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keepsight.database import Base, CreationTime, UuidPrimaryKey
from keepsight.features.users.models import User


class CommandKind(StrEnum):
    LOCATE = "locate"
    CUT_FUEL = "cutFuel"
    RESTORE_FUEL = "restoreFuel"
    ARM = "arm"
    DISARM = "disarm"
    RESTART = "restart"
    SET_INTERVAL = "setInterval"
    SYNC_NUMBERS = "syncNumbers"
    SYNC_TIME_ZONE = "syncTimeZone"
    CLASS_MODE = "classMode"
    PLAY_RINGTONE = "playRingtone"
    SEND_TEXT = "sendText"
    VOICE = "voice"
    COME_HOME = "comeHome"
    CORRECT = "correct"
    LISTEN = "listen"
    ADD_FRIEND = "addFriend"
    REFUSE_FRIEND = "refuseFriend"
    REMOVE_FRIEND = "removeFriend"
    RELAY_FRIEND_TEXT = "relayFriendText"
    RESET = "reset"


class CommandState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    ACKED = "acked"
    FAILED = "failed"
    EXPIRED = "expired"


PENDING_STATES = (CommandState.QUEUED, CommandState.SENT)


class CommandError(StrEnum):
    CANCELLED = "cancelled"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"
    UNSUPPORTED = "unsupported"
    NO_FIX = "noFix"
    TOO_FAST = "tooFast"


class HoldReason(StrEnum):
    AWAITING_FIX = "awaitingFix"
    TOO_FAST = "tooFast"
    DEFERRED_BY_DEVICE = "deferredByDevice"


class Command(Base):
    __tablename__ = "commands"
    __table_args__ = (
        Index(None, "device_id", "kind", "sequence"),
        Index("ix_commands_pending", "unit_id", postgresql_where=text("state IN ('queued', 'sent')")),
        Index("ix_commands_deferred", "device_id", postgresql_where=text("hold_reason = 'deferredByDevice'")),
    )

    id: Mapped[UuidPrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order of creation."""
    unit_id: Mapped[str] = mapped_column(ForeignKey("hardware_units.id"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    """None for a `reset`, which outlives its device."""
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    """None for a command that the server created."""
    kind: Mapped[CommandKind]
    params: Mapped[dict[str, Any]]
    state: Mapped[CommandState] = mapped_column(default=CommandState.QUEUED)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    ack_at: Mapped[datetime | None]
    error: Mapped[CommandError | None]
    hold_reason: Mapped[HoldReason | None]
    reply_text: Mapped[str | None]

    sender: Mapped[User | None] = relationship(lazy="joined")

    @hybrid_property
    def is_fix_request(self) -> bool:
        """Whether this is a `locate` of the server's own. These are frequent, so users do not see them."""
        return self.kind is CommandKind.LOCATE and self.sender_id is None

    @is_fix_request.inplace.expression
    @classmethod
    def _build_fix_request_condition(cls) -> ColumnElement[bool]:
        return (cls.kind == CommandKind.LOCATE) & cls.sender_id.is_(None)

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keepsight.database import Base
from keepsight.features.alarms.models import Alarm, create_share_foreign_key


class AlarmNotification(Base):
    """An e-mail or SMS to one member. After it is sent, the row stays for the length of the throttle window."""

    __tablename__ = "alarm_notifications"
    __table_args__ = (create_share_foreign_key(), Index(None, "device_id", "user_id"), Index(None, "sent_at", "due_at"))

    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID]
    due_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime | None]

    alarm: Mapped[Alarm] = relationship(lazy="raise")

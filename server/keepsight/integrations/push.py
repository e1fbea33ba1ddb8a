from typing import Any, Protocol
from uuid import UUID


class PushSender(Protocol):
    """No vendor implements this in production, where alarms reach the app through the event stream."""

    def send_push(self, *, user_id: UUID, alarm: dict[str, Any]) -> None:
        """Deliver `alarm`, in its API form, to the phones of `user_id`."""

"""The stand-in for mail, SMS and push. It lives in Redis, so that every process writes to the same one."""

import re
from datetime import datetime
from typing import Any, TypeVar, cast
from uuid import UUID

from keepsight.clock import get_current_time
from keepsight.pubsub import get_redis, get_redis_key
from keepsight.schemas import ApiModel

MAX_ENTRY_COUNT = 500
MESSAGES_KEY = "outbox:messages"


class OutboxMessage(ApiModel):
    id: int
    sent_at: datetime
    to: str
    subject: str | None
    """Null for an SMS."""
    text: str
    code: str | None
    """The one-time code in `text`."""


class OutboxPush(ApiModel):
    id: int
    alarm: dict[str, Any]


EntryT = TypeVar("EntryT", OutboxMessage, OutboxPush)


class FakeOutbox:
    def send_mail(self, *, to: str, subject: str | None, text: str) -> None:
        code_match = re.match(r"\d{6}\b", text)
        code = code_match[0] if code_match else None
        message = OutboxMessage(
            id=_create_entry_id(), sent_at=get_current_time(), to=to, subject=subject, text=text, code=code
        )
        _append_entry(MESSAGES_KEY, message)

    def send_sms(self, *, to: str, text: str) -> None:
        self.send_mail(to=to, subject=None, text=text)

    def send_push(self, *, user_id: UUID, alarm: dict[str, Any]) -> None:
        _append_entry(_get_pushes_key(user_id), OutboxPush(id=_create_entry_id(), alarm=alarm))


def list_messages(*, to: str | None) -> list[OutboxMessage]:
    """Return the newest message first."""
    return [message for message in reversed(_list_entries(MESSAGES_KEY, OutboxMessage)) if to in (None, message.to)]


def list_pushes(*, user_id: UUID, after_id: int | None) -> list[OutboxPush]:
    """Return the pushes after `after_id` in order, or without `after_id` only the newest one."""
    pushes = _list_entries(_get_pushes_key(user_id), OutboxPush)
    return pushes[-1:] if after_id is None else [push for push in pushes if push.id > after_id]


def _get_pushes_key(user_id: UUID) -> str:
    return f"outbox:pushes:{user_id}"


def _create_entry_id() -> int:
    return get_redis().incr(get_redis_key("outbox:last_id"))


def _append_entry(name: str, entry: OutboxMessage | OutboxPush) -> None:
    key = get_redis_key(name)
    get_redis().rpush(key, entry.model_dump_json())
    get_redis().ltrim(key, -MAX_ENTRY_COUNT, -1)


def _list_entries(name: str, model: type[EntryT]) -> list[EntryT]:
    values = cast(list[bytes], get_redis().lrange(get_redis_key(name), 0, -1))
    return sorted((model.model_validate_json(value) for value in values), key=lambda entry: entry.id)

"""Publishes live events. Recipients are resolved here, in the transaction, so a removed viewer gets none."""

import json
from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from pydantic import SerializeAsAny
from pydantic_core import to_json
from sqlalchemy import Text, cast, select
from sqlalchemy.orm import Session

from keepsight.database import equals_any, run_after_commit
from keepsight.features.devices.models import DeviceShare
from keepsight.pubsub import publish_message
from keepsight.schemas import ApiModel

EVENT_CHANNEL = "events"
TOKEN_REVOKED = "tokenRevoked"
"""Makes the user's sockets check their tokens again. It is not forwarded to clients."""


class Event(ApiModel):
    type: Literal["position", "device", "alarm", "command", "message"]
    device_id: UUID
    payload: SerializeAsAny[ApiModel]


def publish_device_events(session: Session, events: Sequence[Event]) -> None:
    """Send each event to every member of its device after the commit."""
    if not events:
        return
    member_ids: dict[UUID, list[str]] = {event.device_id: [] for event in events}
    # A user id is only serialized again, so it is not parsed.
    members = select(DeviceShare.device_id, cast(DeviceShare.user_id, Text))
    for device_id, user_id in session.execute(members.where(equals_any(DeviceShare.device_id, member_ids))).all():
        member_ids[device_id].append(user_id)
    _publish_deliveries(
        session, [(user_id, event.model_dump_json()) for event in events for user_id in member_ids[event.device_id]]
    )


def publish_user_event(session: Session, *, user_id: UUID, event: Event) -> None:
    _publish_deliveries(session, [(user_id, event.model_dump_json())])


def publish_token_revocation(session: Session, *, user_id: UUID) -> None:
    _publish_deliveries(session, [(user_id, TOKEN_REVOKED)])


def decode_deliveries(message: bytes) -> list[tuple[str, str]]:
    """Return the (user id, event JSON) pairs of one message on EVENT_CHANNEL."""
    deliveries: list[tuple[str, str]] = json.loads(message)
    return deliveries


def _publish_deliveries(session: Session, deliveries: Sequence[tuple[UUID | str, str]]) -> None:
    run_after_commit(session, lambda: publish_message(EVENT_CHANNEL, to_json(deliveries)))

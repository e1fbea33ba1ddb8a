"""Reads the alarms of the devices that a user is a member of."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, and_, exists, select, true, tuple_
from sqlalchemy.orm import Session

from keepsight.errors import InvalidInputError, NotFoundError
from keepsight.features.alarms.models import Alarm, UnreadAlarm
from keepsight.features.alarms.schemas import AlarmPageQuery, AlarmRead, build_alarm_read
from keepsight.features.devices.access import load_share
from keepsight.features.devices.models import Device, DeviceShare
from keepsight.schemas import Page

PAGE_SIZE = 30

CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


def list_alarms(session: Session, *, user_id: UUID, query: AlarmPageQuery) -> Page[AlarmRead]:
    """Merge the newest page of each device, so that the cost depends on the device count and not on the history."""
    row_limit = PAGE_SIZE + 1
    device_keys = select(Alarm.ts, Alarm.id).where(Alarm.device_id == DeviceShare.device_id)
    if query.type:
        device_keys = device_keys.where(Alarm.type == query.type)
    if query.cursor:
        device_keys = device_keys.where(tuple_(Alarm.ts, Alarm.id) < _decode_cursor(query.cursor))
    keys = device_keys.order_by(Alarm.ts.desc(), Alarm.id.desc()).limit(row_limit).lateral()

    page_ids = select(keys.c.id).select_from(DeviceShare).join(keys, true()).where(DeviceShare.user_id == user_id)
    if query.device_id:
        load_share(session, device_id=query.device_id, user_id=user_id)
        page_ids = page_ids.where(DeviceShare.device_id == query.device_id)
    page_ids = page_ids.order_by(keys.c.ts.desc(), keys.c.id.desc()).limit(row_limit).correlate(None)

    alarms = _select_alarms(session, user_id, Alarm.id.in_(page_ids))
    items = alarms[:PAGE_SIZE]
    return Page(items=items, next_cursor=_encode_cursor(items[-1]) if len(alarms) > PAGE_SIZE else None)


def find_alarm(session: Session, *, user_id: UUID, alarm_id: UUID | ColumnElement[UUID]) -> AlarmRead | None:
    return next(iter(_select_alarms(session, user_id, Alarm.id == alarm_id)), None)


def load_alarm(session: Session, *, user_id: UUID, alarm_id: UUID) -> AlarmRead:
    """Raise the same error for a non-member as for an absent alarm."""
    alarm = find_alarm(session, user_id=user_id, alarm_id=alarm_id)
    if alarm is None:
        raise NotFoundError(f"alarm_id={alarm_id} does not exist")
    return alarm


def _select_alarms(session: Session, user_id: UUID, condition: ColumnElement[bool]) -> list[AlarmRead]:
    is_unread = exists().where(UnreadAlarm.alarm_id == Alarm.id, UnreadAlarm.user_id == user_id)
    rows = session.execute(
        select(Alarm, Device.name, Device.type, is_unread)
        .join(Device, Device.id == Alarm.device_id)
        .join(DeviceShare, and_(DeviceShare.device_id == Alarm.device_id, DeviceShare.user_id == user_id))
        .where(condition)
        .order_by(Alarm.ts.desc(), Alarm.id.desc())
    )
    return [
        build_alarm_read(alarm, device_name=device_name, device_type=device_type, read=not unread)
        for alarm, device_name, device_type, unread in rows
    ]


def _encode_cursor(alarm: AlarmRead) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((alarm.ts, alarm.id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor must be the nextCursor of an earlier page", field="cursor") from error

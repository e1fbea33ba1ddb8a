from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from keepsight.api.dependencies import CurrentUser, DatabaseSession
from keepsight.features.alarms import feed, read_state
from keepsight.features.alarms.schemas import AlarmFilter, AlarmPageQuery, AlarmRead, AlarmUpdate, UnreadAlarmsRead
from keepsight.schemas import Page

router = APIRouter(prefix="/alarms", tags=["alarms"])


@router.get("")
def list_alarms(
    user: CurrentUser, query: Annotated[AlarmPageQuery, Query()], session: DatabaseSession
) -> Page[AlarmRead]:
    return feed.list_alarms(session, user_id=user.id, query=query)


@router.get("/unread")
def get_unread_alarms(user: CurrentUser, session: DatabaseSession) -> UnreadAlarmsRead:
    return read_state.summarize_unread_alarms(session, user_id=user.id)


@router.post("/mark-read", status_code=204)
def mark_alarms_read(user: CurrentUser, body: AlarmFilter, session: DatabaseSession) -> None:
    read_state.mark_alarms_read(session, user_id=user.id, alarm_filter=body)


@router.get("/{alarm_id}")
def get_alarm(user: CurrentUser, alarm_id: UUID, session: DatabaseSession) -> AlarmRead:
    return feed.load_alarm(session, user_id=user.id, alarm_id=alarm_id)


@router.patch("/{alarm_id}")
def update_alarm(user: CurrentUser, alarm_id: UUID, body: AlarmUpdate, session: DatabaseSession) -> AlarmRead:
    return read_state.set_alarm_read(session, user_id=user.id, alarm_id=alarm_id, read=body.read)

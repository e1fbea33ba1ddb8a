"""Which alarms each user has not read."""

from uuid import UUID

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.features.alarms.feed import find_alarm, load_alarm
from keepsight.features.alarms.models import Alarm, AlarmType, UnreadAlarm
from keepsight.features.alarms.schemas import MAX_UNREAD_COUNT, AlarmFilter, AlarmRead, UnreadAlarmsRead
from keepsight.features.devices.access import load_share
from keepsight.features.devices.models import DeviceShare


def mark_alarm_unread(session: Session, *, alarm_id: UUID, user_id: UUID | None = None) -> None:
    """Without `user_id`, mark it for every member. The lock skips a viewer who is being removed concurrently."""
    rows = (
        select(Alarm.id, DeviceShare.user_id, Alarm.device_id, Alarm.type, Alarm.ts)
        .join(DeviceShare, DeviceShare.device_id == Alarm.device_id)
        .where(Alarm.id == alarm_id)
        .with_for_update(of=DeviceShare, read=True, key_share=True)
    )
    if user_id:
        rows = rows.where(DeviceShare.user_id == user_id)
    column_names = ["alarm_id", "user_id", "device_id", "type", "ts"]
    session.execute(insert(UnreadAlarm).from_select(column_names, rows).on_conflict_do_nothing())


def set_alarm_read(session: Session, *, user_id: UUID, alarm_id: UUID, read: bool) -> AlarmRead:
    if read:
        session.execute(delete(UnreadAlarm).where(UnreadAlarm.alarm_id == alarm_id, UnreadAlarm.user_id == user_id))
    else:
        mark_alarm_unread(session, alarm_id=alarm_id, user_id=user_id)
    return load_alarm(session, user_id=user_id, alarm_id=alarm_id)


def mark_alarms_read(session: Session, *, user_id: UUID, alarm_filter: AlarmFilter) -> None:
    statement = delete(UnreadAlarm).where(UnreadAlarm.user_id == user_id)
    if alarm_filter.device_id:
        load_share(session, device_id=alarm_filter.device_id, user_id=user_id)
        statement = statement.where(UnreadAlarm.device_id == alarm_filter.device_id)
    if alarm_filter.type:
        statement = statement.where(UnreadAlarm.type == alarm_filter.type)
    session.execute(statement)


def summarize_unread_alarms(session: Session, *, user_id: UUID) -> UnreadAlarmsRead:
    capped_rows = (
        select(literal(1))
        .where(UnreadAlarm.user_id == DeviceShare.user_id, UnreadAlarm.device_id == DeviceShare.device_id)
        .correlate(DeviceShare)
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    unread_count = select(func.count()).select_from(capped_rows).scalar_subquery()
    rows = session.execute(select(DeviceShare.device_id, unread_count).where(DeviceShare.user_id == user_id))
    counts = {device_id: count for device_id, count in rows if count}

    latest_sos_id = (
        select(UnreadAlarm.alarm_id)
        .where(UnreadAlarm.user_id == user_id, UnreadAlarm.type == AlarmType.SOS)
        .order_by(UnreadAlarm.ts.desc())
        .limit(1)
        .scalar_subquery()
    )
    return UnreadAlarmsRead(
        total_count=sum(counts.values()),
        counts_by_device=counts,
        latest_sos=find_alarm(session, user_id=user_id, alarm_id=latest_sos_id),
    )

"""Hands alarms to the PushSender. A push is best effort: the feed and the outbox are the durable paths."""

from uuid import UUID

from sqlalchemy.orm import Session

from keepsight.features.alarms.models import Alarm
from keepsight.features.alarms.schemas import build_new_alarm_read
from keepsight.features.devices.access import list_members
from keepsight.features.devices.models import Device
from keepsight.integrations import get_integrations
from keepsight.jobs.queue import enqueue_job

PUSH_JOB = "push_alarm"


def schedule_push(session: Session, *, alarm: Alarm) -> None:
    if get_integrations().push:
        enqueue_job(session, PUSH_JOB, alarm.id)


def push_alarm(session: Session, *, alarm_id: UUID) -> None:
    sender = get_integrations().push
    alarm = session.get(Alarm, alarm_id)
    if sender is None or alarm is None:
        return
    payload = build_new_alarm_read(alarm, session.get_one(Device, alarm.device_id)).model_dump(mode="json")
    for member in list_members(session, device_id=alarm.device_id):
        if alarm.type not in member.muted_alarm_types:
            sender.send_push(user_id=member.id, alarm=payload)

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from keepsight.features.notifications import outbox, push
from keepsight.jobs.queue import register_job
from keepsight.jobs.timers import register_timer


@register_job(push.PUSH_JOB)
def push_alarm(session: Session, alarm_id: UUID) -> None:
    push.push_alarm(session, alarm_id=alarm_id)


@register_job(outbox.SEND_JOB)
def send_next_notification(session: Session) -> None:
    outbox.send_next_notification(session)


@register_timer(timedelta(seconds=2))
def sweep_notifications(session: Session) -> None:
    outbox.sweep_notifications(session)

from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.purges import service
from keepsight.jobs.queue import register_job
from keepsight.jobs.timers import register_timer


@register_job(service.PURGE_JOB)
@register_timer(timedelta(minutes=5))
def run_purges(session: Session) -> None:
    service.run_pending_purges(session)


@register_timer(timedelta(days=1))
def clear_expired_alarm_positions(session: Session) -> None:
    service.clear_expired_alarm_positions(session)

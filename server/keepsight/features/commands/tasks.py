from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.commands import lifecycle, service, time_zone
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=1))
def expire_commands(session: Session) -> None:
    lifecycle.expire_commands(session)


@register_timer(timedelta(minutes=1))
def sync_utc_offsets(session: Session) -> None:
    time_zone.sync_utc_offsets(session)


@register_timer(timedelta(hours=6))
def delete_old_fix_requests(session: Session) -> None:
    service.delete_old_fix_requests(session)

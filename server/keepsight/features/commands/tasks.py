from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.commands import lifecycle
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=1))
def expire_commands(session: Session) -> None:
    lifecycle.expire_commands(session)

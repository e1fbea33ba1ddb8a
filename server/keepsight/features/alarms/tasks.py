from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.alarms import outages
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=15))
def raise_offline_alarms(session: Session) -> None:
    outages.raise_offline_alarms(session)

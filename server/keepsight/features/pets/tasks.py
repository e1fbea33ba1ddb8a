from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.pets import lost_mode
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=5))
def stop_expired_lost_modes(session: Session) -> None:
    lost_mode.stop_expired_lost_modes(session)

from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.vehicle_commands import deferred_cuts
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=1))
def confirm_deferred_cuts(session: Session) -> None:
    deferred_cuts.confirm_deferred_cuts(session)

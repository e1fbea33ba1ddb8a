from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.units.service import delete_gateways
from keepsight.jobs.timers import register_timer

GATEWAY_TIMEOUT = timedelta(seconds=30)


@register_timer(timedelta(seconds=10))
def delete_dead_gateways(session: Session) -> None:
    delete_gateways(session, silent_since=get_current_time() - GATEWAY_TIMEOUT)

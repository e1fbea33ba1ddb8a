from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.units.models import Gateway
from keepsight.jobs.timers import register_timer

GATEWAY_TIMEOUT = timedelta(seconds=30)


@register_timer(timedelta(seconds=10))
def delete_dead_gateways(session: Session) -> None:
    session.execute(delete(Gateway).where(Gateway.heartbeat_at < get_current_time() - GATEWAY_TIMEOUT))

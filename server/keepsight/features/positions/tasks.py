from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.positions import partitions
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(hours=6))
def maintain_partitions(session: Session) -> None:
    partitions.drop_expired_positions(session)
    partitions.create_partitions(session)

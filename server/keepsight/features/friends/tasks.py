from datetime import timedelta

from sqlalchemy.orm import Session

from keepsight.features.friends import nearby, pet_friends, shakes
from keepsight.jobs.timers import register_timer


@register_timer(timedelta(seconds=5))
def delete_expired_shakes(session: Session) -> None:
    shakes.delete_expired_shakes(session)


@register_timer(timedelta(seconds=5))
def refresh_pet_cells(session: Session) -> None:
    nearby.refresh_pet_cells(session)


@register_timer(timedelta(hours=1))
def delete_expired_friend_requests(session: Session) -> None:
    pet_friends.delete_expired_requests(session)

from collections.abc import Callable
from typing import Literal

import redis
from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from keepsight.database import open_transaction
from keepsight.pubsub import get_redis
from keepsight.schemas import ApiModel

DependencyState = Literal["up", "down"]

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    database: DependencyState
    redis: DependencyState


def ping_database() -> None:
    with open_transaction() as session:
        session.execute(select(1))


def get_dependency_state(ping: Callable[[], object]) -> DependencyState:
    try:
        ping()
    except (OperationalError, redis.RedisError):
        return "down"
    return "up"


@router.get("/health", responses={503: {"model": HealthRead}})
def get_health(response: Response) -> HealthRead:
    health = HealthRead(database=get_dependency_state(ping_database), redis=get_dependency_state(get_redis().ping))
    if "down" in (health.database, health.redis):
        response.status_code = 503
    return health

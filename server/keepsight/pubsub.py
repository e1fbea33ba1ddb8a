"""The Redis client, and notifications between processes. A notification may be lost."""

import asyncio
from collections.abc import AsyncIterator
from functools import cache

import redis
import redis.asyncio
import structlog

from keepsight.config import get_settings

SOCKET_TIMEOUT_S = 2
RECONNECT_DELAY_S = 1
HEALTH_CHECK_INTERVAL_S = 15

logger = structlog.get_logger(__name__)


@cache
def get_redis() -> redis.Redis:
    return redis.Redis.from_url(
        get_settings().redis_url, socket_timeout=SOCKET_TIMEOUT_S, socket_connect_timeout=SOCKET_TIMEOUT_S
    )


def get_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"


def publish_message(channel: str, message: bytes | str) -> None:
    get_redis().publish(get_redis_key(channel), message)


async def receive_messages(channel: str) -> AsyncIterator[bytes]:
    """Yield the messages of `channel` until cancelled, and subscribe again after a Redis outage."""
    while True:
        client = redis.asyncio.Redis.from_url(get_settings().redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_S)
        try:
            async with client, client.pubsub(ignore_subscribe_messages=True) as subscription:
                await subscription.subscribe(get_redis_key(channel))
                while True:
                    if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_S):
                        yield message["data"]
        except redis.RedisError:
            logger.warning("redis_subscription_lost", channel=channel)
            await asyncio.sleep(RECONNECT_DELAY_S)

"""Sliding-window rate limits in Redis. They count an attempt even when its request rolls back."""

import hmac
import uuid
from dataclasses import dataclass
from datetime import timedelta

from keepsight.clock import get_current_time
from keepsight.config import get_settings
from keepsight.errors import RateLimitError
from keepsight.pubsub import get_redis, get_redis_key


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_class: type[RateLimitError] = RateLimitError
    is_lockout: bool = False
    """Whether the attempt that reaches `max_count` blocks the subject for a whole `window`."""

    def consume(self, subject: str, *, attempt_id: str | None = None) -> None:
        """Count one attempt by `subject`, or raise. Attempts with the same `attempt_id` count once."""
        key = self._get_key(subject)
        member = attempt_id or uuid.uuid4().hex
        now_s = get_current_time().timestamp()
        window_s = self.window.total_seconds()

        pipeline = get_redis().pipeline()
        pipeline.zremrangebyscore(key, 0, now_s - window_s)
        pipeline.zadd(key, {member: now_s}, nx=True)
        pipeline.zrange(key, 0, -1, withscores=True)
        pipeline.expire(key, self.window)
        _, added_count, attempts, _ = pipeline.execute()

        if len(attempts) - added_count >= self.max_count:
            if added_count:
                get_redis().zrem(key, member)
            raise self.error_class(
                f"rate limit {self.name} allows max_count={self.max_count} in window_s={window_s:.0f}",
                retry_after=timedelta(seconds=attempts[0][1] + window_s - now_s),
            )
        if self.is_lockout and len(attempts) == self.max_count:
            get_redis().zadd(key, {attempt: now_s for attempt, _ in attempts}, xx=True)

    def refund(self, subject: str, *, attempt_id: str) -> None:
        get_redis().zrem(self._get_key(subject), attempt_id)

    def reset(self, subject: str) -> None:
        get_redis().delete(self._get_key(subject))

    def _get_key(self, subject: str) -> str:
        # The subject can be an e-mail address, a phone number or an IP address, so Redis gets only its digest.
        digest = hmac.digest(get_settings().jwt_secret.get_secret_value().encode(), subject.encode(), "sha256")
        return get_redis_key(f"rate_limit:{self.name}:{digest.hex()}")

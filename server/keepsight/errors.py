"""The exception family. Each feature declares its own subclasses, and one handler turns them into responses."""

import math
from datetime import timedelta
from typing import ClassVar


class KeepsightError(Exception):
    """The message is technical English. The app maps `code` to the user's words."""

    status_code: ClassVar[int]
    code: ClassVar[str]


class UnauthenticatedError(KeepsightError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(KeepsightError):
    status_code = 403
    code = "forbidden"


class NotFoundError(KeepsightError):
    status_code = 404
    code = "not_found"


class ConflictError(KeepsightError):
    status_code = 409
    code = "conflict"


class InvalidInputError(KeepsightError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, message: str, *, field: str) -> None:
        super().__init__(message)
        self.field = field


class RateLimitError(KeepsightError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after: timedelta) -> None:
        super().__init__(message)
        self.retry_after_s = max(1, math.ceil(retry_after.total_seconds()))


class UnavailableError(KeepsightError):
    status_code = 503
    code = "unavailable"

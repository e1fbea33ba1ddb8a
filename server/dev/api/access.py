"""The dev routes issue tokens without a code, so only this computer and its private network may use them."""

import re

from fastapi import Request

from keepsight.errors import ForbiddenError

PRIVATE_HOST_PATTERN = r"(localhost|[\w-]+\.local|\[?::1\]?|((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)"
PRIVATE_AUTHORITY_PATTERN = rf"{PRIVATE_HOST_PATTERN}(:\d+)?"
PRIVATE_ORIGIN_PATTERN = rf"https?://{PRIVATE_AUTHORITY_PATTERN}"


async def require_private_caller(request: Request) -> None:
    """Origin excludes other websites, and Host excludes one whose DNS name resolves to this computer."""
    checks = [
        ("client address", request.client.host if request.client else "", PRIVATE_HOST_PATTERN),
        ("Host", request.headers.get("host", ""), PRIVATE_AUTHORITY_PATTERN),
        ("Origin", request.headers.get("origin"), PRIVATE_ORIGIN_PATTERN),
    ]
    for name, value, pattern in checks:
        if value is not None and not re.fullmatch(pattern, value):
            raise ForbiddenError(f"{name} must be localhost or on a private network")

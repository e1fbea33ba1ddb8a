"""One-time codes that prove control of an address."""

import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.errors import RateLimitError, UnauthenticatedError
from keepsight.features.auth.models import SignInCode
from keepsight.features.users.addresses import send_to_address
from keepsight.rate_limits import RateLimit

CODE_LIFETIME = timedelta(minutes=10)


class WrongCodeError(UnauthenticatedError):
    code = "wrong_code"


class AddressLockedError(RateLimitError):
    code = "address_locked"


CODES_PER_ADDRESS = RateLimit("codes_per_address", max_count=5, window=timedelta(hours=1))
CODES_PER_CLIENT = RateLimit("codes_per_client", max_count=30, window=timedelta(hours=1))
WRONG_CODES = RateLimit(
    "wrong_codes", max_count=5, window=timedelta(minutes=15), error_class=AddressLockedError, is_lockout=True
)


def send_code(session: Session, *, address: str, client_host: str) -> None:
    """Send a new code to `address`. It replaces the previous one."""
    CODES_PER_CLIENT.consume(client_host)
    CODES_PER_ADDRESS.consume(address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    # Sending comes first, so that a slow mail server holds no row lock.
    send_to_address(
        address,
        subject="Your Keepsight code",
        text=f"{code} is your Keepsight code. It works for 10 minutes. Don't share it with anyone.",
    )
    values = {"code_hash": pbkdf2_sha256.hash(code), "expires_at": get_current_time() + CODE_LIFETIME}
    session.execute(
        insert(SignInCode)
        .values(address=address, **values)
        .on_conflict_do_update(index_elements=[SignInCode.address], set_=values)
    )


def consume_code(session: Session, *, address: str, code: str) -> None:
    # The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
    WRONG_CODES.consume(address)
    stored = session.get(SignInCode, address, with_for_update=True)
    if not stored or stored.expires_at <= get_current_time() or not pbkdf2_sha256.verify(code, stored.code_hash):
        raise WrongCodeError("code is wrong or expired")
    session.delete(stored)
    WRONG_CODES.reset(address)

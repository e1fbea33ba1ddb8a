"""An address is a normalized e-mail address or an E.164 phone number."""

import re
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints
from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from keepsight.features.users.models import User
from keepsight.integrations import get_integrations
from keepsight.integrations.sms import SmsUnavailableError
from keepsight.schemas import E164_PATTERN

MAX_ADDRESS_LENGTH = 254


def is_email_address(address: str) -> bool:
    return "@" in address


def normalize_address(value: str) -> str:
    if is_email_address(value):
        return validate_email(value, check_deliverability=False, test_environment=True).normalized.lower()
    if not re.fullmatch(E164_PATTERN, value):
        raise ValueError("value must be an e-mail address or an E.164 phone number")
    return value


Address = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_ADDRESS_LENGTH), AfterValidator(normalize_address)
]


def find_user_by_address(session: Session, *, address: str) -> User | None:
    return session.scalar(select(User).where(or_(User.email == address, User.phone == address)))


def send_to_address(address: str, *, subject: str, text: str) -> None:
    """Send `text` by e-mail or by SMS, or raise UnavailableError. An SMS has no `subject`."""
    integrations = get_integrations()
    if is_email_address(address):
        integrations.mail.send_mail(to=address, subject=subject, text=text)
    elif integrations.sms:
        integrations.sms.send_sms(to=address, text=text)
    else:
        raise SmsUnavailableError("SMS_GATEWAY_URL is not set")

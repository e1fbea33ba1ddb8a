import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

IMEI_LENGTH = 15


def compute_luhn_digit(digits: str) -> int:
    """Return the check digit that follows `digits`."""
    total = 0
    for index, digit in enumerate(reversed(digits)):
        total += sum(divmod(int(digit) * 2, 10)) if index % 2 == 0 else int(digit)
    return -total % 10


def normalize_imei(value: str) -> str:
    imei = re.sub(r"^\s*IMEI\s*:?|[\s-]", "", value, flags=re.IGNORECASE)
    if not re.fullmatch(f"[0-9]{{{IMEI_LENGTH}}}", imei):
        raise ValueError(f"imei must have {IMEI_LENGTH} digits")
    if compute_luhn_digit(imei[:-1]) != int(imei[-1]):
        raise ValueError("imei has a wrong Luhn check digit")
    return imei


def get_watch_wire_id(imei: str) -> str:
    """Return the 10-digit id under which a watch-protocol unit with `imei` connects."""
    return imei[4:14]


Imei = Annotated[str, StringConstraints(max_length=64), AfterValidator(normalize_imei)]

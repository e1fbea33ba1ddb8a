"""The base classes and field types that API schemas share."""

import unicodedata
from functools import cache
from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 60
E164_PATTERN = r"^\+[1-9][0-9]{6,14}$"

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def validate_single_line(value: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in value):
        raise ValueError("value must not contain a control character")
    return value


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise ValueError("value must be an IANA time zone name")
    return value


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(validate_single_line),
]
PhoneNumber = Annotated[str, StringConstraints(strip_whitespace=True, pattern=E164_PATTERN)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]], Field(min_length=1), AfterValidator(lambda days: sorted(set(days)))
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

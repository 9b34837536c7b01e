from typing import Annotated

from pydantic import AfterValidator, Field

from porchlight.schemas.base import ResponseSchema
from porchlight.timezones import is_supported_timezone


def validate_timezone_key(key: str) -> str:
    if not is_supported_timezone(key):
        raise ValueError("Choose a time zone from the list.")
    return key


TimezoneKey = Annotated[str, Field(max_length=64), AfterValidator(validate_timezone_key)]


class TimezoneResponse(ResponseSchema):
    key: str
    aliases: list[str]
    name: str
    city: str
    country: str | None


class TimezonePage(ResponseSchema):
    items: list[TimezoneResponse]
    next_cursor: str | None

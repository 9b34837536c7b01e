import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, HttpUrl, ValidationError

from porchlight.models import Plan
from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import BlankAsNone, Name, OptionalPhoneNumber, SingleLine
from porchlight.schemas.timezones import TimezoneKey
from porchlight.schemas.weekly_hours import WeeklyHours

GTM_ID_PATTERN = re.compile("GTM-[A-Z0-9]{4,10}")
INVALID_URL_MESSAGE = "Enter a web address like example.com/privacy."


def validate_gtm_id(value: str) -> str:
    if not GTM_ID_PATTERN.fullmatch(value):
        raise ValueError("Use GTM- followed by 4 to 10 capital letters or digits.")
    return value


def normalize_web_url(value: str) -> str:
    """Return `value` as an absolute HTTP URL. A missing scheme defaults to https."""
    try:
        url = HttpUrl(value if "://" in value else f"https://{value}")
    except ValidationError as error:
        raise ValueError(INVALID_URL_MESSAGE) from error
    if url.username or "." not in (url.host or ""):
        raise ValueError(INVALID_URL_MESSAGE)
    return str(url)


GtmId = Annotated[str, Field(max_length=100), SingleLine, AfterValidator(validate_gtm_id)]
WebUrl = Annotated[str, Field(max_length=500), SingleLine, AfterValidator(normalize_web_url)]
SlotMinutes = Annotated[int, Field(ge=15, le=240)]


class CreateBusinessRequest(RequestSchema):
    name: Name
    owner_name: Name
    timezone: TimezoneKey
    slot_minutes: SlotMinutes
    hours: WeeklyHours


class UpdateBusinessRequest(RequestSchema):
    """An omitted field keeps its value."""

    name: Name | MISSING = MISSING
    owner_name: Name | MISSING = MISSING
    hours: WeeklyHours | MISSING = Field(default=MISSING, description="The owner's working hours.")
    timezone: TimezoneKey | MISSING = MISSING
    phone: OptionalPhoneNumber = None
    privacy_policy_url: Annotated[WebUrl | None, BlankAsNone] = None
    gtm_id: Annotated[GtmId | None, BlankAsNone] = None

    is_acknowledgement_enabled: bool | MISSING = MISSING
    is_photo_upload_enabled: bool | MISSING = MISSING

    slot_minutes: SlotMinutes | MISSING = MISSING
    buffer_minutes: Annotated[int, Field(ge=0, le=240)] | MISSING = MISSING

    is_self_booking_enabled: bool | MISSING = MISSING
    self_booking_title: Name | MISSING = MISSING
    self_booking_duration_minutes: Annotated[int, Field(ge=15, le=720)] | MISSING = MISSING
    minimum_notice_hours: Annotated[int, Field(ge=0, le=336)] | MISSING = MISSING
    booking_window_days: Annotated[int, Field(ge=1, le=62)] | MISSING = MISSING


class BusinessResponse(ResponseSchema):
    id: UUID
    name: str
    slug: str
    timezone: str
    timezone_name: str
    phone: str | None
    privacy_policy_url: str | None
    gtm_id: str | None
    plan: Plan
    pro_expires_at: datetime | None
    is_acknowledgement_enabled: bool
    is_photo_upload_enabled: bool
    slot_minutes: int
    buffer_minutes: int
    is_self_booking_enabled: bool
    self_booking_title: str
    self_booking_duration_minutes: int
    minimum_notice_hours: int
    booking_window_days: int
    created_at: datetime

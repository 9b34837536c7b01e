from collections.abc import Mapping
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticUseDefault

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import (
    BlankAsNone,
    Multiline,
    Name,
    OptionalEmailAddress,
    OptionalPhoneNumber,
    normalize_single_line,
)
from porchlight.schemas.form import MAX_FIELD_COUNT

CAMPAIGN_PARAMETERS = (
    "utm_source",
    "utm_medium",
    "utm_campaign",
    "utm_term",
    "utm_content",
    "gclid",
    "gbraid",
    "wbraid",
    "fbclid",
    "msclkid",
)
MAX_CAMPAIGN_VALUE_LENGTH = 500
MISSING_CONTACT_MESSAGE = "Add an email or a phone number."


def extract_campaign(parameters: object) -> dict[str, str]:
    """Return the usable campaign parameters. An invalid one must not reject the submission."""
    if not isinstance(parameters, Mapping):
        return {}
    values = {name: normalize_single_line(parameters.get(name)) for name in CAMPAIGN_PARAMETERS}
    return {
        name: value[:MAX_CAMPAIGN_VALUE_LENGTH]
        for name, value in values.items()
        if value and isinstance(value, str)
    }


AnswerText = Annotated[str, Field(max_length=2000), Multiline]


class SubmissionRequest(RequestSchema):
    name: Name
    email: OptionalEmailAddress = None
    phone: OptionalPhoneNumber = Field(default=None, validate_default=True)
    answers: dict[Name, AnswerText] = Field(
        default={}, max_length=MAX_FIELD_COUNT, description="Keyed by custom field id."
    )
    source: Literal["link", "page", "embed"] = "link"
    utm: Annotated[dict[str, str], BeforeValidator(extract_campaign)] = Field(
        default={}, description=f"Keys other than {', '.join(CAMPAIGN_PARAMETERS)} are ignored."
    )
    submission_id: Annotated[UUID | None, BlankAsNone] = Field(
        default=None, description="Repeating it with the same content creates nothing."
    )
    # The alias matches no browser's autofill heuristics.
    honeypot: str | None = Field(
        default=None, alias="leaveBlank", description="When filled, nothing is created."
    )

    @field_validator("answers", "source", mode="before")
    @classmethod
    def replace_null_with_default(cls, value: object) -> object:
        if value is None:
            raise PydanticUseDefault
        return value

    @field_validator("phone")
    @classmethod
    def require_contact(cls, phone: str | None, info: ValidationInfo) -> str | None:
        # A malformed email is absent from info.data, and has its own error.
        if phone is None and "email" in info.data and info.data["email"] is None:
            raise ValueError(MISSING_CONTACT_MESSAGE)
        return phone


class SubmissionResponse(ResponseSchema):
    thank_you_text: str

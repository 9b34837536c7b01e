from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from porchlight.models import FieldType
from porchlight.schemas.base import QuerySchema, RequestSchema, ResponseSchema
from porchlight.schemas.field_types import Multiline, Name, SingleLine

MAX_FIELD_COUNT = 10
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 30
MAX_OPTION_LENGTH = 80
MAX_QR_URL_BYTES = 700


class FormFieldRequest(RequestSchema):
    id: UUID | None = Field(default=None, description="Omitted for a new field.")
    label: Name
    type: FieldType
    options: list[Annotated[str, SingleLine]] = Field(default=[], validate_default=True)
    required: bool = False
    is_address: bool = False

    @field_validator("options")
    @classmethod
    def normalize_options(cls, options: list[str], info: ValidationInfo) -> list[str]:
        """Remove blank and repeated options. Only a select field has any."""
        if info.data.get("type") is not FieldType.SELECT:
            return []
        unique_options = list(dict.fromkeys(option for option in options if option))
        if len(unique_options) < MIN_OPTION_COUNT:
            raise ValueError(f"Add at least {MIN_OPTION_COUNT} choices.")
        if len(unique_options) > MAX_OPTION_COUNT:
            raise ValueError(f"Use {MAX_OPTION_COUNT} choices or fewer.")
        if any(len(option) > MAX_OPTION_LENGTH for option in unique_options):
            raise ValueError(f"Keep each choice to {MAX_OPTION_LENGTH} characters or fewer.")
        return unique_options

    @field_validator("is_address")
    @classmethod
    def restrict_address_to_text(cls, is_address: bool, info: ValidationInfo) -> bool:
        return is_address and info.data.get("type") is FieldType.TEXT


class QuoteFormRequest(RequestSchema):
    fields: list[FormFieldRequest] = Field(
        max_length=MAX_FIELD_COUNT, description="The custom fields, in display order."
    )
    thank_you_text: Annotated[str, Field(min_length=1, max_length=500), Multiline]


class QrCodeQuery(QuerySchema):
    url: Annotated[str, Field(max_length=MAX_QR_URL_BYTES)]


class FormFieldResponse(ResponseSchema):
    id: UUID
    label: str
    type: FieldType
    options: list[str]
    required: bool
    order: int
    is_address: bool


class QuoteFormResponse(ResponseSchema):
    fields: list[FormFieldResponse]
    max_field_count: int
    thank_you_text: str
    share_url: str
    booking_page_url: str
    embed_snippet: str

from datetime import datetime
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import Instant


class TimeOffRequest(RequestSchema):
    start: Instant
    end: Instant

    @field_validator("end")
    @classmethod
    def validate_order(cls, end: datetime, info: ValidationInfo) -> datetime:
        if "start" in info.data and end <= info.data["start"]:
            raise ValueError("The end must be after the start.")
        return end


class TimeOffResponse(ResponseSchema):
    id: UUID
    start: datetime
    end: datetime
    booking_count: int


class TimeOffPage(ResponseSchema):
    items: list[TimeOffResponse]
    next_cursor: str | None

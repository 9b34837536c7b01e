from datetime import date, datetime
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from porchlight.schemas.base import QuerySchema, ResponseSchema
from porchlight.schemas.bookings import DurationMinutes
from porchlight.schemas.field_types import CalendarDate

MAX_DAY_COUNT = 62


class SlotQuery(QuerySchema):
    start_date: CalendarDate
    end_date: CalendarDate
    duration_minutes: DurationMinutes | None = None
    exclude_booking_id: UUID | None = None

    @field_validator("end_date")
    @classmethod
    def validate_day_count(cls, end_date: date, info: ValidationInfo) -> date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if not 1 <= day_count <= MAX_DAY_COUNT:
            raise ValueError(f"Choose a range of 1 to {MAX_DAY_COUNT} days.")
        return end_date


class SlotResponse(ResponseSchema):
    start: datetime
    end: datetime


class SlotPage(ResponseSchema):
    items: list[SlotResponse]
    next_cursor: str | None

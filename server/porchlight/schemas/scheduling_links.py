from uuid import UUID

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.bookings import DurationMinutes


class CreateSchedulingLinkRequest(RequestSchema):
    member_id: UUID
    duration_minutes: DurationMinutes


class SchedulingLinkResponse(ResponseSchema):
    url: str

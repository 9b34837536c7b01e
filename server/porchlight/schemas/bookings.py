from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.models import BookingStatus, MemberStatus
from porchlight.models.booking import MAX_DURATION_MINUTES
from porchlight.schemas.base import PageQuery, QuerySchema, RequestSchema, ResponseSchema
from porchlight.schemas.field_types import CalendarDate, Instant, Notes

DurationMinutes = Annotated[int, Field(ge=5, le=MAX_DURATION_MINUTES)]


class BookingPeriod(StrEnum):
    """A booking is upcoming until it ends."""

    UPCOMING = "upcoming"
    PAST = "past"


class BookingQuery(PageQuery):
    """The dates are inclusive, in the business's time zone, and match any overlapping booking."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    period: BookingPeriod | None = None
    member_id: UUID | None = None
    lead_id: UUID | None = None


class CreateBookingRequest(RequestSchema):
    id: UUID
    lead_id: UUID
    member_id: UUID
    start: Instant
    duration_minutes: DurationMinutes | None = None
    notes: Notes = ""
    allow_outside_hours: bool = False
    should_email_customer: bool = True
    should_assign_lead: bool = False


class RescheduleBookingRequest(RequestSchema):
    """An omitted start, duration or member stays as it is."""

    start: Instant | None = None
    duration_minutes: DurationMinutes | None = None
    member_id: UUID | None = None
    allow_outside_hours: bool = False
    should_email_customer: bool = True


class UpdateBookingRequest(RequestSchema):
    notes: Notes


class DismissBookingQuery(QuerySchema):
    should_email_customer: bool = True


class BookingLeadResponse(ResponseSchema):
    """What a booking's member sees of its lead, even when it is assigned to someone else."""

    name: str
    has_email: bool
    phone: str | None
    address: str | None
    assignee_id: UUID


class BookingMemberResponse(ResponseSchema):
    name: str
    status: MemberStatus


class BookingResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    member_id: UUID
    start: datetime
    end: datetime
    status: BookingStatus
    title: str | None
    notes: str
    gcal_event_id: str | None
    lead: BookingLeadResponse
    member: BookingMemberResponse


class BookingPage(ResponseSchema):
    items: list[BookingResponse]
    next_cursor: str | None

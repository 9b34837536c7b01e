from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import MISSING, Field, computed_field

from porchlight.models import ArchiveReason, LeadSource, Stage
from porchlight.models.answer import Answer, summarize_job
from porchlight.schemas.base import PageQuery, RequestSchema, ResponseSchema
from porchlight.schemas.field_types import (
    BlankAsNone,
    Instant,
    Name,
    Notes,
    OptionalEmailAddress,
    OptionalPhoneNumber,
    SearchText,
    SingleLine,
)
from porchlight.schemas.reminders import ReminderResponse

# The public form fills the address from a custom field, which has the same limit.
Address = Annotated[str, Field(max_length=2000), SingleLine]
OptionalAddress = Annotated[Address | None, BlankAsNone]


class LeadQuery(PageQuery):
    stage: Stage | None = None
    search: SearchText = Field(default="", description="A search includes archived leads.")
    archived: bool = Field(default=False, description="List only archived leads.")
    deleted: bool = Field(default=False, description="List only restorable leads. Owner only.")


class CreateLeadRequest(RequestSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns the first lead.")
    name: Name
    email: OptionalEmailAddress = None
    phone: OptionalPhoneNumber = None
    address: OptionalAddress = None
    notes: Notes = ""


class UpdateLeadRequest(RequestSchema):
    name: Name | MISSING = MISSING
    email: OptionalEmailAddress | MISSING = MISSING
    phone: OptionalPhoneNumber | MISSING = MISSING
    address: OptionalAddress | MISSING = MISSING
    notes: Notes | MISSING = MISSING
    stage: Stage | MISSING = MISSING
    assignee_id: UUID | MISSING | None = Field(default=MISSING, description="Null is the owner.")
    last_seen_updated_at: Instant | None = None


class ArchiveLeadRequest(RequestSchema):
    reason: ArchiveReason
    dismiss_upcoming_bookings: bool = False


class LeadResponse(ResponseSchema):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    address: str | None
    notes: str
    answers: list[Answer]
    source: LeadSource
    utm: dict[str, str] | None
    stage: Stage
    assignee_id: UUID
    open_reminder: ReminderResponse | None
    first_response_at: datetime | None
    awaiting_reply_since: datetime | None
    created_at: datetime
    updated_at: datetime
    archived_at: datetime | None
    archive_reason: ArchiveReason | None
    deleted_at: datetime | None

    @computed_field
    def summary(self) -> str:
        return summarize_job(self.answers, self.address, self.notes)


class LeadPage(ResponseSchema):
    items: list[LeadResponse]
    next_cursor: str | None


class LeadCountsResponse(ResponseSchema):
    new: int
    contacted: int
    followup: int
    booked: int

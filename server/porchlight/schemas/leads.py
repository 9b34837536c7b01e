from datetime import datetime
from uuid import UUID

from porchlight.models import ArchiveReason, FieldType, LeadSource, Stage
from porchlight.schemas.base import ResponseSchema
from porchlight.schemas.reminders import ReminderResponse


class AnswerResponse(ResponseSchema):
    label: str
    type: FieldType
    value: str


class LeadResponse(ResponseSchema):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    address: str | None
    notes: str
    answers: list[AnswerResponse]
    summary: str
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


class LeadPage(ResponseSchema):
    items: list[LeadResponse]
    next_cursor: str | None

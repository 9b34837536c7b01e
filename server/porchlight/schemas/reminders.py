from datetime import datetime
from uuid import UUID

from porchlight.schemas.base import PageQuery, RequestSchema, ResponseSchema
from porchlight.schemas.field_types import Instant


class ReminderRequest(RequestSchema):
    due_at: Instant


class ReminderQuery(PageQuery):
    is_upcoming_only: bool = False


class ReminderResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    member_id: UUID
    due_at: datetime
    done: bool

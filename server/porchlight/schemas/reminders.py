from datetime import datetime
from uuid import UUID

from porchlight.schemas.base import ResponseSchema


class ReminderResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    member_id: UUID
    due_at: datetime
    done: bool

from datetime import datetime
from uuid import UUID

from porchlight.models import Stage
from porchlight.schemas.base import PageQuery, ResponseSchema
from porchlight.schemas.field_types import SearchText
from porchlight.schemas.messages import MessageSummaryResponse


class ConversationQuery(PageQuery):
    is_unread: bool = False
    search: SearchText = ""


class ConversationLeadResponse(ResponseSchema):
    id: UUID
    name: str
    stage: Stage
    updated_at: datetime


class ConversationResponse(ResponseSchema):
    id: UUID
    lead: ConversationLeadResponse
    last_message: MessageSummaryResponse
    is_unread: bool


class ConversationPage(ResponseSchema):
    items: list[ConversationResponse]
    next_cursor: str | None


class UnreadCountResponse(ResponseSchema):
    count: int

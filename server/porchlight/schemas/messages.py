from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from porchlight.models import Direction, MessageStatus
from porchlight.models.message import MAX_BODY_LENGTH, format_preview
from porchlight.schemas.attachments import AttachmentResponse
from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import Multiline

MessageBody = Annotated[str, Field(min_length=1, max_length=MAX_BODY_LENGTH), Multiline]


class SendMessageRequest(RequestSchema):
    id: UUID
    body: MessageBody


class MessageAuthorResponse(ResponseSchema):
    id: UUID
    name: str


class MessageSummaryResponse(ResponseSchema):
    id: UUID
    direction: Direction
    status: MessageStatus
    author: MessageAuthorResponse | None
    # Read only to compute `preview`.
    body: str = Field(exclude=True)
    sent_at: datetime

    @computed_field
    def preview(self) -> str:
        return format_preview(self.body)


class MessageResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    direction: Direction
    body: str
    status: MessageStatus
    read: bool
    sent_at: datetime
    author: MessageAuthorResponse | None
    failure_reason: str | None
    sender_address: str | None
    is_automatic: bool
    has_full_text: bool
    attachments: list[AttachmentResponse]


class MessagePage(ResponseSchema):
    items: list[MessageResponse]
    next_cursor: str | None


class MessageFullTextResponse(ResponseSchema):
    text: str

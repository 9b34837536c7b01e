from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.models import NotificationKind
from porchlight.schemas.base import RequestSchema, ResponseSchema


class ReceiptRequest(RequestSchema):
    notification_ids: list[UUID] = Field(max_length=100)


class NotificationResponse(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    lead_id: UUID
    booking_id: UUID | None
    created_at: datetime


class NotificationPage(ResponseSchema):
    items: list[NotificationResponse]
    next_cursor: str | None

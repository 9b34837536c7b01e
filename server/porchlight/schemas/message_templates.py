from uuid import UUID

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import Name
from porchlight.schemas.messages import MessageBody


class MessageTemplateRequest(RequestSchema):
    title: Name
    body: MessageBody


class MessageTemplateResponse(ResponseSchema):
    id: UUID
    title: str
    body: str


class MessageTemplatePage(ResponseSchema):
    items: list[MessageTemplateResponse]
    next_cursor: str | None

from uuid import UUID

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import EmailAddress, Name, Token


class InviteMemberRequest(RequestSchema):
    email: EmailAddress


class PreviewInvitationRequest(RequestSchema):
    token: Token


class JoinBusinessRequest(RequestSchema):
    name: Name


class AcceptInvitationRequest(JoinBusinessRequest):
    token: Token


class InvitationResponse(ResponseSchema):
    id: UUID
    email: str
    business_name: str
    owner_name: str


class InvitationPage(ResponseSchema):
    items: list[InvitationResponse]
    next_cursor: str | None

from uuid import UUID

from porchlight.schemas.base import ResponseSchema
from porchlight.schemas.business import BusinessResponse
from porchlight.schemas.members import MemberResponse


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    is_email_verified: bool
    has_password: bool


class AccountResponse(ResponseSchema):
    user: UserResponse
    member: MemberResponse | None
    business: BusinessResponse | None

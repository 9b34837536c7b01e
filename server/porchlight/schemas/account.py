from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.schemas.auth import MAX_PASSWORD_LENGTH, NewPassword
from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.business import BusinessResponse
from porchlight.schemas.field_types import EmailAddress, SingleLine
from porchlight.schemas.members import MemberResponse

CurrentPassword = Annotated[
    str,
    Field(
        max_length=MAX_PASSWORD_LENGTH,
        description="Not needed within 15 minutes of signing in with an emailed link.",
    ),
]


class ChangePasswordRequest(RequestSchema):
    password: NewPassword
    current_password: CurrentPassword = ""


class ChangeEmailRequest(RequestSchema):
    email: EmailAddress
    current_password: CurrentPassword = ""


class DeleteAccountRequest(RequestSchema):
    confirmation: Annotated[str, Field(max_length=100), SingleLine] = ""


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    is_email_verified: bool
    has_password: bool


class AccountResponse(ResponseSchema):
    user: UserResponse
    member: MemberResponse | None
    business: BusinessResponse | None

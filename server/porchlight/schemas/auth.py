from typing import Annotated, Literal

from pydantic import Field

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import EmailAddress, Token

MAX_PASSWORD_LENGTH = 128

NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
MagicLinkPurpose = Literal["signIn", "passwordReset"]


class EmailAddressRequest(RequestSchema):
    email: EmailAddress


class SignupRequest(EmailAddressRequest):
    password: NewPassword


class LoginRequest(EmailAddressRequest):
    password: Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class MagicLinkRequest(EmailAddressRequest):
    purpose: MagicLinkPurpose = "signIn"


class EmailTokenRequest(RequestSchema):
    token: Token


class SessionResponse(ResponseSchema):
    token: str

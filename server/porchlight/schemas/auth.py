from typing import Annotated

from pydantic import Field

from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import EmailAddress


class LoginRequest(RequestSchema):
    email: EmailAddress
    password: Annotated[str, Field(min_length=1, max_length=128)]


class SessionResponse(ResponseSchema):
    token: str

from typing import Annotated

from pydantic import Field

from porchlight.models import CalendarStatus
from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import SingleLine, Token


class ConnectCalendarRequest(RequestSchema):
    code: Annotated[str, Field(min_length=1, max_length=2000), SingleLine]
    state: Token


class UpdateCalendarConnectionRequest(RequestSchema):
    should_block_busy_times: bool


class CalendarAuthorizationResponse(ResponseSchema):
    url: str


class CalendarConnectionResponse(ResponseSchema):
    is_configured: bool = Field(description="Whether the server has Google credentials.")
    status: CalendarStatus
    should_block_busy_times: bool

from datetime import datetime
from uuid import UUID

from pydantic import MISSING

from porchlight.models import CalendarStatus, MemberStatus, Role
from porchlight.schemas.base import RequestSchema, ResponseSchema
from porchlight.schemas.field_types import Name
from porchlight.schemas.weekly_hours import WeeklyHours


class UpdateMemberRequest(RequestSchema):
    """An omitted field keeps its value."""

    name: Name | MISSING = MISSING
    hours: WeeklyHours | MISSING = MISSING


class MemberResponse(ResponseSchema):
    id: UUID
    name: str
    email: str
    role: Role
    status: MemberStatus
    hours: WeeklyHours
    is_read_only: bool
    gcal_connected: bool
    calendar_status: CalendarStatus
    invitation_expires_at: datetime | None


class MemberPage(ResponseSchema):
    items: list[MemberResponse]
    next_cursor: str | None

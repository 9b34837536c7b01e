from porchlight.schemas.base import ResponseSchema
from porchlight.schemas.leads import LeadResponse
from porchlight.schemas.reminders import ReminderResponse


class ReminderWithLeadResponse(ReminderResponse):
    lead: LeadResponse


class ReminderPage(ResponseSchema):
    items: list[ReminderWithLeadResponse]
    next_cursor: str | None

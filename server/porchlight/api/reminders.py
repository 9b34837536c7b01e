from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.reminders import reminders
from porchlight.schemas.reminder_list import ReminderPage
from porchlight.schemas.reminders import ReminderQuery, ReminderRequest, ReminderResponse

blueprint = Blueprint("reminders", __name__)


@blueprint.get("/reminders")
@define_endpoint()
def list_reminders(query: ReminderQuery) -> ReminderPage:
    """List the current member's open reminders, earliest first."""
    return ReminderPage.model_validate(reminders.list_reminders(get_current_member(), query))


@blueprint.put("/leads/<uuid:lead_id>/reminder")
@define_endpoint()
def set_reminder(lead_id: UUID, json: ReminderRequest) -> ReminderResponse:
    """Set or snooze a lead's reminder, replacing the open one."""
    reminder = reminders.set_reminder(get_current_member(), lead_id, json.due_at)
    return ReminderResponse.model_validate(reminder)


@blueprint.post("/reminders/<uuid:reminder_id>/complete")
@define_endpoint()
def complete_reminder(reminder_id: UUID) -> ReminderResponse:
    """Mark a reminder as done."""
    reminder = reminders.complete_reminder(get_current_member(), reminder_id)
    return ReminderResponse.model_validate(reminder)

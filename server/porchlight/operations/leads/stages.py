"""Stage transitions, and the default reminder that belongs to the Follow-up stage."""

from datetime import UTC, datetime, time, timedelta

from porchlight.clock import get_current_date, get_current_time
from porchlight.integrations.events import EventType
from porchlight.models import Business, Lead, Member, Reminder, Stage, db
from porchlight.operations.common.live_events import publish_lead_event

DEFAULT_REMINDER_DELAY = timedelta(days=2)
DEFAULT_REMINDER_TIME = time(9)


def set_stage(lead: Lead, stage: Stage, actor: Member | None) -> None:
    """Move `lead`, whose row the caller has locked. `actor` is None for a customer's action."""
    if lead.stage is stage:
        return
    # The reminder comes first, because loading it flushes any change to the lead.
    if stage is Stage.FOLLOWUP and lead.is_in_pipeline and lead.open_reminder is None:
        _add_default_reminder(lead)
    if stage is Stage.BOOKED and lead.open_reminder and lead.open_reminder.is_default:
        clear_reminder(lead)

    lead.stage = stage
    lead.stage_changed_at = lead.updated_at = get_current_time()
    lead.stage_changed_by_id = actor.id if actor else None
    lead.first_response_reminder_due_at = None
    publish_lead_event(EventType.LEAD_UPDATED, lead)


def record_first_response(lead: Lead) -> None:
    lead.first_response_at = lead.first_response_at or get_current_time()
    lead.first_response_reminder_due_at = None


def clear_reminder(lead: Lead) -> None:
    if lead.open_reminder is not None:
        lead.open_reminder.done = True
        db.session.expire(lead, ["open_reminder"])


def _add_default_reminder(lead: Lead) -> None:
    due_at = _compute_default_due_time(lead.business)
    db.session.add(Reminder(lead=lead, member=lead.assignee, due_at=due_at, is_default=True))
    db.session.expire(lead, ["open_reminder"])


def _compute_default_due_time(business: Business) -> datetime:
    due_date = get_current_date(business.zone_info) + DEFAULT_REMINDER_DELAY
    return datetime.combine(due_date, DEFAULT_REMINDER_TIME, business.zone_info).astimezone(UTC)

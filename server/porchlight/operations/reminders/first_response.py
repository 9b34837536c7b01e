"""Reminds the assignee, once, of a New lead that has waited an hour of their working time."""

from datetime import datetime, timedelta

from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.integrations.push import PushService
from porchlight.intervals import Interval, expand_working_hours, subtract_intervals
from porchlight.models import Lead, Member, NotificationKind, Stage, TimeOff, db
from porchlight.operations.common.recipients import get_lead_recipient, notify_lead_recipient

REMINDER_DELAY = timedelta(hours=1)
# A recipient with less than REMINDER_DELAY of working time in this period is not reminded.
SEARCH_PERIOD = timedelta(days=31)
SEND_BATCH_SIZE = 500


def schedule_first_response_reminder(lead: Lead) -> None:
    """Set the earliest possible due time. The periodic task then applies the working hours."""
    lead.first_response_reminder_due_at = get_current_time() + REMINDER_DELAY


def send_first_response_reminders(push: PushService) -> None:
    leads = db.session.scalars(
        select(Lead)
        .where(Lead.first_response_reminder_due_at <= get_current_time())
        .order_by(Lead.first_response_reminder_due_at)
        .limit(SEND_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for lead in leads.all():
        _send_or_postpone_reminder(push, lead)
    db.session.commit()


def _send_or_postpone_reminder(push: PushService, lead: Lead) -> None:
    due_at = _compute_due_time(lead) if _is_awaiting_first_response(lead) else None
    if due_at is None or due_at > get_current_time():
        lead.first_response_reminder_due_at = due_at
        return

    lead.first_response_reminder_due_at = None
    notify_lead_recipient(
        push,
        lead,
        NotificationKind.FIRST_RESPONSE_REMINDER,
        title=f"{lead.name} is waiting for a reply",
        body=lead.summary,
    )


def _is_awaiting_first_response(lead: Lead) -> bool:
    return lead.is_in_pipeline and lead.stage is Stage.NEW and lead.first_response_at is None


def _compute_due_time(lead: Lead) -> datetime | None:
    remaining_delay = REMINDER_DELAY
    for interval in _list_working_intervals(get_lead_recipient(lead), lead.created_at):
        if interval.start + remaining_delay <= interval.end:
            return interval.start + remaining_delay
        remaining_delay -= interval.end - interval.start
    return None


def _list_working_intervals(member: Member, start: datetime) -> list[Interval]:
    """Return the working hours of `member` from `start` on, without their time off."""
    zone = member.business.zone_info
    start_date = start.astimezone(zone).date()
    working_hours = expand_working_hours(member.hours, zone, start_date, start_date + SEARCH_PERIOD)
    time_off = db.session.scalars(
        select(TimeOff).where(TimeOff.member_id == member.id, TimeOff.end > start)
    )
    exclusions = [Interval(entry.start, entry.end) for entry in time_off]
    return [
        Interval(max(interval.start, start), interval.end)
        for interval in subtract_intervals(working_hours, exclusions)
        if interval.end > start
    ]

"""Changes a lead's assignee. No function here commits."""

from sqlalchemy import update

from porchlight.clock import get_current_time
from porchlight.integrations.email_content import EmailBody
from porchlight.integrations.events import EventType, LiveEvent, publish_event
from porchlight.integrations.push import PushService
from porchlight.models import Lead, Member, NotificationKind, Reminder, db
from porchlight.operations.common.recipients import get_lead_recipient, notify_lead_recipient
from porchlight.operations.common.visibility import get_lead_viewer_ids, get_owner
from porchlight.operations.emails.outbox import queue_member_email
from porchlight.operations.leads.lead_details import list_lead_details


def assign_lead(push: PushService, lead: Lead, assignee: Member, actor: Member) -> None:
    """Assign `lead`, whose row the caller has locked, and its open reminder to `assignee`."""
    previous_assignee_id = lead.assignee_id
    if assignee.id == previous_assignee_id:
        return
    lead.assignee = assignee
    if lead.open_reminder is not None:
        lead.open_reminder.member = assignee
    if lead.first_response_reminder_due_at is not None:
        # The periodic task recomputes a past due time, now from the working hours of `assignee`.
        lead.first_response_reminder_due_at = get_current_time()

    event = LiveEvent(type=EventType.LEAD_UPDATED, lead_id=lead.id)
    publish_event({previous_assignee_id, *get_lead_viewer_ids(lead)}, event)
    if get_lead_recipient(lead).id != actor.id:
        _notify_assignee(push, lead, actor)


def reassign_leads_to_owner(member: Member) -> None:
    """Assign all leads of `member`, even deleted ones, and their open reminders to the owner."""
    owner = get_owner(member.business_id)
    db.session.execute(
        update(Lead).where(Lead.assignee_id == member.id).values(assignee_id=owner.id)
    )
    db.session.execute(
        update(Reminder)
        .where(Reminder.member_id == member.id, ~Reminder.done)
        .values(member_id=owner.id)
    )
    publish_event([owner.id], LiveEvent(type=EventType.LEAD_UPDATED))


def _notify_assignee(push: PushService, lead: Lead, actor: Member) -> None:
    title = f"Assigned to you: {lead.name}"
    explanation = f"{actor.name} assigned this lead to you."
    notify_lead_recipient(
        push, lead, NotificationKind.ASSIGNMENT, title=title, body=lead.summary or explanation
    )
    queue_member_email(
        lead.assignee,
        lead,
        subject=title,
        anonymous_subject="A lead was assigned to you",
        body=EmailBody(
            heading=lead.name, paragraphs=[explanation], details=list_lead_details(lead)
        ),
    )

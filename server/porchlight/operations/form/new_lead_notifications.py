"""Notifies the owner of a new lead, and acknowledges it to the customer."""

from datetime import timedelta

from sqlalchemy import true
from sqlalchemy.dialects.postgresql import insert

from porchlight.clock import get_current_time
from porchlight.integrations.email_content import EmailBody
from porchlight.integrations.events import EventType
from porchlight.integrations.push import PushService
from porchlight.models import Acknowledgement, Lead, NotificationKind, db
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.recipients import notify_lead_recipient
from porchlight.operations.emails.outbox import queue_customer_email, queue_member_email
from porchlight.operations.leads.lead_details import list_lead_details

ACKNOWLEDGEMENT_INTERVAL = timedelta(days=1)
# With the model instead of its table, the ORM would run this as a slower bulk insert.
ACKNOWLEDGEMENT_INSERT = insert(db.metadata.tables[Acknowledgement.__tablename__])
ACKNOWLEDGEMENT_UPSERT = ACKNOWLEDGEMENT_INSERT.on_conflict_do_update(
    index_elements=[Acknowledgement.business_id, Acknowledgement.email],
    set_={name: ACKNOWLEDGEMENT_INSERT.excluded[name] for name in ("lead_id", "sent_at")},
    where=Acknowledgement.sent_at
    <= ACKNOWLEDGEMENT_INSERT.excluded.sent_at - ACKNOWLEDGEMENT_INTERVAL,
).returning(true())


def notify_new_lead(push: PushService, lead: Lead) -> None:
    title, body = _format_title(lead), lead.summary or "Tap to reply."
    publish_lead_event(EventType.LEAD_CREATED, lead)
    notify_lead_recipient(push, lead, NotificationKind.NEW_LEAD, title=title, body=body)


def queue_new_lead_emails(lead: Lead, *, photo_count: int) -> None:
    if lead.email and lead.business.is_acknowledgement_enabled and _claim_acknowledgement(lead):
        # The email holds nothing that the sender typed, so the form cannot relay spam.
        queue_customer_email(lead, EmailBody(paragraphs=[lead.business.thank_you_text]))
    _queue_owner_email(lead, photo_count)


def _format_title(lead: Lead) -> str:
    return f"New request from {lead.name}"


def _queue_owner_email(lead: Lead, photo_count: int) -> None:
    subject = _format_title(lead)
    details = list_lead_details(lead)
    if photo_count:
        details.append(("Photos", f"{photo_count} in the app"))
    queue_member_email(
        lead.assignee,
        lead,
        subject=subject,
        anonymous_subject="New request for a quote",
        body=EmailBody(heading=subject, details=details),
        reply_to=lead.email,
    )


def _claim_acknowledgement(lead: Lead) -> bool:
    """Record an acknowledgement to lead.email, unless it got one in ACKNOWLEDGEMENT_INTERVAL."""
    values = {
        "business_id": lead.business.id,
        "email": lead.email,
        "lead_id": lead.id,
        "sent_at": get_current_time(),
    }
    return db.session.scalar(ACKNOWLEDGEMENT_UPSERT, values) is not None

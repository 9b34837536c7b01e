"""Queues emails in the current transaction. `email_delivery` sends them after the commit."""

from uuid import uuid4

from porchlight.crypto import encrypt_text
from porchlight.integrations.email_content import Email, EmailBody, EmailLink
from porchlight.integrations.task_queue import enqueue_email_delivery
from porchlight.models import Lead, Member, Message, OutgoingEmail, db
from porchlight.settings import get_settings
from porchlight.urls import build_open_app_url

# The References header keeps the first Message-ID and this many of the latest.
RECENT_REFERENCE_COUNT = 9
UNVERIFIED_ADDRESS_NOTICE = (
    "Open Porchlight to see it. Once you've verified your email address, "
    "these emails will include the customer's details."
)


def queue_email(email: Email, *, lead: Lead | None = None, message: Message | None = None) -> None:
    """Queue `email`. It is purged with `lead`, and its result sets the status of `message`."""
    outgoing_email = OutgoingEmail(
        id=uuid4(),
        lead=lead,
        message=message,
        encrypted_content=encrypt_text(email.model_dump_json()),
    )
    db.session.add(outgoing_email)
    enqueue_email_delivery(outgoing_email.id)


def queue_customer_email(lead: Lead, body: EmailBody, *, message: Message | None = None) -> str:
    """Queue `body` as the next email in the thread of `lead`, and return its Message-ID."""
    if lead.email is None:
        raise ValueError(f"lead.email is None for lead_id={lead.id}")
    business = lead.business
    subject = f"Your request to {business.name}"
    email = Email(
        recipient=lead.email,
        subject=f"Re: {subject}" if lead.email_references else subject,
        body=body,
        sender_name=business.name,
        sender_address=build_reply_address(lead),
        sender_phone=business.phone,
        privacy_policy_url=business.privacy_policy_url,
        reply_to=build_reply_address(lead),
        references=lead.email_references,
        is_automatic=message is None,
    )
    append_email_reference(lead, email.message_id)
    queue_email(email, lead=lead, message=message)
    return email.message_id


def queue_member_email(
    member: Member,
    lead: Lead,
    *,
    subject: str,
    anonymous_subject: str,
    body: EmailBody,
    reply_to: str | None = None,
) -> None:
    """Email `member` about `lead`, with a button that opens it.

    An unverified address may be a third party's, so it receives only `anonymous_subject`.
    """
    if not member.is_email_verified:
        subject, reply_to = anonymous_subject, None
        body = EmailBody(heading=anonymous_subject, paragraphs=[UNVERIFIED_ADDRESS_NOTICE])
    button = EmailLink(label="Open in Porchlight", url=build_open_app_url(f"leads/{lead.id}"))
    body = body.model_copy(update={"button": button})
    queue_email(
        Email(recipient=member.email, subject=subject, body=body, reply_to=reply_to), lead=lead
    )


def build_reply_address(lead: Lead) -> str:
    return f"reply+{lead.reply_token}@{get_settings().mail_domain}"


def append_email_reference(lead: Lead, message_id: str) -> None:
    first_id, *later_ids = [*lead.email_references, message_id]
    lead.email_references = [first_id, *later_ids[-RECENT_REFERENCE_COUNT:]]

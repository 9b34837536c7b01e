"""Routes an email that was sent to a lead's reply address."""

import logging
import re
from email.message import Message as MimeMessage

from sqlalchemy import select

from porchlight.integrations.inbound_email.delivery_reports import (
    DeliveryReport,
    parse_delivery_report,
)
from porchlight.integrations.inbound_email.mime import parse_mime
from porchlight.integrations.inbound_email.replies import parse_reply
from porchlight.integrations.push import PushService
from porchlight.models import Lead, Message, db
from porchlight.operations.messages.message_status import FailureReason, mark_message_failed
from porchlight.operations.messages.replies import add_reply

REPLY_TOKEN = re.compile(r"\b([0-9a-f]{32})\"?@")
RECIPIENT_HEADERS = ("X-Original-To", "Delivered-To", "To", "Cc")
FAILURE_REASONS_BY_STATUS_PREFIX = {
    "5.1.": FailureReason.UNKNOWN_ADDRESS,
    "5.2.2": FailureReason.MAILBOX_FULL,
    "4.2.2": FailureReason.MAILBOX_FULL,
    "4.4.": FailureReason.UNREACHABLE,
}

logger = logging.getLogger(__name__)


def receive_email(push: PushService, raw_email: bytes, envelope_recipient: str) -> None:
    """Store a reply, or fail the message that bounced. Repeating the call has no effect."""
    email = parse_mime(raw_email)
    lead = _find_addressed_lead(email, envelope_recipient)
    if lead is None:
        logger.warning("Dropped Message-ID %r: no known reply token", email.get("Message-ID"))
        return

    report = parse_delivery_report(email)
    if report is None:
        add_reply(push, lead, parse_reply(email))
    elif report.is_failure:
        _record_bounce(push, lead, report)
    db.session.commit()


def _find_addressed_lead(email: MimeMessage, envelope_recipient: str) -> Lead | None:
    """Prefer `envelope_recipient`: an email to two leads arrives twice, with equal headers."""
    header_recipients = " ".join(email.get(name, "") for name in RECIPIENT_HEADERS)
    for recipients in (envelope_recipient, header_recipients):
        if tokens := REPLY_TOKEN.findall(recipients.lower()):
            return db.session.scalar(select(Lead).where(Lead.reply_token.in_(tokens)))
    return None


def _record_bounce(push: PushService, lead: Lead, report: DeliveryReport) -> None:
    message = db.session.scalar(
        select(Message).where(
            Message.lead_id == lead.id, Message.email_message_id.in_(report.message_ids)
        )
    )
    if message is None:
        logger.warning("Bounce for lead_id=%s matches no outgoing message", lead.id)
        return
    mark_message_failed(push, message, _get_failure_reason(report.status_code))


def _get_failure_reason(status_code: str) -> FailureReason:
    for prefix, reason in FAILURE_REASONS_BY_STATUS_PREFIX.items():
        if status_code.startswith(prefix):
            return reason
    return FailureReason.REFUSED

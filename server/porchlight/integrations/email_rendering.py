"""Renders an outgoing email as a MIME message with text and HTML parts."""

from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime

import css_inline
from flask import render_template

from porchlight.integrations.email_content import Email
from porchlight.integrations.icalendar_file import render_icalendar_file
from porchlight.settings import get_settings

# With the default line length of 78, a long Message-ID is encoded and the thread breaks.
MAIL_POLICY = policy.SMTP.clone(max_line_length=998, cte_type="7bit")


def render_email(email: Email) -> EmailMessage:
    message = EmailMessage(policy=MAIL_POLICY)
    _set_headers(message, email)
    message.set_content(render_template("emails/email.txt", email=email))
    html = css_inline.inline(render_template("emails/email.html", email=email))
    message.add_alternative(html, subtype="html")
    if attachment := email.body.calendar_attachment:
        message.add_attachment(
            render_icalendar_file(attachment),
            subtype="calendar",
            filename="appointment.ics",
            params={"method": attachment.method},
        )
    return message


def _set_headers(message: EmailMessage, email: Email) -> None:
    sender_address = email.sender_address or f"notifications@{get_settings().mail_domain}"
    message["From"] = Address(_escape_header_text(email.sender_name), addr_spec=sender_address)
    message["To"] = email.recipient
    message["Subject"] = _escape_header_text(email.subject)
    message["Date"] = format_datetime(email.created_at)
    message["Message-ID"] = email.message_id
    if email.reply_to:
        message["Reply-To"] = email.reply_to
    if email.references:
        message["In-Reply-To"] = email.references[-1]
        message["References"] = " ".join(email.references)
    if email.is_automatic:
        message["Auto-Submitted"] = "auto-generated"


def _escape_header_text(text: str) -> str:
    """Break RFC 2047 encoded words in `text`; the email package would decode them."""
    return text.replace("=?", "= ?")

"""Queues the emails about a user's own account. No function here commits."""

from collections.abc import Callable
from dataclasses import dataclass

from porchlight.integrations.email_content import Email, EmailBody, EmailLink
from porchlight.models import TokenPurpose
from porchlight.operations.accounts.email_tokens import add_email_token
from porchlight.operations.emails.outbox import queue_email
from porchlight.urls import build_open_app_url, build_public_url

UNSOLICITED_EMAIL_FOOTNOTE = "If you didn't ask for this, you can ignore this email."


@dataclass(frozen=True)
class LinkEmailTemplate:
    token_purpose: TokenPurpose
    build_url: Callable[[str], str]
    subject: str
    paragraph: str
    button_label: str


SIGN_IN_EMAIL = LinkEmailTemplate(
    token_purpose=TokenPurpose.MAGIC_LINK,
    build_url=lambda token: build_open_app_url("email-link", token=token, purpose="signIn"),
    subject="Sign in to Porchlight",
    paragraph="Open this link on your phone to sign in. It works once, for 15 minutes.",
    button_label="Sign in",
)
PASSWORD_RESET_EMAIL = LinkEmailTemplate(
    token_purpose=TokenPurpose.MAGIC_LINK,
    build_url=lambda token: build_open_app_url("email-link", token=token, purpose="passwordReset"),
    subject="Reset your Porchlight password",
    paragraph="Open this link on your phone to choose a password. It works once, for 15 minutes.",
    button_label="Choose a password",
)
VERIFICATION_EMAIL = LinkEmailTemplate(
    token_purpose=TokenPurpose.VERIFICATION,
    build_url=lambda token: build_open_app_url("email-link", token=token, purpose="verification"),
    subject="Verify your email for Porchlight",
    paragraph=(
        "Confirm that this address is yours, and emails about new requests will include the "
        "customer's details. Open the link within a day, on the phone where you're signed in."
    ),
    button_label="Verify my email",
)
ACCOUNT_DELETION_EMAIL = LinkEmailTemplate(
    token_purpose=TokenPurpose.ACCOUNT_DELETION,
    build_url=lambda token: build_public_url("/account/delete/confirm", token=token),
    subject="Delete your Porchlight account",
    paragraph="This link works for 15 minutes. Nothing is deleted until you confirm on its page.",
    button_label="Review and confirm",
)


def queue_link_email(recipient: str, template: LinkEmailTemplate) -> None:
    token = add_email_token(recipient, template.token_purpose)
    body = EmailBody(
        heading=template.subject,
        paragraphs=[template.paragraph],
        button=EmailLink(label=template.button_label, url=template.build_url(token)),
        footnote=UNSOLICITED_EMAIL_FOOTNOTE,
    )
    queue_email(Email(recipient=recipient, subject=template.subject, body=body))


def queue_email_change_notice(previous_email: str, new_email: str) -> None:
    subject = "Your Porchlight email was changed"
    body = EmailBody(
        heading=subject,
        paragraphs=[f"You now sign in with {new_email}. We'll send no more email to this address."],
    )
    queue_email(Email(recipient=previous_email, subject=subject, body=body))

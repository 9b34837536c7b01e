"""Reads the SMTP sink's Maildir, and writes replies as a mail client would."""

import textwrap
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from functools import cache
from pathlib import Path

from dev.settings import MAILBOX_DIRECTORY
from porchlight.integrations.email_rendering import MAIL_POLICY


@dataclass(frozen=True)
class SinkEmail:
    id: str
    message: EmailMessage

    def get_body(self, subtype: str) -> str:
        part = self.message.get_body((subtype,))
        return str(part.get_content()) if part else ""


def load_emails() -> list[SinkEmail]:
    """Return every email that the sink has received, newest first."""
    paths = sorted(MAILBOX_DIRECTORY.glob("new/*"), key=lambda path: -path.stat().st_mtime)
    return [_load_email(path) for path in paths]


def build_reply(email: SinkEmail, text: str) -> EmailMessage:
    original = email.message
    reply = EmailMessage(policy=MAIL_POLICY)
    reply["From"] = str(original["To"])
    reply["To"] = str(original["Reply-To"])
    reply["Subject"] = f"Re: {original['Subject'].removeprefix('Re: ')}"
    reply["Date"] = formatdate()
    reply["Message-ID"] = make_msgid(domain="example.com")
    reply["In-Reply-To"] = str(original["Message-ID"])
    quote = textwrap.indent(email.get_body("plain"), "> ", predicate=bool)
    reply.set_content(f"{text}\n\nOn {original['Date']}, {original['From']} wrote:\n{quote}")
    return reply


@cache
def _load_email(path: Path) -> SinkEmail:
    return SinkEmail(path.name, message_from_bytes(path.read_bytes(), policy=policy.default))

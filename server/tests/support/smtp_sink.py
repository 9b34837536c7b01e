import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from benchmarks.processes import find_free_port
from tests.support.tasks import run_queued_tasks


def get_text_body(email):
    return email.get_body(("plain",)).get_content().replace("\r\n", "\n")


def get_html_body(email):
    return email.get_body(("html",)).get_content()


def extract_link_token(email):
    return re.search(r"\?token=([\w.-]+)", get_text_body(email))[1]


class SmtpSink:
    """A local SMTP server. Set `error_reply`, such as "550 No such user", to refuse recipients."""

    def __init__(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=find_free_port())
        self.url = f"smtp://127.0.0.1:{self.controller.port}"
        self.reset_state()

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *exception_info):
        self.controller.stop()

    def reset_state(self):
        self.emails = []
        self.error_reply = None

    def collect_emails(self, recipient):
        """Run the queued tasks, then return every email sent to `recipient`, oldest first."""
        run_queued_tasks()
        return [email for email in self.emails if email["To"] == recipient]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.error_reply or "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        email = message_from_bytes(envelope.content, policy=policy.default)
        email["Return-Path"] = envelope.mail_from
        self.emails.append(email)
        return "250 OK"

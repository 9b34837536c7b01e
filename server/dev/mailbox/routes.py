from email import message_from_bytes, policy

from flask import Blueprint, request

from dev.settings import MAILBOX_DIRECTORY

blueprint = Blueprint("mailbox", __name__, url_prefix="/dev/mailbox")


@blueprint.get("/emails")
def list_emails() -> list[dict[str, str]]:
    """List the emails sent to the `recipient` query parameter, newest first."""
    paths = sorted(MAILBOX_DIRECTORY.glob("new/*"), key=lambda path: -path.stat().st_mtime)
    emails = []
    for path in paths:
        message = message_from_bytes(path.read_bytes(), policy=policy.default)
        body = message.get_body(("plain",))
        if body and message["To"] == request.args["recipient"]:
            emails.append(
                {"id": path.name, "subject": message["Subject"], "text": body.get_content()}
            )
    return emails

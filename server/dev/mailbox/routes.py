from http import HTTPStatus

from flask import Blueprint, abort, current_app, redirect, render_template, request, url_for
from werkzeug import Response

from dev.mailbox.emails import SinkEmail, build_reply, load_emails
from porchlight.api.inbound_email import MAX_EMAIL_BYTES
from porchlight.settings import get_settings

MAX_LISTED_EMAIL_COUNT = 200
# The email's frame inherits this policy, and emails have inline styles.
CONTENT_SECURITY_POLICY = "default-src 'self'; style-src 'self' 'unsafe-inline'"

blueprint = Blueprint(
    "mailbox",
    __name__,
    url_prefix="/dev/mailbox",
    static_folder="static",
    template_folder="templates",
)


@blueprint.get("")
def show_mailbox() -> tuple[str, dict[str, str]]:
    """Show the email whose id is the `email` query parameter, or else the newest."""
    emails = load_emails()[:MAX_LISTED_EMAIL_COUNT]
    email_id = request.args.get("email")
    selected_email = _get_email(email_id) if email_id else next(iter(emails), None)
    page = render_template("mailbox.html", emails=emails, selected_email=selected_email)
    return page, {"Content-Security-Policy": CONTENT_SECURITY_POLICY}


@blueprint.get("/emails")
def list_emails() -> list[dict[str, str]]:
    """List the emails sent to the `recipient` query parameter, newest first."""
    return [
        {"id": email.id, "subject": email.message["Subject"], "text": email.get_body("plain")}
        for email in load_emails()
        if email.message["To"] == request.args["recipient"]
    ]


@blueprint.post("/emails/<email_id>/reply")
def send_reply(email_id: str) -> Response:
    """Post the customer's reply to /inbound/email, as the mail server does in production."""
    request.max_content_length = MAX_EMAIL_BYTES
    reply = build_reply(_get_email(email_id), request.form["text"])
    for file in filter(None, request.files.getlist("files")):
        maintype, _, subtype = file.mimetype.partition("/")
        reply.add_attachment(file.read(), maintype, subtype, filename=file.filename)

    response = current_app.test_client().post(
        "/inbound/email",
        data=bytes(reply),
        content_type="message/rfc822",
        auth=("inbound", get_settings().inbound_email_secret.get_secret_value()),
    )
    if response.status_code != HTTPStatus.OK:
        abort(response.status_code)
    return redirect(url_for(".show_mailbox", email=email_id, replied=1), HTTPStatus.SEE_OTHER)


def _get_email(email_id: str) -> SinkEmail:
    emails_by_id = {email.id: email for email in load_emails()}
    return emails_by_id.get(email_id) or abort(HTTPStatus.NOT_FOUND)

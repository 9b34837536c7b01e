import secrets

from flask import Blueprint, request

from porchlight.errors import UnauthenticatedError
from porchlight.operations import inbound_email
from porchlight.services import get_services
from porchlight.settings import get_settings

MAX_EMAIL_BYTES = 25 * 1024 * 1024

blueprint = Blueprint("inbound_email", __name__)


@blueprint.post("/inbound/email")
def receive_email() -> dict[str, str]:
    """Accept a raw email from the mail server, with its envelope recipient in `?recipient=`.

    Duplicates and unknown recipients also get 200, so that the mail server does not retry them.
    """
    _require_inbound_secret()
    request.max_content_length = MAX_EMAIL_BYTES
    envelope_recipient = request.args.get("recipient", "")
    inbound_email.receive_email(get_services().push, request.get_data(), envelope_recipient)
    return {}


def _require_inbound_secret() -> None:
    password = request.authorization.password if request.authorization else None
    secret = get_settings().inbound_email_secret.get_secret_value()
    if not secrets.compare_digest((password or "").encode(), secret.encode()):
        raise UnauthenticatedError("The HTTP Basic password must be INBOUND_EMAIL_SECRET.")

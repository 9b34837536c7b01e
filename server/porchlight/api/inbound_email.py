import secrets

from flask import Blueprint, request

from porchlight.api.common.endpoint import define_endpoint
from porchlight.errors import UnauthenticatedError
from porchlight.operations.messages import inbound_email
from porchlight.request_body import read_request_body
from porchlight.schemas.inbound_email import InboundEmailQuery, InboundEmailResponse
from porchlight.services import get_services
from porchlight.settings import get_settings

MAX_EMAIL_BYTES = 25 * 1024 * 1024

blueprint = Blueprint("inbound_email", __name__)


@blueprint.post("/inbound/email")
@define_endpoint(is_public=True)
def receive_email(query: InboundEmailQuery) -> InboundEmailResponse:
    """Accept a raw email from the mail server, with its envelope recipient in `?recipient=`.

    Duplicates and unknown recipients also get 200, so that the mail server does not retry them.
    """
    _require_inbound_secret()
    request.max_content_length = MAX_EMAIL_BYTES
    inbound_email.receive_email(get_services().push, read_request_body(), query.recipient)
    return InboundEmailResponse()


def _require_inbound_secret() -> None:
    password = request.authorization.password if request.authorization else None
    secret = get_settings().inbound_email_secret.get_secret_value()
    if not secrets.compare_digest((password or "").encode(), secret.encode()):
        raise UnauthenticatedError("The HTTP Basic password must be INBOUND_EMAIL_SECRET.")

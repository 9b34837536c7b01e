from flask import Blueprint, redirect, request
from werkzeug import Response

from porchlight.integrations.google_calendar.oauth import CALLBACK_PATH
from porchlight.urls import build_app_url

FORWARDED_PARAMETERS = ("code", "state", "error")

blueprint = Blueprint("calendar_callback", __name__)


@blueprint.get(CALLBACK_PATH)
def forward_authorization_response() -> Response:
    """Redirect Google's response to the app.

    The browser has no session, so it must not attach the grant: a consent URL sent to another
    person would then connect that person's calendar to the sender's account.
    """
    query = {name: request.args[name] for name in FORWARDED_PARAMETERS if name in request.args}
    return redirect(build_app_url("integrations", **query))

"""Development entry point: the production app with fakes and the mailbox page."""

import logging

from flask import Response, request
from flask_cors import CORS

from dev import app_links, billing, fake_google, mailbox
from dev.fake_purchases import FakePurchaseVerifier
from dev.logging_push import LoggingPushService
from dev.settings import load_dev_settings
from porchlight.app import create_app
from porchlight.integrations.push import StoredPushService
from porchlight.services import Services

logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
logging.getLogger("dev").setLevel(logging.INFO)

settings = load_dev_settings()
services = Services(
    push=LoggingPushService(StoredPushService()),
    calendar=fake_google.create_dev_calendar_client(settings),
    purchases=FakePurchaseVerifier(),
)
app = create_app(settings, services)
app.config.update(TEMPLATES_AUTO_RELOAD=True, SEND_FILE_MAX_AGE_DEFAULT=0)
app.register_blueprint(app_links.blueprint)
app.register_blueprint(billing.blueprint)
app.register_blueprint(mailbox.blueprint)
app.register_blueprint(fake_google.blueprint)
# The browser preview is served from another origin. A phone needs no CORS.
CORS(app, max_age=3600)


@app.after_request
def preserve_oauth_popup_opener(response: Response) -> Response:
    """The browser preview runs OAuth in a popup, which the default policy would detach."""
    if request.path.startswith(("/dev/", "/calendar/callback")):
        response.headers["Cross-Origin-Opener-Policy"] = "unsafe-none"
    return response

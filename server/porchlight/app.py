import os

from flask import Flask
from jinja2 import StrictUndefined
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.utils import find_modules, import_string

from porchlight.api.common.openapi import print_openapi_document
from porchlight.compression import compress_response
from porchlight.database import register_database, register_migrations
from porchlight.error_handlers import register_error_handlers
from porchlight.extensions import limiter, sock
from porchlight.integrations.event_subscriber import EventSubscriber
from porchlight.integrations.events import create_event_client
from porchlight.integrations.redis_dispatch import REDIS_TIMEOUT_SECONDS
from porchlight.integrations.task_queue import create_celery_app
from porchlight.response_headers import add_default_headers
from porchlight.services import Services
from porchlight.settings import Settings

# Every module directly inside these packages defines `blueprint`.
BLUEPRINT_PACKAGES = ("porchlight.api", "porchlight.pages", "porchlight.commands")
MAX_REQUEST_BYTES = 1024 * 1024


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask("porchlight")
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SEND_FILE_MAX_AGE_DEFAULT=3600,
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": REDIS_TIMEOUT_SECONDS},
        # Any origin is safe because the WebSocket authenticates by token, not by cookie.
        SOCK_SERVER_OPTIONS={
            "ping_interval": 25,
            "max_message_size": 1024,
            "cors_allowed_origins": "*",
        },
    )
    app.jinja_options = {"undefined": StrictUndefined, "trim_blocks": True, "lstrip_blocks": True}
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    event_client = create_event_client(settings)
    app.extensions.update(
        settings=settings,
        services=services,
        event_client=event_client,
        event_subscriber=EventSubscriber(event_client),
        celery=create_celery_app(app, settings),
    )

    register_database(app, settings.database_url)
    # The `flask` command sets this variable, and only `flask db` needs the migrations.
    if os.environ.get("FLASK_RUN_FROM_CLI"):
        register_migrations(app)
    limiter.init_app(app)
    sock.init_app(app)

    for package_name in BLUEPRINT_PACKAGES:
        register_blueprints(app, package_name)
    register_error_handlers(app)
    app.after_request(add_default_headers)
    app.after_request(compress_response)
    app.cli.add_command(print_openapi_document)
    return app


def register_blueprints(app: Flask, package_name: str) -> None:
    for module_name in find_modules(package_name):
        app.register_blueprint(import_string(f"{module_name}:blueprint"))

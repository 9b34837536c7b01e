import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from dev.databases import create_database_if_missing, drop_database
from dev.settings import DEFAULT_ENVIRONMENT
from porchlight.app import create_app
from porchlight.database import register_migrations
from porchlight.services import create_production_services
from tests.support.client import IsolatedClient


@contextmanager
def create_temporary_database():
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_ENVIRONMENT["DATABASE_URL"]))
    url = server_url.set(database=f"porchlight_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def create_test_app(settings):
    app = create_app(settings, create_production_services(settings))
    app.testing = True
    app.test_client_class = IsolatedClient
    register_migrations(app)
    return app

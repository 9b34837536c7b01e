from datetime import UTC, datetime
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import func, select

from porchlight.models import Lead, User, db
from tests.support.apps import create_temporary_database, create_test_app
from tests.support.client import create_client

ROWS_FILE = Path(__file__).with_name("schema_0001_rows.sql")


@pytest.fixture
def database_at_revision_0001(settings):
    with create_temporary_database() as database_url:
        app = create_test_app(settings.model_copy(update={"database_url": database_url}))
        with app.app_context():
            upgrade(revision="0001")
            db.session.connection().exec_driver_sql(ROWS_FILE.read_text())
            db.session.commit()
            yield


def list_inbox_rows():
    items = create_client(db.session.scalar(select(User))).get("/conversations").json["items"]
    return [
        (item["lead"]["name"], item["lastMessage"]["preview"], item["isUnread"]) for item in items
    ]


def test_migrations_match_the_models():
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, db.metadata) == []


@pytest.mark.usefixtures("database_at_revision_0001")
def test_upgrade_keeps_the_inbox():
    upgrade()

    assert list_inbox_rows() == [("Priya Raman", "Tuesday works.", True)]


@pytest.mark.usefixtures("database_at_revision_0001")
def test_upgrade_keeps_a_pending_unread_reply_email():
    upgrade()

    due_at = db.session.scalar(select(func.max(Lead.unread_email_due_at)))
    assert due_at == datetime(2027, 1, 11, 12, 3, tzinfo=UTC)


@pytest.mark.usefixtures("database_at_revision_0001")
def test_downgrade_keeps_the_inbox():
    upgrade()

    downgrade(revision="0001")

    upgrade()
    assert list_inbox_rows() == [("Priya Raman", "Tuesday works.", True)]

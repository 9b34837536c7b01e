from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from porchlight.models import db


def test_migrations_match_the_models():
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, db.metadata) == []

"""Configures the database connections, and ends the transaction of each request."""

from pathlib import Path
from typing import Any

from flask import Flask
from psycopg import Cursor
from pydantic_core import from_json
from sqlalchemy import ExecutionContext, event
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import ORMExecuteState, Session

from porchlight.error_handlers import log_database_outage
from porchlight.models import db

CONNECT_TIMEOUT_SECONDS = 5
HAS_WRITTEN_KEY = "has_written"
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def register_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Keeps tokens and message bodies out of logged database errors.
        "hide_parameters": True,
        "json_deserializer": from_json,
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "do_execute", _execute_unprepared)
    app.teardown_appcontext(_close_session)


def register_migrations(app: Flask) -> None:
    # Imported here, because Alembic would add 10 MB to every web worker.
    from flask_migrate import Migrate

    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _execute_unprepared(
    cursor: Cursor, statement: str, parameters: dict[str, Any], context: ExecutionContext
) -> bool:
    """Execute a statement that has the option prepare=False, and return False for any other.

    psycopg prepares a repeated statement, which can then get a generic plan. Set the option where
    the best plan depends on the size of the business or the frequency of a search term.
    """
    if context.execution_options.get("prepare", True):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True


@event.listens_for(Session, "after_flush")
def _record_flush(session: Session, _flush_context: object) -> None:
    session.info[HAS_WRITTEN_KEY] = True


@event.listens_for(Session, "do_orm_execute")
def _record_write_statement(execution: ORMExecuteState) -> None:
    if execution.statement.is_dml:
        execution.session.info[HAS_WRITTEN_KEY] = True


@event.listens_for(Session, "after_commit")
def _clear_write_record(session: Session) -> None:
    session.info.pop(HAS_WRITTEN_KEY, None)


def _close_session(error: BaseException | None) -> None:
    """Close before Flask-SQLAlchemy does, which answers a lost connection with a 500."""
    try:
        with db.session() as session:
            # Closing rolls back, on which psycopg discards its prepared statements.
            if error is None and _is_in_read_only_transaction(session):
                session.commit()
    except SQLAlchemyError as database_error:
        log_database_outage(database_error)


def _is_in_read_only_transaction(session: Session) -> bool:
    has_changes = HAS_WRITTEN_KEY in session.info or session.new or session.dirty or session.deleted
    return session.in_transaction() and not has_changes

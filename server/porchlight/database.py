"""Configures the database connections, and ends the transaction of each request."""

from http import HTTPStatus
from pathlib import Path
from typing import Any

from flask import Flask, Response, request
from psycopg import Cursor
from pydantic_core import from_json
from sqlalchemy import ExecutionContext, event
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.orm import Session

from porchlight.error_handlers import log_database_outage
from porchlight.models import db

CONNECT_TIMEOUT_SECONDS = 5
HAS_COMMITTED_KEY = "has_committed"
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
    app.after_request(_commit_read_transaction)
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


@event.listens_for(Session, "after_commit")
def _record_commit(session: Session) -> None:
    session.info[HAS_COMMITTED_KEY] = True


def _commit_read_transaction(response: Response) -> Response:
    """Avoid the default rollback, on which psycopg discards its prepared statements."""
    session = db.session()
    # Once an operation has committed, its route only reads what the response needs.
    is_read_only = request.method == "GET" or HAS_COMMITTED_KEY in session.info
    if session.in_transaction() and is_read_only and response.status_code < HTTPStatus.BAD_REQUEST:
        try:
            session.commit()
        except SQLAlchemyError as error:
            log_database_outage(error)
    return response


def _close_session(_error: BaseException | None) -> None:
    """Close before Flask-SQLAlchemy does, whose rollback on a lost connection causes a 500."""
    try:
        db.session.close()
    except OperationalError as error:
        log_database_outage(error)

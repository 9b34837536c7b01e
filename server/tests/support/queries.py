from contextlib import contextmanager

from sqlalchemy import event, func, select

from porchlight.models import db


@contextmanager
def capture_queries():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))

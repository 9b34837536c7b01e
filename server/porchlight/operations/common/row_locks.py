from functools import cache
from typing import TypeVar

from sqlalchemy import Select, bindparam, select

from porchlight.errors import NotFoundError
from porchlight.models import Booking, Lead, Member, db

Row = TypeVar("Row")


def add_row_lock(statement: Select[Row], model: type[Row]) -> Select[Row]:
    """Lock the rows of `model` until the commit, and reload those already in the session."""
    statement = statement.with_for_update(key_share=True, of=model)
    return statement.execution_options(populate_existing=True)


def lock_rows(*rows: Member | Lead | Booking) -> None:
    """Lock and reload `rows`. Pass them as member, lead, booking."""
    # Session.refresh would repeat the joins that loaded a row, and lock those tables too.
    for row in rows:
        if db.session.scalar(_build_lock_query(type(row)), {"id": row.id}) is None:
            raise NotFoundError("This is no longer available.")


@cache
def _build_lock_query(model: type[Row]) -> Select[Row]:
    return add_row_lock(select(model).filter_by(id=bindparam("id")), model)

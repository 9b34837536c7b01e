from typing import TypeVar

from sqlalchemy import Select, select

from porchlight.errors import NotFoundError
from porchlight.models import Booking, Lead, Member, db

Row = TypeVar("Row")


def add_row_lock(statement: Select[Row]) -> Select[Row]:
    """Make `statement` lock its rows until the commit, and reload those already in the session."""
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


def lock_rows(*rows: Member | Lead | Booking) -> None:
    """Lock and reload `rows`. Pass them as member, lead, booking."""
    # Session.refresh would repeat the joins that loaded a row, and lock those tables too.
    for row in rows:
        if db.session.scalar(add_row_lock(select(type(row)).filter_by(id=row.id))) is None:
            raise NotFoundError("This is no longer available.")

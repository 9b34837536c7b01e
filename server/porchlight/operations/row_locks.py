from sqlalchemy import select

from porchlight.models import Booking, Lead, Member, db


def lock_rows(*rows: Member | Lead | Booking) -> None:
    """Lock `rows` until the commit, and reload them. Pass them as member, lead, booking."""
    # Session.refresh would repeat the joins that loaded a row, and lock those tables too.
    for row in rows:
        statement = select(type(row)).filter_by(id=row.id).with_for_update(key_share=True)
        db.session.scalar(statement.execution_options(populate_existing=True))

"""Steps that create and lock user rows. A user row is locked before its member and token rows."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.errors import ConflictError, UnauthenticatedError
from porchlight.models import User, db
from porchlight.operations.common.row_locks import add_row_lock


class EmailTakenError(ConflictError):
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("This email already has an account.")
        self.fields = {"email": self.message}


def insert_user(email: str, password_hash: str | None = None) -> User | None:
    """Return the new user, or None if `email` already belongs to one."""
    statement = insert(User).values(email=email, password_hash=password_hash)
    return db.session.scalar(statement.on_conflict_do_nothing().returning(User))


def find_user_for_update(condition: ColumnElement[bool]) -> User | None:
    return db.session.scalar(add_row_lock(select(User).where(condition), User))


def lock_user(user: User) -> None:
    """Lock and reload `user`, whose row a concurrent request may have changed or deleted."""
    if find_user_for_update(User.id == user.id) is None:
        raise UnauthenticatedError("Sign in to continue.")

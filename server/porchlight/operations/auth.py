from sqlalchemy import select

from porchlight.errors import UnauthenticatedError
from porchlight.models import User, UserSession, db
from porchlight.operations.passwords import verify_password
from porchlight.operations.sessions import add_session, revoke_sessions


def log_in(email: str, password: str) -> str:
    """Return the token of a new session."""
    user = db.session.scalar(select(User).where(User.email == email))
    if not verify_password(user, password) or user is None:
        raise UnauthenticatedError(
            "That email and password don't match.", code="invalid_credentials"
        )
    token = add_session(user)
    db.session.commit()
    return token


def log_out(session: UserSession) -> None:
    revoke_sessions(session.user, UserSession.id == session.id)
    db.session.commit()

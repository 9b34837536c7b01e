from datetime import timedelta

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import joinedload

from porchlight.clock import get_current_time
from porchlight.crypto import generate_token, hash_token
from porchlight.errors import UnauthenticatedError
from porchlight.integrations.events import EventType, LiveEvent, publish_event
from porchlight.models import User, UserSession, db

SESSION_LIFETIME = timedelta(days=90)
# Limits writes to last_used_at, which would otherwise happen on every request.
LAST_USED_RESOLUTION = timedelta(hours=1)
SESSION_BY_TOKEN_QUERY = (
    select(UserSession)
    .where(UserSession.token_hash == bindparam("token_hash"))
    .options(joinedload(UserSession.user).joinedload(User.member))
)


def add_session(user: User, *, is_from_email_link: bool = False) -> str:
    """Add a session for `user` to the transaction and return its token."""
    token = generate_token()
    db.session.add(
        UserSession(user=user, token_hash=hash_token(token), is_from_email_link=is_from_email_link)
    )
    return token


def authenticate_token(token: str) -> UserSession:
    """Return the session of `token`, with its user and member loaded."""
    now = get_current_time()
    session = db.session.scalar(SESSION_BY_TOKEN_QUERY, {"token_hash": hash_token(token)})
    if session is None or now - session.last_used_at >= SESSION_LIFETIME:
        raise UnauthenticatedError("Sign in to continue.")

    if now - session.last_used_at >= LAST_USED_RESOLUTION:
        session.last_used_at = now
        db.session.commit()
    return session


def revoke_sessions(user: User, *conditions: ColumnElement[bool]) -> None:
    """Delete the sessions of `user` that match `conditions`, and close their WebSockets."""
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id, *conditions))
    if user.member is not None:
        publish_event([user.member.id], LiveEvent(type=EventType.SESSION_REVOKED))


def delete_expired_sessions() -> None:
    cutoff_time = get_current_time() - SESSION_LIFETIME
    db.session.execute(delete(UserSession).where(UserSession.last_used_at <= cutoff_time))

from flask import g, request

from porchlight.errors import ForbiddenError, UnauthenticatedError
from porchlight.models import Member, UserSession
from porchlight.operations.accounts.sessions import authenticate_token


def get_bearer_token() -> str:
    """Return the token in the Authorization header, or an empty string."""
    token = request.authorization.token if request.authorization else None
    return token or ""


def get_current_session() -> UserSession:
    """Authenticate the request's bearer token, once per request."""
    if "user_session" not in g:
        g.user_session = authenticate_token(get_bearer_token())
    session: UserSession = g.user_session
    return session


def get_optional_session() -> UserSession | None:
    """Return None when the bearer token is missing, expired or revoked."""
    try:
        return get_current_session()
    except UnauthenticatedError:
        return None


def get_current_member() -> Member:
    member = get_current_session().user.member
    if member is None:
        raise ForbiddenError("Set up your business first.", code="business_required")
    return member


def get_user_limit_key() -> str:
    """Return the rate limit key. It must not raise: Flask-Limiter would assume a Redis outage."""
    return str(get_current_session().user_id)

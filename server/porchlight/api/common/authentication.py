from flask import g, request

from porchlight.errors import ForbiddenError
from porchlight.models import Member, UserSession
from porchlight.operations.sessions import authenticate_token


def get_current_session() -> UserSession:
    """Authenticate the request's bearer token, once per request."""
    if "user_session" not in g:
        token = request.authorization.token if request.authorization else None
        g.user_session = authenticate_token(token or "")
    session: UserSession = g.user_session
    return session


def get_current_member() -> Member:
    member = get_current_session().user.member
    if member is None:
        raise ForbiddenError("Set up your business first.", code="business_required")
    return member

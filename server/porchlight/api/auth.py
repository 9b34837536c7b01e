from http import HTTPStatus

from flask import Blueprint

from porchlight.api.common.authentication import (
    get_bearer_token,
    get_current_session,
    get_optional_session,
)
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.accounts import auth
from porchlight.rate_limits import (
    limit_links_per_email,
    limit_logins_per_email,
    limit_requests_per_ip,
)
from porchlight.schemas.auth import (
    EmailTokenRequest,
    LoginRequest,
    MagicLinkRequest,
    SessionResponse,
    SignupRequest,
)

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/signup")
@define_endpoint(status=HTTPStatus.CREATED, is_public=True)
@limit_requests_per_ip
def sign_up(json: SignupRequest) -> SessionResponse:
    """Create an account, start a session and email a verification link."""
    return SessionResponse(token=auth.sign_up(json.email, json.password))


@blueprint.post("/auth/login")
@define_endpoint(is_public=True)
@limit_requests_per_ip
@limit_logins_per_email
def log_in(json: LoginRequest) -> SessionResponse:
    """Start a session with an email address and a password."""
    return SessionResponse(token=auth.log_in(json.email, json.password))


@blueprint.post("/auth/magic")
@define_endpoint(is_public=True)
@limit_requests_per_ip
@limit_links_per_email
def send_magic_link(json: MagicLinkRequest) -> None:
    """Email a sign-in link, whether or not the address has an account."""
    auth.send_magic_link(json.email, json.purpose)


@blueprint.post("/auth/magic/verify")
@define_endpoint(is_public=True)
def redeem_email_token(json: EmailTokenRequest) -> SessionResponse:
    """Redeem a magic link for a new session, or a verification link within the current one."""
    session = get_optional_session()
    new_session_token = auth.redeem_email_token(json.token, session.user if session else None)
    return SessionResponse(token=new_session_token or get_bearer_token())


@blueprint.post("/auth/logout")
@define_endpoint()
def log_out() -> None:
    """Revoke the current session."""
    auth.log_out(get_current_session())

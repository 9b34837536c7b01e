from flask import Blueprint

from porchlight.api.common.authentication import get_current_session
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations import auth
from porchlight.schemas.auth import LoginRequest, SessionResponse

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@define_endpoint(is_public=True)
def log_in(json: LoginRequest) -> SessionResponse:
    """Start a session with an email address and a password."""
    return SessionResponse(token=auth.log_in(json.email, json.password))


@blueprint.post("/auth/logout")
@define_endpoint()
def log_out() -> None:
    """Revoke the current session."""
    auth.log_out(get_current_session())

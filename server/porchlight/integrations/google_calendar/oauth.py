"""Google's OAuth 2.0 authorization code flow, with PKCE."""

import os
from dataclasses import dataclass, field
from functools import lru_cache

import requests
from google.oauth2.credentials import Credentials
from google_auth_oauthlib.flow import Flow

from porchlight.integrations.google_calendar.errors import translate_errors
from porchlight.integrations.google_calendar.interface import (
    AuthorizationRequest,
    CalendarError,
    CalendarErrorKind,
)

CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.events.owned"
CALLBACK_PATH = "/calendar/callback"
HTTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class GoogleConfig:
    client_id: str
    client_secret: str = field(repr=False)
    public_url: str
    authorization_url: str
    token_url: str
    revocation_url: str
    calendar_url: str


class GoogleOAuthClient:
    def __init__(self, config: GoogleConfig) -> None:
        self.config = config
        # Without this variable, oauthlib raises Warning when the granted scopes differ.
        os.environ.setdefault("OAUTHLIB_RELAX_TOKEN_SCOPE", "1")

    def create_authorization_request(self, state: str) -> AuthorizationRequest:
        flow = self._create_flow()
        # Google returns a refresh token on reconnection only with prompt=consent.
        url, _ = flow.authorization_url(state=state, access_type="offline", prompt="consent")
        return AuthorizationRequest(url=url, code_verifier=flow.code_verifier)

    @translate_errors()
    def fetch_refresh_token(self, code: str, code_verifier: str) -> str:
        flow = self._create_flow()
        flow.fetch_token(code=code, code_verifier=code_verifier, timeout=HTTP_TIMEOUT_SECONDS)
        refresh_token: str | None = flow.credentials.refresh_token
        granted_scopes = flow.credentials.granted_scopes or []
        if refresh_token is None or CALENDAR_SCOPE not in granted_scopes:
            detail = f"no refresh token for the calendar scope, granted_scopes={granted_scopes}"
            raise CalendarError(CalendarErrorKind.INVALID_GRANT, detail)
        return refresh_token

    @translate_errors()
    def revoke_token(self, refresh_token: str) -> None:
        requests.post(
            self.config.revocation_url, data={"token": refresh_token}, timeout=HTTP_TIMEOUT_SECONDS
        ).raise_for_status()

    def _create_flow(self) -> Flow:
        client_config = {
            "client_id": self.config.client_id,
            "client_secret": self.config.client_secret,
            "auth_uri": self.config.authorization_url,
            "token_uri": self.config.token_url,
        }
        return Flow.from_client_config(
            {"web": client_config},
            scopes=[CALENDAR_SCOPE],
            redirect_uri=self.config.public_url.rstrip("/") + CALLBACK_PATH,
        )


@lru_cache(maxsize=1024)
def get_credentials(config: GoogleConfig, refresh_token: str) -> Credentials:
    """Return cached credentials, so that a process reuses an access token until it expires."""
    return Credentials(
        token=None,
        refresh_token=refresh_token,
        token_uri=config.token_url,
        client_id=config.client_id,
        client_secret=config.client_secret,
    )

"""The interface through which operations reach a member's calendar."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol
from zoneinfo import ZoneInfo

from porchlight.intervals import Interval


class CalendarErrorKind(StrEnum):
    TRANSIENT = auto()
    QUOTA_EXCEEDED = auto()
    # The authorization code or refresh token is revoked, expired or lacks the calendar scope.
    INVALID_GRANT = auto()
    PERMANENT = auto()


class CalendarError(Exception):
    """`detail` is logged, so it must hold no token."""

    def __init__(self, kind: CalendarErrorKind, detail: str) -> None:
        super().__init__(f"{kind}: {detail}")
        self.kind = kind


@dataclass(frozen=True)
class AuthorizationRequest:
    url: str
    code_verifier: str


@dataclass(frozen=True)
class CalendarEvent:
    id: str
    summary: str
    description: str
    location: str
    interval: Interval
    zone: ZoneInfo


class CalendarClient(Protocol):
    """Each method that sends a request raises `CalendarError` on failure. Writes are idempotent."""

    def create_authorization_request(self, state: str) -> AuthorizationRequest: ...

    def fetch_refresh_token(self, code: str, code_verifier: str) -> str: ...

    def revoke_token(self, refresh_token: str) -> None: ...

    def insert_event(self, refresh_token: str, event: CalendarEvent) -> None:
        """Create `event`, or update it if its id exists."""

    def update_event(self, refresh_token: str, event: CalendarEvent) -> None:
        """Update `event`, or create it if its id does not exist."""

    def delete_event(self, refresh_token: str, event_id: str) -> None: ...

    def fetch_busy_intervals(
        self, refresh_token: str, interval: Interval, zone: ZoneInfo
    ) -> list[Interval]:
        """Return the busy times in `interval`, without the events that this client wrote.

        An all-day event covers its dates in `zone`.
        """

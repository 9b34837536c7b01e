"""The fake's grants and events, kept in a JSON file so that they survive a server reload."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import RLock
from typing import Any

from flask import current_app
from pydantic import BaseModel

from dev.settings import STATE_DIRECTORY

DEFAULT_STATE_FILE = STATE_DIRECTORY / "google.json"

EventResource = dict[str, Any]

state_lock = RLock()


class AuthorizationCode(BaseModel):
    account: str
    scope: str
    code_challenge: str


class GoogleState(BaseModel):
    authorization_codes: dict[str, AuthorizationCode] = {}
    account_by_token: dict[str, str] = {}
    events_by_account: dict[str, dict[str, EventResource]] = {}

    def list_events(self, account: str) -> list[EventResource]:
        events = self.events_by_account.get(account, {}).values()
        return [event for event in events if event.get("status") != "cancelled"]

    def revoke_tokens(self, account: str) -> None:
        self.account_by_token = {
            token: owner for token, owner in self.account_by_token.items() if owner != account
        }


@contextmanager
def open_state() -> Iterator[GoogleState]:
    """Yield the state, and save it unless the block raises."""
    state_file: Path = current_app.config.get("FAKE_GOOGLE_STATE_FILE", DEFAULT_STATE_FILE)
    with state_lock:
        content = state_file.read_bytes() if state_file.exists() else b"{}"
        state = GoogleState.model_validate_json(content)
        yield state
        state_file.write_bytes(state.model_dump_json().encode())

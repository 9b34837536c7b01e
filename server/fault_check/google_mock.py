"""Serves `dev.fake_google` on loopback, with responses that can be stalled."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event, Thread
from urllib.parse import parse_qsl, urlsplit

import requests
from flask import Flask, Response
from werkzeug.serving import make_server

from benchmarks.processes import LOOPBACK_HOST
from dev import fake_google
from dev.fake_google.state import open_state

ACCOUNT = "calendar@example.com"
REQUEST_TIMEOUT_SECONDS = 10


class GoogleMock:
    def __init__(self, state_file: Path) -> None:
        self.has_stalled_request = False
        self._is_responding = Event()
        self._is_responding.set()

        self._app = Flask(__name__)
        self._app.config["FAKE_GOOGLE_STATE_FILE"] = state_file
        self._app.register_blueprint(fake_google.blueprint)
        self._app.after_request(self._delay_response)
        self.server = make_server(LOOPBACK_HOST, 0, self._app, threaded=True)
        self._base_url = f"http://{LOOPBACK_HOST}:{self.server.port}{fake_google.URL_PREFIX}"

    def build_environment(self) -> dict[str, str]:
        """Return the variables that point the production client at this mock."""
        return {
            "GOOGLE_CLIENT_ID": "fake-client-id",
            "GOOGLE_CLIENT_SECRET": "fake-client-secret",
            "GOOGLE_AUTHORIZATION_URL": f"{self._base_url}/auth",
            "GOOGLE_TOKEN_URL": f"{self._base_url}/token",
            "GOOGLE_REVOCATION_URL": f"{self._base_url}/revoke",
            "GOOGLE_CALENDAR_URL": f"{self._base_url}/calendar/v3/",
            "OAUTHLIB_INSECURE_TRANSPORT": "1",
        }

    def grant_consent(self, authorization_url: str) -> dict[str, str]:
        """Allow access, and return the `code` and `state` of the callback."""
        if not authorization_url.startswith(self._base_url):
            raise ValueError(f"authorization_url must start with {self._base_url}")
        response = requests.post(
            authorization_url,
            data={"account": ACCOUNT, "decision": "allow"},
            allow_redirects=False,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        return dict(parse_qsl(urlsplit(response.headers["Location"]).query))

    def list_event_ids(self) -> list[str]:
        with self._app.app_context(), open_state() as state:
            return [event["id"] for event in state.list_events(ACCOUNT)]

    @contextmanager
    def stall_responses(self) -> Iterator[None]:
        """Apply each request but withhold its response, so that a retry repeats a stored write."""
        self.has_stalled_request = False
        self._is_responding.clear()
        try:
            yield
        finally:
            self._is_responding.set()

    def _delay_response(self, response: Response) -> Response:
        if not self._is_responding.is_set():
            self.has_stalled_request = True
            self._is_responding.wait()
        return response


@contextmanager
def run_google_mock() -> Iterator[GoogleMock]:
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    with TemporaryDirectory(prefix="porchlight-google-") as directory:
        mock = GoogleMock(Path(directory) / "state.json")
        Thread(target=mock.server.serve_forever).start()
        try:
            yield mock
        finally:
            mock.server.shutdown()

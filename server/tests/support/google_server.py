"""Runs `dev.fake_google` over HTTP, with hooks that inject failures."""

from threading import Thread
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import requests
from flask import Flask, request
from werkzeug.serving import make_server

from dev import fake_google
from dev.fake_google.event_routes import build_error_response
from dev.fake_google.state import open_state
from tests.support.tasks import run_queued_tasks

DEFAULT_ACCOUNT = "dana@example.com"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def get_view_name():
    return request.endpoint.rpartition(".")[2]


class GoogleServer:
    """A `view_name` is the name of a view function in `dev.fake_google`, such as insert_event."""

    def __init__(self, state_file):
        self.called_views = []
        self._interceptors = {}
        self._views_with_lost_response = set()

        self._app = Flask(__name__)
        self._app.config["FAKE_GOOGLE_STATE_FILE"] = state_file
        self._app.register_blueprint(fake_google.blueprint)
        self._app.before_request(self._run_interceptor)
        self._app.after_request(self._replace_lost_response)
        self._server = make_server("127.0.0.1", 0, self._app, threaded=True)
        self.url = f"http://127.0.0.1:{self._server.port}"

    def __enter__(self):
        Thread(target=self._server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        return self

    def __exit__(self, *exception_info):
        self.stop_server()

    def stop_server(self):
        self._server.shutdown()
        self._server.server_close()

    def grant_consent(self, api_client, **form):
        """Start a flow as `api_client`, allow access, and return the callback's code and state."""
        url = api_client.post("/calendar/authorizations").json["url"]
        form = {"account": DEFAULT_ACCOUNT, "decision": "allow", **form}
        response = requests.post(url, data=form, allow_redirects=False, timeout=10)
        return parse_query(response.headers["Location"])

    def connect_account(self, api_client, account=DEFAULT_ACCOUNT):
        authorization = self.grant_consent(api_client, account=account)
        assert api_client.post("/calendar/connection", json=authorization).status_code == 200
        run_queued_tasks()

    def list_events(self, account=DEFAULT_ACCOUNT):
        with self._app.app_context(), open_state() as state:
            return state.list_events(account)

    def list_start_times(self, account=DEFAULT_ACCOUNT):
        return [event["start"]["dateTime"] for event in self.list_events(account)]

    def add_event(self, **properties):
        event = {"id": uuid4().hex, **properties}
        with self._app.app_context(), open_state() as state:
            state.events_by_account[DEFAULT_ACCOUNT][event["id"]] = event

    def purge_events(self):
        with self._app.app_context(), open_state() as state:
            state.events_by_account[DEFAULT_ACCOUNT].clear()

    def revoke_tokens(self, prefix=""):
        with self._app.app_context(), open_state() as state:
            for token in [token for token in state.account_by_token if token.startswith(prefix)]:
                del state.account_by_token[token]

    def intercept_next_request(self, view_name, interceptor):
        """Call `interceptor` before the view. A result other than None replaces the view's."""
        self._interceptors[view_name] = interceptor

    def fail_next_request(self, view_name, status, reason):
        self.intercept_next_request(view_name, lambda: build_error_response(status, reason))

    def drop_next_response(self, view_name):
        """Run the view, but answer 504."""
        self._views_with_lost_response.add(view_name)

    def _run_interceptor(self):
        self.called_views.append(get_view_name())
        interceptor = self._interceptors.pop(get_view_name(), None)
        return interceptor() if interceptor else None

    def _replace_lost_response(self, response):
        if get_view_name() not in self._views_with_lost_response:
            return response
        self._views_with_lost_response.remove(get_view_name())
        return self._app.make_response(("Gateway Timeout", 504))

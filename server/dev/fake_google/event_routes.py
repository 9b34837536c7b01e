"""The Calendar API's events collection, for the primary calendar."""

from datetime import datetime
from typing import NoReturn

from flask import Blueprint, Response, abort, make_response, request
from flask.typing import ResponseReturnValue

from dev.fake_google.state import EventResource, GoogleState, open_state

# Google may return fewer events than maxResults. A small page exercises the client's paging.
PAGE_SIZE = 10

blueprint = Blueprint("events", __name__, url_prefix="/calendar/v3/calendars/primary/events")


def build_error_response(status: int, reason: str) -> Response:
    error = {"code": status, "message": reason, "errors": [{"domain": "global", "reason": reason}]}
    return make_response({"error": error}, status)


@blueprint.get("")
def list_events() -> ResponseReturnValue:
    with open_state() as state:
        events = list(
            filter(_is_in_requested_range, state.list_events(_authenticate_request(state)))
        )
    start_index = request.args.get("pageToken", 0, type=int)
    end_index = start_index + PAGE_SIZE
    if end_index < len(events):
        return {"items": events[start_index:end_index], "nextPageToken": str(end_index)}
    return {"items": events[start_index:]}


@blueprint.post("")
def insert_event() -> EventResource:
    event: EventResource = request.get_json()
    with open_state() as state:
        events = state.events_by_account[_authenticate_request(state)]
        if event["id"] in events:
            _raise_error(409, "duplicate")
        events[event["id"]] = event
    return event


@blueprint.patch("/<event_id>")
def patch_event(event_id: str) -> EventResource:
    with open_state() as state:
        event = _get_event(state, event_id)
        event.update(request.get_json())
    return event


@blueprint.delete("/<event_id>")
def delete_event(event_id: str) -> ResponseReturnValue:
    with open_state() as state:
        event = _get_event(state, event_id)
        if event.get("status") == "cancelled":
            _raise_error(410, "deleted")
        event["status"] = "cancelled"
    return "", 204


def _authenticate_request(state: GoogleState) -> str:
    access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return state.account_by_token.get(access_token) or _raise_error(401, "authError")


def _get_event(state: GoogleState, event_id: str) -> EventResource:
    events = state.events_by_account[_authenticate_request(state)]
    return events.get(event_id) or _raise_error(404, "notFound")


def _is_in_requested_range(event: EventResource) -> bool:
    """An all-day event always matches, because the fake's calendars have no time zone."""
    if "date" in event["start"]:
        return True
    start, end = (datetime.fromisoformat(event[key]["dateTime"]) for key in ("start", "end"))
    time_min, time_max = (
        datetime.fromisoformat(request.args[name]) for name in ("timeMin", "timeMax")
    )
    return start < time_max and time_min < end


def _raise_error(status: int, reason: str) -> NoReturn:
    abort(build_error_response(status, reason))

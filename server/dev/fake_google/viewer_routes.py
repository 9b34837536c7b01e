"""Shows the fake calendars to developers and end-to-end tests. Google has no such routes."""

from flask import Blueprint, redirect, render_template, request, url_for
from werkzeug import Response

from dev.fake_google.state import EventResource, open_state

blueprint = Blueprint("viewer", __name__)


@blueprint.get("/")
def show_calendars() -> str:
    with open_state() as state:
        return render_template("fake_google/calendars.html", state=state)


@blueprint.get("/events")
def list_account_events() -> list[EventResource]:
    with open_state() as state:
        return state.list_events(request.args["account"])


@blueprint.post("/revocations")
def revoke_account_access() -> Response:
    with open_state() as state:
        state.revoke_tokens(request.form["account"])
    return redirect(url_for(".show_calendars"), 303)

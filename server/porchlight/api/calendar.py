from http import HTTPStatus

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.calendar import calendar_connection
from porchlight.schemas.calendar import (
    CalendarAuthorizationResponse,
    CalendarConnectionResponse,
    ConnectCalendarRequest,
    UpdateCalendarConnectionRequest,
)
from porchlight.services import get_services

blueprint = Blueprint("calendar", __name__)


@blueprint.get("/calendar/connection")
@define_endpoint()
def get_calendar_connection() -> CalendarConnectionResponse:
    """Get the state of the member's Google Calendar connection."""
    return _describe_current_connection()


@blueprint.post("/calendar/authorizations")
@define_endpoint(status=HTTPStatus.CREATED)
def start_calendar_authorization() -> CalendarAuthorizationResponse:
    """Start the OAuth flow, and return the URL of Google's consent page."""
    url = calendar_connection.start_authorization(get_services().calendar, get_current_member())
    return CalendarAuthorizationResponse(url=url)


@blueprint.post("/calendar/connection")
@define_endpoint()
def connect_calendar(json: ConnectCalendarRequest) -> CalendarConnectionResponse:
    """Complete the OAuth flow that this member started, and sync their upcoming bookings."""
    calendar_connection.connect_calendar(
        get_services().calendar, get_current_member(), code=json.code, state=json.state
    )
    return _describe_current_connection()


@blueprint.patch("/calendar/connection")
@define_endpoint()
def update_calendar_connection(json: UpdateCalendarConnectionRequest) -> CalendarConnectionResponse:
    """Set whether Google busy times hide the member's slots."""
    calendar_connection.set_busy_time_blocking(
        get_current_member(), is_enabled=json.should_block_busy_times
    )
    return _describe_current_connection()


@blueprint.delete("/calendar/connection")
@define_endpoint()
def disconnect_calendar() -> CalendarConnectionResponse:
    """Delete and revoke the member's grant. Existing events stay in the calendar."""
    calendar_connection.disconnect_calendar(get_services().calendar, get_current_member())
    return _describe_current_connection()


def _describe_current_connection() -> CalendarConnectionResponse:
    return calendar_connection.describe_connection(get_services().calendar, get_current_member())

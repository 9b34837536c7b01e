from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.bookings import time_off
from porchlight.schemas.base import PageQuery
from porchlight.schemas.time_off import TimeOffPage, TimeOffRequest, TimeOffResponse

blueprint = Blueprint("time_off", __name__)


@blueprint.get("/members/<uuid:member_id>/time-off")
@define_endpoint()
def list_time_off(member_id: UUID, query: PageQuery) -> TimeOffPage:
    """List a member's current and future time off, earliest first."""
    page = time_off.list_time_off(get_current_member(), member_id, query)
    return TimeOffPage.model_validate(page)


@blueprint.post("/members/<uuid:member_id>/time-off")
@define_endpoint(status=HTTPStatus.CREATED)
def create_time_off(member_id: UUID, json: TimeOffRequest) -> TimeOffResponse:
    """Add time off, which hides slots and keeps existing bookings."""
    return TimeOffResponse.model_validate(
        time_off.create_time_off(get_current_member(), member_id, json)
    )


@blueprint.delete("/members/<uuid:member_id>/time-off/<uuid:time_off_id>")
@define_endpoint()
def delete_time_off(member_id: UUID, time_off_id: UUID) -> None:
    """Remove time off."""
    time_off.delete_time_off(get_current_member(), member_id, time_off_id)

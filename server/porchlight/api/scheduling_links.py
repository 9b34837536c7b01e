from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.scheduling.scheduling_links import create_scheduling_url
from porchlight.schemas.scheduling_links import CreateSchedulingLinkRequest, SchedulingLinkResponse

blueprint = Blueprint("scheduling_links", __name__)


@blueprint.post("/leads/<uuid:lead_id>/scheduling-links")
@define_endpoint(status=HTTPStatus.CREATED)
def create_scheduling_link(
    lead_id: UUID, json: CreateSchedulingLinkRequest
) -> SchedulingLinkResponse:
    """Create a link at which the lead's customer picks one of a member's free slots."""
    return SchedulingLinkResponse(url=create_scheduling_url(get_current_member(), lead_id, json))

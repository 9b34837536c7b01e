from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.visibility import get_visible_lead
from porchlight.schemas.leads import LeadResponse

blueprint = Blueprint("leads", __name__)


@blueprint.get("/leads/<uuid:lead_id>")
@define_endpoint()
def get_lead(lead_id: UUID) -> LeadResponse:
    """Get a lead."""
    return LeadResponse.model_validate(get_visible_lead(get_current_member(), lead_id))

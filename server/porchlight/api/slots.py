from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.bookings import availability
from porchlight.schemas.slots import SlotPage, SlotQuery

blueprint = Blueprint("slots", __name__)


@blueprint.get("/members/<uuid:member_id>/slots")
@define_endpoint()
def list_slots(member_id: UUID, query: SlotQuery) -> SlotPage:
    """List a member's free slots on up to 62 inclusive dates in the business's time zone."""
    return SlotPage.model_validate(availability.list_slots(get_current_member(), member_id, query))

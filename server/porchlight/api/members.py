from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations import members
from porchlight.schemas.members import MemberPage

blueprint = Blueprint("members", __name__)


@blueprint.get("/members")
@define_endpoint()
def list_members() -> MemberPage:
    """List the active and invited members. Staff see only themselves."""
    return MemberPage.model_validate(members.list_members(get_current_member()))

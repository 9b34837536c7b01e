from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.staff import member_removal, members
from porchlight.schemas.members import MemberPage, MemberResponse, UpdateMemberRequest

blueprint = Blueprint("members", __name__)


@blueprint.get("/members")
@define_endpoint()
def list_members() -> MemberPage:
    """List the active and invited members. Staff see only themselves."""
    return MemberPage.model_validate(members.list_members(get_current_member()))


@blueprint.patch("/members/<uuid:member_id>")
@define_endpoint()
def update_member(member_id: UUID, json: UpdateMemberRequest) -> MemberResponse:
    """Change a member's name or working hours. Staff can change only their own."""
    member = members.update_member(get_current_member(), member_id, json)
    return MemberResponse.model_validate(member)


@blueprint.delete("/members/<uuid:member_id>")
@define_endpoint()
def remove_member(member_id: UUID) -> None:
    """Remove a staff member, or revoke their invitation."""
    member_removal.remove_member(get_current_member(), member_id)

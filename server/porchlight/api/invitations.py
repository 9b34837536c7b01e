from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import (
    get_current_member,
    get_current_session,
    get_optional_session,
    get_user_limit_key,
)
from porchlight.api.common.endpoint import define_endpoint
from porchlight.extensions import limiter
from porchlight.operations.staff import invitation_responses, invitations
from porchlight.schemas.auth import SessionResponse
from porchlight.schemas.invitations import (
    AcceptInvitationRequest,
    InvitationPage,
    InvitationResponse,
    InviteMemberRequest,
    JoinBusinessRequest,
    PreviewInvitationRequest,
)
from porchlight.schemas.members import MemberResponse

blueprint = Blueprint("invitations", __name__)
limit_invitation_emails = limiter.shared_limit(
    "20 per hour", scope="invitation_emails", key_func=get_user_limit_key
)


@blueprint.post("/members/invitations")
@define_endpoint(status=HTTPStatus.CREATED)
@limit_invitation_emails
def invite_member(json: InviteMemberRequest) -> MemberResponse:
    """Email an invitation to join as staff. Needs Pro."""
    member = invitations.invite_member(get_current_member(), json.email)
    return MemberResponse.model_validate(member)


@blueprint.post("/members/invitations/<uuid:member_id>/resend")
@define_endpoint()
@limit_invitation_emails
def resend_invitation(member_id: UUID) -> MemberResponse:
    """Email a new link to an invited member, and invalidate the earlier one. Needs Pro."""
    member = invitations.resend_invitation(get_current_member(), member_id)
    return MemberResponse.model_validate(member)


@blueprint.post("/auth/invitations/preview")
@define_endpoint(is_public=True)
def preview_invitation(json: PreviewInvitationRequest) -> InvitationResponse:
    """Describe an invitation without consuming it. A POST keeps the token out of access logs."""
    return InvitationResponse.model_validate(invitation_responses.preview_invitation(json.token))


@blueprint.post("/auth/invitations/accept")
@define_endpoint(is_public=True)
def accept_invitation(json: AcceptInvitationRequest) -> SessionResponse:
    """Join with an emailed token, and start a session for the invited address."""
    session = get_optional_session()
    current_user = session.user if session else None
    token = invitation_responses.accept_invitation(json.token, json.name, current_user)
    return SessionResponse(token=token)


@blueprint.get("/invitations")
@define_endpoint()
def list_pending_invitations() -> InvitationPage:
    """List the invitations of the current user. It is empty until their address is verified."""
    page = invitation_responses.list_pending_invitations(get_current_session().user)
    return InvitationPage.model_validate(page)


@blueprint.post("/invitations/<uuid:invitation_id>/accept")
@define_endpoint()
def join_business(invitation_id: UUID, json: JoinBusinessRequest) -> None:
    """Accept a pending invitation of the current user."""
    invitation_responses.join_business(get_current_session().user, invitation_id, json.name)


@blueprint.post("/invitations/<uuid:invitation_id>/decline")
@define_endpoint()
def decline_invitation(invitation_id: UUID) -> None:
    """Decline a pending invitation of the current user."""
    invitation_responses.decline_invitation(get_current_session().user, invitation_id)

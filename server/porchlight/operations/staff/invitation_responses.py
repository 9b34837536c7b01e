"""The invitee's side of an invitation: from its emailed link, or from a verified account."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, false, select

from porchlight.clock import get_current_time
from porchlight.crypto import hash_token
from porchlight.errors import ConflictError, NotFoundError
from porchlight.integrations.email_content import Email, EmailBody
from porchlight.models import Member, MemberStatus, User, db
from porchlight.operations.accounts.email_verification import claim_email_address
from porchlight.operations.accounts.sessions import add_session
from porchlight.operations.accounts.users import lock_user
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.pagination import Page
from porchlight.operations.common.visibility import get_owner
from porchlight.operations.emails.outbox import queue_email
from porchlight.operations.staff.member_removal import deactivate_member

UNAVAILABLE_INVITATION_MESSAGE = (
    "This invitation has been used, withdrawn or replaced. "
    "Look for a newer email, or ask the owner to invite you again."
)


@dataclass(frozen=True)
class Invitation:
    id: UUID
    email: str
    business_name: str
    owner_name: str


def preview_invitation(token: str) -> Invitation:
    """Describe the invitation of `token`, or raise the error that accepting it would."""
    member = _get_invitation_by_token(token)
    _require_no_membership(member.email)
    return _describe_invitation(member)


def accept_invitation(token: str, name: str, current_user: User | None) -> str:
    """Join as the user of the invited address, and return the token of their new session."""
    user = claim_email_address(_get_invitation_by_token(token).email, current_user)
    # The invitation is read again because its row is locked only after the user row.
    _activate_member(_get_invitation(_select_by_token(token).with_for_update()), user, name)
    session_token = add_session(user, is_from_email_link=True)
    db.session.commit()
    return session_token


def list_pending_invitations(user: User) -> Page[Invitation]:
    """Return the invitations of `user`, newest first."""
    statement = _select_pending_invitations(user).order_by(Member.invitation_expires_at.desc())
    return Page([_describe_invitation(member) for member in db.session.scalars(statement)])


def join_business(user: User, invitation_id: UUID, name: str) -> None:
    lock_user(user)
    _activate_member(_lock_pending_invitation(user, invitation_id), user, name)
    db.session.commit()


def decline_invitation(user: User, invitation_id: UUID) -> None:
    member = _lock_pending_invitation(user, invitation_id)
    deactivate_member(member)
    subject = "Your invitation was declined"
    body = EmailBody(heading=subject, paragraphs=[f"{member.email} chose not to join your team."])
    queue_email(Email(recipient=get_owner(member.business_id).email, subject=subject, body=body))
    db.session.commit()


def _get_invitation_by_token(token: str) -> Member:
    member = _get_invitation(_select_by_token(token))
    if member.invitation_expires_at is None or member.invitation_expires_at <= get_current_time():
        owner = get_owner(member.business_id)
        raise NotFoundError(
            f"This invitation has expired. Ask {owner.name} to send it again.",
            code="invitation_expired",
        )
    return member


def _lock_pending_invitation(user: User, invitation_id: UUID) -> Member:
    statement = _select_pending_invitations(user).where(Member.id == invitation_id)
    return _get_invitation(statement.with_for_update())


def _get_invitation(statement: Select[Member]) -> Member:
    member = db.session.scalar(statement)
    if member is None:
        raise NotFoundError(UNAVAILABLE_INVITATION_MESSAGE)
    return member


def _select_by_token(token: str) -> Select[Member]:
    return select(Member).where(Member.invitation_token_hash == hash_token(token))


def _select_pending_invitations(user: User) -> Select[Member]:
    """Select no rows for an unverified address, which anyone could have signed up with."""
    statement = select(Member).where(
        Member.email == user.email,
        Member.status == MemberStatus.INVITED,
        Member.invitation_expires_at > get_current_time(),
    )
    return statement if user.is_email_verified else statement.where(false())


def _activate_member(member: Member, user: User, name: str) -> None:
    """The caller has locked `user`: joining races with business setup and other invitations."""
    _require_no_membership(user.email)
    member.user = user
    member.name = name
    member.status = MemberStatus.ACTIVE
    member.invitation_token_hash = member.invitation_expires_at = None
    publish_account_updated(member.business_id)


def _require_no_membership(email: str) -> None:
    if membership := db.session.scalar(select(Member).join(Member.user).where(User.email == email)):
        raise ConflictError(
            f"{email} already belongs to {membership.business.name}, and an account can be in "
            "only one business. Ask for an invitation to another address.",
            code="already_in_business",
        )


def _describe_invitation(member: Member) -> Invitation:
    return Invitation(
        id=member.id,
        email=member.email,
        business_name=member.business.name,
        owner_name=get_owner(member.business_id).name,
    )

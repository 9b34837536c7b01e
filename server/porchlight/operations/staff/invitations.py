"""The owner's side of an invitation, which is a `Member` whose status is invited."""

from datetime import timedelta
from uuid import UUID

from porchlight.clock import get_current_time
from porchlight.crypto import generate_token, hash_token
from porchlight.errors import ConflictError, InvalidFieldsError
from porchlight.integrations.email_content import Email, EmailBody, EmailLink
from porchlight.models import Member, MemberStatus, Role, db
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.permissions import require_owner, require_pro
from porchlight.operations.common.visibility import lock_visible_member, select_visible_members
from porchlight.operations.emails.outbox import queue_email
from porchlight.urls import build_open_app_url

INVITATION_LIFETIME = timedelta(days=7)


def invite_member(actor: Member, email: str) -> Member:
    """Invite `email` as staff. Inviting an already invited address resends its invitation."""
    _require_invitation_access(actor)
    # Lock the owner row: concurrent invitations of one address would each add a member.
    lock_visible_member(actor, actor.id)
    member = _find_member_by_email(actor, email) or _add_invited_member(actor, email)
    if member.status is MemberStatus.ACTIVE:
        raise InvalidFieldsError({"email": "This person is already on your team."})
    _issue_invitation(actor, member)
    db.session.commit()
    return member


def resend_invitation(actor: Member, member_id: UUID) -> Member:
    member = lock_visible_member(actor, member_id)
    _require_invitation_access(actor)
    if member.status is MemberStatus.ACTIVE:
        raise ConflictError("This person has already joined.")
    _issue_invitation(actor, member)
    db.session.commit()
    return member


def _require_invitation_access(actor: Member) -> None:
    require_owner(actor)
    require_pro(actor.business, "Adding staff")


def _find_member_by_email(owner: Member, email: str) -> Member | None:
    return db.session.scalar(
        select_visible_members(owner)
        .where(Member.email == email, Member.status != MemberStatus.REMOVED)
        .with_for_update(key_share=True)
    )


def _add_invited_member(owner: Member, email: str) -> Member:
    member = Member(
        business=owner.business,
        name=email.partition("@")[0],
        email=email,
        role=Role.STAFF,
        status=MemberStatus.INVITED,
        hours=owner.hours,
    )
    db.session.add(member)
    return member


def _issue_invitation(owner: Member, member: Member) -> None:
    """Email a new token to `member`, which invalidates any earlier one."""
    token = generate_token()
    member.invitation_token_hash = hash_token(token)
    member.invitation_expires_at = get_current_time() + INVITATION_LIFETIME

    subject = f"Join {owner.business.name} on Porchlight"
    body = EmailBody(
        heading=f"Join {owner.business.name}",
        paragraphs=[
            f"{owner.name} has invited you to the team. In Porchlight you'll see the leads "
            "assigned to you, message those customers and keep track of your bookings."
        ],
        button=EmailLink(
            label="Accept invitation", url=build_open_app_url("invitation", token=token)
        ),
        footnote=f"This link works for {INVITATION_LIFETIME.days} days. "
        "If you weren't expecting it, you can ignore this email.",
    )
    queue_email(Email(recipient=member.email, subject=subject, body=body))
    publish_account_updated(owner.business_id)

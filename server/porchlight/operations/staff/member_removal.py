from uuid import UUID

from porchlight.errors import ConflictError
from porchlight.models import Member, MemberStatus, db
from porchlight.operations.accounts.sessions import revoke_sessions
from porchlight.operations.calendar.calendar_connection import remove_calendar_connection
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.permissions import require_owner
from porchlight.operations.common.row_locks import lock_rows
from porchlight.operations.common.visibility import lock_visible_member
from porchlight.operations.leads.assignment import reassign_leads_to_owner


def remove_member(actor: Member, member_id: UUID) -> None:
    """Remove an active staff member, or revoke the invitation of an invited one."""
    member = lock_visible_member(actor, member_id)
    require_owner(actor)
    if member.is_owner:
        raise ConflictError("The owner can't be removed from the business.")
    deactivate_member(member)
    db.session.commit()


def deactivate_member(member: Member) -> None:
    """End the access of staff `member`, whose row stays for their bookings. Does not commit."""
    lock_rows(member)
    if member.user is not None:
        revoke_sessions(member.user)
    reassign_leads_to_owner(member)
    remove_calendar_connection(member)
    member.status = MemberStatus.REMOVED
    member.user = None
    member.invitation_token_hash = member.invitation_expires_at = None
    publish_account_updated(member.business_id)

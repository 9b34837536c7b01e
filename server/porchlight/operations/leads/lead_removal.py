"""Archives, deletes, restores and purges leads."""

from uuid import UUID

from sqlalchemy import delete

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.integrations.events import EventType
from porchlight.integrations.push import PushService
from porchlight.models import ArchiveReason, Lead, Member, db
from porchlight.operations.bookings.booking_cancellation import dismiss_lead_bookings
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.permissions import require_owner, require_write_access
from porchlight.operations.common.visibility import get_visible_lead
from porchlight.operations.leads.lead_queries import DELETED_LEAD_RETENTION
from porchlight.operations.leads.stages import clear_reminder
from porchlight.schemas.leads import ArchiveLeadRequest


def archive_lead(
    push: PushService, member: Member, lead_id: UUID, request: ArchiveLeadRequest
) -> Lead:
    lead = get_visible_lead(member, lead_id, for_update=True)
    require_write_access(member)

    lead.archived_at = get_current_time()
    lead.archive_reason = request.reason
    _clear_reminders(lead)
    if request.dismiss_upcoming_bookings:
        is_spam = request.reason is ArchiveReason.SPAM
        dismiss_lead_bookings(
            push, lead, member, is_upcoming_only=True, should_email_customer=not is_spam
        )
    publish_lead_event(EventType.LEAD_UPDATED, lead)
    db.session.commit()
    return lead


def delete_lead(push: PushService, member: Member, lead_id: UUID) -> None:
    """Soft-delete the lead, and dismiss its scheduled bookings."""
    lead = get_visible_lead(member, lead_id, for_update=True)
    require_owner(member)

    lead.deleted_at = get_current_time()
    _clear_reminders(lead)
    is_spam = lead.archive_reason is ArchiveReason.SPAM
    dismiss_lead_bookings(
        push, lead, member, is_upcoming_only=False, should_email_customer=not is_spam
    )
    publish_lead_event(EventType.LEAD_UPDATED, lead)
    db.session.commit()


def restore_lead(member: Member, lead_id: UUID) -> Lead:
    """Undo a deletion. Dismissed bookings stay dismissed, since their slots may be taken."""
    lead = get_visible_lead(member, lead_id, for_update=True, is_deleted=True)
    require_owner(member)
    if lead.deleted_at and lead.deleted_at <= get_current_time() - DELETED_LEAD_RETENTION:
        raise NotFoundError("This lead was deleted too long ago to be restored.")

    lead.deleted_at = None
    publish_lead_event(EventType.LEAD_UPDATED, lead)
    db.session.commit()
    return lead


def purge_deleted_leads() -> None:
    """Delete the leads past `DELETED_LEAD_RETENTION`. Foreign keys cascade to their rows."""
    cutoff_time = get_current_time() - DELETED_LEAD_RETENTION
    db.session.execute(delete(Lead).where(Lead.deleted_at <= cutoff_time))
    db.session.commit()


def _clear_reminders(lead: Lead) -> None:
    clear_reminder(lead)
    lead.first_response_reminder_due_at = None

"""Returns archived leads to the pipeline. `lead_removal` archives them."""

from uuid import UUID

from porchlight.integrations.events import EventType
from porchlight.models import Lead, Member, db
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.permissions import require_write_access
from porchlight.operations.common.visibility import get_visible_lead


def unarchive_lead(member: Member, lead_id: UUID) -> Lead:
    lead = get_visible_lead(member, lead_id, for_update=True)
    require_write_access(member)
    clear_archive(lead)
    db.session.commit()
    return lead


def clear_archive(lead: Lead) -> None:
    """Return `lead` to the pipeline, without committing. It has no effect unless it is archived."""
    if lead.archived_at is None:
        return
    lead.archived_at = lead.archive_reason = None
    publish_lead_event(EventType.LEAD_UPDATED, lead)

"""Selects the member who receives the notifications about a lead."""

from porchlight.integrations.push import PushService
from porchlight.models import Lead, Member, Notification, NotificationKind
from porchlight.operations.common.visibility import get_owner

MAX_NOTIFICATION_BODY_LENGTH = 200


def get_lead_recipient(lead: Lead) -> Member:
    """Return the assignee, or the owner while the assignee is read-only."""
    return get_owner(lead.business_id) if lead.assignee.is_read_only else lead.assignee


def notify_lead_recipient(
    push: PushService, lead: Lead, kind: NotificationKind, *, title: str, body: str
) -> None:
    push.send_notification(
        Notification(
            member_id=get_lead_recipient(lead).id,
            lead_id=lead.id,
            kind=kind,
            title=title,
            body=body[:MAX_NOTIFICATION_BODY_LENGTH],
        )
    )

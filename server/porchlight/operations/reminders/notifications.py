"""Delivers stored notifications to each of a member's devices until the device sends a receipt."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.models import (
    Device,
    Lead,
    Member,
    Notification,
    NotificationKind,
    NotificationReceipt,
    Reminder,
    UserSession,
    db,
)
from porchlight.operations.common.pagination import Page, Paginator
from porchlight.operations.common.visibility import select_visible_leads
from porchlight.schemas.base import PageQuery

RETENTION_PERIOD = timedelta(days=7)


def register_device(session: UserSession, installation_id: UUID) -> None:
    """Bind `installation_id` to `session`. Repeating the call keeps `registered_at`."""
    registration = {"session_id": session.id, "registered_at": get_current_time()}
    db.session.execute(
        insert(Device)
        .values(installation_id=installation_id, **registration)
        .on_conflict_do_update(
            index_elements=[Device.installation_id],
            set_=registration,
            where=Device.session_id != session.id,
        )
    )
    db.session.commit()


def get_device(session: UserSession, installation_id: UUID) -> Device:
    device = db.session.get(Device, installation_id)
    if device is None or device.session_id != session.id:
        raise NotFoundError("This device isn't registered.", code="device_not_registered")
    return device


def list_pending_notifications(
    member: Member, device: Device, query: PageQuery
) -> Page[Notification]:
    """Return the notifications that `device` has not received and that still concern `member`."""
    has_receipt = exists().where(
        NotificationReceipt.notification_id == Notification.id,
        NotificationReceipt.installation_id == device.installation_id,
    )
    is_reminder_done = exists().where(Reminder.id == Notification.id, Reminder.done)
    visible_lead = select_visible_leads(member).where(Lead.id == Notification.lead_id)
    # The previous member of a reassigned booking is notified, although it is no longer visible.
    is_about_booking = Notification.kind == NotificationKind.BOOKING

    statement = select(Notification).where(
        Notification.member_id == member.id,
        Notification.created_at >= device.registered_at,
        ~has_receipt,
        ~is_reminder_done,
        is_about_booking | visible_lead.exists(),
    )
    paginator = Paginator(statement, Notification.created_at, Notification.id, is_ascending=True)
    return paginator.fetch_models(query)


def record_receipts(member: Member, device: Device, notification_ids: list[UUID]) -> None:
    """Ignore ids that are unknown, another member's or already recorded."""
    receipts = select(Notification.id, literal(device.installation_id)).where(
        Notification.member_id == member.id, Notification.id.in_(notification_ids)
    )
    db.session.execute(
        insert(NotificationReceipt)
        .from_select(["notification_id", "installation_id"], receipts)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def purge_old_notifications() -> None:
    cutoff_time = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff_time))
    db.session.commit()

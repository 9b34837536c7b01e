"""Chooses the recipients of each live event. Events are sent when the transaction commits."""

from uuid import UUID

from sqlalchemy import select

from porchlight.integrations.events import EventType, LiveEvent, publish_event
from porchlight.models import Booking, Lead, Member, MemberStatus, Message, db
from porchlight.operations.common.visibility import get_lead_viewer_ids


def publish_lead_event(event_type: EventType, lead: Lead) -> None:
    publish_event(get_lead_viewer_ids(lead), LiveEvent(type=event_type, lead_id=lead.id))


def publish_message_event(event_type: EventType, message: Message) -> None:
    event = LiveEvent(type=event_type, lead_id=message.lead.id, message_id=message.id)
    publish_event(get_lead_viewer_ids(message.lead), event)


def publish_booking_changed(booking: Booking) -> None:
    event = LiveEvent(
        type=EventType.BOOKING_CHANGED, lead_id=booking.lead.id, booking_id=booking.id
    )
    publish_event({booking.member.id, *get_lead_viewer_ids(booking.lead)}, event)


def publish_account_updated(business_id: UUID) -> None:
    """Publish a change to the business, its plan or its members."""
    member_ids = db.session.scalars(
        select(Member.id).where(
            Member.business_id == business_id, Member.status == MemberStatus.ACTIVE
        )
    )
    publish_event(member_ids, LiveEvent(type=EventType.ACCOUNT_UPDATED))

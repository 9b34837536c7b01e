"""Delivers notifications to members without a push vendor."""

from typing import Protocol
from uuid import uuid4

from porchlight.integrations.events import EventType, LiveEvent, publish_event
from porchlight.models import Notification, db


class PushService(Protocol):
    def send_notification(self, notification: Notification) -> None:
        """Deliver `notification` if the current transaction commits."""


class StoredPushService:
    """Stores each notification for the app to fetch, and publishes its id on the WebSocket."""

    def send_notification(self, notification: Notification) -> None:
        # The event needs the id, which the column's default would set only in a flush.
        notification.id = notification.id or uuid4()
        db.session.add(notification)
        event = LiveEvent(type=EventType.NOTIFICATION_CREATED, notification_id=notification.id)
        publish_event([notification.member_id], event)

import logging

from porchlight.integrations.push import PushService
from porchlight.models import Notification

logger = logging.getLogger(__name__)


class LoggingPushService:
    """Logs each notification, then passes it to `delegate`."""

    def __init__(self, delegate: PushService) -> None:
        self._delegate = delegate

    def send_notification(self, notification: Notification) -> None:
        logger.info("Push kind=%s member_id=%s", notification.kind, notification.member_id)
        self._delegate.send_notification(notification)

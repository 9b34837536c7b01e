"""Sends the emails in the outbox, and retries transient failures."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from porchlight.clock import get_current_time
from porchlight.crypto import decrypt_text
from porchlight.integrations.email_rendering import Email, render_email
from porchlight.integrations.push import PushService
from porchlight.integrations.smtp import DeliveryError, send_message
from porchlight.integrations.task_queue import TaskName
from porchlight.models import OutgoingEmail, db
from porchlight.operations.backoff import compute_retry_delay
from porchlight.operations.message_status import (
    FailureReason,
    mark_message_failed,
    mark_message_sent,
)
from porchlight.operations.pending_tasks import enqueue_task_batch
from porchlight.settings import get_settings

# A member's message fails early, so that they can phone the customer instead.
MESSAGE_RETRY_PERIOD = timedelta(hours=2)
AUTOMATIC_EMAIL_RETRY_PERIOD = timedelta(days=3)

logger = logging.getLogger(__name__)


def send_email(push: PushService, outgoing_email_id: UUID) -> None:
    """Attempt one delivery, unless the email is already sent, being sent or not yet due."""
    outgoing_email = db.session.scalar(
        _select_due_emails()
        .where(OutgoingEmail.id == outgoing_email_id)
        .with_for_update(skip_locked=True)
    )
    if outgoing_email is None:
        return

    email = Email.model_validate_json(decrypt_text(outgoing_email.encrypted_content))
    try:
        send_message(get_settings().smtp_url, render_email(email))
    except DeliveryError as error:
        logger.warning("Delivery failed for outgoing_email_id=%s: %s", outgoing_email_id, error)
        _record_failure(push, outgoing_email, error)
    else:
        if outgoing_email.message:
            mark_message_sent(outgoing_email.message)
        db.session.delete(outgoing_email)
    db.session.commit()


def enqueue_pending_emails() -> None:
    statement = _select_due_emails().with_only_columns(OutgoingEmail.id)
    enqueue_task_batch(TaskName.SEND_EMAIL, statement.order_by(OutgoingEmail.next_attempt_at))


def _select_due_emails() -> Select[OutgoingEmail]:
    return select(OutgoingEmail).where(OutgoingEmail.next_attempt_at <= get_current_time())


def _record_failure(push: PushService, outgoing_email: OutgoingEmail, error: DeliveryError) -> None:
    now = get_current_time()
    retry_period = MESSAGE_RETRY_PERIOD if outgoing_email.message else AUTOMATIC_EMAIL_RETRY_PERIOD
    if error.is_permanent or now - outgoing_email.created_at >= retry_period:
        if outgoing_email.message:
            reason = FailureReason.REFUSED if error.is_permanent else FailureReason.UNREACHABLE
            mark_message_failed(push, outgoing_email.message, reason)
        db.session.delete(outgoing_email)
        return
    outgoing_email.attempt_count += 1
    outgoing_email.next_attempt_at = now + compute_retry_delay(outgoing_email.attempt_count)

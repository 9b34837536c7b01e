"""Sends the emails in the outbox, and retries transient failures."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from porchlight.clock import get_current_time
from porchlight.crypto import decrypt_text
from porchlight.integrations.email_content import Email
from porchlight.integrations.email_rendering import render_email
from porchlight.integrations.push import PushService
from porchlight.integrations.smtp import DeliveryError, send_message
from porchlight.integrations.task_queue import TaskName
from porchlight.models import OutgoingEmail, db
from porchlight.operations.common.backoff import compute_retry_delay
from porchlight.operations.common.pending_tasks import enqueue_task_batch
from porchlight.operations.messages.message_status import (
    FailureReason,
    mark_message_failed,
    mark_message_sent,
)
from porchlight.settings import get_settings

# A member's message fails early, so that they can phone the customer instead.
MESSAGE_RETRY_PERIOD = timedelta(hours=2)
AUTOMATIC_EMAIL_RETRY_PERIOD = timedelta(days=3)

logger = logging.getLogger(__name__)


def send_email(push: PushService, outgoing_email_id: UUID) -> None:
    """Attempt one delivery, unless the email is already sent, being sent or not yet due.

    Older emails about the same lead are attempted first, due or not, so that after an outage a
    cancellation is not sent before its confirmation.
    """
    statement = _select_due_emails().where(OutgoingEmail.id == outgoing_email_id)
    for older_email_id in _list_older_email_ids(statement):
        _attempt_delivery(push, select(OutgoingEmail).where(OutgoingEmail.id == older_email_id))
    _attempt_delivery(push, statement)


def enqueue_pending_emails() -> None:
    statement = _select_due_emails().with_only_columns(OutgoingEmail.id)
    enqueue_task_batch(TaskName.SEND_EMAIL, statement.order_by(OutgoingEmail.next_attempt_at))


def _select_due_emails() -> Select[OutgoingEmail]:
    return select(OutgoingEmail).where(OutgoingEmail.next_attempt_at <= get_current_time())


def _list_older_email_ids(email_statement: Select[OutgoingEmail]) -> Sequence[UUID]:
    newer_email = aliased(OutgoingEmail, email_statement.subquery())
    return db.session.scalars(
        select(OutgoingEmail.id)
        .join(newer_email, newer_email.lead_id == OutgoingEmail.lead_id)
        .where(OutgoingEmail.created_at < newer_email.created_at)
        .order_by(OutgoingEmail.created_at)
    ).all()


def _attempt_delivery(push: PushService, email_statement: Select[OutgoingEmail]) -> None:
    # This row's lock is the only one held during the SMTP call. It ends if the worker dies.
    outgoing_email = db.session.scalar(email_statement.with_for_update(skip_locked=True))
    if outgoing_email is None:
        return

    try:
        send_message(get_settings().smtp_url, _render_outgoing_email(outgoing_email))
    except DeliveryError as error:
        logger.warning("Delivery failed for outgoing_email_id=%s: %s", outgoing_email.id, error)
        _record_failure(push, outgoing_email, error)
    else:
        if outgoing_email.message:
            mark_message_sent(outgoing_email.message)
        db.session.delete(outgoing_email)
    db.session.commit()


def _render_outgoing_email(outgoing_email: OutgoingEmail) -> EmailMessage:
    try:
        content = decrypt_text(outgoing_email.encrypted_content)
        return render_email(Email.model_validate_json(content))
    except Exception as error:
        # Transient, because a new release or the previous SECRET_KEY can render it later.
        logger.exception("Rendering failed for outgoing_email_id=%s", outgoing_email.id)
        raise DeliveryError(type(error).__name__, is_permanent=False) from error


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

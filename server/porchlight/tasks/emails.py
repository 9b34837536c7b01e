from uuid import UUID

from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.emails import email_delivery
from porchlight.services import get_services


@shared_task(name=TaskName.SEND_EMAIL)
def send_email(*outgoing_email_ids: UUID) -> None:
    for outgoing_email_id in outgoing_email_ids:
        email_delivery.send_email(get_services().push, outgoing_email_id)


@shared_task(name=TaskName.ENQUEUE_PENDING_EMAILS)
def enqueue_pending_emails() -> None:
    email_delivery.enqueue_pending_emails()

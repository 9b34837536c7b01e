from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.messages import replies


@shared_task(name=TaskName.SEND_UNREAD_REPLY_EMAILS)
def send_unread_reply_emails() -> None:
    replies.send_unread_reply_emails()

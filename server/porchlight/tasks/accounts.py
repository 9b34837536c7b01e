from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.accounts import auth


@shared_task(name=TaskName.PURGE_EXPIRED_TOKENS)
def purge_expired_tokens() -> None:
    auth.purge_expired_tokens()

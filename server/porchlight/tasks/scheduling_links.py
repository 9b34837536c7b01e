from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.scheduling import scheduling_links


@shared_task(name=TaskName.PURGE_EXPIRED_LINKS)
def purge_expired_links() -> None:
    scheduling_links.purge_expired_links()

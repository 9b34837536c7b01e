from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.leads import lead_removal


@shared_task(name=TaskName.PURGE_DELETED_LEADS)
def purge_deleted_leads() -> None:
    lead_removal.purge_deleted_leads()

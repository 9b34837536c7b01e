from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.reminders import notifications


@shared_task(name=TaskName.PURGE_OLD_NOTIFICATIONS)
def purge_old_notifications() -> None:
    notifications.purge_old_notifications()

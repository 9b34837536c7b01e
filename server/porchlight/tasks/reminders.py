from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.reminders import first_response, reminders
from porchlight.services import get_services


@shared_task(name=TaskName.SEND_DUE_REMINDERS)
def send_due_reminders() -> None:
    reminders.send_due_reminders(get_services().push)


@shared_task(name=TaskName.SEND_FIRST_RESPONSE_REMINDERS)
def send_first_response_reminders() -> None:
    first_response.send_first_response_reminders(get_services().push)

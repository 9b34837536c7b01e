from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.billing import purchases
from porchlight.services import get_services


@shared_task(name=TaskName.REFRESH_SUBSCRIPTIONS)
def refresh_subscriptions() -> None:
    purchases.refresh_due_purchases(get_services().purchases)

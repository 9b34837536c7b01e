from uuid import UUID

from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.calendar import busy_times, calendar_delivery
from porchlight.services import get_services


# The time limit ends an attempt before its lease expires and another attempt can start.
@shared_task(name=TaskName.SYNC_CALENDAR_EVENT, time_limit=calendar_delivery.LEASE_DURATION.seconds)
def sync_calendar_event(sync_id: UUID) -> None:
    if calendar := get_services().calendar:
        calendar_delivery.sync_calendar_event(calendar, sync_id)


@shared_task(name=TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS)
def enqueue_pending_calendar_syncs() -> None:
    calendar_delivery.enqueue_pending_syncs()


@shared_task(name=TaskName.REFRESH_BUSY_TIMES)
def refresh_busy_times(member_id: UUID) -> None:
    if calendar := get_services().calendar:
        busy_times.refresh_busy_times(calendar, member_id)


@shared_task(name=TaskName.ENQUEUE_BUSY_TIME_REFRESHES)
def enqueue_busy_time_refreshes() -> None:
    busy_times.enqueue_due_refreshes()

"""The Celery application. Operations enqueue tasks by name and never import `tasks`."""

from datetime import timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app
from werkzeug.utils import find_modules

from porchlight.integrations.redis_dispatch import REDIS_TIMEOUT_SECONDS, dispatch_after_commit
from porchlight.settings import Settings


class TaskName(StrEnum):
    SEND_EMAIL = auto()
    SYNC_CALENDAR_EVENT = auto()
    REFRESH_BUSY_TIMES = auto()

    ENQUEUE_PENDING_EMAILS = auto()
    ENQUEUE_PENDING_CALENDAR_SYNCS = auto()
    ENQUEUE_BUSY_TIME_REFRESHES = auto()
    SEND_DUE_REMINDERS = auto()
    SEND_FIRST_RESPONSE_REMINDERS = auto()
    SEND_UNREAD_REPLY_EMAILS = auto()
    SEND_BOOKING_REMINDERS = auto()
    REFRESH_SUBSCRIPTIONS = auto()
    PURGE_DELETED_LEADS = auto()
    PURGE_EXPIRED_TOKENS = auto()
    PURGE_EXPIRED_LINKS = auto()
    PURGE_OLD_NOTIFICATIONS = auto()


NIGHTLY_SCHEDULE = crontab(hour=3, minute=0)
PERIODIC_TASKS: dict[TaskName, timedelta | crontab] = {
    TaskName.ENQUEUE_PENDING_EMAILS: timedelta(seconds=15),
    TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS: timedelta(seconds=15),
    TaskName.ENQUEUE_BUSY_TIME_REFRESHES: timedelta(seconds=30),
    TaskName.SEND_DUE_REMINDERS: timedelta(seconds=15),
    TaskName.SEND_FIRST_RESPONSE_REMINDERS: timedelta(minutes=1),
    TaskName.SEND_UNREAD_REPLY_EMAILS: timedelta(minutes=1),
    TaskName.SEND_BOOKING_REMINDERS: timedelta(minutes=1),
    TaskName.REFRESH_SUBSCRIPTIONS: timedelta(minutes=15),
    TaskName.PURGE_DELETED_LEADS: NIGHTLY_SCHEDULE,
    TaskName.PURGE_EXPIRED_TOKENS: NIGHTLY_SCHEDULE,
    TaskName.PURGE_EXPIRED_LINKS: NIGHTLY_SCHEDULE,
    TaskName.PURGE_OLD_NOTIFICATIONS: NIGHTLY_SCHEDULE,
}
# These yield to all other tasks, so that a backlog during a Google outage does not delay email.
GOOGLE_TASKS = (
    TaskName.SYNC_CALENDAR_EVENT,
    TaskName.REFRESH_BUSY_TIMES,
    TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS,
    TaskName.ENQUEUE_BUSY_TIME_REFRESHES,
)
LOWEST_PRIORITY = 9
# A new lead causes two emails, and sending a task takes as long as several queries.
EMAILS_PER_TASK = 2


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(
        app.name,
        broker=str(settings.redis_url),
        task_cls=AppContextTask,
        include=list(find_modules("porchlight.tasks")),
    )
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        task_time_limit=300,
        task_routes={name.value: {"priority": LOWEST_PRIORITY} for name in GOOGLE_TASKS},
        # A prefetched task would run before one of higher priority that arrives later.
        worker_prefetch_multiplier=1,
        broker_transport_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            # With redelivery enabled, a worker that holds prefetched tasks crashes when Redis
            # stops. Beat enqueues lost tasks again, so none is needed.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        beat_schedule={
            name.value: {"task": name.value, "schedule": schedule}
            for name, schedule in PERIODIC_TASKS.items()
        },
    )
    celery.set_default()
    return celery


def enqueue_task(name: TaskName, row_id: UUID) -> None:
    """Send task `name` with the argument `row_id` once the current transaction commits."""
    dispatch_after_commit(_send_tasks, (name, row_id))


def enqueue_email_delivery(outgoing_email_id: UUID) -> None:
    """Like `enqueue_task`, but one task sends several emails of the transaction."""
    dispatch_after_commit(_send_email_tasks, outgoing_email_id)


def _send_tasks(tasks: list[tuple[TaskName, UUID]]) -> None:
    for name, row_id in tasks:
        _send_task(name, [row_id])


def _send_email_tasks(outgoing_email_ids: list[UUID]) -> None:
    for index in range(0, len(outgoing_email_ids), EMAILS_PER_TASK):
        _send_task(TaskName.SEND_EMAIL, outgoing_email_ids[index : index + EMAILS_PER_TASK])


def _send_task(name: TaskName, row_ids: list[UUID]) -> None:
    celery: Celery = current_app.extensions["celery"]
    celery.send_task(name.value, args=row_ids)

from celery import shared_task

from porchlight.integrations.task_queue import TaskName
from porchlight.operations.bookings import booking_emails


@shared_task(name=TaskName.SEND_BOOKING_REMINDERS)
def send_booking_reminders() -> None:
    booking_emails.send_booking_reminders()

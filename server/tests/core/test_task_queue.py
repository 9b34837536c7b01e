from uuid import uuid4

from porchlight.integrations.task_queue import TaskName, enqueue_task
from porchlight.models import db


def test_email_is_dequeued_before_older_calendar_sync(app):
    enqueue_task(TaskName.SYNC_CALENDAR_EVENT, uuid4())
    enqueue_task(TaskName.SEND_EMAIL, uuid4())
    db.session.commit()

    with app.extensions["celery"].connection_for_read() as connection:
        message = connection.default_channel.basic_get("celery", no_ack=True)

    assert message.headers["task"] == "send_email"

"""Runs Celery tasks in the test process, taking them from the real Redis queue."""

from flask import current_app

from porchlight.models import db


def run_queued_tasks():
    """Run the queued tasks, and those that they enqueue, until the queue is empty."""
    celery = current_app.extensions["celery"]
    with celery.connection_for_read() as connection:
        while message := connection.default_channel.basic_get("celery", no_ack=True):
            args, kwargs, _ = message.decode()
            celery.tasks[message.headers["task"]](*args, **kwargs)
    db.session.expire_all()


def run_periodic_task(task_name):
    current_app.extensions["celery"].send_task(task_name.value)
    run_queued_tasks()


def discard_queued_tasks():
    current_app.extensions["celery"].control.purge()

from uuid import UUID

from sqlalchemy import Select

from porchlight.integrations.task_queue import TaskName, enqueue_task
from porchlight.models import db

ENQUEUE_BATCH_SIZE = 500


def enqueue_task_batch(name: TaskName, id_statement: Select[UUID]) -> None:
    """Send task `name` for the first ENQUEUE_BATCH_SIZE ids of `id_statement`, and commit."""
    for row_id in db.session.scalars(id_statement.limit(ENQUEUE_BATCH_SIZE)):
        enqueue_task(name, row_id)
    db.session.commit()

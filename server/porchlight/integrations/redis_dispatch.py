"""Defers Redis writes until the database transaction has committed.

A lost write is safe: PostgreSQL holds all pending work, which beat enqueues again, and the app
refetches whenever its WebSocket reconnects.
"""

import logging
from collections.abc import Callable

from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session

from porchlight.models import db

REDIS_TIMEOUT_SECONDS = 0.1
PENDING_WRITES_KEY = "pending_redis_writes"

logger = logging.getLogger(__name__)


def dispatch_after_commit(redis_write: Callable[[], object]) -> None:
    db.session.info.setdefault(PENDING_WRITES_KEY, []).append(redis_write)


@event.listens_for(Session, "after_commit")
def _dispatch_pending_writes(session: Session) -> None:
    # Stop at the first error, so that an outage costs one timeout per transaction.
    try:
        for redis_write in session.info.pop(PENDING_WRITES_KEY, []):
            redis_write()
    except (RedisError, OperationalError) as error:
        logger.warning("Dropped the events and tasks of a committed transaction: %s", error)


@event.listens_for(Session, "after_rollback")
def _discard_pending_writes(session: Session) -> None:
    session.info.pop(PENDING_WRITES_KEY, None)

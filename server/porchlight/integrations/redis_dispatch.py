"""Defers Redis writes until the database transaction has committed.

A lost write is safe: PostgreSQL holds all pending work, which beat enqueues again, and the app
refetches whenever its WebSocket reconnects.
"""

import logging
from collections import defaultdict
from collections.abc import Callable
from typing import TypeVar

from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session

from porchlight.models import db

Item = TypeVar("Item")

REDIS_TIMEOUT_SECONDS = 0.1
PENDING_WRITES_KEY = "pending_redis_writes"

logger = logging.getLogger(__name__)


def dispatch_after_commit(write_batch: Callable[[list[Item]], None], item: Item) -> None:
    """After the commit, call `write_batch` once, with all its items of this transaction."""
    db.session.info.setdefault(PENDING_WRITES_KEY, defaultdict(list))[write_batch].append(item)


@event.listens_for(Session, "after_commit")
def _dispatch_pending_writes(session: Session) -> None:
    # Stop at the first error, so that an outage costs one timeout per transaction.
    try:
        for write_batch, items in session.info.pop(PENDING_WRITES_KEY, {}).items():
            write_batch(items)
    except (RedisError, OperationalError) as error:
        logger.warning("Dropped the events and tasks of a committed transaction: %s", error)


@event.listens_for(Session, "after_rollback")
def _discard_pending_writes(session: Session) -> None:
    session.info.pop(PENDING_WRITES_KEY, None)

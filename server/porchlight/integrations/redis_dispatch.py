"""Defers Redis writes until the database transaction has committed.

A lost write is safe: PostgreSQL holds all pending work, which beat enqueues again, and the app
refetches whenever its WebSocket reconnects.
"""

import logging
from collections.abc import Callable

from kombu.exceptions import OperationalError
from redis import Redis, RedisError
from redis.client import Pipeline
from sqlalchemy import event
from sqlalchemy.orm import Session

from porchlight.models import db

REDIS_TIMEOUT_SECONDS = 0.1
PENDING_WRITES_KEY = "pending_redis_writes"
PIPELINE_KEY = "redis_pipeline"

logger = logging.getLogger(__name__)


def dispatch_after_commit(redis_write: Callable[[], object]) -> None:
    db.session.info.setdefault(PENDING_WRITES_KEY, []).append(redis_write)


def get_commit_pipeline(client: Redis) -> Pipeline:
    """Return the transaction's pipeline, whose commands take one round trip after the commit."""
    pipeline: Pipeline | None = db.session.info.get(PIPELINE_KEY)
    if pipeline is None:
        pipeline = db.session.info[PIPELINE_KEY] = client.pipeline(transaction=False)
        dispatch_after_commit(pipeline.execute)
    return pipeline


@event.listens_for(Session, "after_commit")
def _dispatch_pending_writes(session: Session) -> None:
    # Stop at the first error, so that an outage costs one timeout per transaction.
    try:
        for redis_write in _pop_pending_writes(session):
            redis_write()
    except (RedisError, OperationalError) as error:
        logger.warning("Dropped the events and tasks of a committed transaction: %s", error)


@event.listens_for(Session, "after_rollback")
def _discard_pending_writes(session: Session) -> None:
    _pop_pending_writes(session)


def _pop_pending_writes(session: Session) -> list[Callable[[], object]]:
    session.info.pop(PIPELINE_KEY, None)
    return list(session.info.pop(PENDING_WRITES_KEY, []))

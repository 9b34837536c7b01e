"""Each function injects one fault, and returns once it has removed the fault again."""

import signal
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from redis import Redis
from sqlalchemy import NullPool, create_engine, text

from benchmarks.processes import ManagedProcess, wait_until
from fault_check.deployment import Deployment

# Longer than beat's shortest interval and the timeout of a request to Google.
FAULT_DURATION_SECONDS = 20
REPEAT_INTERVAL_SECONDS = 0.25

TERMINATE_CONNECTIONS = """
    SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""
COUNT_BLOCKED_DELIVERIES = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle in transaction'
      AND query LIKE '%FROM outgoing_emails%' AND state_change < now() - interval '1 second'
"""


@dataclass(frozen=True)
class Fault:
    inject: Callable[[Deployment], None]
    # Only then may a request get 503, or the form take longer than its latency limit.
    affects_database: bool = False


def stop_redis(deployment: Deployment) -> None:
    """Stop Redis while the worker holds prefetched tasks."""
    with _block_email_delivery(deployment):
        deployment.stack.redis.stop()
    time.sleep(FAULT_DURATION_SECONDS)
    deployment.stack.redis.start()


def freeze_redis(deployment: Deployment) -> None:
    with _suspend_process(deployment.stack.redis):
        time.sleep(FAULT_DURATION_SECONDS)


def flush_redis(deployment: Deployment) -> None:
    """Suspend the worker first, so that the flush deletes a backlog of tasks."""
    with _suspend_process(deployment.stack.worker):
        time.sleep(FAULT_DURATION_SECONDS)
        Redis.from_url(deployment.stack.redis_url).flushall()


def restart_celery_without_redis(deployment: Deployment) -> None:
    with _stop_process(deployment.stack.redis):
        for process in (deployment.stack.worker, deployment.stack.beat):
            process.stop()
            process.start()
        time.sleep(FAULT_DURATION_SECONDS)


def kill_worker_during_email(deployment: Deployment) -> None:
    with _block_email_delivery(deployment):
        deployment.stack.worker.stop()
    deployment.stack.worker.start()


def kill_worker_during_sync(deployment: Deployment) -> None:
    with deployment.google.stall_responses():
        wait_until(lambda: deployment.google.has_stalled_request, "a task waits for Google")
        deployment.stack.worker.stop()
    deployment.stack.worker.start()


def stop_smtp(deployment: Deployment) -> None:
    with _stop_process(deployment.stack.smtp):
        time.sleep(FAULT_DURATION_SECONDS)


def stall_google(deployment: Deployment) -> None:
    with deployment.google.stall_responses():
        time.sleep(FAULT_DURATION_SECONDS)


def drop_database_connections(deployment: Deployment) -> None:
    deadline = time.monotonic() + FAULT_DURATION_SECONDS
    while time.monotonic() < deadline:
        _fetch_count(deployment, TERMINATE_CONNECTIONS)
        time.sleep(REPEAT_INTERVAL_SECONDS)


FAULTS = {
    "stop-redis": Fault(stop_redis),
    "freeze-redis": Fault(freeze_redis),
    "flush-redis": Fault(flush_redis),
    "restart-celery-without-redis": Fault(restart_celery_without_redis),
    "kill-worker-during-email": Fault(kill_worker_during_email),
    "kill-worker-during-sync": Fault(kill_worker_during_sync),
    "stop-smtp": Fault(stop_smtp),
    "stall-google": Fault(stall_google),
    "drop-database-connections": Fault(drop_database_connections, affects_database=True),
}


@contextmanager
def _stop_process(process: ManagedProcess) -> Iterator[None]:
    process.stop()
    yield
    process.start()


@contextmanager
def _suspend_process(process: ManagedProcess) -> Iterator[None]:
    process.send_signal(signal.SIGSTOP)
    yield
    process.send_signal(signal.SIGCONT)


@contextmanager
def _block_email_delivery(deployment: Deployment) -> Iterator[None]:
    with _suspend_process(deployment.stack.smtp):
        wait_until(
            lambda: _fetch_count(deployment, COUNT_BLOCKED_DELIVERIES), "a task waits for SMTP"
        )
        yield


def _fetch_count(deployment: Deployment, statement: str) -> int:
    with create_engine(deployment.stack.database_url, poolclass=NullPool).connect() as connection:
        count: int = connection.scalar(text(statement))
    return count

"""Receives live events for all the WebSockets of a process, on one Redis connection."""

import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from queue import SimpleQueue
from threading import Lock, Thread
from uuid import UUID

from flask import current_app
from redis import Redis, RedisError
from redis.client import PubSub

from porchlight.integrations.events import CHANNEL_PREFIX, build_channel_name

IDLE_TIMEOUT_SECONDS = 10
# None marks the end of the subscription.
FrameQueue = SimpleQueue[str | None]

logger = logging.getLogger(__name__)


class EventSubscriber:
    def __init__(self, client: Redis) -> None:
        self._client = client
        self._lock = Lock()
        self._is_listening = False
        self._queues_by_channel: defaultdict[str, set[FrameQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_member(self, member_id: UUID) -> Iterator[FrameQueue]:
        """Yield a queue of the frames for `member_id`. Raise RedisError if Redis is unreachable."""
        channel_name, queue = build_channel_name(member_id), FrameQueue()
        with self._lock:
            if not self._is_listening:
                self._start_listening()
            self._queues_by_channel[channel_name].add(queue)
        try:
            yield queue
        finally:
            with self._lock:
                self._queues_by_channel[channel_name].remove(queue)
                if not self._queues_by_channel[channel_name]:
                    del self._queues_by_channel[channel_name]

    def _start_listening(self) -> None:
        subscription = PubSub(self._client.connection_pool)
        subscription.psubscribe(f"{CHANNEL_PREFIX}*")  # type: ignore[no-untyped-call]
        Thread(target=self._dispatch_messages, args=[subscription], daemon=True).start()
        self._is_listening = True

    def _dispatch_messages(self, subscription: PubSub) -> None:
        try:
            while True:
                message = _receive_message(subscription)
                if message["type"] == "pmessage":
                    self._enqueue_frame(message["channel"], message["data"])
        except RedisError as error:
            logger.warning("Lost the subscription to live events: %s", error)
        finally:
            self._stop_listening()
            subscription.close()

    def _stop_listening(self) -> None:
        with self._lock:
            self._is_listening = False
            for channel_name in self._queues_by_channel:
                self._enqueue_frame(channel_name, None)

    def _enqueue_frame(self, channel_name: str, frame: str | None) -> None:
        for queue in list(self._queues_by_channel.get(channel_name, ())):
            queue.put(frame)


def _receive_message(subscription: PubSub) -> dict[str, str]:
    """Ping an idle connection, and raise RedisError if that gets no answer either."""
    message: dict[str, str] | None = subscription.get_message(timeout=IDLE_TIMEOUT_SECONDS)
    if message is None:
        subscription.ping()
        message = subscription.get_message(timeout=IDLE_TIMEOUT_SECONDS)
    if message is None:
        raise RedisError(f"PING got no answer within {IDLE_TIMEOUT_SECONDS} s")
    return message


def get_event_subscriber() -> EventSubscriber:
    subscriber: EventSubscriber = current_app.extensions["event_subscriber"]
    return subscriber

from queue import Empty
from uuid import uuid4

import pytest
from redis.client import PubSub

from porchlight.integrations import event_subscriber


@pytest.fixture
def subscriber(app, monkeypatch):
    monkeypatch.setattr(event_subscriber, "IDLE_TIMEOUT_SECONDS", 0.3)
    # Channels span Redis databases, so a development server's events would end the idle period.
    monkeypatch.setattr(event_subscriber, "CHANNEL_PREFIX", "idle:")
    return event_subscriber.EventSubscriber(app.extensions["event_client"])


def test_idle_subscription_stays_open(subscriber):
    with subscriber.subscribe_member(uuid4()) as frames, pytest.raises(Empty):
        frames.get(timeout=1)


def test_unanswered_ping_ends_the_subscription(subscriber, monkeypatch):
    monkeypatch.setattr(PubSub, "ping", lambda _subscription: None)

    with subscriber.subscribe_member(uuid4()) as frames:
        assert frames.get(timeout=10) is None

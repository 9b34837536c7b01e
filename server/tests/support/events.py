import json
from contextlib import contextmanager

from flask import current_app

from porchlight.integrations.events import build_channel_name


@contextmanager
def capture_events(member):
    """Yield a list that holds, after the block, the events published to `member` inside it."""
    events = []
    client = current_app.extensions["event_client"]
    with client.pubsub(ignore_subscribe_messages=True) as subscription:
        subscription.subscribe(build_channel_name(member.id))
        read_events(subscription)
        yield events
        events.extend(read_events(subscription))


def read_events(subscription):
    # Redis answers in order, so every earlier event arrives before the reply to PING.
    subscription.ping()
    events = []
    while True:
        message = subscription.get_message(timeout=1)
        if message and message["type"] == "pong":
            return events
        if message:
            events.append(json.loads(message["data"]))

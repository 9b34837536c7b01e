"""Live events, carried by one Redis channel per member. An event holds ids and no other data."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from flask import current_app
from redis import Redis

from porchlight.integrations.redis_dispatch import REDIS_TIMEOUT_SECONDS, dispatch_after_commit
from porchlight.schemas.base import ResponseSchema
from porchlight.settings import Settings

CHANNEL_PREFIX = "events:"


class EventType(StrEnum):
    CONNECTION_READY = "connection.ready"
    SESSION_REVOKED = "session.revoked"
    ACCOUNT_UPDATED = "account.updated"
    LEAD_CREATED = "lead.created"
    LEAD_UPDATED = "lead.updated"
    MESSAGE_RECEIVED = "message.received"
    MESSAGE_UPDATED = "message.updated"
    BOOKING_CHANGED = "booking.changed"
    NOTIFICATION_CREATED = "notification.created"


class LiveEvent(ResponseSchema):
    type: EventType
    lead_id: UUID | None = None
    message_id: UUID | None = None
    booking_id: UUID | None = None
    notification_id: UUID | None = None

    def serialize_frame(self) -> str:
        return self.model_dump_json(exclude_none=True)


def create_event_client(settings: Settings) -> Redis:
    return Redis.from_url(
        str(settings.redis_url), socket_timeout=REDIS_TIMEOUT_SECONDS, decode_responses=True
    )


def publish_event(member_ids: Iterable[UUID], event: LiveEvent) -> None:
    """Send `event` to each of `member_ids` once the current transaction commits."""
    frame = event.serialize_frame()
    for member_id in set(member_ids):
        dispatch_after_commit(_publish_messages, (build_channel_name(member_id), frame))


def build_channel_name(member_id: UUID) -> str:
    return f"{CHANNEL_PREFIX}{member_id}"


def _publish_messages(messages: list[tuple[str, str]]) -> None:
    client: Redis = current_app.extensions["event_client"]
    pipeline = client.pipeline(transaction=False)
    for channel_name, frame in messages:
        pipeline.publish(channel_name, frame)
    pipeline.execute()

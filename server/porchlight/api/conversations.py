from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.messages import conversations
from porchlight.schemas.conversations import (
    ConversationPage,
    ConversationQuery,
    UnreadCountResponse,
)

blueprint = Blueprint("conversations", __name__)


@blueprint.get("/conversations")
@define_endpoint()
def list_conversations(query: ConversationQuery) -> ConversationPage:
    """List conversations by their last message, newest first."""
    page = conversations.list_conversations(get_current_member(), query)
    return ConversationPage.model_validate(page)


@blueprint.get("/conversations/unread-count")
@define_endpoint()
def count_unread_conversations() -> UnreadCountResponse:
    """Count the current member's own leads that have an unread reply."""
    return UnreadCountResponse(count=conversations.count_unread_conversations(get_current_member()))


@blueprint.post("/leads/<uuid:lead_id>/messages/read")
@define_endpoint()
def mark_conversation_read(lead_id: UUID) -> None:
    """Mark a lead's replies as read, if the current member is its assignee."""
    conversations.mark_conversation_read(get_current_member(), lead_id)

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.messages import messages
from porchlight.schemas.base import PageQuery
from porchlight.schemas.messages import (
    MessageFullTextResponse,
    MessagePage,
    MessageResponse,
    SendMessageRequest,
)

blueprint = Blueprint("messages", __name__)


@blueprint.get("/leads/<uuid:lead_id>/messages")
@define_endpoint()
def list_messages(lead_id: UUID, query: PageQuery) -> MessagePage:
    """List a lead's messages, newest first."""
    return MessagePage.model_validate(messages.list_messages(get_current_member(), lead_id, query))


@blueprint.post("/leads/<uuid:lead_id>/messages")
@define_endpoint(status=HTTPStatus.CREATED)
def send_message(lead_id: UUID, json: SendMessageRequest) -> MessageResponse:
    """Email a message to a lead's customer. Repeating an id returns the first message."""
    message = messages.send_message(get_current_member(), lead_id, json)
    return MessageResponse.model_validate(message)


@blueprint.post("/messages/<uuid:message_id>/retry")
@define_endpoint()
def retry_message(message_id: UUID) -> MessageResponse:
    """Send a failed message again."""
    return MessageResponse.model_validate(messages.retry_message(get_current_member(), message_id))


@blueprint.get("/messages/<uuid:message_id>/full-text")
@define_endpoint()
def get_message_full_text(message_id: UUID) -> MessageFullTextResponse:
    """Get the text of a message with its quoted history."""
    return MessageFullTextResponse(text=messages.get_full_text(get_current_member(), message_id))

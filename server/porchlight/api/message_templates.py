from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.messages import message_templates
from porchlight.schemas.message_templates import (
    MessageTemplatePage,
    MessageTemplateRequest,
    MessageTemplateResponse,
)

blueprint = Blueprint("message_templates", __name__)


@blueprint.get("/message-templates")
@define_endpoint()
def list_message_templates() -> MessageTemplatePage:
    """List the business's message templates by title."""
    page = message_templates.list_message_templates(get_current_member())
    return MessageTemplatePage.model_validate(page)


@blueprint.post("/message-templates")
@define_endpoint(status=HTTPStatus.CREATED)
def create_message_template(json: MessageTemplateRequest) -> MessageTemplateResponse:
    """Create a message template."""
    template = message_templates.create_message_template(get_current_member(), json)
    return MessageTemplateResponse.model_validate(template)


@blueprint.put("/message-templates/<uuid:template_id>")
@define_endpoint()
def update_message_template(
    template_id: UUID, json: MessageTemplateRequest
) -> MessageTemplateResponse:
    """Replace a message template's title and body."""
    template = message_templates.update_message_template(get_current_member(), template_id, json)
    return MessageTemplateResponse.model_validate(template)


@blueprint.delete("/message-templates/<uuid:template_id>")
@define_endpoint()
def delete_message_template(template_id: UUID) -> None:
    """Delete a message template."""
    message_templates.delete_message_template(get_current_member(), template_id)

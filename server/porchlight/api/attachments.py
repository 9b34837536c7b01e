from io import BytesIO
from uuid import UUID

from flask import Blueprint, Response, send_file

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_file_endpoint
from porchlight.models.attachment import BINARY_CONTENT_TYPE, IMAGE_CONTENT_TYPES
from porchlight.operations.messages.attachments import get_visible_attachment

blueprint = Blueprint("attachments", __name__)


@blueprint.get("/attachments/<uuid:attachment_id>")
@define_file_endpoint(BINARY_CONTENT_TYPE, *IMAGE_CONTENT_TYPES)
def download_attachment(attachment_id: UUID) -> Response:
    """Download an attachment. Only an image keeps its type, so HTML and SVG never run."""
    attachment = get_visible_attachment(get_current_member(), attachment_id)
    response = send_file(
        BytesIO(attachment.content.data),
        mimetype=attachment.content_type if attachment.is_image else BINARY_CONTENT_TYPE,
        as_attachment=True,
        download_name=attachment.filename,
        conditional=False,
        max_age=0,
    )
    response.headers["Cache-Control"] = "private, no-store"
    response.headers["Content-Security-Policy"] = "default-src 'none'; sandbox"
    return response

from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.form import request_photos
from porchlight.schemas.request_photos import RequestPhotoPage

blueprint = Blueprint("request_photos", __name__)


@blueprint.get("/leads/<uuid:lead_id>/photos")
@define_endpoint()
def list_request_photos(lead_id: UUID) -> RequestPhotoPage:
    """List the photos that the customer uploaded with the quote request."""
    photos = request_photos.list_request_photos(get_current_member(), lead_id)
    return RequestPhotoPage.model_validate(photos)

from http import HTTPStatus

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member, get_current_session
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.accounts import business
from porchlight.schemas.business import (
    BusinessResponse,
    CreateBusinessRequest,
    UpdateBusinessRequest,
)

blueprint = Blueprint("business", __name__)


@blueprint.post("/business")
@define_endpoint(status=HTTPStatus.CREATED)
def create_business(json: CreateBusinessRequest) -> BusinessResponse:
    """Set up a business that the current user owns."""
    user = get_current_session().user
    return BusinessResponse.model_validate(business.create_business(user, json))


@blueprint.patch("/business")
@define_endpoint()
def update_business(json: UpdateBusinessRequest) -> BusinessResponse:
    """Change the business's settings, as its owner. The slug never changes."""
    return BusinessResponse.model_validate(business.update_business(get_current_member(), json))

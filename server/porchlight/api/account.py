from flask import Blueprint

from porchlight.api.common.authentication import get_current_session
from porchlight.api.common.endpoint import define_endpoint
from porchlight.schemas.account import AccountResponse

blueprint = Blueprint("account", __name__)


@blueprint.get("/me")
@define_endpoint()
def get_account() -> AccountResponse:
    """Get the current user. `member` and `business` are null before business setup."""
    user = get_current_session().user
    business = user.member.business if user.member else None
    return AccountResponse.model_validate(
        {"user": user, "member": user.member, "business": business}
    )

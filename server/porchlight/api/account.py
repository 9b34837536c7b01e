from flask import Blueprint

from porchlight.api.common.authentication import get_current_session, get_user_limit_key
from porchlight.api.common.endpoint import define_endpoint
from porchlight.extensions import limiter
from porchlight.operations.accounts import account, account_deletion
from porchlight.schemas.account import (
    AccountResponse,
    ChangeEmailRequest,
    ChangePasswordRequest,
    DeleteAccountRequest,
)

blueprint = Blueprint("account", __name__)


limit_links_per_user = limiter.limit("5 per 10 minutes", key_func=get_user_limit_key)
limit_credential_changes_per_user = limiter.shared_limit(
    "10 per 10 minutes", scope="credential_changes", key_func=get_user_limit_key
)


@blueprint.get("/me")
@define_endpoint()
def get_account() -> AccountResponse:
    """Get the current user. `member` and `business` are null before business setup."""
    user = get_current_session().user
    business = user.member.business if user.member else None
    return AccountResponse.model_validate(
        {"user": user, "member": user.member, "business": business}
    )


@blueprint.put("/me/password")
@define_endpoint()
@limit_credential_changes_per_user
def change_password(json: ChangePasswordRequest) -> None:
    """Set the password, and revoke the other sessions and unused links."""
    account.change_password(
        get_current_session(), json.password, current_password=json.current_password
    )


@blueprint.put("/me/email")
@define_endpoint()
@limit_credential_changes_per_user
def change_email(json: ChangeEmailRequest) -> None:
    """Set an unverified email address, and revoke the other sessions and unused links."""
    account.change_email(get_current_session(), json.email, current_password=json.current_password)


@blueprint.post("/me/email/verification")
@define_endpoint()
@limit_links_per_user
def resend_verification_email() -> None:
    """Email a new verification link, unless the address is verified."""
    account.resend_verification_email(get_current_session().user)


@blueprint.post("/me/delete")
@define_endpoint()
def delete_account(json: DeleteAccountRequest) -> None:
    """Delete the current user. An owner confirms with "DELETE", and the business is deleted too."""
    account_deletion.delete_account(get_current_session().user, json.confirmation)

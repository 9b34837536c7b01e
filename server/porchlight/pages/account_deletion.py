"""Account deletion without the app. Google Play requires the URL of this page."""

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from porchlight.errors import InvalidFieldsError
from porchlight.operations.accounts import account_deletion
from porchlight.operations.accounts.email_tokens import InvalidLinkError
from porchlight.rate_limits import limit_links_per_email, limit_requests_per_ip
from porchlight.schemas.auth import EmailAddressRequest
from porchlight.schemas.field_errors import format_field_errors

blueprint = Blueprint("account_deletion", __name__, url_prefix="/account/delete")


@blueprint.get("")
def show_request_form() -> str:
    return _render_page("request")


@blueprint.post("")
@limit_requests_per_ip
def send_deletion_link() -> ResponseReturnValue:
    try:
        form = EmailAddressRequest.model_validate(request.form.to_dict())
    except ValidationError as error:
        return _render_page("request", error=format_field_errors(error)["email"]), 422
    with limit_links_per_email:
        account_deletion.send_deletion_link(form.email)
    return _render_page("link_sent")


@blueprint.get("/confirm")
def show_confirmation_form() -> str:
    user = account_deletion.get_user_by_deletion_token(request.args.get("token", ""))
    return _render_page("confirm", user=user)


@blueprint.post("/confirm")
def confirm_deletion() -> ResponseReturnValue:
    user = account_deletion.get_user_by_deletion_token(request.args.get("token", ""))
    try:
        account_deletion.delete_account(user, request.form.get("confirmation", "").strip())
    except InvalidFieldsError as error:
        return _render_page("confirm", user=user, error=error.message), error.status
    return _render_page("deleted")


@blueprint.errorhandler(InvalidLinkError)
def show_invalid_link_page(error: InvalidLinkError) -> ResponseReturnValue:
    return _render_page("invalid_link"), error.status


def _render_page(page_name: str, *, error: str | None = None, **context: object) -> str:
    return render_template(f"pages/account_deletion/{page_name}.html", error=error, **context)

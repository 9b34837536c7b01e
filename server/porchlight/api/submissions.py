from http import HTTPStatus

from flask import Blueprint, Response, request

from porchlight.api.common.endpoint import define_endpoint
from porchlight.errors import InvalidFieldsError
from porchlight.operations.form.answers import find_answer_errors
from porchlight.operations.form.public_business import get_business_by_slug
from porchlight.operations.form.submissions import Submission, submit_quote_request
from porchlight.pages.common.form_post import handle_form_post
from porchlight.rate_limits import create_submission_limit
from porchlight.schemas.submissions import SubmissionRequest, SubmissionResponse
from porchlight.services import get_services

FORM_MIMETYPES = ("application/x-www-form-urlencoded", "multipart/form-data")

blueprint = Blueprint("submissions", __name__)


@blueprint.before_request
def dispatch_form_post() -> Response | None:
    """Answer an HTML form's post with a page. Any other body reaches the JSON route below."""
    if request.method == "POST" and request.view_args and request.mimetype in FORM_MIMETYPES:
        return handle_form_post(request.view_args["slug"])
    return None


@blueprint.post("/public/<slug>/leads")
@define_endpoint(status=HTTPStatus.CREATED, is_public=True)
def submit_public_lead(slug: str, json: SubmissionRequest) -> SubmissionResponse:
    """Submit a quote request. A form or multipart post is accepted too, and answered in HTML."""
    business = get_business_by_slug(slug)
    if errors := find_answer_errors(business.form_fields, json.answers):
        raise InvalidFieldsError(errors)
    submission = Submission(business, business.form_fields, json)
    submit_quote_request(get_services().push, submission, create_submission_limit())
    return SubmissionResponse.model_validate(business)

"""Handles a form or multipart post of the quote form. Each rejection keeps what was typed."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus

from flask import Response, make_response, render_template, request
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from werkzeug.exceptions import RequestEntityTooLarge

from porchlight.error_handlers import DATABASE_OUTAGE_ERRORS, log_database_outage
from porchlight.errors import InvalidFieldsError
from porchlight.models import Business, FormField, LeadSource
from porchlight.operations.form.answers import find_answer_errors
from porchlight.operations.form.public_business import get_business_by_slug
from porchlight.operations.form.request_photos import normalize_photos
from porchlight.operations.form.submissions import Submission, submit_quote_request
from porchlight.pages.common.form_page import (
    FormVariant,
    render_form,
    render_retry_page,
    render_thank_you,
)
from porchlight.pages.common.form_snapshot import load_form_snapshot
from porchlight.rate_limits import create_submission_limit, create_upload_limit
from porchlight.request_body import read_request_body
from porchlight.schemas.field_errors import format_field_errors
from porchlight.schemas.submissions import SubmissionRequest, extract_campaign
from porchlight.services import get_services

# Twice the largest valid post, so that an oversized photo is parsed and gets a field error.
MAX_POST_BYTES = 100 * 1024 * 1024
POST_TOO_LARGE_MESSAGE = "That's too large to send. Go back and choose fewer or smaller photos."
ANSWER_PREFIX = "answers."
POSTED_SOURCES = {"embed": LeadSource.EMBED, "page": LeadSource.PAGE}


def handle_form_post(slug: str, variant: FormVariant | None = None) -> Response:
    """Create the lead, or render the form again. `variant` defaults to the posted source."""
    try:
        # Read the body before the first query, so that a slow upload holds no connection.
        form = _read_form()
    except RequestEntityTooLarge as error:
        page = render_template(
            "pages/error.html", status=error.code, message=POST_TOO_LARGE_MESSAGE
        )
        return make_response(page, error.code)

    variant = variant or FormVariant(POSTED_SOURCES.get(form.get("source", ""), LeadSource.LINK))
    try:
        business = get_business_by_slug(slug)
        fields = load_form_snapshot(business, form.get("snapshot", ""))
        return _submit_form(variant, business, fields)
    except DATABASE_OUTAGE_ERRORS as error:
        log_database_outage(error)
        return render_retry_page(variant)


def _read_form() -> Mapping[str, str]:
    """Only a multipart body gets MAX_POST_BYTES, because its files are spooled to disk."""
    if request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_POST_BYTES
    else:
        read_request_body()
    return request.form


def _submit_form(variant: FormVariant, business: Business, fields: Sequence[FormField]) -> Response:
    try:
        content = _parse_content(variant, fields)
        submission = Submission(business, fields, content, _parse_photos(business))
        lead, outcome = submit_quote_request(
            get_services().push, submission, create_submission_limit()
        )
    except InvalidFieldsError as error:
        return render_form(
            variant, business, fields, status=HTTPStatus.UNPROCESSABLE_ENTITY, errors=error.fields
        )
    except RateLimitExceeded:
        return render_form(variant, business, fields, status=HTTPStatus.TOO_MANY_REQUESTS)
    return render_thank_you(variant, lead, outcome)


def _parse_content(variant: FormVariant, fields: Sequence[FormField]) -> SubmissionRequest:
    """Validate the text inputs, and report the errors of fixed and custom fields together."""
    answers = {
        name.removeprefix(ANSWER_PREFIX): value.strip()
        for name, value in request.form.items()
        if name.startswith(ANSWER_PREFIX)
    }
    values = {
        **request.form.to_dict(),
        "answers": answers,
        "source": variant.source.value,
        "utm": extract_campaign(request.values),
    }
    answer_errors = find_answer_errors(fields, answers)
    try:
        content = SubmissionRequest.model_validate(values)
    except ValidationError as error:
        raise InvalidFieldsError(format_field_errors(error) | answer_errors) from error
    if answer_errors:
        raise InvalidFieldsError(answer_errors)
    return content


def _parse_photos(business: Business) -> list[bytes]:
    # A file input with no selection posts one part without a filename.
    uploads = [upload for upload in request.files.getlist("photos") if upload.filename]
    if not uploads or not business.is_photo_upload_enabled:
        return []
    with create_upload_limit():
        return normalize_photos(uploads)

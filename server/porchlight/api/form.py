from flask import Blueprint, Response, render_template

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint, define_file_endpoint
from porchlight.errors import InvalidFieldsError
from porchlight.integrations.qr_codes import render_qr_code_png
from porchlight.models import Business
from porchlight.operations.form import form_fields
from porchlight.schemas.form import (
    MAX_FIELD_COUNT,
    MAX_QR_URL_BYTES,
    FormFieldResponse,
    QrCodeQuery,
    QuoteFormRequest,
    QuoteFormResponse,
)
from porchlight.urls import build_public_url

blueprint = Blueprint("form", __name__)


@blueprint.get("/form")
@define_endpoint()
def get_form() -> QuoteFormResponse:
    """Get the quote form and its public addresses."""
    return _build_form_response(get_current_member().business)


@blueprint.put("/form")
@define_endpoint()
def replace_form(json: QuoteFormRequest) -> QuoteFormResponse:
    """Replace the custom fields and the thank-you text. Owner only."""
    member = get_current_member()
    form_fields.replace_form(member, json)
    return _build_form_response(member.business)


@blueprint.get("/form/qr-code")
@define_file_endpoint("image/png")
def download_qr_code(query: QrCodeQuery) -> Response:
    """Download a print-size PNG for `url`, a link to the business's form or booking page."""
    slug = get_current_member().business.slug
    form_urls = (build_public_url(f"/f/{slug}"), build_public_url(f"/b/{slug}"))
    if not query.url.startswith(form_urls) or len(query.url.encode()) > MAX_QR_URL_BYTES:
        raise InvalidFieldsError({"url": "Use a link to your own form."})
    return Response(render_qr_code_png(query.url), mimetype="image/png")


def _build_form_response(business: Business) -> QuoteFormResponse:
    return QuoteFormResponse(
        fields=[FormFieldResponse.model_validate(field) for field in business.form_fields],
        max_field_count=MAX_FIELD_COUNT,
        thank_you_text=business.thank_you_text,
        share_url=build_public_url(f"/f/{business.slug}"),
        booking_page_url=build_public_url(f"/b/{business.slug}"),
        embed_snippet=render_template(
            "embed_snippet.html",
            frame_url=build_public_url(f"/embed/{business.slug}"),
            script_url=build_public_url("/static/embed.js"),
        ),
    )

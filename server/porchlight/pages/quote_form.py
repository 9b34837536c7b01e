from flask import Blueprint, Response, request

from porchlight.models import LeadSource
from porchlight.operations.form.public_business import get_business_by_slug
from porchlight.pages.common.form_page import FormVariant, render_form
from porchlight.pages.common.form_post import handle_form_post

VARIANTS_BY_PREFIX = {
    "f": FormVariant(LeadSource.LINK),
    "b": FormVariant(LeadSource.PAGE, loads_tag_manager=True),
    "embed": FormVariant(LeadSource.EMBED),
}
FORM_RULE = "/<any(f, b, embed):prefix>/<slug>"

blueprint = Blueprint("quote_form", __name__)


@blueprint.get(FORM_RULE, strict_slashes=False)
def show_quote_form(prefix: str, slug: str) -> Response:
    business = get_business_by_slug(slug)
    return render_form(VARIANTS_BY_PREFIX[prefix], business, business.form_fields)


@blueprint.post(FORM_RULE, strict_slashes=False)
def submit_quote_form(prefix: str, slug: str) -> Response:
    return handle_form_post(slug, VARIANTS_BY_PREFIX[prefix])


@blueprint.after_request
def allow_framing_embed_errors(response: Response) -> Response:
    """Let an error page show inside the embed, where the default policy leaves a blank frame."""
    if request.path.startswith("/embed/"):
        response.headers.setdefault("Content-Security-Policy", "default-src 'self'")
    return response

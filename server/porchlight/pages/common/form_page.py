"""Renders the quote form and its thank-you page, with the headers that each address needs."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from uuid import uuid4

from flask import Response, make_response, render_template, request

from porchlight.crypto import generate_token
from porchlight.models import Business, FormField, Lead, LeadSource
from porchlight.operations.form.request_photos import MAX_PHOTO_COUNT, MAX_PHOTO_MEGABYTES
from porchlight.operations.form.submissions import SubmissionOutcome
from porchlight.operations.leads.lead_details import list_lead_details
from porchlight.operations.scheduling.scheduling_offer import create_scheduling_offer
from porchlight.pages.common.form_snapshot import dump_form_snapshot
from porchlight.schemas.submissions import MISSING_CONTACT_MESSAGE, extract_campaign

# A container loads scripts, pixels and frames from whichever vendors its owner chose.
TAG_MANAGER_POLICY = (
    "default-src 'self' https: data:; style-src 'self' https: 'unsafe-inline'; "
    "script-src 'nonce-{nonce}' 'strict-dynamic' 'unsafe-eval' https:"
)
FIRST_PARTY_POLICY = "default-src 'self'; script-src 'nonce-{nonce}'"


@dataclass(frozen=True)
class FormVariant:
    source: LeadSource
    loads_tag_manager: bool = False

    @property
    def is_embedded(self) -> bool:
        return self.source is LeadSource.EMBED


def render_form(
    variant: FormVariant,
    business: Business,
    fields: Sequence[FormField],
    *,
    status: HTTPStatus = HTTPStatus.OK,
    errors: Mapping[str, str] | None = None,
) -> Response:
    """Render the form, filled with the values of the current request."""
    return _render_page(
        "pages/form/quote_form.html",
        variant,
        business,
        status,
        fields=fields,
        errors=errors or {},
        is_contact_missing=errors is not None and errors.get("phone") == MISSING_CONTACT_MESSAGE,
        is_rate_limited=status is HTTPStatus.TOO_MANY_REQUESTS,
        max_photo_count=MAX_PHOTO_COUNT,
        max_photo_megabytes=MAX_PHOTO_MEGABYTES,
        hidden_values={
            "source": variant.source,
            "submissionId": uuid4(),
            "snapshot": dump_form_snapshot(business, fields),
            **extract_campaign(request.values),
        },
    )


def render_thank_you(variant: FormVariant, lead: Lead, outcome: SubmissionOutcome) -> Response:
    is_schedulable = outcome is not SubmissionOutcome.DISCARDED and lead.deleted_at is None
    return _render_page(
        "pages/form/thank_you.html",
        variant,
        lead.business,
        HTTPStatus.OK,
        lead=lead,
        details=list_lead_details(lead),
        offer=create_scheduling_offer(lead) if is_schedulable else None,
        is_new_lead=outcome is SubmissionOutcome.CREATED,
    )


def render_retry_page(variant: FormVariant) -> Response:
    """Render a form that repeats the current post. Its submissionId prevents a second lead."""
    nonce = generate_token()
    html = render_template("pages/form/retry.html", variant=variant, nonce=nonce)
    headers = _build_headers(variant, nonce, has_container=False)
    return make_response(html, HTTPStatus.SERVICE_UNAVAILABLE, headers)


def _render_page(
    template_name: str,
    variant: FormVariant,
    business: Business,
    status: HTTPStatus,
    **context: object,
) -> Response:
    nonce = generate_token()
    gtm_id = business.gtm_id if variant.loads_tag_manager else None
    html = render_template(
        template_name, variant=variant, business=business, nonce=nonce, gtm_id=gtm_id, **context
    )
    return make_response(html, status, _build_headers(variant, nonce, has_container=bool(gtm_id)))


def _build_headers(variant: FormVariant, nonce: str, *, has_container: bool) -> dict[str, str]:
    source_policy = TAG_MANAGER_POLICY if has_container else FIRST_PARTY_POLICY
    directives = [source_policy.format(nonce=nonce), "base-uri 'none'"]
    if not variant.is_embedded:
        directives.append("frame-ancestors 'none'")
    return {
        # Unlike no-store, this lets the browser restore the typed values on Back.
        "Cache-Control": "private, no-cache",
        "Content-Security-Policy": "; ".join(directives),
        # Differs from a token page's policy, so a container gets no handle to one that it opens.
        "Cross-Origin-Opener-Policy": "unsafe-none",
        "Referrer-Policy": "strict-origin-when-cross-origin",
    }

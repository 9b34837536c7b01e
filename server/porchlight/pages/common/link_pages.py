"""Shared by the pages that a customer opens with a scheduling or management token."""

from contextlib import AbstractContextManager

from flask import render_template, request

from porchlight.extensions import limiter
from porchlight.models import Business, Lead
from porchlight.operations.scheduling.scheduling_links import ExpiredLinkError


def get_request_token() -> str:
    return request.args.get("token", "")


def render_link_page(template_name: str, business: Business | None, **context: object) -> str:
    return render_template(
        f"pages/scheduling/{template_name}", business=business, token=get_request_token(), **context
    )


def render_expired_page(error: ExpiredLinkError) -> tuple[str, int]:
    return render_link_page("expired.html", error.business, message=error.message), error.status


def create_change_limit(lead: Lead) -> AbstractContextManager[None]:
    """Bound the emails and notifications that one customer's bookings and moves can cause."""
    return limiter.shared_limit("20 per day", scope="self_booking", key_func=lambda: str(lead.id))

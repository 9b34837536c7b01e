"""Rate limits that API routes and pages share.

A per-email limit needs a valid body, so its decorator goes below `define_endpoint`. Entering a
limit as a context manager counts a hit, or raises a 429.
"""

from contextlib import AbstractContextManager

from flask import request

from porchlight.extensions import limiter
from porchlight.schemas.auth import EmailAddressRequest


def _get_email_key() -> str:
    return EmailAddressRequest.model_validate(request.form.to_dict() or request.get_json()).email


limit_requests_per_ip = limiter.limit("30 per 10 minutes")
limit_logins_per_email = limiter.limit("10 per 10 minutes", key_func=_get_email_key)
limit_links_per_email = limiter.limit("5 per 10 minutes", key_func=_get_email_key)


def create_submission_limit() -> AbstractContextManager[None]:
    return limiter.shared_limit("5 per 10 minutes", scope="submissions")


def create_upload_limit() -> AbstractContextManager[None]:
    """Bound the decoding of photos, which also happens for posts that are then rejected."""
    return limiter.shared_limit("15 per 10 minutes", scope="uploads")

"""Rate limits for the routes that check a password or send an account email.

Their keys need a valid body or an authenticated user, so they go below `define_endpoint`.
"""

from flask import request

from porchlight.api.common.authentication import get_current_session
from porchlight.extensions import limiter
from porchlight.schemas.auth import EmailAddressRequest


def _get_email_key() -> str:
    return EmailAddressRequest.model_validate(request.form.to_dict() or request.get_json()).email


def _get_user_key() -> str:
    return str(get_current_session().user_id)


limit_requests_per_ip = limiter.limit("30 per 10 minutes")
limit_logins_per_email = limiter.limit("10 per 10 minutes", key_func=_get_email_key)
limit_links_per_email = limiter.limit("5 per 10 minutes", key_func=_get_email_key)
limit_links_per_user = limiter.limit("5 per 10 minutes", key_func=_get_user_key)
limit_credential_changes_per_user = limiter.shared_limit(
    "10 per 10 minutes", scope="credential_changes", key_func=_get_user_key
)

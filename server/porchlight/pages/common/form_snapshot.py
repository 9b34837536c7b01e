"""Carries a page's custom fields in a signed hidden input.

A post is checked and labeled against the fields that the customer saw, so an edit that the owner
saves meanwhile neither rejects nor mislabels an answer.
"""

from collections.abc import Sequence

from itsdangerous import BadData, URLSafeSerializer

from porchlight.models import Business, FormField
from porchlight.schemas.form import FormFieldResponse
from porchlight.settings import get_settings


def dump_form_snapshot(business: Business, fields: Sequence[FormField]) -> str:
    return _create_serializer(business).dumps(
        [
            FormFieldResponse.model_validate(field).model_dump(mode="json", by_alias=False)
            for field in fields
        ]
    )


def load_form_snapshot(business: Business, snapshot: str) -> list[FormField]:
    """Return the fields in `snapshot`, or the current fields if its signature is invalid."""
    try:
        definitions = _create_serializer(business).loads(snapshot)
    except BadData:
        return business.form_fields
    return [FormField(**dict(FormFieldResponse.model_validate(item))) for item in definitions]


def _create_serializer(business: Business) -> URLSafeSerializer:
    secret_key = get_settings().secret_key.get_secret_value()
    return URLSafeSerializer(secret_key, salt=f"form-snapshot-{business.id}")

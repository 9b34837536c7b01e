from datetime import datetime
from typing import Annotated

from pydantic import Field, HttpUrl

from porchlight.models import Store, SubscriptionStatus
from porchlight.schemas.base import RequestSchema, ResponseSchema

# A compact JWS or a Google Play purchase token.
STORE_TOKEN_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._-]*$"


class PurchaseRequest(RequestSchema):
    store: Store
    purchase_token: Annotated[str, Field(max_length=20_000, pattern=STORE_TOKEN_PATTERN)]


class AppleNotificationRequest(RequestSchema):
    signed_payload: Annotated[str, Field(max_length=100_000, pattern=STORE_TOKEN_PATTERN)]


class SubscriptionResponse(ResponseSchema):
    entitlement: str
    status: SubscriptionStatus
    active: bool
    expires_at: datetime | None
    is_trial_available: bool
    trial_ends_at: datetime | None
    store: Store | None
    renews_at: datetime | None
    will_renew: bool


class BillingConfigurationResponse(ResponseSchema):
    stores: list[Store]
    terms_url: HttpUrl | None
    privacy_policy_url: HttpUrl | None

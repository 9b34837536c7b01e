from flask import Blueprint

from porchlight.api.common.authentication import get_current_member, get_user_limit_key
from porchlight.api.common.endpoint import define_endpoint
from porchlight.extensions import limiter
from porchlight.operations.billing import purchases, subscriptions
from porchlight.schemas.subscription import (
    AppleNotificationRequest,
    BillingConfigurationResponse,
    PurchaseRequest,
    SubscriptionResponse,
)
from porchlight.services import get_services
from porchlight.settings import get_settings

blueprint = Blueprint("subscription", __name__)


@blueprint.get("/subscription")
@define_endpoint()
def get_subscription() -> SubscriptionResponse:
    """Get the state of the business's plan, trial and store subscription."""
    return SubscriptionResponse.model_validate(get_current_member().business.subscription)


@blueprint.get("/subscription/configuration")
@define_endpoint()
def get_billing_configuration() -> BillingConfigurationResponse:
    """Get the stores whose purchases this server can verify, and the operator's legal links."""
    return BillingConfigurationResponse(
        stores=get_services().purchases.list_configured_stores(),
        terms_url=get_settings().terms_url,
        privacy_policy_url=get_settings().privacy_policy_url,
    )


@blueprint.post("/subscription/trial")
@define_endpoint()
def start_trial() -> SubscriptionResponse:
    """Start the 7-day trial, which each business gets once."""
    return SubscriptionResponse.model_validate(subscriptions.start_trial(get_current_member()))


@blueprint.post("/subscription/purchases")
@define_endpoint()
@limiter.limit("30 per 10 minutes", key_func=get_user_limit_key)
def claim_purchase(json: PurchaseRequest) -> SubscriptionResponse:
    """Verify a purchase with its store, and bind it to the business."""
    subscription = purchases.claim_purchase(
        get_services().purchases, get_current_member(), json.store, json.purchase_token
    )
    return SubscriptionResponse.model_validate(subscription)


@blueprint.post("/subscription/apple-notifications")
@define_endpoint(is_public=True)
def receive_apple_notification(json: AppleNotificationRequest) -> None:
    """Receive an App Store Server Notification V2, which its signature authenticates."""
    purchases.apply_apple_notification(get_services().purchases, json.signed_payload)

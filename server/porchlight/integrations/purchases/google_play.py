"""Reads and acknowledges subscription purchases through the Google Play Developer API."""

from datetime import datetime
from http import HTTPStatus
from typing import TYPE_CHECKING
from urllib.parse import quote

from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from requests import RequestException, Response

from porchlight.clock import get_current_time
from porchlight.integrations.purchases.interface import (
    InvalidPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
    parse_business_id,
)
from porchlight.models import Store
from porchlight.settings import Settings

if TYPE_CHECKING:
    from googleapiclient._apis.androidpublisher.v3 import SubscriptionPurchaseV2

GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com/"
GOOGLE_PLAY_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
ACTIVE_STATE = "SUBSCRIPTION_STATE_ACTIVE"
ENTITLED_STATES = {
    ACTIVE_STATE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class GooglePlayClient:
    def __init__(self, settings: Settings, credentials: Credentials, api_url: str) -> None:
        package_name = settings.store_application_id
        self._purchases_url = f"{api_url}androidpublisher/v3/applications/{package_name}/purchases"
        self._product_id = settings.store_product_id
        self._credentials = credentials

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        return self._parse_subscription(purchase_token, self._send_request("GET", path).json())

    def acknowledge_purchase(self, purchase_token: str) -> None:
        path = f"subscriptions/{self._product_id}/tokens/{quote(purchase_token, safe='')}"
        self._send_request("POST", f"{path}:acknowledge", body={})

    def _send_request(self, method: str, path: str, body: object = None) -> Response:
        url = f"{self._purchases_url}/{path}"
        try:
            with AuthorizedSession(self._credentials) as session:
                response: Response = session.request(
                    method, url, json=body, timeout=REQUEST_TIMEOUT_SECONDS
                )
        except GoogleAuthError as error:
            raise StoreUnavailableError(f"Google Play authentication failed: {error}") from error
        except RequestException as error:
            # The text of the error holds the request URL, and so the purchase token.
            raise StoreUnavailableError(f"Google Play request raised {type(error)}") from None

        message = f"Google Play answered with status {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidPurchaseError(message)
        if not response.ok:
            raise StoreUnavailableError(message)
        return response

    def _parse_subscription(
        self, purchase_token: str, subscription: "SubscriptionPurchaseV2"
    ) -> VerifiedPurchase:
        items_by_product = {item["productId"]: item for item in subscription.get("lineItems", [])}
        item = items_by_product.get(self._product_id)
        if item is None:
            raise InvalidPurchaseError(f"lineItems has no productId {self._product_id!r}")

        now = get_current_time()
        state = subscription["subscriptionState"]
        expires_at = datetime.fromisoformat(item["expiryTime"]) if "expiryTime" in item else None
        if expires_at and state not in ENTITLED_STATES:
            expires_at = min(expires_at, now)
        account_ids = subscription.get("externalAccountIdentifiers", {})
        is_auto_renew_on = item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False)
        is_acknowledged = subscription["acknowledgementState"] != "ACKNOWLEDGEMENT_STATE_PENDING"
        return VerifiedPurchase(
            store=Store.GOOGLE,
            purchase_id=purchase_token,
            business_id=parse_business_id(account_ids.get("obfuscatedExternalAccountId")),
            # The API always reports the current state, which sorts after every stored one.
            purchased_at=now,
            reported_at=now,
            expires_at=expires_at,
            will_renew=is_auto_renew_on and state == ACTIVE_STATE,
            superseded_purchase_id=subscription.get("linkedPurchaseToken"),
            needs_acknowledgement=state in ENTITLED_STATES and not is_acknowledged,
        )

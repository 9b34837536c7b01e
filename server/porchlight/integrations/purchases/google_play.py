"""Reads and acknowledges subscription purchases through the Google Play Developer API."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from http import HTTPStatus
from http.client import HTTPException
from typing import TYPE_CHECKING

import httplib2
from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError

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
    from googleapiclient._apis.androidpublisher.v3 import (
        AndroidPublisherResource,
        SubscriptionPurchaseV2,
    )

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
        self._package_name = settings.store_application_id
        self._product_id = settings.store_product_id
        self._credentials = credentials
        self._api_url = api_url

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        with self._open_api() as api:
            subscriptions = api.purchases().subscriptionsv2()
            request = subscriptions.get(packageName=self._package_name, token=purchase_token)
            return self._parse_subscription(purchase_token, request.execute())

    def acknowledge_purchase(self, purchase_token: str) -> None:
        with self._open_api() as api:
            api.purchases().subscriptions().acknowledge(
                packageName=self._package_name,
                subscriptionId=self._product_id,
                token=purchase_token,
                body={},
            ).execute()

    @contextmanager
    def _open_api(self) -> Iterator["AndroidPublisherResource"]:
        """Yield a client with its own connection, because httplib2 is not thread-safe."""
        http = AuthorizedHttp(self._credentials, httplib2.Http(timeout=REQUEST_TIMEOUT_SECONDS))
        options = {"api_endpoint": self._api_url}
        try:
            with build("androidpublisher", "v3", http=http, client_options=options) as api:
                yield api
        except HttpError as error:
            # The text of an HttpError holds the request URL, and so the purchase token.
            message = f"Google Play answered with status {error.resp.status}"
            if error.resp.status in INVALID_TOKEN_STATUSES:
                raise InvalidPurchaseError(message) from None
            raise StoreUnavailableError(message) from None
        except (GoogleAuthError, httplib2.HttpLib2Error, HTTPException, OSError) as error:
            raise StoreUnavailableError(f"Google Play request failed: {error}") from error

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

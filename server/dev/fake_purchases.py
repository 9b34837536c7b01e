"""Accepts the purchase tokens of the app's fake BillingService."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from porchlight.integrations.purchases import InvalidPurchaseError, VerifiedPurchase
from porchlight.models import Store

BILLING_PERIOD = timedelta(days=30)
FAKE_TOKEN_PATTERN = re.compile(r"fake\.(?P<business_id>[0-9a-f-]{36})\.(?P<epoch_ms>[0-9]{13})")


class FakePurchaseVerifier:
    def list_configured_stores(self) -> list[Store]:
        return [Store.APPLE]

    def verify_purchase(self, store: Store, purchase_token: str) -> VerifiedPurchase:
        match = FAKE_TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise InvalidPurchaseError("purchase_token is not fake.<business_id>.<epoch_ms>")
        purchased_at = datetime.fromtimestamp(int(match["epoch_ms"]) / 1000, UTC)
        return build_fake_purchase(UUID(match["business_id"]), purchased_at)

    def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        raise InvalidPurchaseError("the fake store sends no notifications")

    def acknowledge_google_purchase(self, purchase_token: str) -> None:
        raise InvalidPurchaseError("the fake store has no Google Play purchases")


def build_fake_purchase(business_id: UUID, purchased_at: datetime) -> VerifiedPurchase:
    return VerifiedPurchase(
        store=Store.APPLE,
        purchase_id=f"fake.{business_id}",
        business_id=business_id,
        purchased_at=purchased_at,
        reported_at=purchased_at,
        expires_at=purchased_at + BILLING_PERIOD,
        will_renew=True,
    )

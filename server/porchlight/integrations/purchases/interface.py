from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from porchlight.models import Store


class InvalidPurchaseError(Exception):
    """The token is not a purchase of Pro in this app. A retry cannot succeed."""


class StoreUnavailableError(Exception):
    """The store is unreachable or refused the credentials. A retry can succeed."""


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """The state of a subscription, as its store reports it."""

    store: Store
    # Constant across renewals: Apple's originalTransactionId, or Google's purchase token.
    purchase_id: str
    # The business that the app named at checkout. None for a purchase made outside the app.
    business_id: UUID | None
    # The pair (purchased_at, reported_at) orders the states of one purchase_id, so that a late
    # report about an earlier billing period does not replace the current one.
    purchased_at: datetime
    reported_at: datetime
    # Includes a grace period, and is the time of a refund. None until the first payment.
    expires_at: datetime | None
    will_renew: bool
    superseded_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    """Methods that consult a store raise `InvalidPurchaseError` or `StoreUnavailableError`."""

    def list_configured_stores(self) -> list[Store]: ...

    def verify_purchase(self, store: Store, purchase_token: str) -> VerifiedPurchase: ...

    def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return None for an authentic notification that is not about a purchase of Pro."""

    def acknowledge_google_purchase(self, purchase_token: str) -> None: ...


def parse_business_id(account_token: str | None) -> UUID | None:
    try:
        return UUID(account_token or "")
    except ValueError:
        return None

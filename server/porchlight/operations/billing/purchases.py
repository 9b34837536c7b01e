"""Pro bought from a store. The state of a purchase always comes from its store, never the app."""

import logging

from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError, InvalidFieldsError, ServiceUnavailableError
from porchlight.integrations.purchases import (
    InvalidPurchaseError,
    PurchaseVerifier,
    StoreUnavailableError,
    VerifiedPurchase,
)
from porchlight.models import Member, Store, StorePurchase, Subscription, db
from porchlight.operations.billing.purchase_records import MIN_REFRESH_INTERVAL, record_purchase
from porchlight.operations.common.permissions import require_owner

logger = logging.getLogger(__name__)


def claim_purchase(
    purchases: PurchaseVerifier, member: Member, store: Store, purchase_token: str
) -> Subscription:
    """Verify a purchase that the app reports, and bind it to the business of `member`."""
    require_owner(member)
    verified = _verify_claimed_purchase(purchases, store, purchase_token)
    if record_purchase(verified, member.business_id) != member.business_id:
        raise ConflictError(
            "This subscription belongs to another business. Sign in to that account to use it.",
            code="purchase_already_bound",
        )
    db.session.commit()
    _acknowledge_purchase(purchases, verified)
    return member.business.subscription


def apply_apple_notification(purchases: PurchaseVerifier, signed_payload: str) -> None:
    """Store the state in a notification. A repeated or outdated one has no effect."""
    try:
        verified = purchases.verify_apple_notification(signed_payload)
    except InvalidPurchaseError as error:
        logger.warning("Refused an App Store notification: %s", error)
        raise InvalidFieldsError({"signedPayload": "This couldn't be verified."}) from error
    if verified:
        record_purchase(verified)
        db.session.commit()


def refresh_due_purchases(purchases: PurchaseVerifier) -> None:
    """Poll the store for the renewals, cancellations and refunds of each due purchase."""
    while purchase := _lease_due_purchase(purchases.list_configured_stores()):
        try:
            _refresh_purchase(purchases, purchase)
        except StoreUnavailableError as error:
            logger.warning("Postponed the refresh of purchases: %s", error)
            return


def _verify_claimed_purchase(
    purchases: PurchaseVerifier, store: Store, purchase_token: str
) -> VerifiedPurchase:
    if store not in purchases.list_configured_stores():
        raise InvalidFieldsError({"store": "Purchases aren't set up on this server."})
    try:
        return purchases.verify_purchase(store, purchase_token)
    except InvalidPurchaseError as error:
        logger.warning("Refused a purchase from store=%s: %s", store, error)
        raise InvalidFieldsError(
            {"purchaseToken": "The store couldn't confirm this purchase."}
        ) from error
    except StoreUnavailableError as error:
        logger.warning("Could not verify a purchase from store=%s: %s", store, error)
        raise ServiceUnavailableError(
            "The store isn't answering. Your purchase is safe: use Restore purchase in a moment."
        ) from error


def _lease_due_purchase(stores: list[Store]) -> StorePurchase | None:
    """Postpone the most overdue purchase and return it, so that no lock spans the store call."""
    now = get_current_time()
    purchase = db.session.scalar(
        select(StorePurchase)
        .where(StorePurchase.store.in_(stores), StorePurchase.next_refresh_at <= now)
        .order_by(StorePurchase.next_refresh_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if purchase:
        purchase.next_refresh_at = now + MIN_REFRESH_INTERVAL
        db.session.commit()
    return purchase


def _refresh_purchase(purchases: PurchaseVerifier, purchase: StorePurchase) -> None:
    try:
        verified = purchases.verify_purchase(purchase.store, purchase.purchase_id)
    except InvalidPurchaseError:
        # Google Play invalidates a token 60 days after its subscription has expired.
        purchase.next_refresh_at = None
        db.session.commit()
        return
    record_purchase(verified)
    db.session.commit()
    _acknowledge_purchase(purchases, verified)


def _acknowledge_purchase(purchases: PurchaseVerifier, verified: VerifiedPurchase) -> None:
    """Google refunds a purchase that stays unacknowledged for 3 days. Each refresh retries."""
    if not verified.needs_acknowledgement:
        return
    try:
        purchases.acknowledge_google_purchase(verified.purchase_id)
    except (InvalidPurchaseError, StoreUnavailableError) as error:
        logger.warning("Could not acknowledge a purchase: %s", error)

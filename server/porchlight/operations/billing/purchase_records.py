"""Stores verified purchases, and copies their state to the subscription. Nothing here commits."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from porchlight.clock import get_current_time
from porchlight.integrations.purchases import VerifiedPurchase
from porchlight.models import Business, Store, StorePurchase, db
from porchlight.operations.billing.subscriptions import lock_subscription
from porchlight.operations.common.live_events import publish_account_updated

MIN_REFRESH_INTERVAL = timedelta(minutes=10)
MAX_REFRESH_INTERVAL = timedelta(hours=6)


def record_purchase(verified: VerifiedPurchase, claimant_id: UUID | None = None) -> UUID | None:
    """Store `verified` unless a later state is stored, and return the id of its business.

    That is the business named at checkout, or else the one that it is already bound to, or else
    `claimant_id`. Without any of them, nothing is stored.
    """
    # The app and the store report a new purchase at the same time, when it has no row to lock.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(verified.purchase_id))))
    stored = _find_stored_purchase(verified)
    if stored and _is_stale(verified, stored):
        return stored.business_id

    previous_business_id = stored.business_id if stored else None
    business_id = _find_checkout_business_id(verified) or previous_business_id or claimant_id
    if business_id is None:
        return None

    _save_purchase(stored or StorePurchase(), verified, business_id)
    _update_subscription(business_id)
    if previous_business_id and previous_business_id != business_id:
        _update_subscription(previous_business_id)
    return business_id


def _find_stored_purchase(verified: VerifiedPurchase) -> StorePurchase | None:
    """Return the row of `verified`, or else the row of the purchase that it supersedes."""
    for purchase_id in filter(None, [verified.purchase_id, verified.superseded_purchase_id]):
        primary_key = (verified.store, purchase_id)
        if stored := db.session.get(StorePurchase, primary_key, populate_existing=True):
            return stored
    return None


def _is_stale(verified: VerifiedPurchase, stored: StorePurchase) -> bool:
    return (verified.purchased_at, verified.reported_at) < (stored.purchased_at, stored.reported_at)


def _find_checkout_business_id(verified: VerifiedPurchase) -> UUID | None:
    """Return None if the business was deleted, so that its owner can restore the purchase."""
    return db.session.scalar(select(Business.id).where(Business.id == verified.business_id))


def _save_purchase(purchase: StorePurchase, verified: VerifiedPurchase, business_id: UUID) -> None:
    purchase.store = verified.store
    purchase.purchase_id = verified.purchase_id
    purchase.business_id = business_id
    purchase.purchased_at = verified.purchased_at
    purchase.reported_at = verified.reported_at
    purchase.expires_at = verified.expires_at
    purchase.will_renew = verified.will_renew
    if verified.store is Store.GOOGLE:
        purchase.next_refresh_at = _compute_next_refresh_time(verified.expires_at)
    db.session.add(purchase)


def _compute_next_refresh_time(expires_at: datetime | None) -> datetime:
    """Poll every MAX_REFRESH_INTERVAL to detect a refund, and at `expires_at` for the renewal."""
    now = get_current_time()
    if expires_at is None or abs(expires_at - now) > MAX_REFRESH_INTERVAL:
        return now + MAX_REFRESH_INTERVAL
    return max(expires_at, now + MIN_REFRESH_INTERVAL)


def _update_subscription(business_id: UUID) -> None:
    subscription = lock_subscription(business_id)
    latest_purchase = db.session.scalar(
        select(StorePurchase)
        .where(StorePurchase.business_id == business_id, StorePurchase.expires_at.is_not(None))
        .order_by(StorePurchase.expires_at.desc())
        .limit(1)
    )
    subscription.store = latest_purchase.store if latest_purchase else None
    subscription.renews_at = latest_purchase.expires_at if latest_purchase else None
    subscription.will_renew = latest_purchase.will_renew if latest_purchase else False
    if db.session.is_modified(subscription):
        publish_account_updated(business_id)

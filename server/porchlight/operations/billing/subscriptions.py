"""Pro without a store: the free trial and an operator's grant."""

from datetime import datetime, timedelta
from uuid import UUID

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError
from porchlight.models import Business, Member, Subscription, db
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.permissions import require_owner

TRIAL_DURATION = timedelta(days=7)


def start_trial(member: Member) -> Subscription:
    require_owner(member)
    subscription = lock_subscription(member.business_id)
    if subscription.trial_ends_at is not None:
        raise ConflictError("This business has already had its free trial.", code="trial_used")
    if subscription.active:
        raise ConflictError("This business already has Pro.")

    subscription.trial_ends_at = get_current_time() + TRIAL_DURATION
    publish_account_updated(member.business_id)
    db.session.commit()
    return subscription


def grant_pro(business: Business, duration: timedelta) -> datetime:
    """Replace the grant of `business` with one that lasts `duration`, and return its end time."""
    grant_ends_at = get_current_time() + duration
    business.subscription.grant_ends_at = grant_ends_at
    publish_account_updated(business.id)
    db.session.commit()
    return grant_ends_at


def lock_subscription(business_id: UUID) -> Subscription:
    return db.session.get_one(
        Subscription, business_id, with_for_update=True, populate_existing=True
    )

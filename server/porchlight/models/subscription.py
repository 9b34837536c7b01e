from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from porchlight.clock import get_current_time
from porchlight.models.base import Base, BusinessId

# Keeps Pro active between the end of a billing period and the store's report of its renewal.
RENEWAL_LEEWAY = timedelta(hours=1)


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SubscriptionStatus(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PAID = "paid"
    GRANTED = "granted"
    LAPSED = "lapsed"


class Subscription(Base):
    """One row per business, created with it."""

    __tablename__ = "subscriptions"

    business_id: Mapped[BusinessId] = mapped_column(primary_key=True)
    entitlement: Mapped[str] = mapped_column(default="pro")
    trial_ends_at: Mapped[datetime | None]
    # Set by `flask subscriptions grant`.
    grant_ends_at: Mapped[datetime | None]

    # Copied from the business's `StorePurchase` that expires last.
    store: Mapped[Store | None]
    renews_at: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=False)

    @property
    def purchase_ends_at(self) -> datetime | None:
        if self.renews_at and self.will_renew:
            return self.renews_at + RENEWAL_LEEWAY
        return self.renews_at

    @property
    def expires_at(self) -> datetime | None:
        end_times = [self.trial_ends_at, self.grant_ends_at, self.purchase_ends_at]
        return max(filter(None, end_times), default=None)

    @property
    def active(self) -> bool:
        return _is_in_future(self.expires_at)

    @property
    def status(self) -> SubscriptionStatus:
        if _is_in_future(self.purchase_ends_at):
            return SubscriptionStatus.PAID
        if _is_in_future(self.grant_ends_at):
            return SubscriptionStatus.GRANTED
        if _is_in_future(self.trial_ends_at):
            return SubscriptionStatus.TRIAL
        return SubscriptionStatus.LAPSED if self.expires_at else SubscriptionStatus.FREE

    @property
    def is_trial_available(self) -> bool:
        return self.trial_ends_at is None and not self.active


class StorePurchase(Base):
    """A store's subscription, bound to one business. `VerifiedPurchase` documents the columns."""

    __tablename__ = "store_purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    business_id: Mapped[BusinessId] = mapped_column(index=True)
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    # When to poll the store again. None for a store that sends notifications.
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)


def _is_in_future(instant: datetime | None) -> bool:
    return instant is not None and instant > get_current_time()

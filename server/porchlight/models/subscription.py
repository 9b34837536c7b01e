from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from porchlight.clock import get_current_time
from porchlight.models.base import Base, BusinessId


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Subscription(Base):
    """One row per business, created with it."""

    __tablename__ = "subscriptions"

    business_id: Mapped[BusinessId] = mapped_column(primary_key=True)
    entitlement: Mapped[str] = mapped_column(default="pro")
    trial_ends_at: Mapped[datetime | None]
    renews_at: Mapped[datetime | None]

    @property
    def expires_at(self) -> datetime | None:
        return max(filter(None, [self.trial_ends_at, self.renews_at]), default=None)

    @property
    def active(self) -> bool:
        return self.expires_at is not None and self.expires_at > get_current_time()

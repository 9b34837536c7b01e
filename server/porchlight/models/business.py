from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.formatting import format_timezone_name
from porchlight.models.base import Base, CreationTime, PrimaryKey
from porchlight.models.form_field import FormField
from porchlight.models.subscription import Subscription

DEFAULT_THANK_YOU_TEXT = "We've got your request and will reply soon."


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class Business(Base):
    __tablename__ = "businesses"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    timezone: Mapped[str]
    phone: Mapped[str | None]
    privacy_policy_url: Mapped[str | None]
    gtm_id: Mapped[str | None]
    created_at: Mapped[CreationTime]

    thank_you_text: Mapped[str] = mapped_column(default=DEFAULT_THANK_YOU_TEXT)
    is_acknowledgement_enabled: Mapped[bool] = mapped_column(default=True)
    is_photo_upload_enabled: Mapped[bool] = mapped_column(default=False)

    slot_minutes: Mapped[int]
    buffer_minutes: Mapped[int] = mapped_column(default=0)

    is_self_booking_enabled: Mapped[bool] = mapped_column(default=False)
    self_booking_title: Mapped[str] = mapped_column(default="Quote visit")
    self_booking_duration_minutes: Mapped[int] = mapped_column(default=60)
    minimum_notice_hours: Mapped[int] = mapped_column(default=24)
    booking_window_days: Mapped[int] = mapped_column(default=28)

    subscription: Mapped[Subscription] = relationship(
        lazy="joined", cascade="all, delete-orphan", passive_deletes=True
    )
    form_fields: Mapped[list[FormField]] = relationship(
        order_by=FormField.order, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def timezone_name(self) -> str:
        return format_timezone_name(self.timezone)

    @property
    def plan(self) -> Plan:
        return Plan.PRO if self.subscription.active else Plan.FREE

    @property
    def pro_expires_at(self) -> datetime | None:
        return self.subscription.expires_at


class RetiredSlug(Base):
    """A deleted business's slug. Reusing it would send that business's customers to another."""

    __tablename__ = "retired_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)

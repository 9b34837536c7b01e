from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, CreationTime, LeadId, MemberId, PrimaryKey
from porchlight.models.booking import Booking
from porchlight.models.lead import Lead


class NotificationKind(StrEnum):
    NEW_LEAD = "new_lead"
    REPLY = "reply"
    ASSIGNMENT = "assignment"
    REMINDER = "reminder"
    FIRST_RESPONSE_REMINDER = "first_response_reminder"
    MESSAGE_FAILURE = "message_failure"
    BOOKING = "booking"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "member_id", "created_at"),)

    # A reminder's notification has the reminder's id, by which the app matches its local copy.
    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId]
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]

    # These make a flush insert a new lead or booking before its notification.
    lead: Mapped[Lead] = relationship()
    booking: Mapped[Booking | None] = relationship()


class Device(Base):
    """An app installation. Its registration is deleted with the session that made it."""

    __tablename__ = "devices"

    installation_id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    registered_at: Mapped[CreationTime]


class NotificationReceipt(Base):
    """Records that a device has received a notification."""

    __tablename__ = "notification_receipts"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    installation_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.installation_id", ondelete="CASCADE"), primary_key=True, index=True
    )

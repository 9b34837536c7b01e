from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, LeadId, MemberId, PrimaryKey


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

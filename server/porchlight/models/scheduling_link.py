from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, LeadId, MemberId
from porchlight.models.booking import Booking
from porchlight.models.lead import Lead
from porchlight.models.member import Member


class SchedulingLink(Base):
    """Lets the customer of a lead book a slot."""

    __tablename__ = "scheduling_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    # None for a link on the thank-you page, which follows the lead's assignee.
    member_id: Mapped[MemberId | None] = mapped_column(index=True)
    duration_minutes: Mapped[int]
    expires_at: Mapped[datetime]

    lead: Mapped[Lead] = relationship()
    member: Mapped[Member | None] = relationship()


class BookingManagementLink(Base):
    """Lets the customer cancel or move a booking. It expires at `booking.end`."""

    __tablename__ = "booking_management_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )

    booking: Mapped[Booking] = relationship()

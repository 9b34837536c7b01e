from datetime import datetime

from sqlalchemy import CheckConstraint, Index, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from porchlight.models.base import Base, MemberId, PrimaryKey
from porchlight.models.booking import Booking, BookingStatus, build_ends_after_condition
from porchlight.models.member import Member


class TimeOff(Base):
    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint('start < "end"', name="positive_duration"),
        Index(None, "member_id", "end"),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId] = mapped_column()
    start: Mapped[datetime] = mapped_column()
    end: Mapped[datetime] = mapped_column()
    # The scheduled bookings that overlap this time off, which dismisses none of them.
    booking_count: Mapped[int] = column_property(
        select(func.count(Booking.id))
        .where(
            Booking.member_id == member_id,
            Booking.status == BookingStatus.SCHEDULED,
            Booking.start < end,
            build_ends_after_condition(start),
        )
        .correlate_except(Booking)
        .scalar_subquery()
    )

    member: Mapped[Member] = relationship()

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    SQLColumnExpression,
    and_,
    column,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.clock import get_current_time
from porchlight.intervals import Interval
from porchlight.models.base import Base, BusinessId, CreationTime, LeadId, MemberId, PrimaryKey
from porchlight.models.lead import Lead
from porchlight.models.member import Member

MAX_DURATION_MINUTES = 720


class BookingStatus(StrEnum):
    SCHEDULED = "scheduled"
    DISMISSED = "dismissed"


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint('start < "end"', name="positive_duration"),
        CheckConstraint(
            f'"end" - start <= make_interval(mins => {MAX_DURATION_MINUTES})', name="max_duration"
        ),
        ExcludeConstraint(
            ("member_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text("status = 'scheduled'"),
            name="ex_bookings_overlap",
        ),
        Index(None, "member_id", "start"),
        Index(None, "business_id", "start", "id"),
        Index(None, "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    member_id: Mapped[MemberId]
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.SCHEDULED)
    # The customer sees the title, which only a self-booked appointment has, and never the notes.
    title: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]

    icalendar_sequence: Mapped[int] = mapped_column(default=0)
    # When to email the customer's reminder; None once it is sent or no longer needed.
    reminder_due_at: Mapped[datetime | None]

    gcal_event_id: Mapped[str | None]
    # The member whose calendar holds gcal_event_id. It differs from member_id until a move syncs.
    gcal_member_id: Mapped[UUID | None]

    lead: Mapped[Lead] = relationship()
    member: Mapped[Member] = relationship()

    @property
    def interval(self) -> Interval:
        return Interval.from_instants(self.start, self.end)

    @property
    def has_started(self) -> bool:
        return self.start < get_current_time()


def build_ends_after_condition(
    instant: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    # The redundant lower bound on start lets PostgreSQL use an index on that column.
    earliest_start = instant - timedelta(minutes=MAX_DURATION_MINUTES)
    return and_(Booking.end > instant, Booking.start > earliest_start)

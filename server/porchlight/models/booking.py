from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, CreationTime, LeadId, MemberId, PrimaryKey
from porchlight.models.lead import Lead
from porchlight.models.member import Member


class BookingStatus(StrEnum):
    SCHEDULED = "scheduled"
    DISMISSED = "dismissed"


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint('start < "end"', name="positive_duration"),
        ExcludeConstraint(
            ("member_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text("status = 'scheduled'"),
            name="ex_bookings_overlap",
        ),
        Index(None, "member_id", "start"),
    )

    id: Mapped[PrimaryKey]
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    member_id: Mapped[MemberId]
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.SCHEDULED)
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]

    gcal_event_id: Mapped[str | None]
    # The member whose calendar holds gcal_event_id. It differs from member_id until a move syncs.
    gcal_member_id: Mapped[UUID | None]

    lead: Mapped[Lead] = relationship()
    member: Mapped[Member] = relationship()

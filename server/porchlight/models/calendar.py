from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, MemberId, PrimaryKey
from porchlight.models.booking import Booking
from porchlight.models.member import Member


class CalendarAuthorization(Base):
    """The OAuth flow that a member started last and has not completed."""

    __tablename__ = "calendar_authorizations"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    state_hash: Mapped[str]
    encrypted_code_verifier: Mapped[bytes]
    expires_at: Mapped[datetime]


class CalendarConnection(Base):
    """A member's Google grant, and the cache of their busy times."""

    __tablename__ = "calendar_connections"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    encrypted_refresh_token: Mapped[bytes]

    should_block_busy_times: Mapped[bool] = mapped_column(default=False)
    # Pairs of ISO 8601 instants: [start, end].
    busy_times: Mapped[list[list[str]]] = mapped_column(JSONB, default=list)
    busy_times_expire_at: Mapped[datetime | None]
    # None while should_block_busy_times is false.
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)

    member: Mapped[Member] = relationship()


class CalendarSync(Base):
    """The sync state of one booking in one member's calendar.

    A booking that moved between members has a row for each until the earlier event is deleted.
    """

    __tablename__ = "calendar_syncs"
    __table_args__ = (UniqueConstraint("booking_id", "member_id"),)

    id: Mapped[PrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"))
    member_id: Mapped[MemberId] = mapped_column(index=True)
    # Incremented by each sync request, so that a task can detect a change during its attempt.
    revision: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # None when no sync is pending.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    # Excludes other tasks during an attempt. A row lock would also block booking writes.
    lease_expires_at: Mapped[datetime | None]

    booking: Mapped[Booking] = relationship()
    member: Mapped[Member] = relationship()

"""Loads the bookings and the time off of a member, in one query."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import DateTime, bindparam, false, select, true, union_all

from porchlight.intervals import Interval
from porchlight.models import Booking, BookingStatus, Member, TimeOff, db
from porchlight.models.booking import build_ends_after_condition

BLOCKED_TIME_QUERY = union_all(
    select(Booking.start, Booking.end, true().label("is_booking")).where(
        Booking.member_id == bindparam("member_id"),
        Booking.status == BookingStatus.SCHEDULED,
        Booking.id.is_distinct_from(bindparam("exclude_booking_id")),
        Booking.start < bindparam("buffered_end"),
        build_ends_after_condition(bindparam("buffered_start", type_=DateTime(timezone=True))),
    ),
    select(TimeOff.start, TimeOff.end, false()).where(
        TimeOff.member_id == bindparam("member_id"),
        TimeOff.start < bindparam("period_end"),
        TimeOff.end > bindparam("period_start"),
    ),
)


@dataclass(frozen=True)
class BlockedTime:
    bookings: list[Interval]
    time_off: list[Interval]


def load_blocked_time(
    member: Member, period: Interval, buffer_minutes: int, exclude_booking_id: UUID | None
) -> BlockedTime:
    """Return what overlaps `period`, with each scheduled booking extended by `buffer_minutes`."""
    buffered_period = period.add_buffer(buffer_minutes)
    parameters = {
        "member_id": member.id,
        "exclude_booking_id": exclude_booking_id,
        "buffered_start": buffered_period.start,
        "buffered_end": buffered_period.end,
        "period_start": period.start,
        "period_end": period.end,
    }
    blocked_time = BlockedTime(bookings=[], time_off=[])
    for start, end, is_booking in db.session.execute(BLOCKED_TIME_QUERY, parameters).all():
        interval = Interval.from_instants(start, end)
        if is_booking:
            blocked_time.bookings.append(interval.add_buffer(buffer_minutes))
        else:
            blocked_time.time_off.append(interval)
    return blocked_time

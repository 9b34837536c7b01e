"""Lists a member's free slots, and checks a booking's interval."""

from datetime import date
from uuid import UUID

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError, InvalidFieldsError
from porchlight.intervals import Interval, convert_date_range, expand_working_hours, merge_intervals
from porchlight.models import Member, MemberStatus
from porchlight.operations.bookings.blocked_time import load_blocked_time
from porchlight.operations.calendar.busy_times import get_busy_intervals
from porchlight.operations.common.pagination import Page
from porchlight.operations.common.permissions import require_bookable_member
from porchlight.operations.common.visibility import get_visible_member
from porchlight.schemas.slots import SlotQuery
from porchlight.slots import compute_slots


class SlotTakenError(ConflictError):
    code = "slot_taken"

    def __init__(self) -> None:
        super().__init__("Slot just taken")


class OutsideHoursError(InvalidFieldsError):
    """A refusal that a member can override with `allow_outside_hours`."""

    code = "outside_hours"


def list_slots(actor: Member, member_id: UUID, query: SlotQuery) -> Page[Interval]:
    slots = find_free_slots(
        get_visible_member(actor, member_id),
        query.start_date,
        query.end_date,
        duration_minutes=query.duration_minutes,
        exclude_booking_id=query.exclude_booking_id,
    )
    return Page(slots)


def find_free_slots(
    member: Member,
    start_date: date,
    end_date: date,
    *,
    duration_minutes: int | None = None,
    exclude_booking_id: UUID | None = None,
) -> list[Interval]:
    """Return the future slots on the inclusive dates, in the business's time zone."""
    if member.status is not MemberStatus.ACTIVE:
        return []
    business = member.business
    period = convert_date_range(start_date, end_date, business.zone_info)
    blocked_time = load_blocked_time(member, period, business.buffer_minutes, exclude_booking_id)
    return compute_slots(
        expand_working_hours(member.hours, business.zone_info, start_date, end_date),
        [*blocked_time.bookings, *blocked_time.time_off, *get_busy_intervals(member, period)],
        step_minutes=business.slot_minutes,
        duration_minutes=duration_minutes or business.slot_minutes,
        now=get_current_time(),
    )


def require_availability(
    member: Member,
    interval: Interval,
    *,
    allow_outside_hours: bool,
    exclude_booking_id: UUID | None = None,
) -> None:
    """Refuse an unavailable `interval`. `allow_outside_hours` checks only for an overlap."""
    require_bookable_member(member)
    buffer_minutes = 0 if allow_outside_hours else member.business.buffer_minutes
    blocked_time = load_blocked_time(member, interval, buffer_minutes, exclude_booking_id)
    if blocked_time.bookings:
        raise SlotTakenError
    if not allow_outside_hours:
        _require_working_time(member, interval, blocked_time.time_off)


def _require_working_time(
    member: Member, interval: Interval, overlapping_time_off: list[Interval]
) -> None:
    if interval.start < get_current_time():
        raise OutsideHoursError({"start": "That time has passed."})
    if not _is_within_hours(member, interval):
        raise OutsideHoursError({"start": "That time is outside working hours."})
    if overlapping_time_off:
        raise OutsideHoursError({"start": "That time falls in time off."})


def _is_within_hours(member: Member, interval: Interval) -> bool:
    zone = member.business.zone_info
    start_date = interval.start.astimezone(zone).date()
    end_date = interval.end.astimezone(zone).date()
    working_intervals = expand_working_hours(member.hours, zone, start_date, end_date)
    return any(working.contains(interval) for working in merge_intervals(working_intervals))

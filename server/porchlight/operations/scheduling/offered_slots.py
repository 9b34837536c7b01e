"""Limits free slots to the business's minimum notice and booking window, for customers."""

from datetime import date, datetime, timedelta
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from porchlight.clock import get_current_date, get_current_time
from porchlight.intervals import Interval
from porchlight.models import Business, Member
from porchlight.operations.bookings.availability import SlotTakenError, find_free_slots


def get_notice_cutoff(business: Business) -> datetime:
    """Return the earliest start of a booking that a customer can make, move or cancel."""
    return get_current_time() + timedelta(hours=business.minimum_notice_hours)


def find_offered_slots(
    member: Member, duration_minutes: int, *, exclude_booking_id: UUID | None = None
) -> list[Interval]:
    business = member.business
    today = get_current_date(business.zone_info)
    slots = find_free_slots(
        member,
        today,
        today + timedelta(days=business.booking_window_days),
        duration_minutes=duration_minutes,
        exclude_booking_id=exclude_booking_id,
    )
    cutoff_time = get_notice_cutoff(business)
    return [slot for slot in slots if slot.start >= cutoff_time]


def get_slot_by_start(slots: list[Interval], start: datetime) -> Interval:
    for slot in slots:
        if slot.start == start:
            return slot
    raise SlotTakenError


def group_slots_by_date(slots: list[Interval], zone: ZoneInfo) -> dict[date, list[Interval]]:
    groups = groupby(slots, key=lambda slot: slot.start.astimezone(zone).date())
    return {day: list(day_slots) for day, day_slots in groups}

"""Slot computation. It reads neither the database nor the clock."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from porchlight.intervals import Interval, subtract_intervals

SLOT_ALIGNMENT = timedelta(minutes=5)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def compute_slots(
    working_intervals: Iterable[Interval],
    blocked_intervals: Iterable[Interval],
    *,
    step_minutes: int,
    duration_minutes: int,
    now: datetime,
) -> list[Interval]:
    """Divide each free range into slots, and omit those that start before `now`."""
    step, duration = timedelta(minutes=step_minutes), timedelta(minutes=duration_minutes)
    slots = []
    for free_range in subtract_intervals(working_intervals, blocked_intervals):
        start = _align_start(free_range.start)
        while (end := start + duration) <= free_range.end:
            if start >= now:
                slots.append(Interval(start, end))
            start += step
    return slots


def _align_start(start: datetime) -> datetime:
    """Round `start` up to a multiple of SLOT_ALIGNMENT."""
    return start + (EPOCH - start) % SLOT_ALIGNMENT

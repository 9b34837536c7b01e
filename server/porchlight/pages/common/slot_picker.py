"""The view model of the week strip and slot grid on the customer's pages."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from zoneinfo import ZoneInfo

from flask import request
from pydantic import TypeAdapter

from porchlight.intervals import Interval
from porchlight.operations.scheduling.offered_slots import group_slots_by_date
from porchlight.schemas.field_types import Instant

INSTANT_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Instant)


@dataclass(frozen=True)
class SlotPicker:
    slots_by_date: dict[date, list[Interval]]
    selected_date: date
    requested_start: datetime | None

    @property
    def slots(self) -> list[Interval]:
        return self.slots_by_date[self.selected_date]

    @property
    def is_requested_slot_taken(self) -> bool:
        starts = [slot.start for slot in self.slots]
        return self.requested_start is not None and self.requested_start not in starts

    @cached_property
    def week_dates(self) -> list[date]:
        monday = self.selected_date - timedelta(days=self.selected_date.weekday())
        return [monday + timedelta(days=offset) for offset in range(7)]

    @property
    def previous_week_date(self) -> date | None:
        return max((day for day in self.slots_by_date if day < self.week_dates[0]), default=None)

    @property
    def next_week_date(self) -> date | None:
        return min((day for day in self.slots_by_date if day > self.week_dates[-1]), default=None)


def get_requested_start() -> datetime | None:
    """Return the request's `start` parameter, or None if it is missing or malformed."""
    return request.values.get("start", type=INSTANT_ADAPTER.validate_python)


def build_slot_picker(slots: list[Interval], zone: ZoneInfo) -> SlotPicker | None:
    """Select the first available date from the request's `start` or `date`, or else the last."""
    if not slots:
        return None
    slots_by_date = group_slots_by_date(slots, zone)
    requested_start = get_requested_start()
    if requested_start is None:
        requested_date = request.args.get("date", date.min, type=date.fromisoformat)
    else:
        requested_date = requested_start.astimezone(zone).date()
    later_dates = (day for day in slots_by_date if day >= requested_date)
    return SlotPicker(slots_by_date, min(later_dates, default=max(slots_by_date)), requested_start)

"""Half-open intervals of UTC instants, and their conversion from local dates and hours."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from operator import attrgetter
from typing import NamedTuple
from zoneinfo import ZoneInfo

WEEKDAY_KEYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
ONE_MINUTE = timedelta(minutes=1)

HoursByWeekday = Mapping[str, Sequence[Sequence[str]]]


class Interval(NamedTuple):
    """The instants from `start` up to, but not including, `end`."""

    start: datetime
    end: datetime

    @classmethod
    def from_instants(cls, start: datetime, end: datetime) -> "Interval":
        """Convert to UTC, because arithmetic in another zone ignores daylight-saving changes."""
        return cls(start.astimezone(UTC), end.astimezone(UTC))

    @classmethod
    def from_duration(cls, start: datetime, duration_minutes: int) -> "Interval":
        return cls(start, start + timedelta(minutes=duration_minutes))

    @property
    def duration_minutes(self) -> int:
        return (self.end - self.start) // ONE_MINUTE

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end

    def add_buffer(self, buffer_minutes: int) -> "Interval":
        """Return this interval extended by `buffer_minutes` at both ends."""
        if buffer_minutes == 0:
            return self
        buffer = timedelta(minutes=buffer_minutes)
        return Interval(self.start - buffer, self.end + buffer)


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return `intervals` sorted, with overlapping and adjacent ones joined."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def subtract_intervals(
    intervals: Iterable[Interval], exclusions: Iterable[Interval]
) -> list[Interval]:
    """Return the parts of `intervals` that overlap none of `exclusions`."""
    merged_exclusions = merge_intervals(exclusions)
    remainders = []
    for interval in intervals:
        start = interval.start
        for exclusion in _find_overlapping(merged_exclusions, interval):
            if start < exclusion.start:
                remainders.append(Interval(start, exclusion.start))
            start = exclusion.end
        if start < interval.end:
            remainders.append(Interval(start, interval.end))
    return remainders


def convert_date_range(start_date: date, end_date: date, zone: ZoneInfo) -> Interval:
    """Return the interval that covers the inclusive dates in `zone`."""
    return Interval(
        convert_local_time(start_date, "00:00", zone), convert_local_time(end_date, "24:00", zone)
    )


def expand_working_hours(
    hours: HoursByWeekday, zone: ZoneInfo, start_date: date, end_date: date
) -> list[Interval]:
    """Return the sorted working intervals of the inclusive dates. None crosses local midnight."""
    intervals = []
    for day_offset in range((end_date - start_date).days + 1):
        day = start_date + timedelta(days=day_offset)
        intervals += merge_intervals(
            Interval(convert_local_time(day, start, zone), convert_local_time(day, end, zone))
            for start, end in hours[WEEKDAY_KEYS[day.weekday()]]
        )
    return [interval for interval in intervals if interval.start < interval.end]


@lru_cache(maxsize=4096)
def convert_local_time(day: date, local_time: str, zone: ZoneInfo) -> datetime:
    """Return the first instant at which clocks in `zone` reach `local_time` ("00:00" to "24:00").

    A time that a daylight-saving transition skips resolves to the instant of that transition.
    """
    hours, minutes = map(int, local_time.split(":"))
    wall_time = datetime.combine(day, time.min) + timedelta(hours=hours, minutes=minutes)
    instant = min(wall_time.replace(tzinfo=zone, fold=fold).astimezone(UTC) for fold in (0, 1))
    while instant.astimezone(zone).replace(tzinfo=None) < wall_time:
        instant += ONE_MINUTE
    return instant


def _find_overlapping(merged_intervals: list[Interval], interval: Interval) -> list[Interval]:
    first_index = bisect_right(merged_intervals, interval.start, key=attrgetter("end"))
    end_index = bisect_left(merged_intervals, interval.end, key=attrgetter("start"))
    return merged_intervals[first_index:end_index]

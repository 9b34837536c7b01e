from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator, Field

from porchlight.schemas.base import RequestSchema

LocalTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
LocalInterval = Annotated[list[LocalTime], Field(min_length=2, max_length=2)]


def sort_disjoint_intervals(intervals: list[list[str]]) -> list[list[str]]:
    sorted_intervals = sorted(intervals)
    if any(start >= end for start, end in sorted_intervals):
        raise ValueError("The end time must be after the start time.")
    if any(end > next_start for (_, end), (next_start, _) in pairwise(sorted_intervals)):
        raise ValueError("These hours overlap.")
    return sorted_intervals


DayHours = Annotated[
    list[LocalInterval], Field(max_length=6), AfterValidator(sort_disjoint_intervals)
]


class WeeklyHours(RequestSchema):
    """Half-open [start, end] intervals in the business's time zone. An omitted day is closed."""

    mon: DayHours = []
    tue: DayHours = []
    wed: DayHours = []
    thu: DayHours = []
    fri: DayHours = []
    sat: DayHours = []
    sun: DayHours = []

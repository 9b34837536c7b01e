from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from porchlight.intervals import WEEKDAY_KEYS, Interval, expand_working_hours
from porchlight.slots import compute_slots

DISTANT_PAST = datetime(2000, 1, 1, tzinfo=UTC)


def compute_day_slots(day_hours, day, zone, *, blocked=(), step_minutes=60, duration_minutes=None):
    return compute_slots(
        expand_working_hours(dict.fromkeys(WEEKDAY_KEYS, day_hours), zone, day, day),
        blocked,
        step_minutes=step_minutes,
        duration_minutes=duration_minutes or step_minutes,
        now=DISTANT_PAST,
    )


def list_utc_starts(day_hours, day="2027-01-12", zone="UTC", **options):
    slots = compute_day_slots(day_hours, date.fromisoformat(day), ZoneInfo(zone), **options)
    return [f"{slot.start:%H:%M}" for slot in slots]


def test_afternoon_hours_use_the_offset_after_a_dst_transition():
    starts = list_utc_starts([["13:00", "18:00"]], "2027-03-14", "America/New_York")

    assert starts == ["17:00", "18:00", "19:00", "20:00", "21:00"]


@pytest.mark.parametrize(
    ("day", "expected_starts"),
    [
        ("2027-03-14", ["05:00", "06:00", "07:00"]),
        ("2027-11-07", ["04:00", "05:00", "06:00", "07:00", "08:00"]),
    ],
)
def test_slots_last_elapsed_minutes_across_a_dst_transition(day, expected_starts):
    assert list_utc_starts([["00:00", "04:00"]], day, "America/New_York") == expected_starts


def test_hours_that_end_at_a_skipped_time_end_at_the_dst_transition():
    starts = list_utc_starts(
        [["01:00", "02:30"]], "2027-03-14", "America/New_York", step_minutes=30
    )

    assert starts == ["06:00", "06:30"]


def test_half_hour_offset_keeps_slots_on_the_local_hour():
    assert list_utc_starts([["09:00", "11:00"]], zone="Asia/Kolkata") == ["03:30", "04:30"]


def test_hours_can_end_at_midnight():
    assert list_utc_starts([["22:00", "24:00"]]) == ["22:00", "23:00"]


def test_last_slot_ends_within_the_hours():
    starts = list_utc_starts([["09:00", "17:00"]], step_minutes=90)

    assert starts == ["09:00", "10:30", "12:00", "13:30", "15:00"]


def test_no_slot_spans_a_break():
    starts = list_utc_starts([["09:00", "10:30"], ["11:00", "13:00"]])

    assert starts == ["09:00", "11:00", "12:00"]


def test_adjacent_intervals_form_one_range():
    starts = list_utc_starts([["09:00", "10:00"], ["10:00", "11:00"]], duration_minutes=120)

    assert starts == ["09:00"]


def test_start_of_a_free_range_is_rounded_up_to_five_minutes():
    blocked = Interval.from_duration(datetime(2027, 1, 12, 9, tzinfo=UTC), 47)

    assert list_utc_starts([["09:00", "12:00"]], blocked=[blocked]) == ["09:50", "10:50"]


# Dates on which clocks change: by an hour, by 30 minutes, and at midnight.
TRANSITION_DAYS = [
    (ZoneInfo("America/New_York"), date(2027, 3, 14)),
    (ZoneInfo("America/New_York"), date(2027, 11, 7)),
    (ZoneInfo("Australia/Lord_Howe"), date(2027, 4, 4)),
    (ZoneInfo("Australia/Lord_Howe"), date(2027, 10, 3)),
    (ZoneInfo("America/Santiago"), date(2027, 4, 3)),
    (ZoneInfo("America/Santiago"), date(2027, 9, 5)),
]
ZONED_DAYS = st.sampled_from(TRANSITION_DAYS) | st.tuples(
    st.timezones(), st.dates(date(2027, 1, 1), date(2030, 12, 31))
)


def format_minute(minute):
    return f"{minute // 60:02}:{minute % 60:02}"


def list_local_minutes(slot, zone, day):
    """Return each minute of `slot` as wall-clock minutes since the start of `day`.

    The second pass through a repeated hour is omitted, since its wall-clock time is ambiguous.
    """
    instants = [slot.start + timedelta(minutes=offset) for offset in range(slot.duration_minutes)]
    local_times = [instant.astimezone(zone) for instant in instants]
    return [
        (local.date() - day).days * 1440 + local.hour * 60 + local.minute
        for local in local_times
        if local.fold == 0
    ]


@seed(20270111)
@settings(max_examples=500, deadline=None, database=None)
@given(
    zoned_day=ZONED_DAYS,
    boundaries=st.lists(st.integers(0, 1440), min_size=2, max_size=6, unique=True).map(sorted),
    booking_minutes=st.lists(st.tuples(st.integers(-720, 1500), st.integers(5, 240)), max_size=4),
    step_minutes=st.integers(15, 240),
    duration_minutes=st.integers(5, 240),
)
def test_no_slot_leaves_the_hours_or_overlaps_a_booking(
    zoned_day, boundaries, booking_minutes, step_minutes, duration_minutes
):
    zone, day = zoned_day
    minute_ranges = list(zip(boundaries[::2], boundaries[1::2], strict=False))
    working_minutes = {minute for start, end in minute_ranges for minute in range(start, end)}
    day_start = datetime.combine(day, time.min, zone).astimezone(UTC)
    bookings = [
        Interval.from_duration(day_start + timedelta(minutes=offset), minutes)
        for offset, minutes in booking_minutes
    ]

    slots = compute_day_slots(
        [[format_minute(start), format_minute(end)] for start, end in minute_ranges],
        day,
        zone,
        blocked=bookings,
        step_minutes=step_minutes,
        duration_minutes=duration_minutes,
    )

    for slot in slots:
        assert set(list_local_minutes(slot, zone, day)) <= working_minutes
        assert all(slot.end <= booking.start or booking.end <= slot.start for booking in bookings)

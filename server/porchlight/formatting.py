"""Formats dates and times for emails, notifications and public pages."""

from datetime import date, datetime
from functools import cache
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_name


def format_day(day: date) -> str:
    """Return text such as "Wed, Jan 13"."""
    return f"{day:%a, %b} {day.day}"


def format_clock_time(instant: datetime, zone: ZoneInfo) -> str:
    """Return text such as "2:00 PM"."""
    return f"{instant.astimezone(zone):%I:%M %p}".removeprefix("0")


def format_day_and_time(instant: datetime, zone: ZoneInfo) -> str:
    """Return text such as "Wed, Jan 13 at 2:00 PM"."""
    return f"{format_day(instant.astimezone(zone))} at {format_clock_time(instant, zone)}"


def format_duration(duration_minutes: int) -> str:
    """Return text such as "45 min", "1 hour" or "2 hours 30 min"."""
    hours, minutes = divmod(duration_minutes, 60)
    if hours == 0:
        return f"{minutes} min"
    hours_text = "1 hour" if hours == 1 else f"{hours} hours"
    return f"{hours_text} {minutes} min" if minutes else hours_text


@cache
def format_timezone_name(timezone: str) -> str:
    """Return the display name of an IANA key, such as "Eastern Time"."""
    name = get_timezone_name(ZoneInfo(timezone), locale="en_US")
    return timezone.removeprefix("Etc/") if name.startswith("Unknown Region") else name

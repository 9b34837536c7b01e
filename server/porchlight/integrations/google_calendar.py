from typing import Protocol

from porchlight.settings import Settings


class CalendarClient(Protocol):
    """Google's OAuth and Calendar APIs."""


def create_calendar_client(settings: Settings) -> CalendarClient | None:
    return None

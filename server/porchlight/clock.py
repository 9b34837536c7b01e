from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(zone: ZoneInfo) -> date:
    return get_current_time().astimezone(zone).date()

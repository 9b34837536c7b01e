"""The IANA time zones that a business can use, described with CLDR's English names."""

from dataclasses import dataclass
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location

from porchlight.formatting import format_timezone_name

LOCALE = Locale("en", "US")
UNIVERSAL_KEYS = ("Etc/GMT", "Etc/UTC")


@dataclass(frozen=True)
class Timezone:
    key: str
    # Legacy keys that devices still report, such as Asia/Calcutta for Asia/Kolkata.
    aliases: list[str]
    name: str
    city: str
    country: str | None


@cache
def list_timezones() -> list[Timezone]:
    """Return UTC, GMT and every zone that belongs to a country, ordered by city."""
    installed_keys = available_timezones()
    timezones = [
        _describe_timezone(key, installed_keys)
        for key in installed_keys
        if key in UNIVERSAL_KEYS or _get_country_name(key)
    ]
    return sorted(timezones, key=lambda timezone: timezone.city)


def is_supported_timezone(key: str) -> bool:
    return any(key == timezone.key or key in timezone.aliases for timezone in list_timezones())


def _describe_timezone(key: str, installed_keys: set[str]) -> Timezone:
    aliases = {alias for alias, target in get_global("zone_aliases").items() if target == key}
    return Timezone(
        key=key,
        aliases=sorted(aliases & installed_keys),
        name=format_timezone_name(key),
        city=get_timezone_location(ZoneInfo(key), locale=LOCALE, return_city=True),
        country=_get_country_name(key),
    )


def _get_country_name(key: str) -> str | None:
    if key.startswith("Etc/"):
        return None
    return LOCALE.territories.get(get_global("zone_territories").get(key))

"""Absolute URLs, built from the settings and never from a request's Host header."""

from urllib.parse import urlencode

from porchlight.settings import get_settings


def build_public_url(path: str, /, **query: str) -> str:
    """Return the URL of `path`, which starts with a slash, on this server."""
    return _append_query(str(get_settings().public_url).rstrip("/") + path, query)


def build_app_url(screen_path: str, /, **query: str) -> str:
    """Return the deep link for `screen_path`, such as `leads/<id>`."""
    return _append_query(get_settings().app_url + screen_path, query)


def build_open_app_url(screen_path: str, /, **query: str) -> str:
    """Return a web URL whose page opens `screen_path`. Mail clients drop custom-scheme links."""
    return build_public_url(f"/open/{screen_path}", **query)


def _append_query(url: str, query: dict[str, str]) -> str:
    return f"{url}?{urlencode(query)}" if query else url

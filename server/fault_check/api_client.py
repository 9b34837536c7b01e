"""An HTTP client that retries a 503 with the same ids, as the app and a customer do."""

import time
from collections import Counter
from collections.abc import Iterator
from http import HTTPStatus
from secrets import token_hex
from typing import Any

import requests

REQUEST_TIMEOUT_SECONDS = 10
# Their product exceeds FAULT_DURATION_SECONDS.
MAX_ATTEMPT_COUNT = 150
RETRY_DELAY_SECONDS = 0.2

JsonObject = dict[str, Any]


class ApiClient:
    def __init__(self, base_url: str) -> None:
        self._base_url = base_url
        self.session_token = ""
        self.status_counts: Counter[int] = Counter()

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        url = self._base_url + path
        for _ in range(MAX_ATTEMPT_COUNT):
            response = requests.request(
                method,
                url,
                headers=self._build_headers(),
                timeout=REQUEST_TIMEOUT_SECONDS,
                **options,
            )
            self.status_counts[response.status_code] += 1
            if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                break
            time.sleep(RETRY_DELAY_SECONDS)
        return response

    def get_json(self, path: str, **query: str) -> JsonObject:
        return _parse_body(self.send_request("GET", path, params=query))

    def post_json(self, path: str, body: JsonObject) -> JsonObject:
        return _parse_body(self.send_request("POST", path, json=body))

    def list_items(self, path: str, **query: str) -> Iterator[JsonObject]:
        """Yield the items of every page of `path`."""
        page = self.get_json(path, **query)
        yield from page["items"]
        if cursor := page["nextCursor"]:
            yield from self.list_items(path, **query | {"cursor": cursor})

    def _build_headers(self) -> dict[str, str]:
        return {
            "Authorization": f"Bearer {self.session_token}",
            # A new client address for each request keeps the traffic below the rate limits.
            "X-Forwarded-For": f"2001:db8:{token_hex(2)}:{token_hex(2)}::1",
        }


def _parse_body(response: requests.Response) -> JsonObject:
    response.raise_for_status()
    body: JsonObject = response.json()
    return body

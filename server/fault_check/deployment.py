"""Starts a stack with one business, whose owner has connected the Google mock."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from benchmarks.processes import wait_until
from benchmarks.stack import Stack, run_stack
from fault_check.api_client import ApiClient
from fault_check.google_mock import GoogleMock, run_google_mock

OWNER_EMAIL = "owner@example.com"
BUSINESS = {
    "name": "Maple Cleaning",
    "ownerName": "Dana Reyes",
    "timezone": "America/New_York",
    "slotMinutes": 60,
    "hours": {"mon": [["09:00", "17:00"]]},
}


@dataclass(frozen=True)
class Deployment:
    stack: Stack
    google: GoogleMock
    client: ApiClient
    slug: str
    owner_id: str
    thank_you_text: str


def list_email_files(stack: Stack) -> list[Path]:
    return list(stack.mailbox_directory.glob("new/*"))


@contextmanager
def run_deployment() -> Iterator[Deployment]:
    with (
        run_google_mock() as google,
        run_stack(**google.build_environment()) as stack,
    ):
        client = ApiClient(stack.base_url)
        credentials = {"email": OWNER_EMAIL, "password": "fault-check-password"}
        client.session_token = client.post_json("/auth/signup", credentials)["token"]
        wait_until(lambda: list_email_files(stack), "the worker sends the verification email")
        client.post_json("/business", BUSINESS)
        authorization_url = client.post_json("/calendar/authorizations", {})["url"]
        client.post_json("/calendar/connection", google.grant_consent(authorization_url))
        account = client.get_json("/me")
        yield Deployment(
            stack=stack,
            google=google,
            client=client,
            slug=account["business"]["slug"],
            owner_id=account["member"]["id"],
            thank_you_text=client.get_json("/form")["thankYouText"],
        )

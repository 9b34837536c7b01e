"""Posts the form, replies and books in a loop, and records what the server acknowledged."""

import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from threading import Event
from uuid import uuid4

from fault_check.deployment import Deployment

THREAD_COUNT = 2
# Keeps the total below the daily limit of 500 messages.
MAX_CUSTOMERS_PER_THREAD = 200
CUSTOMER_INTERVAL_SECONDS = 0.5
FIRST_SLOT_START = datetime.now(UTC).replace(minute=0, second=0, microsecond=0) + timedelta(days=7)


@dataclass(frozen=True)
class Customer:
    """The acknowledged writes for one customer."""

    email: str
    lead_id: str
    # Also the body of the message.
    message_id: str
    # None if another customer got the slot.
    booking_id: str | None
    slot_index: int


@dataclass
class TrafficLog:
    customers: list[Customer] = field(default_factory=list)
    form_latencies_seconds: list[float] = field(default_factory=list)


@contextmanager
def run_traffic(deployment: Deployment) -> Iterator[TrafficLog]:
    """Send traffic until the block ends. An unexpected response raises on exit."""
    log, is_stopped = TrafficLog(), Event()

    def send_customer_requests(thread_index: int) -> None:
        # Every thread requests the same slots, so each slot is contended.
        for slot_index in range(MAX_CUSTOMERS_PER_THREAD):
            email = f"customer-{thread_index}-{slot_index}@example.com"
            log.form_latencies_seconds.append(_time_form_post(deployment, email))
            log.customers.append(_reply_and_book(deployment, email, slot_index))
            if is_stopped.wait(CUSTOMER_INTERVAL_SECONDS):
                return

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [executor.submit(send_customer_requests, index) for index in range(THREAD_COUNT)]
        try:
            yield log
        finally:
            is_stopped.set()
    for future in futures:
        future.result()


def _time_form_post(deployment: Deployment, email: str) -> float:
    form = {"name": "Priya Raman", "email": email, "submissionId": str(uuid4())}
    start_time = time.monotonic()
    deployment.client.send_request("POST", f"/f/{deployment.slug}", data=form).raise_for_status()
    return time.monotonic() - start_time


def _reply_and_book(deployment: Deployment, email: str, slot_index: int) -> Customer:
    lead = next(deployment.client.list_items("/leads", search=email), None)
    if lead is None:
        raise LookupError(f"The acknowledged lead with email={email} does not exist")
    message_id = str(uuid4())
    deployment.client.post_json(
        f"/leads/{lead['id']}/messages", {"id": message_id, "body": message_id}
    )
    booking_id = _book_slot(deployment, lead["id"], slot_index)
    return Customer(email, lead["id"], message_id, booking_id, slot_index)


def _book_slot(deployment: Deployment, lead_id: str, slot_index: int) -> str | None:
    booking_id = str(uuid4())
    booking = {
        "id": booking_id,
        "leadId": lead_id,
        "memberId": deployment.owner_id,
        "start": (FIRST_SLOT_START + timedelta(hours=slot_index)).isoformat(),
        "allowOutsideHours": True,
    }
    response = deployment.client.send_request("POST", "/bookings", json=booking)
    if response.status_code == HTTPStatus.CONFLICT:
        return None
    response.raise_for_status()
    return booking_id

"""Compares the acknowledged writes with the API, the SMTP sink and the Google mock."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from email import message_from_bytes, policy
from uuid import UUID

from fault_check.deployment import OWNER_EMAIL, Deployment, list_email_files
from fault_check.traffic import Customer


def find_write_failures(deployment: Deployment, customers: Sequence[Customer]) -> list[str]:
    """Check that each acknowledged write is stored exactly once, and that no other is."""
    client = deployment.client
    booked_customers = [customer for customer in customers if customer.booking_id]
    messages = [
        message
        for customer in customers
        for message in client.list_items(f"/leads/{customer.lead_id}/messages")
    ]
    return [
        *_compare_values(
            "leads",
            expected=(customer.email for customer in customers),
            actual=(lead["email"] for lead in client.list_items("/leads")),
        ),
        *_compare_values(
            "sent messages",
            expected=(customer.message_id for customer in customers),
            actual=(message["id"] for message in messages if message["status"] == "sent"),
        ),
        *_compare_values(
            "bookings",
            expected=(customer.booking_id for customer in booked_customers),
            actual=(booking["id"] for booking in client.list_items("/bookings")),
        ),
        *_compare_values(
            "booked slots",
            expected={customer.slot_index for customer in customers},
            actual=(customer.slot_index for customer in booked_customers),
        ),
    ]


def find_calendar_failures(deployment: Deployment, customers: Sequence[Customer]) -> list[str]:
    event_ids = [UUID(customer.booking_id).hex for customer in customers if customer.booking_id]
    stored_ids = [booking["gcalEventId"] for booking in deployment.client.list_items("/bookings")]
    return [
        *_compare_values(
            "calendar events", expected=event_ids, actual=deployment.google.list_event_ids()
        ),
        *_compare_values("stored event ids", expected=event_ids, actual=filter(None, stored_ids)),
    ]


def count_email_copies(deployment: Deployment, customers: Sequence[Customer]) -> list[int]:
    """Return the number of received copies of each email that `customers` caused."""
    texts_by_recipient = _read_mailbox(deployment)
    return [
        sum(expected_text in text for text in texts_by_recipient[recipient])
        for customer in customers
        for recipient, expected_text in _list_expected_emails(deployment, customer)
    ]


def _list_expected_emails(deployment: Deployment, customer: Customer) -> list[tuple[str, str]]:
    """Return the recipient and an identifying text of each email."""
    emails = [
        (OWNER_EMAIL, customer.lead_id),
        (customer.email, deployment.thank_you_text),
        (customer.email, customer.message_id),
    ]
    if customer.booking_id:
        emails.append((customer.email, "METHOD:REQUEST"))
    return emails


def _read_mailbox(deployment: Deployment) -> defaultdict[str, list[str]]:
    texts_by_recipient = defaultdict(list)
    for path in list_email_files(deployment.stack):
        email = message_from_bytes(path.read_bytes(), policy=policy.default)
        text = "".join(part.get_content() for part in email.walk() if not part.is_multipart())
        texts_by_recipient[str(email["To"])].append(text)
    return texts_by_recipient


def _compare_values(
    description: str, *, expected: Iterable[object], actual: Iterable[object]
) -> list[str]:
    expected_counts, actual_counts = Counter(expected), Counter(actual)
    differences = {
        "missing": (expected_counts - actual_counts).total(),
        "unexpected": (actual_counts - expected_counts).total(),
    }
    return [f"{count} {kind} {description}" for kind, count in differences.items() if count]

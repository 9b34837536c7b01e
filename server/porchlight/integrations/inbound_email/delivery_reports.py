"""Recognizes the reports that mail servers send about our emails."""

import re
from dataclasses import dataclass
from email.message import Message

from flufl.bounce import scan_message

from porchlight.integrations.inbound_email.charsets import decode_text
from porchlight.integrations.inbound_email.mime import get_payload_bytes, parse_mime

MAX_SCANNED_BYTES = 50_000
MAIL_SERVER_SENDER = re.compile(r"(^|<)(mailer-daemon|postmaster)\b", re.IGNORECASE)
MESSAGE_ID_HEADER = re.compile(r"^Message-ID:\s*(<[^<>\s]+>)", re.IGNORECASE | re.MULTILINE)
STATUS_CODE = re.compile(r"(?<![\d.])[45]\.\d{1,3}\.\d{1,3}(?![\d.])")


@dataclass(frozen=True)
class DeliveryReport:
    # False for a delay warning, a delivery confirmation or a read receipt.
    is_failure: bool
    # An RFC 3463 code such as "5.1.1", or "" if the report has none.
    status_code: str
    # Every Message-ID in the report, which includes that of the reported email.
    message_ids: set[str]


def parse_delivery_report(message: Message, raw_email: bytes) -> DeliveryReport | None:
    """Return None unless `message`, which was parsed from `raw_email`, is a report."""
    if message.get_content_type() == "multipart/report":
        return _parse_standard_report(message)
    if MAIL_SERVER_SENDER.search(message.get("From", "")):
        # The detectors of flufl.bounce scan every line.
        return _parse_free_form_report(parse_mime(raw_email[:MAX_SCANNED_BYTES]))
    return None


def _parse_standard_report(message: Message) -> DeliveryReport:
    """Read an RFC 3464 report, in which the parser exposes each recipient's fields as a part."""
    statuses = [
        part.get("Status", "")
        for part in message.walk()
        if part.get("Action", "").lower().startswith("fail")
    ]
    status_code = _find_status_code(" ".join(statuses))
    return DeliveryReport(bool(statuses), status_code, _find_message_ids(message))


def _parse_free_form_report(message: Message) -> DeliveryReport:
    is_failure = "X-Failed-Recipients" in message or bool(scan_message(message))
    status_code = _find_status_code(_join_text_parts(message))
    return DeliveryReport(is_failure, status_code, _find_message_ids(message))


def _find_status_code(text: str) -> str:
    match = STATUS_CODE.search(text)
    return match[0] if match else ""


def _find_message_ids(message: Message) -> set[str]:
    """A report replies to the original email, attaches it, or copies its headers as text."""
    return {
        message.get("In-Reply-To", "").strip(),
        *(part.get("Message-ID", "").strip() for part in message.walk()),
        *MESSAGE_ID_HEADER.findall(_join_text_parts(message)),
    }


def _join_text_parts(message: Message) -> str:
    text_parts = [part for part in message.walk() if part.get_content_maintype() == "text"]
    return decode_text(b"\n".join(map(get_payload_bytes, text_parts))[:MAX_SCANNED_BYTES])

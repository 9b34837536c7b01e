"""Recognizes the reports that mail servers send about outgoing emails."""

import re
from dataclasses import dataclass
from email.message import Message

from porchlight.integrations.inbound_email.mime import decode_text, get_payload_bytes

MAX_SCANNED_BYTES = 50_000
MAIL_SERVER_SENDER = re.compile(r"(^|<)(mailer-daemon|postmaster)\b", re.IGNORECASE)
DELAY_SUBJECT = re.compile(r"delay|warning|deferred", re.IGNORECASE)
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


def parse_delivery_report(message: Message) -> DeliveryReport | None:
    """Return None unless `message` is a report, in the RFC 3464 format or as free text."""
    if message.get_content_type() != "multipart/report" and not _is_from_mail_server(message):
        return None
    text = _join_text_parts(message)
    status_codes = STATUS_CODE.findall(" ".join([*_collect_header(message, "Status"), text]))
    return DeliveryReport(
        is_failure=_is_failure_report(message),
        status_code=status_codes[0] if status_codes else "",
        # A report replies to the original email, attaches it, or copies its headers as text.
        message_ids={
            message.get("In-Reply-To", "").strip(),
            *_collect_header(message, "Message-ID"),
            *MESSAGE_ID_HEADER.findall(text),
        },
    )


def _is_failure_report(message: Message) -> bool:
    if actions := _collect_header(message, "Action"):
        return any(action.lower().startswith("fail") for action in actions)
    return _is_from_mail_server(message) and not DELAY_SUBJECT.search(message.get("Subject", ""))


def _is_from_mail_server(message: Message) -> bool:
    return MAIL_SERVER_SENDER.search(message.get("From", "")) is not None


def _collect_header(message: Message, name: str) -> list[str]:
    """Return header `name` of every part. The parser makes each recipient's fields a part."""
    return [part.get(name, "").strip() for part in message.walk() if name in part]


def _join_text_parts(message: Message) -> str:
    text_parts = [part for part in message.walk() if part.get_content_maintype() == "text"]
    return decode_text(b"\n".join(map(get_payload_bytes, text_parts))[:MAX_SCANNED_BYTES])

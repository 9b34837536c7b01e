"""Reads a customer's reply from a MIME message."""

import hashlib
from dataclasses import dataclass
from email.message import Message

from porchlight.integrations.inbound_email.attributions import ADDRESS
from porchlight.integrations.inbound_email.content import AttachedFile, extract_files, extract_text
from porchlight.integrations.inbound_email.mime import decode_encoded_words
from porchlight.integrations.inbound_email.quotes import remove_quoted_history


@dataclass(frozen=True)
class Reply:
    sender_address: str | None
    new_text: str
    full_text: str
    files: list[AttachedFile]
    is_automatic: bool
    # Equal for two deliveries of one email, whatever headers the relays added.
    digest: str


def parse_reply(message: Message) -> Reply:
    full_text = extract_text(message)
    files = extract_files(message)
    new_text = remove_quoted_history(full_text)
    if not new_text and not files:
        # The customer wrote inside the quote, or only in the subject.
        new_text = full_text or decode_encoded_words(message.get("Subject", ""))
    sender_addresses = ADDRESS.findall(message.get("From", "").lower())
    return Reply(
        sender_address=sender_addresses[-1] if sender_addresses else None,
        new_text=new_text,
        full_text=full_text or new_text,
        files=files,
        is_automatic=_is_automatic(message),
        digest=_compute_digest(message, full_text, files),
    )


def _is_automatic(message: Message) -> bool:
    """Check the RFC 3834 header, and the ones that older autoresponders set."""
    return (
        not message.get("Auto-Submitted", "no").strip().lower().startswith("no")
        or message.get("Precedence", "").strip().lower() == "auto_reply"
        or "X-Autoreply" in message
        or "X-Autorespond" in message
    )


def _compute_digest(message: Message, text: str, files: list[AttachedFile]) -> str:
    """Hash the content too, because some clients omit or reuse the Message-ID."""
    identifier = message.get("Message-ID") or message.get("Date", "")
    digest = hashlib.sha256(f"{identifier.strip()}\n{text}".encode())
    for file in files:
        digest.update(file.data)
    return digest.hexdigest()

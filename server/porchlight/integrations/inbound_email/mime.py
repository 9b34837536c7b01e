"""Parses MIME in bounded time, however malformed the input is."""

import re
from contextlib import suppress
from email import policy
from email.errors import MessageError
from email.message import Message
from email.parser import BytesParser
from email.policy import Compat32

import webencodings

from porchlight.characters import UNSTORABLE_CHARACTERS

# 25 MB of base64 has about 340,000 lines.
MAX_LINE_COUNT = 450_000
MAX_BOUNDARY_COUNT = 500
MAX_CONTAINER_COUNT = 20
MAX_HEADER_LENGTH = 2_000
MAX_UNSTRUCTURED_BYTES = 200_000
# For a charset such as "unknown-8bit", which names no encoding.
DEFAULT_ENCODING = "windows-1252"
CONTAINER_HEADER = re.compile(rb"\ncontent-type:\s{0,80}(?:multipart|message)/", re.IGNORECASE)
# What the email package raises for malformed headers and parameters, and for very deep nesting.
MALFORMED_MIME_ERRORS = (MessageError, TypeError, ValueError, RecursionError)


class LenientPolicy(Compat32):
    """Returns headers as truncated strings. `policy.default` raises on some malformed ones."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        return decode_text(value[:MAX_HEADER_LENGTH].encode(errors="surrogateescape"))


def parse_mime(raw_email: bytes) -> Message:
    """Parse `raw_email`. If it is malformed or too complex, its body becomes one text part."""
    if not _is_too_complex(raw_email):
        with suppress(*MALFORMED_MIME_ERRORS):
            message = BytesParser(policy=LenientPolicy()).parsebytes(raw_email)
            _validate_parameters(message)
            return message
    return _parse_without_structure(raw_email)


def decode_text(data: bytes, charset: str = "utf-8") -> str:
    """Return `data` as text that PostgreSQL can store."""
    text, _ = webencodings.decode(data, webencodings.lookup(charset) or DEFAULT_ENCODING)
    return UNSTORABLE_CHARACTERS.sub("", text)


def decode_encoded_words(header_value: str) -> str:
    """Decode the RFC 2047 encoded words in `header_value`, and return it as one line."""
    text = " ".join(header_value.split())
    with suppress(*MALFORMED_MIME_ERRORS):
        text = policy.default.header_factory("Subject", text)
    return " ".join(decode_text(text.encode(errors="replace")).split())


def get_payload_bytes(part: Message) -> bytes:
    payload = part.get_payload(decode=True)
    return payload if isinstance(payload, bytes) else b""


def list_subparts(part: Message) -> list[Message]:
    if not part.is_multipart():
        return []
    return [subpart for subpart in part.get_payload() if isinstance(subpart, Message)]


def _is_too_complex(raw_email: bytes) -> bool:
    return (
        raw_email.count(b"\n") > MAX_LINE_COUNT
        or raw_email.count(b"\r") > MAX_LINE_COUNT
        or raw_email.count(b"\n--") > MAX_BOUNDARY_COUNT
        or len(CONTAINER_HEADER.findall(raw_email)) > MAX_CONTAINER_COUNT
    )


def _validate_parameters(message: Message) -> None:
    """Read each parameter that callers use, so that a malformed one raises here."""
    for part in message.walk():
        part.get_content_charset()
        part.get_filename()


def _parse_without_structure(raw_email: bytes) -> Message:
    parser = BytesParser(policy=LenientPolicy())
    message = parser.parsebytes(raw_email[:MAX_UNSTRUCTURED_BYTES], headersonly=True)
    del message["Content-Type"]
    del message["Content-Disposition"]
    return message

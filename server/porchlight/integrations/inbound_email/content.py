"""Extracts the text and the files of a MIME message."""

import mimetypes
import re
from contextlib import suppress
from dataclasses import dataclass
from email.message import Message
from pathlib import PurePath

from porchlight.integrations.images import InvalidImageError, normalize_image
from porchlight.integrations.inbound_email.html_text import convert_html_to_text
from porchlight.integrations.inbound_email.mime import (
    MALFORMED_MIME_ERRORS,
    decode_encoded_words,
    decode_text,
    get_payload_bytes,
    list_subparts,
)
from porchlight.models.attachment import BINARY_CONTENT_TYPE, IMAGE_CONTENT_TYPES

MAX_TEXT_LENGTH = 100_000
# File systems allow 255 bytes, and a character takes up to four.
MAX_FILENAME_LENGTH = 60
UNSAFE_FILENAME_CHARACTERS = re.compile(r'[/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069]')
# What Apple Mail and Outlook leave in the text where an image was.
IMAGE_PLACEHOLDER = re.compile(r"\ufffc|\[cid:[^\[\]\s]+\]")
# RFC 3676: a line that ends in a space continues on the next, unless it is the signature mark.
SOFT_LINE_BREAK = re.compile(r"^(?!>|-- $)(.+) \n(?=[^>\n])", re.MULTILINE)
HEIF_SIGNATURE = re.compile(rb".{4}ftyp(hei[cx]|mif1)", re.DOTALL)
IMAGE_SIGNATURES = {
    "image/gif": re.compile(rb"GIF8[79]a"),
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
}


@dataclass(frozen=True)
class AttachedFile:
    filename: str
    content_type: str
    data: bytes


def extract_text(message: Message) -> str:
    """Return all the inline text of `message`, quoted history included."""
    text = IMAGE_PLACEHOLDER.sub("", _read_text(message).strip()[:MAX_TEXT_LENGTH])
    text = "\n".join(line.rstrip() for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", text).strip()


def extract_files(part: Message) -> list[AttachedFile]:
    if part.get_content_maintype() == "multipart":
        return [file for subpart in list_subparts(part) for file in extract_files(subpart)]
    if _is_body_text(part):
        return []
    # An attached email has a subpart in place of a payload.
    data = get_payload_bytes(part) or b"".join(map(_serialize_email, list_subparts(part)))
    return [_build_file(_get_filename(part), part.get_content_type(), data)] if data else []


def _read_text(part: Message) -> str:
    if _is_body_text(part):
        return _decode_body(part)
    if part.get_content_maintype() != "multipart":
        return ""
    texts = (text for text in map(_read_text, list_subparts(part)) if text.strip())
    if part.get_content_subtype() == "alternative":
        return next(texts, "")
    return "\n\n".join(texts)


def _is_body_text(part: Message) -> bool:
    if part.get_content_maintype() == "multipart":
        # Without a matching boundary, the parser leaves the content as one string.
        return not part.is_multipart()
    is_file = part.get_content_disposition() == "attachment" or part.get_filename()
    return part.get_content_type() in {"text/plain", "text/html"} and not is_file


def _decode_body(part: Message) -> str:
    charset = part.get_content_charset("utf-8")
    text = decode_text(get_payload_bytes(part), charset).replace("\r\n", "\n")
    if part.get_content_subtype() == "html":
        return convert_html_to_text(text)
    if part.get_param("format") == "flowed":
        replacement = r"\1" if part.get_param("delsp") == "yes" else r"\1 "
        return SOFT_LINE_BREAK.sub(replacement, text[:MAX_TEXT_LENGTH])
    return text


def _serialize_email(message: Message) -> bytes:
    try:
        return bytes(message)
    except MALFORMED_MIME_ERRORS:
        return extract_text(message).encode()


def _get_filename(part: Message) -> str:
    filename = UNSAFE_FILENAME_CHARACTERS.sub("_", decode_encoded_words(part.get_filename("")))
    default_filename = "attachment" + (mimetypes.guess_extension(part.get_content_type()) or "")
    return filename[-MAX_FILENAME_LENGTH:].strip(". ") or default_filename


def _build_file(filename: str, declared_type: str, data: bytes) -> AttachedFile:
    """Type an image by its bytes, since senders mislabel files, and convert HEIC to JPEG."""
    for content_type, signature in IMAGE_SIGNATURES.items():
        if signature.match(data):
            return AttachedFile(filename, content_type, data)
    if HEIF_SIGNATURE.match(data):
        with suppress(InvalidImageError):
            return AttachedFile(
                f"{PurePath(filename).stem}.jpg", "image/jpeg", normalize_image(data)
            )
    is_mislabeled = declared_type in IMAGE_CONTENT_TYPES
    return AttachedFile(filename, BINARY_CONTENT_TYPE if is_mislabeled else declared_type, data)

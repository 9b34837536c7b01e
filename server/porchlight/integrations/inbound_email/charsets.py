"""Decodes text whose declared charset may be missing, wrong or unknown."""

from contextlib import suppress

from porchlight.schemas.field_types import UNSTORABLE_CHARACTERS

FALLBACK_CODEC = "cp1252"
CODECS_BY_CHARSET = {
    # Mail clients declare these charsets for text in their supersets.
    "us-ascii": "cp1252",
    "iso-8859-1": "cp1252",
    "big5": "cp950",
    "gb2312": "gb18030",
    "ks_c_5601-1987": "cp949",
    "shift_jis": "cp932",
    # Python has other names for these.
    "iso-8859-8-i": "iso-8859-8",
    "windows-874": "cp874",
    # These Python codecs are not charsets, and take quadratic time.
    "idna": FALLBACK_CODEC,
    "punycode": FALLBACK_CODEC,
}


def decode_text(data: bytes, charset: str | None = None) -> str:
    """Return `data` as text that PostgreSQL can store. No input raises an error."""
    return UNSTORABLE_CHARACTERS.sub("", _decode_bytes(data, charset or FALLBACK_CODEC))


def _decode_bytes(data: bytes, charset: str) -> str:
    # Non-ASCII text in another charset is almost never valid UTF-8.
    if not data.isascii():
        with suppress(UnicodeDecodeError):
            return data.decode("utf-8-sig")
    try:
        return data.decode(CODECS_BY_CHARSET.get(charset, charset), errors="replace")
    except (LookupError, ValueError):
        return data.decode(FALLBACK_CODEC, errors="replace")

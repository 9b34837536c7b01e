"""Unicode character classes, shared by input validation, search and email parsing."""

import re
import unicodedata

# Control characters other than whitespace, and unpaired surrogates. PostgreSQL refuses NUL.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
# Zero-width characters, direction marks and variation selectors, which copy and paste adds.
INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]"
)
DASHES = re.compile("[\u2010-\u2015\u2212\u30fc]")
MIDDLE_DOTS = re.compile("[\u00b7\u2022\u2027\u2219\u22c5\u30fb]")


def normalize_unicode(text: str) -> str:
    """Return `text` in NFKC, without INVISIBLE_CHARACTERS or surrounding whitespace."""
    return INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", text)).strip()

"""Recognizes an attribution: the sentence, such as "On <date>, <sender> wrote:", above a quote.

Wording alone is never enough, because a customer can also write "My landlord wrote:".
"""

import re
from collections.abc import Sequence

from porchlight.schemas.field_types import INVISIBLE_CHARACTERS

MAX_ATTRIBUTION_LENGTH = 300
MAX_ATTRIBUTION_LINE_COUNT = 3

ADDRESS = re.compile(r"[\w.+='-]{1,64}@[\w.-]+")
DATE = re.compile(r"(?<!\d)(19|20)\d\d(?!\d)|\d{1,2}[./-]\d{1,2}[./-]\d\d")
CLOCK_TIME = re.compile(r"\d:\d\d|kl[.o]? \d")
WORDING = re.compile(
    r"(wrote|schrieb|écrit|escribió|escreveu|scritto|schreef|geschreven|skrev|kirjoitti|napisał"
    r"|pisze|napsal|írta|scris|yazd|написа|пише|έγραψε|viết|menulis|写道|寫道|작성|のメール)"
    r".{0,100}([:\uff1a]|--)$"
    # In any other language: a time, then the sender's address near a final colon.
    r"|\d:\d\d.{1,150}@[\w.-]+ ?[>)].{0,30}[:\uff1a]$"
    # Gmail's format without a verb, which starts with a numeric date.
    r"|^\d{4}[/-]\d.{1,150}@[\w.-]+>:?$"
)
# Some clients run an attribution into the text before or after it, or wrap it before a ">".
MISSING_LINE_BREAK = re.compile(
    r"(?<=[^\s>-])[ -]{1,8}(?=(On|Am|Le|El|Em|Op|Il) .{0,30}\d{4}.{0,9}\d:\d\d.{1,200}:$)"
    r"|(?<=> wrote:) +(?=\S)",
    re.MULTILINE,
)
LINE_BREAK_INSIDE_ADDRESS = re.compile(r"(<\n?[^<>@\s]{1,80}@[\w.-]{1,255})\n>")


def normalize_attribution_breaks(text: str) -> str:
    """Put each attribution on lines of its own, none of which starts with `>`."""
    lines = LINE_BREAK_INSIDE_ADDRESS.sub(r"\1>", text).split("\n")
    return "\n".join(
        line if line.startswith(">") else MISSING_LINE_BREAK.sub("\n", line) for line in lines
    )


def find_attribution(lines: Sequence[str], last_index: int) -> Sequence[str]:
    """Return the lines of the attribution that ends at `last_index`, or an empty sequence."""
    for first_index in range(max(last_index + 1 - MAX_ATTRIBUTION_LINE_COUNT, 0), last_index + 1):
        candidate = lines[first_index : last_index + 1]
        if _is_attribution(candidate):
            return candidate
    return []


def has_time_or_address(attribution: Sequence[str]) -> bool:
    return any(CLOCK_TIME.search(line) or "@" in line for line in attribution)


def has_date(text: str) -> bool:
    return DATE.search(ADDRESS.sub("", text)) is not None


def _is_attribution(lines: Sequence[str]) -> bool:
    text = INVISIBLE_CHARACTERS.sub("", " ".join(lines)).strip()
    if not all(lines) or len(text) > MAX_ATTRIBUTION_LENGTH or not WORDING.search(text):
        return False
    # The first line holds the only date or the only sender, or else it is the customer's own.
    first_line, remainder = lines[0], " ".join(lines[1:])
    has_only_date = has_date(first_line) and not has_date(remainder)
    has_only_sender = "<" in first_line and "<" not in remainder
    if not remainder:
        return has_only_date or has_only_sender
    return (has_only_date and CLOCK_TIME.search(text) is not None) or has_only_sender

"""Recognizes an attribution: the sentence, such as "On <date>, <sender> wrote:", above a quote.

Wording alone is never enough, because a customer can also write "My landlord wrote:".
"""

import re
from collections.abc import Sequence
from itertools import pairwise

from porchlight.characters import INVISIBLE_CHARACTERS

MAX_ATTRIBUTION_LENGTH = 300
MAX_ATTRIBUTION_LINE_COUNT = 3
MIN_WRAP_WIDTH = 70

ADDRESS = re.compile(r"[\w.+='-]{1,64}@[\w.-]+")
# Every email to a customer is from such an address, so it identifies one in any language.
REPLY_ADDRESS = re.compile(r"reply\+[0-9a-f]{32}@[\w.-]{1,255}")
DATE = re.compile(r"(?<!\d)(19|20)\d\d(?!\d)|\d{1,2}[./-]\d{1,2}[./-]\d\d")
CLOCK_TIME = re.compile(r"\d:\d\d|kl[.o]? \d")
ATTRIBUTION_PATTERN = re.compile(
    r"(wrote|schrieb|écrit|escribió|escreveu|scritto|schreef|geschreven|skrev|kirjoitti|napisał"
    r"|pisze|napsal|írta|scris|yazd|написа|пише|έγραψε|viết|menulis|写道|寫道|작성|のメール)"
    r".{0,100}([:\uff1a]|--)$"
    # In any other language: a time, then the sender's address near a final colon.
    r"|\d:\d\d.{1,150}@[\w.-]+ ?[>)].{0,30}[:\uff1a]$"
    rf"|{REPLY_ADDRESS.pattern} ?[>)].{{0,80}}[:\uff1a]$"
    # Gmail's and Yandex's formats without a verb, which start with a numeric date.
    r"|^\d{1,4}[./-]\d.{1,150}@[\w.-]+>:?$"
    # Zoho's format without a colon.
    r"|> wrote$"
)
# Some clients run the header of a quote into the text before or after it.
JOINED_HEADER_START = re.compile(
    r"(?<=[^\s>-])[ -]{1,8}(?=(On|Am|Le|El|En|Em|Op|Il) .{0,40}\d{4}.{0,12}\d:\d\d.{1,200}:$)"
    r"|(?<=[^\s*-]) ?(?=-{8} [^-]{4,40} -{8})",
    re.MULTILINE,
)
JOINED_HEADER_END = re.compile(r"(> wrote:|@[\w.-]{1,255}>[^:]{0,30}:(?=  )) +(?=\S)")
LINE_BREAK_INSIDE_ADDRESS = re.compile(r"(<\n?[^<>@\s]{1,80}@[\w.-]{1,255})\n>")
WRAPPED_REPLY_ADDRESS = re.compile(rf"\s([<(]|\[mailto:)\n?(?={REPLY_ADDRESS.pattern})")


def normalize_header_breaks(text: str) -> str:
    """Put the header of each quote on lines of its own, none of which starts with `>`."""
    text = WRAPPED_REPLY_ADDRESS.sub(r" \1", LINE_BREAK_INSIDE_ADDRESS.sub(r"\1>", text))
    return "\n".join(map(_split_joined_header, text.split("\n")))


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


def _split_joined_header(line: str) -> str:
    if line.startswith(">"):
        return line
    return JOINED_HEADER_START.sub("\n", JOINED_HEADER_END.sub(r"\1\n", line))


def _is_attribution(lines: Sequence[str]) -> bool:
    text = INVISIBLE_CHARACTERS.sub("", " ".join(lines)).strip()
    if not all(lines) or len(text) > MAX_ATTRIBUTION_LENGTH or not ATTRIBUTION_PATTERN.search(text):
        return False
    if not all(_is_wrapped(line, next_line) for line, next_line in pairwise(lines)):
        return False
    # The first line holds the only date or the only sender, or else it is the customer's own.
    first_line, remainder = lines[0], " ".join(lines[1:])
    has_only_date = has_date(first_line) and not has_date(remainder)
    has_only_sender = "<" in first_line and "<" not in remainder
    if not remainder:
        return has_only_date or has_only_sender
    return (has_only_date and CLOCK_TIME.search(text) is not None) or has_only_sender


def _is_wrapped(line: str, next_line: str) -> bool:
    """Return whether `next_line` continues the sentence of `line`."""
    next_word = next_line.lstrip().partition(" ")[0]
    return (
        len(f"{line} {next_word}") > MIN_WRAP_WIDTH
        or line.endswith((",", "<", "("))
        or next_word.startswith("<")
        or next_word.islower()
    )

"""Separates what a customer wrote from the history that their mail client quoted.

When in doubt, text is kept: showing some history costs less than hiding the customer's words.
That is why quotequail only classifies single lines here. Given a whole email, it also drops a
customer's own "Label: value" lines.
"""

import re
from dataclasses import dataclass
from itertools import groupby
from operator import itemgetter

import quotequail

from porchlight.integrations.inbound_email.attributions import (
    find_attribution,
    has_time_or_address,
    normalize_attribution_breaks,
)
from porchlight.integrations.inbound_email.header_blocks import starts_header_block

MAX_QUESTION_LINE_COUNT = 3
# How far below an attribution the first line with a ">" prefix can be.
MAX_QUOTE_OFFSET = 4
SEPARATOR = re.compile(r"[-_=]{4,}|-{2,40}[^-]{4,40}-{2,40}")
# Samsung Email joins the title and the header block into one line. Sony's names only the sender.
TITLE_WITH_SENDER = re.compile(r"-{4,40}[^-]{4,40}(-{4,40}\w{2,4}\s?: .{0,100}@| wrote ----)")
FORWARD_TITLE = re.compile(
    r".{0,40}(forwarded message|weitergeleitete|message transféré|message réexpédié"
    r"|mensaje reenviado|mensagem encaminhada|messaggio inoltrato|doorgestuurd).{0,40}[-:]",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Block:
    is_quote: bool
    text: str


def remove_quoted_history(text: str) -> str:
    """Return the new text of a reply, which is empty if all of `text` is quoted."""
    lines = normalize_attribution_breaks(text).splitlines()
    blocks = _split_blocks(lines[: _find_unprefixed_history(lines)])
    is_inline_reply = sum(block.is_quote for block in blocks[:-1]) > 1

    paragraphs = []
    for block in blocks:
        # A single line, such as "> 200 sq ft", can be the customer's own.
        if not block.is_quote or "\n" not in block.text:
            paragraphs.append(block.text)
        elif is_inline_reply and block is not blocks[-1]:
            paragraphs.append(_extract_question(block.text))
    return "\n\n".join(paragraphs).strip()


def _find_unprefixed_history(lines: list[str]) -> int:
    """Return the index at which history without `>` prefixes starts, or else `len(lines)`."""
    prefixed_indexes = [index for index, line in enumerate(lines) if _is_prefixed(line)]
    last_prefixed_index = max(prefixed_indexes, default=-1)
    for index, line in enumerate(lines):
        if not line or _is_prefixed(line):
            continue
        # The business has not seen a forwarded email, so it is part of the new text.
        if FORWARD_TITLE.fullmatch(line):
            break
        if _is_history_title(line) or starts_header_block(lines, index):
            return _skip_separators_above(lines, index)
        attribution = find_attribution(lines, index)
        if has_time_or_address(attribution) and index > last_prefixed_index:
            return _skip_separators_above(lines, index + 1 - len(attribution))
    return len(lines)


def _split_blocks(lines: list[str]) -> list[Block]:
    """Group `lines` into alternating blocks. An attribution joins the quote below it."""
    quote_flags = [_is_prefixed(line) for line in lines]
    for index, line in enumerate(lines):
        if not line:
            quote_flags[index] = quote_flags[index - 1]
        elif not _is_prefixed(line) and _precedes_prefixed_quote(lines, index):
            line_count = len(find_attribution(lines, index))
            quote_flags[index + 1 - line_count : index + 1] = [True] * line_count
    groups = groupby(zip(quote_flags, lines, strict=True), key=itemgetter(0))
    return [
        Block(is_quote, "\n".join(line for _, line in group).rstrip()) for is_quote, group in groups
    ]


def _extract_question(quote: str) -> str:
    """Return the end of `quote`, without which the inline answer below it has no meaning."""
    lines = [line for line in quote.splitlines() if _is_prefixed(line) and line.strip("> ")]
    return "\n".join(lines[-MAX_QUESTION_LINE_COUNT:])


def _skip_separators_above(lines: list[str], index: int) -> int:
    while index > 0 and (not lines[index - 1] or SEPARATOR.fullmatch(lines[index - 1].strip())):
        index -= 1
    return index


def _is_history_title(line: str) -> bool:
    """Return whether `line` is "-----Original Message-----" or a translation of it."""
    title = line.strip("* ")
    if TITLE_WITH_SENDER.match(title):
        return True
    return title.startswith("-") and bool(SEPARATOR.fullmatch(title) and quotequail.unwrap(title))


def _precedes_prefixed_quote(lines: list[str], index: int) -> bool:
    return any(map(_is_prefixed, lines[index + 1 : index + 1 + MAX_QUOTE_OFFSET]))


def _is_prefixed(line: str) -> bool:
    return line.lstrip().startswith(">")

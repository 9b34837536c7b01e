"""Separates what a customer wrote from the history that their mail client quoted.

Ambiguous text is kept, because a false positive would hide part of the customer's reply.
quotequail therefore classifies only single lines here. Given a whole email, it also drops a
customer's own "Label: value" lines.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby
from operator import itemgetter

import quotequail

from porchlight.integrations.inbound_email.attributions import (
    REPLY_ADDRESS,
    find_attribution,
    has_time_or_address,
    normalize_header_breaks,
)
from porchlight.integrations.inbound_email.header_blocks import find_header_block

MAX_QUESTION_LINE_COUNT = 3
MAX_BULLET_COUNT = 20
# How far below an attribution the first line with a ">" prefix can be.
MAX_QUOTE_OFFSET = 4
SEPARATOR = re.compile(r"[-_=]{4,}|-{2,40}[^-]{4,40}(-[^-]{4,20})?-{2,40}")
# Samsung Email joins the title and the header block into one line. Sony's names only the sender.
TITLE_WITH_SENDER = re.compile(r"-{4,40}[^-]{4,40}(-{4,40}[^-:]{2,20}: .{0,100}@| wrote ----)")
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
    lines = normalize_header_breaks(text).splitlines()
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
    # If the outgoing email is quoted, a header above it belongs to text that the customer pasted.
    is_outgoing_email_quoted = _has_reply_address(lines)
    for index, header in _iterate_history_headers(lines):
        if _has_reply_address(header) or not is_outgoing_email_quoted:
            return _skip_separators_above(lines, index)
    return len(lines)


def _iterate_history_headers(lines: list[str]) -> Iterator[tuple[int, Sequence[str]]]:
    """Yield the first index and the text of each header that can start unprefixed history."""
    prefixed_indexes = [index for index, line in enumerate(lines) if _is_prefixed(line)]
    last_prefixed_index = max(prefixed_indexes, default=-1)
    for index, line in enumerate(lines):
        if not line or _is_prefixed(line):
            continue
        # The business has not seen a forwarded email, so it is part of the new text.
        if FORWARD_TITLE.fullmatch(line):
            return
        if _is_history_title(line):
            yield index, [line]
        if header_block := find_header_block(lines, index):
            yield index, header_block
        attribution = find_attribution(lines, index)
        if has_time_or_address(attribution) and index > last_prefixed_index:
            yield index + 1 - len(attribution), attribution


def _find_prefixed_history(lines: list[str], quote_flags: list[bool]) -> int:
    """Return the index of the first quoted email. Above it, `>` is the customer's own bullet."""
    quoted_lines = [line if flag else "" for line, flag in zip(lines, quote_flags, strict=True)]
    first_index = 0
    for is_quote, group in groupby(quoted_lines, key=bool):
        group_lines = list(group)
        if is_quote and not _is_bullet_list(group_lines):
            return first_index
        first_index += len(group_lines)
    return len(lines)


def _is_bullet_list(lines: list[str]) -> bool:
    """A quoted email has an attribution, several paragraphs or more than MAX_BULLET_COUNT lines."""
    items = [line.lstrip("> ") for line in lines]
    if len(items) > MAX_BULLET_COUNT or not all(items):
        return False
    return not any(find_attribution(items, index) for index in range(len(items)))


def _split_blocks(lines: list[str]) -> list[Block]:
    """Group `lines` into alternating blocks. An attribution joins the quote below it."""
    quote_flags = [_is_prefixed(line) for line in lines]
    for index, line in enumerate(lines):
        if not line:
            quote_flags[index] = quote_flags[index - 1]
        elif not _is_prefixed(line) and _precedes_prefixed_quote(lines, index):
            line_count = len(find_attribution(lines, index))
            quote_flags[index + 1 - line_count : index + 1] = [True] * line_count
    history_index = _find_prefixed_history(lines, quote_flags)
    quote_flags[:history_index] = [False] * history_index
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


def _has_reply_address(lines: Sequence[str]) -> bool:
    return any(map(REPLY_ADDRESS.search, lines))


def _is_prefixed(line: str) -> bool:
    return line.lstrip().startswith(">")

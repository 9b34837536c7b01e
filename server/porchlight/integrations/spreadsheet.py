"""Writes CSV that Excel opens as UTF-8, and in which text is never evaluated or converted."""

import io
import re
from collections.abc import Iterable

from defusedcsv import csv

# Without a byte order mark, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Excel would turn 0555010014 into 555010014, 1e5 into 100000 and 3/4 into a date. A short whole
# number survives, so it does not match.
CONVERTIBLE_TEXT = re.compile(r"(?![1-9]\d{0,5}$)\d[\d.,/eE-]+")


def escape_convertible_text(text: str | None) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet would read it as a number or a date."""
    if text and CONVERTIBLE_TEXT.fullmatch(text):
        return f"'{text}"
    return text or ""


def format_csv_rows(rows: Iterable[Iterable[str]]) -> str:
    """Format `rows`. defusedcsv prefixes an apostrophe to each cell that looks like a formula."""
    buffer = io.StringIO()
    # Quoting every cell keeps a semicolon in its cell where that is the list separator.
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue()

"""Converts an HTML body to the text that a mail client would have sent beside it."""

import re
from html import unescape

from inscriptis import get_annotated_text
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.model.config import ParserConfig
from inscriptis.model.html_document_state import HtmlDocumentState
from inscriptis.model.tag import CustomHtmlTagHandlerMapping

MAX_HTML_LENGTH = 300_000
# Embedded images would use up MAX_HTML_LENGTH.
DATA_URL = re.compile(r"data:image/[^\"'\s>)]+")
TAG = re.compile(r"<[^<>]*>")
TABLE_ROW_TAG = re.compile(r"</?(table|tr)\b[^<>]*>", re.IGNORECASE)
TABLE_CELL_TAG = re.compile(r"</?t[dh]\b[^<>]*>", re.IGNORECASE)
# A link whose text is its own URL, such as `example.com <https://example.com/>`.
REPEATED_LINK_TARGET = re.compile(r"(?<!\S)(\S+) <(?:https?://)?\1/?>")


def _store_link_target(state: HtmlDocumentState, attributes: dict[str, str]) -> None:
    state.link_target = attributes.get("href", "")


def _write_link_target(state: HtmlDocumentState) -> None:
    if state.link_target.startswith(("http://", "https://")):
        state.tags[-1].write(f" <{state.link_target}>")


# Editors also indent the author's own text with a blockquote, which has neither attribute.
PARSER_CONFIG = ParserConfig(
    css=CSS_PROFILES["strict"],
    custom_html_tag_handler_mapping=CustomHtmlTagHandlerMapping(
        start_tag_mapping={"a": _store_link_target}, end_tag_mapping={"a": _write_link_target}
    ),
    annotation_rules={"blockquote#type=cite": ["quote"], "blockquote#class=gmail_quote": ["quote"]},
)


def convert_html_to_text(html: str) -> str:
    """Return the visible text of `html`, with `> ` before each line of a quoted email."""
    html = DATA_URL.sub("", html)[:MAX_HTML_LENGTH]
    # inscriptis pads table cells into columns, which is slow and unreadable on a phone.
    html = TABLE_ROW_TAG.sub("<div></div>", TABLE_CELL_TAG.sub(" ", html))
    try:
        document = get_annotated_text(html, PARSER_CONFIG)
    except (ValueError, RecursionError):
        return unescape(TAG.sub(" ", html))
    quote_spans = [(start, end) for start, end, _ in document.get("label", [])]
    return REPEATED_LINK_TARGET.sub(r"\1", _prefix_quotes(document.get("text", ""), quote_spans))


def _prefix_quotes(text: str, quote_spans: list[tuple[int, int]]) -> str:
    segments = []
    position = 0
    for start, end in sorted(quote_spans, key=lambda span: (span[0], -span[1])):
        is_nested = start < position
        if not is_nested:
            quote = text[start:end].strip().replace("\n", "\n> ")
            segments += [text[position:start], f"\n> {quote}\n"]
            position = end
    return "".join([*segments, text[position:]])

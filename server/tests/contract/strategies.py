"""Inputs that random generation rarely produces, and strategies that include them."""

from hypothesis import strategies as st

EDGE_TEXTS = [
    "",
    " ",
    "a\x00b" * 4,
    "a\r\nBcc: b@example.com",
    "=?utf-8?q?a=0Ab?=@example.com",
    "%_\\'\"<b>{{ 1 }}",
    "\u202e\u2028İ²😀",
    "9" * 5000,
    "0001-01-01",
    "9999-12-31",
    "2199-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
# A URL or form body cannot encode these.
EDGE_JSON_VALUES = [None, True, -1, 10**30, 1e308, "\ud800" * 8, [[]], {"\ud800": "\x00"}]

TEXTS = st.text() | st.sampled_from(EDGE_TEXTS)


@st.composite
def corrupt_bytes(draw, original):
    """Replace up to five short ranges of `original`."""
    data = bytearray(original)
    for index in draw(st.lists(st.sampled_from(range(len(original))), max_size=5)):
        data[index : index + draw(st.integers(0, 8))] = draw(st.binary() | TEXTS.map(str.encode))
    return bytes(data)

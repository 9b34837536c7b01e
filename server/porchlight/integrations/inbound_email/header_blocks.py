"""Recognizes the From/Sent/To/Subject block that Outlook and others put above a quote.

Labels alone are never enough, because a customer can also write "From: 12 High Street".
"""

import re
from collections.abc import Sequence

from porchlight.characters import INVISIBLE_CHARACTERS
from porchlight.integrations.inbound_email.attributions import (
    CLOCK_TIME,
    REPLY_ADDRESS,
    has_date,
    has_time_or_address,
)

MAX_BLOCK_LINE_COUNT = 12
MAX_LINE_LENGTH = 300
# A blank line ends a block that has this many fields. In a shorter one it is double spacing.
COMPLETE_FIELD_COUNT = 3
HEADER_LINE = re.compile(r"\*?(?P<label>[^\d:\uff1a*]{1,20})\*?[:\uff1a](?P<value>.*)")
# The "from" line of an outgoing email, also in a language that LABELS_BY_FIELD lacks.
BUSINESS_SENDER_LINE = re.compile(
    rf"[^\d:]{{1,20}}:[^:]{{1,200}}(mailto:)?{REPLY_ADDRESS.pattern}[>\]]+"
)
LABELS_BY_FIELD = {
    "from": (
        "from, von, de, da, van, från, fra, od, lähettäjä, feladó, kimden, de la, từ, от, от кого, "
        "від, από, 发件人, 寄件者, 差出人, 보낸 사람"
    ),
    "sent": (
        "sent, gesendet, envoyé, envoyé le, enviado, enviado el, enviada, enviada em, enviadas, "
        "enviados, inviato, verzonden, skickat, sendt, wysłano, odesláno, lähetetty, đã gửi, "
        "отправлено, 发送时间, 寄件日期, 送信日時, 보낸 날짜"
    ),
    "date": "date, datum, fecha, data, dato, дата, message du",
    "to": (
        "to, an, à, a, pour, para, aan, till, til, do, komu, vastaanottaja, đến, кому, 收件人, "
        "收件者, 宛先, 받는 사람"
    ),
    "reply_to": "reply-to",
    "subject": (
        "subject, betreff, objet, sujet, asunto, assunto, oggetto, onderwerp, ämne, emne, temat, "
        "předmět, aihe, tárgy, konu, subiect, chủ đề, тема, θέμα, 主题, 主旨, 件名, 제목"
    ),
}
FIELDS_BY_LABEL = {
    label: field for field, labels in LABELS_BY_FIELD.items() for label in labels.split(", ")
}


def find_header_block(lines: Sequence[str], first_index: int) -> Sequence[str]:
    """Return the values of the block that starts at `first_index`, or an empty sequence."""
    if BUSINESS_SENDER_LINE.fullmatch(lines[first_index]):
        return [lines[first_index]]
    values = _read_block(lines[first_index : first_index + MAX_BLOCK_LINE_COUNT])
    return list(values.values()) if _is_header_block(values) else []


def _is_header_block(values: dict[str, str]) -> bool:
    # No client writes both "sent" and "date", so one of them is the customer's own line.
    if "from" not in values or {"sent", "date"} <= values.keys():
        return False
    has_address = "@" in values["from"]
    criteria = [
        has_address,
        has_address and len(values) >= COMPLETE_FIELD_COUNT,
        has_date(values.get("sent") or values.get("date", "")),
        CLOCK_TIME.search(values.get("sent", "")) is not None,
        "subject" in values,
    ]
    return sum(criteria) >= 2 and has_time_or_address(list(values.values()))


def _read_block(lines: Sequence[str]) -> dict[str, str]:
    """Return the block's values by field, or nothing if the first line is not part of one."""
    values: dict[str, str] = {}
    for line in lines:
        field, value = _parse_line(line)
        if field in values:
            # The first line is the customer's own, and the real block starts further down.
            return {}
        if field:
            values[field] = value
        elif "from" not in values or (not line and len(values) >= COMPLETE_FIELD_COUNT):
            break
    return values


def _parse_line(line: str) -> tuple[str | None, str]:
    match = HEADER_LINE.match(INVISIBLE_CHARACTERS.sub("", line[:MAX_LINE_LENGTH]).lstrip())
    if match is None:
        return None, ""
    return FIELDS_BY_LABEL.get(match["label"].strip().lower()), match["value"]

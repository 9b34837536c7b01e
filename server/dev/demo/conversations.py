import csv
from datetime import timedelta
from pathlib import Path

from porchlight.models import Direction, Lead, Message, MessageStatus, db
from porchlight.operations.messages.conversations import set_last_message
from porchlight.operations.messages.message_status import FailureReason
from porchlight.operations.messages.message_templates import add_default_message_templates

MESSAGES_FILE = Path(__file__).with_name("conversations.csv")
STATUSES_BY_STATE = {
    "sent": MessageStatus.SENT,
    "failed": MessageStatus.FAILED,
    "read": MessageStatus.RECEIVED,
    "unread": MessageStatus.RECEIVED,
}


def add_conversations(leads: dict[str, Lead]) -> None:
    add_default_message_templates(leads["Priya"].business)
    with MESSAGES_FILE.open(encoding="utf-8") as messages_file:
        for row in csv.DictReader(messages_file):
            _add_message(row, leads[row["lead"]])


def _add_message(row: dict[str, str], lead: Lead) -> None:
    status = STATUSES_BY_STATE[row["state"]]
    is_reply = status is MessageStatus.RECEIVED
    message = Message(
        lead=lead,
        author=None if is_reply else lead.assignee,
        direction=Direction.IN if is_reply else Direction.OUT,
        status=status,
        body=row["body"],
        read=row["state"] != "unread",
        failure_reason=FailureReason.MAILBOX_FULL.value if status is MessageStatus.FAILED else None,
        sent_at=lead.created_at + timedelta(minutes=int(row["minutes_after_request"])),
    )
    db.session.add(message)
    db.session.flush()
    set_last_message(message)
    lead.has_unread_reply = not message.read
    lead.awaiting_reply_since = None if is_reply else message.sent_at

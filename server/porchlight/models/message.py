from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from porchlight.models.attachment import Attachment
from porchlight.models.base import Base, CreationTime, LeadId, PrimaryKey, build_trigram_index
from porchlight.models.lead import Lead
from porchlight.models.member import Member

MAX_BODY_LENGTH = 10_000
MAX_PREVIEW_LENGTH = 160


class Direction(StrEnum):
    OUT = "out"
    IN = "in"


class MessageStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    RECEIVED = "received"


def format_preview(body: str) -> str:
    """Return a one-line summary of `body`, for the inbox and for notifications."""
    return " ".join(body.split())[:MAX_PREVIEW_LENGTH] or "Sent an attachment"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("lead_id", "email_digest"),
        Index(None, "lead_id", "sent_at", "id"),
        Index(None, "author_id", "sent_at"),
        build_trigram_index("body"),
    )

    id: Mapped[PrimaryKey]
    lead_id: Mapped[LeadId]
    direction: Mapped[Direction]
    body: Mapped[str]
    status: Mapped[MessageStatus]
    read: Mapped[bool] = mapped_column(default=True)
    sent_at: Mapped[CreationTime]

    # Outgoing messages only. email_message_id is the Message-ID of the latest attempt.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    email_message_id: Mapped[str | None]
    failure_reason: Mapped[str | None]

    # Inbound messages only. email_digest makes a redelivery idempotent.
    sender_address: Mapped[str | None]
    email_digest: Mapped[str | None]
    is_automatic: Mapped[bool] = mapped_column(default=False)
    # The text with its quoted history. None when it equals body.
    full_text: Mapped[str | None] = mapped_column(deferred=True)
    has_full_text: Mapped[bool] = column_property(full_text.is_not(None), expire_on_flush=False)

    lead: Mapped[Lead] = relationship()
    author: Mapped[Member | None] = relationship()
    attachments: Mapped[list[Attachment]] = relationship(
        order_by=Attachment.order, passive_deletes=True
    )

    @property
    def preview(self) -> str:
        return format_preview(self.body)

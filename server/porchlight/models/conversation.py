from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, BusinessId, LeadId, PrimaryKey
from porchlight.models.lead import Lead
from porchlight.models.message import Message


class Conversation(Base):
    """The inbox state of a lead that has messages. A writer locks the lead row first."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "business_id", "last_message_at", "id"),
        Index(
            "ix_conversations_unread",
            "business_id",
            "last_message_at",
            "id",
            postgresql_include=["lead_id"],
            postgresql_where=text("has_unread_reply"),
        ),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    lead_id: Mapped[LeadId] = mapped_column(unique=True)
    last_message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    last_message_at: Mapped[datetime]
    # True until the lead's assignee opens the conversation.
    has_unread_reply: Mapped[bool] = mapped_column(default=False)
    unread_email_due_at: Mapped[datetime | None] = mapped_column(index=True)

    lead: Mapped[Lead] = relationship()
    last_message: Mapped[Message] = relationship()

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, CreationTime, LeadId, PrimaryKey
from porchlight.models.lead import Lead
from porchlight.models.message import Message


class OutgoingEmail(Base):
    """An email that awaits delivery. The row is deleted when it is sent or has failed."""

    __tablename__ = "outgoing_emails"

    id: Mapped[PrimaryKey]
    lead_id: Mapped[LeadId | None] = mapped_column(index=True)
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    # An `Email` as JSON. It is encrypted because it can hold a sign-in token.
    encrypted_content: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]

    lead: Mapped[Lead | None] = relationship()
    message: Mapped[Message | None] = relationship()

from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, CreationTime, LeadId, PrimaryKey
from porchlight.models.lead import Lead


class Direction(StrEnum):
    OUT = "out"
    IN = "in"


class MessageStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    RECEIVED = "received"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "lead_id", "sent_at", "id"),)

    id: Mapped[PrimaryKey]
    lead_id: Mapped[LeadId]
    direction: Mapped[Direction]
    body: Mapped[str]
    status: Mapped[MessageStatus]
    read: Mapped[bool] = mapped_column(default=True)
    sent_at: Mapped[CreationTime]

    lead: Mapped[Lead] = relationship()

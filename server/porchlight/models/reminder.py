from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, LeadId, MemberId, PrimaryKey
from porchlight.models.lead import Lead
from porchlight.models.member import Member


class Reminder(Base):
    __tablename__ = "reminders"
    __table_args__ = (
        Index("uq_reminders_open", "lead_id", unique=True, postgresql_where=text("NOT done")),
        Index(None, "member_id", "done", "due_at", "id"),
        Index(None, "due_at", postgresql_where=text("NOT done AND NOT is_sent")),
    )

    id: Mapped[PrimaryKey]
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    member_id: Mapped[MemberId]
    due_at: Mapped[datetime]
    done: Mapped[bool] = mapped_column(default=False)
    is_default: Mapped[bool] = mapped_column(default=False)
    is_sent: Mapped[bool] = mapped_column(default=False)

    lead: Mapped[Lead] = relationship()
    member: Mapped[Member] = relationship()

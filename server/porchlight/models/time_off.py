from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, relationship

from porchlight.models.base import Base, MemberId, PrimaryKey
from porchlight.models.member import Member


class TimeOff(Base):
    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint('start < "end"', name="positive_duration"),
        Index(None, "member_id", "end"),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId]
    start: Mapped[datetime]
    end: Mapped[datetime]

    member: Mapped[Member] = relationship()

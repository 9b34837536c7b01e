from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, BusinessId, CreationTime, PrimaryKey
from porchlight.models.business import Business, Plan
from porchlight.models.user import User


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class CalendarStatus(StrEnum):
    DISCONNECTED = "disconnected"
    CONNECTED = "connected"
    RECONNECT_REQUIRED = "reconnect_required"


class Member(Base):
    __tablename__ = "members"

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId] = mapped_column(index=True)
    # Set only while status is active.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    name: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    # Local times by weekday, such as {"mon": [["09:00", "17:00"]]}. All seven keys are present.
    hours: Mapped[dict[str, list[list[str]]]] = mapped_column(JSONB)
    calendar_status: Mapped[CalendarStatus] = mapped_column(default=CalendarStatus.DISCONNECTED)
    invitation_token_hash: Mapped[str | None] = mapped_column(unique=True)
    invitation_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    business: Mapped[Business] = relationship()
    user: Mapped[User | None] = relationship(back_populates="member")

    @property
    def is_owner(self) -> bool:
        return self.role is Role.OWNER

    @property
    def is_read_only(self) -> bool:
        return not self.is_owner and self.business.plan is Plan.FREE

    @property
    def is_email_verified(self) -> bool:
        return self.user is not None and self.user.is_email_verified

    @property
    def gcal_connected(self) -> bool:
        return self.calendar_status is CalendarStatus.CONNECTED

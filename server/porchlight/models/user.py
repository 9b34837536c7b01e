from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING

from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, CreationTime, PrimaryKey, UserId

if TYPE_CHECKING:
    from porchlight.models.member import Member


class TokenPurpose(StrEnum):
    MAGIC_LINK = "magic_link"
    VERIFICATION = "verification"
    ACCOUNT_DELETION = "account_deletion"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    member: Mapped["Member | None"] = relationship(back_populates="user", passive_deletes=True)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    is_from_email_link: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()


class EmailToken(Base):
    """A single-use token that was emailed to `email`."""

    __tablename__ = "email_tokens"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[TokenPurpose]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

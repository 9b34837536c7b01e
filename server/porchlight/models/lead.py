import secrets
from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, Index, UniqueConstraint, func, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.clock import get_current_time
from porchlight.models.answer import Answer, list_job_answers, summarize_job
from porchlight.models.base import (
    Base,
    BusinessId,
    CreationTime,
    MemberId,
    PrimaryKey,
    build_trigram_index,
)
from porchlight.models.business import Business
from porchlight.models.member import Member

if TYPE_CHECKING:
    from porchlight.models.reminder import Reminder

IS_IN_PIPELINE = text("deleted_at IS NULL AND archived_at IS NULL")
HAS_MESSAGES = text("last_message_at IS NOT NULL")
# Name, email and address, followed by the digits of the phone number without its extension.
CONTACT_TEXT_SQL = (
    "name || ' ' || coalesce(email, '') || ' ' || coalesce(address, '') || ' ' || "
    "regexp_replace(coalesce(phone, ''), '[a-z#].*|[^0-9]', '', 'gi')"
)


class Stage(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    FOLLOWUP = "followup"
    BOOKED = "booked"


class LeadSource(StrEnum):
    EMBED = "embed"
    PAGE = "page"
    LINK = "link"
    MANUAL = "manual"


class ArchiveReason(StrEnum):
    DONE = "done"
    LOST = "lost"
    SPAM = "spam"


def generate_reply_token() -> str:
    return secrets.token_hex(16)


def normalize_search_text(value: ColumnElement[str]) -> ColumnElement[str]:
    """Return the SQL expression for `value` in lower case, without diacritics or apostrophes."""
    decomposed = func.lower(func.normalize(value, text("NFKD")))
    unmarked = func.regexp_replace(decomposed, "[\u0300-\u036f'’]", "", "g")
    # These letters have no Unicode decomposition.
    return func.replace(func.translate(unmarked, "øłđ\u0131", "oldi"), "ß", "ss")


class Lead(Base):
    __tablename__ = "leads"
    __table_args__ = (
        UniqueConstraint("business_id", "submission_digest"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "assignee_id", "created_at", "id"),
        Index(None, "business_id", "email"),
        Index(None, "business_id", "stage", "created_at", "id", postgresql_where=IS_IN_PIPELINE),
        Index(None, "assignee_id", "stage", "created_at", "id", postgresql_where=IS_IN_PIPELINE),
        Index(None, "business_id", "archived_at", "id", postgresql_where="archived_at IS NOT NULL"),
        Index(None, "business_id", "deleted_at", "id", postgresql_where="deleted_at IS NOT NULL"),
        # Serves the counts. Its keys repeat, so PostgreSQL deduplicates it to a few pages.
        Index(None, "business_id", "stage", "assignee_id", postgresql_where=IS_IN_PIPELINE),
        Index(None, "business_id", "last_message_at", "id", postgresql_where=HAS_MESSAGES),
        Index(None, "assignee_id", "last_message_at", "id", postgresql_where=HAS_MESSAGES),
        Index(
            "ix_leads_unread",
            "business_id",
            "assignee_id",
            "last_message_at",
            "id",
            postgresql_where="has_unread_reply AND deleted_at IS NULL",
        ),
        Index(None, "unread_email_due_at", postgresql_where="unread_email_due_at IS NOT NULL"),
        build_trigram_index("search_text"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    assignee_id: Mapped[MemberId]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(
        Computed(normalize_search_text(literal_column(CONTACT_TEXT_SQL)), persisted=True),
        deferred=True,
    )

    answers: Mapped[list[Answer]] = mapped_column(JSONB, default=list)
    source: Mapped[LeadSource]
    # Keyed by query parameter name, such as utm_source or gclid.
    utm: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    # Hash of the submissionId and the submitted content, which makes a repeated post idempotent.
    submission_digest: Mapped[str | None]

    stage: Mapped[Stage] = mapped_column(default=Stage.NEW)
    stage_changed_at: Mapped[datetime | None]
    # The member whose action caused the last stage change; None for a customer's action.
    stage_changed_by_id: Mapped[UUID | None]
    first_response_at: Mapped[datetime | None]
    first_response_reminder_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # When the business last contacted the customer; None once the customer has replied.
    awaiting_reply_since: Mapped[datetime | None]

    reply_token: Mapped[str] = mapped_column(unique=True, default=generate_reply_token)
    # Message-IDs of the lead's email thread, oldest first.
    email_references: Mapped[list[str]] = mapped_column(JSONB, default=list, deferred=True)

    # No foreign key, which would form a cycle. A message is deleted only with its lead.
    last_message_id: Mapped[UUID | None]
    last_message_at: Mapped[datetime | None]
    # True until the assignee opens the conversation.
    has_unread_reply: Mapped[bool] = mapped_column(server_default="false")
    unread_email_due_at: Mapped[datetime | None]

    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)
    archived_at: Mapped[datetime | None]
    archive_reason: Mapped[ArchiveReason | None]
    deleted_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship()
    assignee: Mapped[Member] = relationship()
    open_reminder: Mapped["Reminder | None"] = relationship(
        primaryjoin="and_(Reminder.lead_id == Lead.id, ~Reminder.done)", viewonly=True
    )

    @property
    def first_name(self) -> str:
        return self.name.split()[0]

    @hybrid_property
    def has_email(self) -> bool:
        return self.email is not None

    @has_email.inplace.expression
    @classmethod
    def _build_has_email_condition(cls) -> ColumnElement[bool]:
        return cls.email.is_not(None)

    @property
    def is_in_pipeline(self) -> bool:
        return self.archived_at is None and self.deleted_at is None

    @property
    def job_answers(self) -> list[Answer]:
        return list_job_answers(self.answers, self.address)

    @property
    def summary(self) -> str:
        return summarize_job(self.answers, self.address, self.notes)

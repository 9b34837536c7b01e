from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, LeadId, PrimaryKey

BINARY_CONTENT_TYPE = "application/octet-stream"
IMAGE_CONTENT_TYPES = {"image/gif", "image/jpeg", "image/png", "image/webp"}


class AttachmentContent(Base):
    __tablename__ = "attachment_contents"

    attachment_id: Mapped[UUID] = mapped_column(
        ForeignKey("attachments.id", ondelete="CASCADE"), primary_key=True
    )
    data: Mapped[bytes]


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[PrimaryKey]
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    # None for a photo that was uploaded with the quote request.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    order: Mapped[int]
    filename: Mapped[str]
    # One of IMAGE_CONTENT_TYPES only if the data starts with the signature of that format.
    content_type: Mapped[str]
    size_bytes: Mapped[int]

    content: Mapped[AttachmentContent] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_image(self) -> bool:
        return self.content_type in IMAGE_CONTENT_TYPES

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, BusinessId


class Acknowledgement(Base):
    """The latest acknowledgement email that a business sent to an address."""

    __tablename__ = "acknowledgements"

    business_id: Mapped[BusinessId] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    # Purging the lead deletes the address here too. The check is deferred because this row is
    # written before its lead.
    lead_id: Mapped[UUID] = mapped_column(
        ForeignKey("leads.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        index=True,
    )
    sent_at: Mapped[datetime]

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, BusinessId, LeadId


class Acknowledgement(Base):
    """The latest acknowledgement email that a business sent to an address."""

    __tablename__ = "acknowledgements"

    business_id: Mapped[BusinessId] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    # Purging the lead deletes the address here too.
    lead_id: Mapped[LeadId] = mapped_column(index=True)
    sent_at: Mapped[datetime]

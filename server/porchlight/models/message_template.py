from sqlalchemy.orm import Mapped, mapped_column, relationship

from porchlight.models.base import Base, BusinessId, CreationTime, PrimaryKey
from porchlight.models.business import Business


class MessageTemplate(Base):
    __tablename__ = "message_templates"

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId] = mapped_column(index=True)
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]

    business: Mapped[Business] = relationship()

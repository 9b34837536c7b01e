from enum import StrEnum

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, BusinessId, PrimaryKey


class FieldType(StrEnum):
    TEXT = "text"
    LONGTEXT = "longtext"
    SELECT = "select"
    DATE = "date"


class FormField(Base):
    __tablename__ = "form_fields"

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId] = mapped_column(index=True)
    label: Mapped[str]
    type: Mapped[FieldType]
    options: Mapped[list[str]] = mapped_column(JSONB, default=list)
    required: Mapped[bool] = mapped_column(default=False)
    order: Mapped[int]
    # The answer to this field fills Lead.address.
    is_address: Mapped[bool] = mapped_column(default=False)

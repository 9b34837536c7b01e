from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, Index, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from porchlight.clock import get_current_time

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def build_trigram_index(column_name: str) -> Index:
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        # In kilobytes. Every search scans the pending entries, which by default grow to 4 MB.
        postgresql_with={"gin_pending_list_limit": 64},
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


# Routes serialize rows after the commit; expiring them would load each row again.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
BusinessId = Annotated[UUID, mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"))]
MemberId = Annotated[UUID, mapped_column(ForeignKey("members.id", ondelete="CASCADE"))]
LeadId = Annotated[UUID, mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]

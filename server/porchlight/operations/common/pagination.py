"""Keyset pagination over a (timestamp, id) pair."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.errors import InvalidFieldsError
from porchlight.models import db
from porchlight.schemas.base import PageQuery
from porchlight.schemas.field_types import Instant

Item = TypeVar("Item")

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


def fetch_page(
    statement: Select[Item],
    query: PageQuery,
    time_column: InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
    *,
    is_ascending: bool = False,
) -> Page[Item]:
    statement = add_page_bounds(statement, query, time_column, id_column, is_ascending=is_ascending)
    rows = db.session.scalars(statement).all()
    items = rows[: query.limit]
    if len(rows) <= query.limit:
        return Page(items)
    last_time, last_id = (getattr(items[-1], column.key) for column in (time_column, id_column))
    return Page(items, _encode_cursor(last_time, last_id))


def add_page_bounds(
    statement: Select[Item],
    query: PageQuery,
    time_column: InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
    *,
    is_ascending: bool = False,
) -> Select[Item]:
    """Restrict `statement` to the requested page, plus one row that reveals a next page."""
    sort_columns = (time_column, id_column)
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), _decode_cursor(query.cursor)
        statement = statement.where(
            sort_key > cursor_key if is_ascending else sort_key < cursor_key
        )
    ordering = [column.asc() if is_ascending else column.desc() for column in sort_columns]
    return statement.order_by(*ordering).limit(query.limit + 1)


def _encode_cursor(time: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json((time, row_id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "Reload the list and try again."}) from error

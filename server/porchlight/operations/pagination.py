"""Keyset pagination over a (timestamp, id) pair."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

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
    time_column: SQLColumnExpression[datetime | None],
    id_column: SQLColumnExpression[UUID],
    *,
    is_ascending: bool = False,
) -> Page[Item]:
    sort_columns = (time_column, id_column)
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), _decode_cursor(query.cursor)
        statement = statement.where(
            sort_key > cursor_key if is_ascending else sort_key < cursor_key
        )
    ordering = [column.asc() if is_ascending else column.desc() for column in sort_columns]

    rows = db.session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(query.limit + 1)
    ).all()
    items = [row[0] for row in rows[: query.limit]]
    if len(rows) <= query.limit:
        return Page(items)
    _, last_time, last_id = rows[query.limit - 1]
    return Page(items, _encode_cursor(last_time, last_id))


def _encode_cursor(time: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json((time, row_id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "Reload the list and try again."}) from error

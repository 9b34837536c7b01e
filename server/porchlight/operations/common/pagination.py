"""Keyset pagination over a (timestamp, id) pair."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter, itemgetter
from typing import Any, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import DateTime, Integer, Select, Uuid, asc, bindparam, desc, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.errors import InvalidFieldsError
from porchlight.models import db
from porchlight.operations.common.records import Record, fetch_records
from porchlight.schemas.base import PageQuery
from porchlight.schemas.field_types import Instant

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])
CURSOR_TIME = bindparam("cursor_time", type_=DateTime(timezone=True))
CURSOR_ID = bindparam("cursor_id", type_=Uuid())
ROW_LIMIT = bindparam("row_limit", type_=Integer)


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


class Paginator(Generic[*Columns]):
    """Sorts a statement and fetches its pages. One instance can serve any number of requests."""

    def __init__(
        self,
        statement: Select[*Columns],
        time_column: InstrumentedAttribute[datetime | None],
        id_column: InstrumentedAttribute[UUID],
        *,
        is_ascending: bool = False,
    ) -> None:
        sort_key, cursor_key = tuple_(time_column, id_column), tuple_(CURSOR_TIME, CURSOR_ID)
        is_after_cursor = sort_key > cursor_key if is_ascending else sort_key < cursor_key
        direction = asc if is_ascending else desc
        self.page_statement = (
            statement.where(CURSOR_TIME.is_(None) | is_after_cursor)
            .order_by(direction(time_column), direction(id_column))
            .limit(ROW_LIMIT)
            # Only a plan for the actual values can drop the unused side of an OR, as above.
            .execution_options(prepare=False)
        )
        self._sort_column_names = (time_column.key, id_column.key)

    def fetch_models(self: "Paginator[Item]", query: PageQuery) -> Page[Item]:
        models = db.session.scalars(self.page_statement, _build_page_parameters(query)).all()
        return _build_page(models, query, attrgetter(*self._sort_column_names))

    def fetch_records(self, query: PageQuery, **parameters: object) -> Page[Record]:
        records = fetch_records(self.page_statement, parameters | _build_page_parameters(query))
        return _build_page(records, query, itemgetter(*self._sort_column_names))


RecordPaginator = Paginator[*tuple[Any, ...]]


def _build_page_parameters(query: PageQuery) -> dict[str, object]:
    cursor_time, cursor_id = _decode_cursor(query.cursor) if query.cursor else (None, None)
    # The extra row reveals a next page.
    return {CURSOR_TIME.key: cursor_time, CURSOR_ID.key: cursor_id, ROW_LIMIT.key: query.limit + 1}


def _build_page(
    rows: Sequence[Item], query: PageQuery, get_sort_key: Callable[[Item], tuple[datetime, UUID]]
) -> Page[Item]:
    if len(rows) <= query.limit:
        return Page(rows)
    items = rows[: query.limit]
    return Page(items, _encode_cursor(get_sort_key(items[-1])))


def _encode_cursor(sort_key: tuple[datetime, UUID]) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json(sort_key)).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "Reload the list and try again."}) from error

"""Reads rows as dictionaries for a response schema. It is much faster than loading models."""

from collections.abc import Mapping
from itertools import chain
from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ColumnElement, Executable, Label, func, text

from porchlight.models import db
from porchlight.models.base import Base

Record = dict[str, Any]


def list_schema_columns(model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Return the columns of `model` that are fields of `schema`."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


def build_nested_record(
    model: type[Base], schema: type[BaseModel], *extra_columns: Label[Any]
) -> ColumnElement[Any]:
    """Return the SQL expression of a JSON object that holds the fields of `schema`."""
    columns = [*list_schema_columns(model, schema), *extra_columns]
    pairs = [(text(f"'{column.key}'"), column) for column in columns]
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON)


def fetch_records(statement: Executable, parameters: Mapping[str, object]) -> list[Record]:
    result = db.session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]

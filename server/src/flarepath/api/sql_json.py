"""Serialises rows inside PostgreSQL, which is faster than Pydantic and does not hold the GIL."""

from typing import Any

import orjson
from pydantic import BaseModel
from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, Text, TypeDecorator, cast, func, select
from sqlalchemy.engine import Dialect
from sqlalchemy.orm import InstrumentedAttribute

from flarepath.database import Base

# Matches `format_timestamp`; connections use the UTC time zone.
_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


class _JsonFragment(TypeDecorator[orjson.Fragment]):
    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> orjson.Fragment:
        return orjson.Fragment(value or "null")


def build_json_object(
    schema: type[BaseModel], model: type[Base], /, **expressions: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Build a JSON object with the fields of `schema`, from the enclosing statement's current row.

    A field's value is its entry in `expressions`, or else the column of `model` with the same name.
    """
    columns = [
        _format_value(expressions[name] if name in expressions else model.__table__.c[name]).label(
            field.alias
        )
        for name, field in schema.model_fields.items()
    ]
    row = select(*columns).correlate_except(None).subquery()
    return select(func.row_to_json(row.table_valued())).scalar_subquery()


def select_related(
    value: SQLColumnExpression[Any], key: InstrumentedAttribute[Any], outer_key: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Select `value` from the table of `key`, where `key` equals the enclosing statement's `outer_key`."""
    return select(value).where(key == outer_key).correlate_except(key.class_).scalar_subquery()


def cast_to_fragment(json_expression: ColumnElement[Any]) -> ColumnElement[orjson.Fragment]:
    """Load the JSON unparsed, for `JsonResponse` to embed."""
    return cast(json_expression, _JsonFragment)


def _format_value(expression: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    column: ColumnElement[Any] = expression.label(None)
    if isinstance(column.type, DateTime):
        return func.to_char(column, _TIMESTAMP_FORMAT)
    return column

"""The engine and the declarative base.

Open a transaction with `with session_factory.begin() as session` inside one function call. A session
that a FastAPI dependency yields would hold its connection while waiting for a worker thread, which
deadlocks once all threads are waiting for connections.
"""

import enum
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

import orjson
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    DateTime,
    Double,
    Engine,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    cast,
    create_engine,
    func,
    insert,
    literal,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

POOL_SIZE = 12
POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = sessionmaker[Session]
GeneratedId = Annotated[UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (declared as a class variable by DeclarativeBase)
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "client_encoding": "utf8",
            # JIT compilation takes longer than any of this server's statements.
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def match_any_id(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Build `column = ANY(:ids)`. Unlike IN, it binds one parameter for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def insert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which all have the same keys, in order.

    One JSON parameter is several times faster than a parameter for each value.
    """
    if not rows:
        return
    column_names = list(rows[0])
    source = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(literal(orjson.dumps(rows).decode(), Text), JSON)
    ).table_valued(*column_names)
    session.connection().execute(insert(model).from_select(column_names, select(source)))

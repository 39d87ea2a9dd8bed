"""Paging through the rows of one table that changed after a cursor."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from orjson import Fragment
from pydantic import BeforeValidator, Field
from sqlalchemy import ColumnElement, Integer, Row, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from flarepath.api.schemas import ApiModel, Timestamp
from flarepath.api.sql_json import cast_to_fragment
from flarepath.timestamps import EARLIEST_TIMESTAMP, format_timestamp

DEFAULT_PAGE_SIZE = 2000
MAX_PAGE_SIZE = 10_000


class FeedQuery(ApiModel):
    since: Annotated[Timestamp | None, BeforeValidator(lambda text: text or None)] = Field(
        default=None, description="The previous page's `cursor`. Omit it for a first download."
    )
    limit: int = Field(
        default=DEFAULT_PAGE_SIZE,
        ge=1,
        le=MAX_PAGE_SIZE,
        description="A page exceeds this size rather than split the rows of one `updatedAt`.",
    )


class ChangeFeed:
    """Builds its statements once, because building them costs more than an empty poll."""

    def __init__(
        self,
        *,
        airport_id: InstrumentedAttribute[UUID],
        updated_at: InstrumentedAttribute[datetime],
        item_json: ColumnElement[Any],
        first_page_condition: ColumnElement[bool] | None = None,
    ) -> None:
        self.latest_change = (
            select(func.max(updated_at)).where(airport_id == bindparam("airport_id")).scalar_subquery()
        )
        changes = (
            select(updated_at)
            .where(airport_id == bindparam("airport_id"), updated_at > bindparam("since"))
            .order_by(updated_at)
        )
        self._select_next_change = changes.limit(1)
        self._select_page = changes.add_columns(cast_to_fragment(item_json)).fetch(
            bindparam("limit", type_=Integer), with_ties=True
        )
        self._select_first_page = self._select_page
        if first_page_condition is not None:
            self._select_first_page = self._select_page.where(first_page_condition)

    def read_rows(
        self, session: Session, *, airport_id: UUID, since: datetime | None, limit: int
    ) -> Sequence[Row[datetime, Fragment]]:
        statement = self._select_page if since else self._select_first_page
        parameters = {"airport_id": airport_id, "since": since or EARLIEST_TIMESTAMP, "limit": limit}
        return session.connection().execute(statement, parameters).all()

    def read_page(self, session: Session, *, airport_id: UUID, query: FeedQuery) -> dict[str, object]:
        """Return the body of a `Page`."""
        rows = self.read_rows(session, airport_id=airport_id, since=query.since, limit=query.limit)
        cursor = rows[-1].updated_at if rows else query.since
        has_more = len(rows) >= query.limit and (
            session.scalar(self._select_next_change, {"airport_id": airport_id, "since": cursor}) is not None
        )
        return {
            "items": [item for _, item in rows],
            "cursor": cursor and format_timestamp(cursor),
            "hasMore": has_more,
        }

from collections.abc import Iterable, Iterator, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    desc,
    false,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Session

from flarepath.airports.service import find_owning_airports, get_accessible_airport
from flarepath.auth.sessions import AuthenticatedUser, require_supervisor
from flarepath.history.cursor import format_history_cursor, parse_history_cursor
from flarepath.history.schemas import AirportHistoryQuery
from flarepath.history.sources import HISTORY_SOURCES, HistorySource
from flarepath.lights.models import Light
from flarepath.lights.service import LightNotFoundError
from flarepath.records.models import Entry, LightEntry, Record

PAGE_SIZE = 50

_ConditionsBySource = Mapping[HistorySource, ColumnElement[bool]]


def read_light_history(
    session: Session, *, user: AuthenticatedUser, light_id: UUID, cursor: str | None
) -> dict[str, object]:
    """Return the body of a `HistoryPage`."""
    if not find_owning_airports(session, user=user, model=Light, ids=[light_id]):
        raise LightNotFoundError(light_id)
    conditions = {
        source: source.model.light_id == light_id
        for source in HISTORY_SOURCES
        if issubclass(source.model, LightEntry)
    }
    return _read_page(session, conditions, cursor)


def read_airport_history(
    session: Session, *, user: AuthenticatedUser, airport_id: UUID, query: AirportHistoryQuery
) -> dict[str, object]:
    """Return the body of an `AirportHistoryPage`."""
    get_accessible_airport(session, user=user, airport_id=airport_id)
    require_supervisor(user)
    conditions = {
        source: and_(*_generate_conditions(source, airport_id, query)) for source in HISTORY_SOURCES
    }
    counts = union_all(
        *(select(func.count()).select_from(source.model).where(conditions[source]) for source in conditions)
    )
    return {**_read_page(session, conditions, query.cursor), "totalCount": sum(session.scalars(counts))}


def _generate_conditions(
    source: HistorySource, airport_id: UUID, query: AirportHistoryQuery
) -> Iterator[ColumnElement[bool]]:
    model = source.model
    light_ids = select(Light.id).where(Light.airport_id == airport_id)
    yield model.airport_id == airport_id
    if query.start:
        yield model.occurred_at >= query.start
    if query.end:
        yield model.occurred_at < query.end
    if query.category:
        yield source.conditions_by_category.get(query.category, false())
    if query.user_id:
        yield model.user_id == query.user_id if issubclass(model, Record) else false()
    if query.circuit_id:
        yield _match_lights(model, light_ids.where(Light.circuit_id == query.circuit_id))
    if query.search:
        matching_light_ids = light_ids.where(_match_any_text([Light.code, Light.circuit_id], query.search))
        yield _match_lights(model, matching_light_ids) | _match_any_text(
            source.searchable_texts, query.search
        )


def _match_lights(model: type[Entry], light_ids: Select[UUID]) -> ColumnElement[bool]:
    return model.light_id.in_(light_ids) if issubclass(model, LightEntry) else false()


def _match_any_text(texts: Iterable[SQLColumnExpression[Any]], search: str) -> ColumnElement[bool]:
    return or_(false(), *(text.icontains(search, autoescape=True) for text in texts))


def _read_page(session: Session, conditions: _ConditionsBySource, cursor: str | None) -> dict[str, object]:
    # Limiting each source lets it stop early in its index.
    statements = [
        source.item_statement.where(condition, _match_after_cursor(source, cursor)).limit(PAGE_SIZE + 1)
        for source, condition in conditions.items()
    ]
    merged = (
        union_all(*statements).order_by(desc("occurred_at"), desc("sequence_number")).limit(PAGE_SIZE + 1)
    )
    rows = session.connection().execute(merged).all()
    page_rows = rows[:PAGE_SIZE]
    if page_rows:
        cursor = format_history_cursor(page_rows[-1].occurred_at, page_rows[-1].sequence_number)
    return {
        "items": [row.item for row in page_rows],
        "cursor": cursor or None,
        "hasMore": len(rows) > PAGE_SIZE,
    }


def _match_after_cursor(source: HistorySource, cursor: str | None) -> ColumnElement[bool]:
    if not cursor:
        return true()
    return tuple_(source.model.occurred_at, source.model.sequence_number) < parse_history_cursor(cursor)

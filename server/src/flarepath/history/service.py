from uuid import UUID

from sqlalchemy import literal, select, tuple_
from sqlalchemy.orm import Session

from flarepath.actions.models import Action
from flarepath.actions.service import ACTION_JSON
from flarepath.api.sql_json import build_json_object, cast_to_fragment
from flarepath.auth.sessions import AuthenticatedUser
from flarepath.history.cursor import format_history_cursor, parse_history_cursor
from flarepath.history.schemas import HistoryItem
from flarepath.lights.models import Light
from flarepath.lights.service import LightNotFoundError, find_airports_of_lights
from flarepath.organizations.models import User

PAGE_SIZE = 50

_ITEM_JSON = build_json_object(
    HistoryItem,
    Action,
    kind=literal("action"),
    light_code=Light.code,
    user_name=User.display_name,
    record=ACTION_JSON,
)
_SELECT_ITEMS = (
    select(Action.occurred_at, Action.sequence_number, cast_to_fragment(_ITEM_JSON).label("item"))
    .join_from(Action, Light)
    .join_from(Action, User)
    .order_by(Action.occurred_at.desc(), Action.sequence_number.desc())
    .limit(PAGE_SIZE + 1)
)


def read_light_history(
    session: Session, *, user: AuthenticatedUser, light_id: UUID, cursor: str | None
) -> dict[str, object]:
    """Return the body of a `HistoryPage`."""
    if not find_airports_of_lights(session, user=user, light_ids=[light_id]):
        raise LightNotFoundError(light_id)
    statement = _SELECT_ITEMS.where(Action.light_id == light_id)
    if cursor:
        statement = statement.where(
            tuple_(Action.occurred_at, Action.sequence_number) < parse_history_cursor(cursor)
        )
    rows = session.connection().execute(statement).all()
    page_rows = rows[:PAGE_SIZE]
    if page_rows:
        cursor = format_history_cursor(page_rows[-1].occurred_at, page_rows[-1].sequence_number)
    return {
        "items": [row.item for row in page_rows],
        "cursor": cursor or None,
        "hasMore": len(rows) > PAGE_SIZE,
    }

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.api.sql_json import build_json_object
from flarepath.auth.sessions import AuthenticatedUser
from flarepath.changes.feed import ChangeFeed
from flarepath.database import match_any_id
from flarepath.errors import ApiError, ErrorCode
from flarepath.lights import schemas
from flarepath.lights.models import Light

LIGHT_JSON = build_json_object(schemas.Light, Light)
LIGHT_FEED = ChangeFeed(airport_id=Light.airport_id, updated_at=Light.updated_at, item_json=LIGHT_JSON)


class LightNotFoundError(ApiError):
    def __init__(self, light_id: UUID) -> None:
        super().__init__(ErrorCode.LIGHT_NOT_FOUND, f"lightId={light_id} is not in the caller's organisation")


def find_airports_of_lights(
    session: Session, *, user: AuthenticatedUser, light_ids: Iterable[UUID]
) -> set[UUID]:
    """Return the ids of the airports in the user's organisation that have any of the lights."""
    statement = (
        select(Light.airport_id)
        .distinct()
        .join(Airport)
        .where(match_any_id(Light.id, light_ids), Airport.organization_id == user.organization_id)
    )
    return set(session.scalars(statement))

from uuid import UUID

from flarepath.api.sql_json import build_json_object
from flarepath.changes.feed import ChangeFeed
from flarepath.errors import ApiError, ErrorCode
from flarepath.lights import schemas
from flarepath.lights.models import Light

LIGHT_JSON = build_json_object(schemas.Light, Light)
LIGHT_FEED = ChangeFeed(airport_id=Light.airport_id, updated_at=Light.updated_at, item_json=LIGHT_JSON)


class LightNotFoundError(ApiError):
    def __init__(self, light_id: UUID) -> None:
        super().__init__(ErrorCode.LIGHT_NOT_FOUND, f"lightId={light_id} is not in the caller's organisation")

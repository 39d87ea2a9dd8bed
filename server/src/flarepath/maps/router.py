from typing import Annotated
from uuid import UUID

import orjson
from fastapi import APIRouter, Path, Query, Response

from flarepath.airports.service import get_accessible_airport
from flarepath.api.dependencies import Database, Settings
from flarepath.api.responses import JsonResponse
from flarepath.auth.dependencies import CurrentUser
from flarepath.maps.schemas import MAX_ZOOM, MapStyle, Plan
from flarepath.maps.service import build_map_style, find_tile, get_plan_json

# Tile URLs include the imagery's version, so a response never goes stale.
TILE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]

router = APIRouter(prefix="/airports/{airport_id}", tags=["maps"])


@router.get("/plan", response_model=Plan)
def get_plan(airport_id: UUID, user: CurrentUser, database: Database) -> JsonResponse:
    """Return the airport's plan, which has no features until one is imported."""
    with database.begin() as session:
        airport = get_accessible_airport(session, user=user, airport_id=airport_id)
        return JsonResponse(orjson.Fragment(get_plan_json(session, airport=airport)))


@router.get("/map-style")
def get_map_style(
    airport_id: UUID,
    user: CurrentUser,
    database: Database,
    settings: Settings,
    base_url: Annotated[str | None, Query(alias="baseUrl", pattern=r"^https?://\S+$")] = None,
) -> MapStyle:
    """Return the style for an offline pack. Tile URLs start with `baseUrl`, or else the public URL.

    MapLibre finds offline tiles by their URL, so a client passes the address that its own style uses.
    """
    with database.begin() as session:
        airport = get_accessible_airport(session, user=user, airport_id=airport_id)
        return build_map_style(session, airport=airport, base_url=base_url or settings.public_url)


@router.get(
    "/tiles/{z}/{x}/{y}",
    response_class=Response,
    responses={200: {"content": {"image/*": {}}}, 204: {"description": "The imagery has no such tile."}},
)
def get_tile(
    airport_id: UUID,
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    user: CurrentUser,
    database: Database,
) -> Response:
    """Return a JPEG, PNG or WebP tile. `y` counts from the north."""
    with database.begin() as session:
        airport = get_accessible_airport(session, user=user, airport_id=airport_id)
        tile = find_tile(session, airport=airport, z=z, x=x, y=y)
    if tile is None:
        return Response(status_code=204, headers=TILE_HEADERS)
    return Response(tile.data, media_type=tile.media_type, headers=TILE_HEADERS)

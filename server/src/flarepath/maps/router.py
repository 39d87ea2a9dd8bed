from uuid import UUID

import orjson
from fastapi import APIRouter

from flarepath.airports.service import get_accessible_airport
from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.auth.dependencies import CurrentUser
from flarepath.maps.schemas import Plan
from flarepath.maps.service import get_plan_json

router = APIRouter(prefix="/airports/{airport_id}", tags=["maps"])


@router.get("/plan", response_model=Plan)
def get_plan(airport_id: UUID, user: CurrentUser, database: Database) -> JsonResponse:
    """Return the airport's plan, which has no features until one is imported."""
    with database.begin() as session:
        airport = get_accessible_airport(session, user=user, airport_id=airport_id)
        return JsonResponse(orjson.Fragment(get_plan_json(session, airport=airport)))

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.api.schemas import ShortText
from flarepath.auth.dependencies import CurrentUser
from flarepath.history.schemas import AirportHistoryPage, AirportHistoryQuery, HistoryPage
from flarepath.history.service import read_airport_history, read_light_history

router = APIRouter(tags=["history"])


@router.get("/lights/{light_id}/history", response_model=HistoryPage)
def list_light_history(
    light_id: UUID, user: CurrentUser, database: Database, cursor: ShortText | None = None
) -> JsonResponse:
    """List the light's records, newest first."""
    with database.begin() as session:
        return JsonResponse(read_light_history(session, user=user, light_id=light_id, cursor=cursor))


@router.get("/airports/{airport_id}/history", response_model=AirportHistoryPage)
def list_airport_history(
    airport_id: UUID, query: Annotated[AirportHistoryQuery, Query()], user: CurrentUser, database: Database
) -> JsonResponse:
    """List the airport's records that match every filter, newest first. Supervisors only."""
    with database.begin() as session:
        return JsonResponse(read_airport_history(session, user=user, airport_id=airport_id, query=query))

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.auth.dependencies import CurrentUser
from flarepath.changes.feed import FeedQuery
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload
from flarepath.rounds.schemas import InspectionRoundPage, InspectionRoundReply, InspectionRoundRequest
from flarepath.rounds.service import ROUND_FEED, InspectionRoundWriter

router = APIRouter(tags=["inspections"])


@router.get("/airports/{airport_id}/inspection-rounds", response_model=InspectionRoundPage)
def list_new_inspection_rounds(
    airport_id: UUID, query: Annotated[FeedQuery, Query()], user: CurrentUser, database: Database
) -> JsonResponse:
    """List the rounds uploaded after `since`. Without it, omit those that ended over 30 days ago."""
    with database.begin() as session:
        return JsonResponse(ROUND_FEED.read_page(session, user=user, airport_id=airport_id, query=query))


@router.post("/inspection-rounds", **describe_record_route(InspectionRoundReply))
def create_inspection_round(
    body: RecordBody[InspectionRoundRequest], upload: CurrentUpload, database: Database
) -> JsonResponse:
    return store_record(InspectionRoundWriter, database, upload, body)

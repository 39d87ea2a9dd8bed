from fastapi import APIRouter

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.changes.routing import CurrentFeedRequest
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload
from flarepath.rounds.schemas import InspectionRoundPage, InspectionRoundReply, InspectionRoundRequest
from flarepath.rounds.service import ROUND_FEED, InspectionRoundWriter

router = APIRouter(tags=["inspections"])


@router.get("/airports/{airport_id}/inspection-rounds", response_model=InspectionRoundPage)
def list_new_inspection_rounds(request: CurrentFeedRequest) -> JsonResponse:
    """List the rounds uploaded after `since`. Without it, omit those that ended over 30 days ago."""
    with request.open_session() as session:
        return JsonResponse(request.read_page(session, ROUND_FEED))


@router.post("/inspection-rounds", **describe_record_route(InspectionRoundReply))
def create_inspection_round(
    body: RecordBody[InspectionRoundRequest], upload: CurrentUpload, database: Database
) -> JsonResponse:
    return store_record(InspectionRoundWriter, database, upload, body)

from fastapi import APIRouter

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.inspections.schemas import InspectionReply, InspectionRequest
from flarepath.inspections.service import InspectionWriter
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload

router = APIRouter(tags=["inspections"])


@router.post("/inspections", **describe_record_route(InspectionReply))
def create_inspection(
    body: RecordBody[InspectionRequest], upload: CurrentUpload, database: Database
) -> JsonResponse:
    return store_record(InspectionWriter, database, upload, body)

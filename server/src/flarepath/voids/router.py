from fastapi import APIRouter

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload
from flarepath.voids.schemas import RecordVoidReply, RecordVoidRequest
from flarepath.voids.service import RecordVoidWriter

router = APIRouter(tags=["history"])


@router.post("/record-voids", **describe_record_route(RecordVoidReply))
def create_record_void(
    body: RecordBody[RecordVoidRequest], upload: CurrentUpload, database: Database
) -> JsonResponse:
    """Void an action or inspection. No fault's status changes. Supervisors only."""
    return store_record(RecordVoidWriter, database, upload, body)

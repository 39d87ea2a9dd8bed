from uuid import UUID

from fastapi import APIRouter

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.changes.routing import CurrentFeedRequest
from flarepath.faults.models import FaultEventType
from flarepath.faults.schemas import (
    FaultPage,
    FaultReply,
    FaultRequest,
    FaultTransitionReply,
    FaultTransitionRequest,
)
from flarepath.faults.service import FAULT_FEED, FaultTransitionWriter, FaultWriter
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload

router = APIRouter(tags=["faults"])


@router.get("/airports/{airport_id}/faults", response_model=FaultPage)
def list_changed_faults(request: CurrentFeedRequest) -> JsonResponse:
    """List the faults that changed after `since`. Without it, omit those closed over 12 months ago."""
    with request.open_session() as session:
        return JsonResponse(request.read_page(session, FAULT_FEED))


@router.post("/faults", **describe_record_route(FaultReply))
def create_fault(body: RecordBody[FaultRequest], upload: CurrentUpload, database: Database) -> JsonResponse:
    """Report a fault, which starts as open."""
    return store_record(FaultWriter, database, upload, body)


@router.post("/faults/{fault_id}/close", **describe_record_route(FaultTransitionReply))
def close_fault(
    fault_id: UUID,
    upload: CurrentUpload,
    database: Database,
    body: RecordBody[FaultTransitionRequest | None] = None,
) -> JsonResponse:
    """Close a resolved fault. Supervisors only."""
    return store_record(
        FaultTransitionWriter, database, upload, body, faultId=fault_id, type=FaultEventType.CLOSED
    )


@router.post("/faults/{fault_id}/reopen", **describe_record_route(FaultTransitionReply))
def reopen_fault(
    fault_id: UUID,
    upload: CurrentUpload,
    database: Database,
    body: RecordBody[FaultTransitionRequest | None] = None,
) -> JsonResponse:
    """Reopen a resolved fault."""
    return store_record(
        FaultTransitionWriter, database, upload, body, faultId=fault_id, type=FaultEventType.REOPENED
    )

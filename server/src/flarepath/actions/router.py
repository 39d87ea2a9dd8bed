from fastapi import APIRouter

from flarepath.actions.schemas import ActionBatchReply, ActionBatchRequest, ActionReply, ActionRequest
from flarepath.actions.service import ActionWriter
from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload

router = APIRouter(prefix="/actions", tags=["actions"])


@router.post("", **describe_record_route(ActionReply))
def create_action(body: RecordBody[ActionRequest], upload: CurrentUpload, database: Database) -> JsonResponse:
    return store_record(ActionWriter, database, upload, body)


@router.post("/batch", response_model=ActionBatchReply)
def create_actions(request: ActionBatchRequest, upload: CurrentUpload, database: Database) -> JsonResponse:
    """Store actions in order, and return a result for each, in the same order."""
    with database.begin() as session:
        writer = ActionWriter(session, upload)
        results = writer.store_records(request.items)
        writer.attach_replies((result for result in results if not result.error), writer.receipt_statement)
        writer.attach_replies((result for result in results if result.error), writer.reply_statement)
    return JsonResponse({"items": [result.build_batch_item() for result in results]})

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body
from pydantic import SkipValidation

from flarepath.actions.schemas import (
    ActionBatchReply,
    ActionBatchRequest,
    ActionError,
    ActionReply,
    ActionRequest,
)
from flarepath.actions.service import ActionWriter
from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.records.upload import CurrentUpload

router = APIRouter(prefix="/actions", tags=["actions"])


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    response_model=ActionReply,
    responses={
        200: {"model": ActionReply, "description": "The action was already stored."},
        409: {"model": ActionError, "description": "The id is stored with other content."},
    },
)
def create_action(
    request: Annotated[ActionRequest, Body(), SkipValidation], upload: CurrentUpload, database: Database
) -> JsonResponse:
    """Store one action, and return it with the light's current state."""
    with database.begin() as session:
        [result] = ActionWriter(session, upload).store_records([request])
    return result.build_response()


@router.post("/batch", response_model=ActionBatchReply)
def create_actions(request: ActionBatchRequest, upload: CurrentUpload, database: Database) -> JsonResponse:
    """Store actions in order, and return a result for each, in the same order."""
    with database.begin() as session:
        results = ActionWriter(session, upload).store_records(request.items)
    return JsonResponse({"items": [result.build_batch_item() for result in results]})

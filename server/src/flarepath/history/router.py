from uuid import UUID

from fastapi import APIRouter

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.api.schemas import ShortText
from flarepath.auth.dependencies import CurrentUser
from flarepath.history.schemas import HistoryPage
from flarepath.history.service import read_light_history

router = APIRouter(tags=["history"])


@router.get("/lights/{light_id}/history", response_model=HistoryPage)
def list_light_history(
    light_id: UUID, user: CurrentUser, database: Database, cursor: ShortText | None = None
) -> JsonResponse:
    """List the light's records, newest first."""
    with database.begin() as session:
        return JsonResponse(read_light_history(session, user=user, light_id=light_id, cursor=cursor))

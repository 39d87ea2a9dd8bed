from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.auth.dependencies import CurrentUser
from flarepath.changes.feed import FeedQuery
from flarepath.changes.feeds import read_latest_changes
from flarepath.lights.schemas import LightPage
from flarepath.lights.service import LIGHT_FEED

router = APIRouter(tags=["lights"])


@router.get("/airports/{airport_id}/lights", response_model=LightPage)
def list_changed_lights(
    airport_id: UUID, query: Annotated[FeedQuery, Query()], user: CurrentUser, database: Database
) -> JsonResponse:
    """List the lights that changed after `since`, oldest change first, decommissioned ones included."""
    with database.begin() as session:
        page = LIGHT_FEED.read_page(session, user=user, airport_id=airport_id, query=query)
        latest_changes = read_latest_changes(session, airport_id=airport_id)
    return JsonResponse({**page, "latestChanges": latest_changes})

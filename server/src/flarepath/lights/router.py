from fastapi import APIRouter

from flarepath.api.responses import JsonResponse
from flarepath.changes.combined_feeds import read_latest_changes
from flarepath.changes.routing import CurrentFeedRequest
from flarepath.lights.schemas import LightPage
from flarepath.lights.service import LIGHT_FEED

router = APIRouter(tags=["lights"])


@router.get("/airports/{airport_id}/lights", response_model=LightPage)
def list_changed_lights(request: CurrentFeedRequest) -> JsonResponse:
    """List the lights that changed after `since`, oldest change first, decommissioned ones included."""
    with request.open_session() as session:
        page = request.read_page(session, LIGHT_FEED)
        latest_changes = read_latest_changes(session, airport_id=request.airport_id)
    return JsonResponse({**page, "latestChanges": latest_changes})

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from flarepath.airports.models import Airport
from flarepath.airports.service import AirportNotFoundError
from flarepath.changes.feed import ChangeFeed
from flarepath.database import match_any_id
from flarepath.records.serialization import build_record_json, select_replies
from flarepath.records.writer import RecordRow, RecordWriter
from flarepath.rounds import schemas
from flarepath.rounds.models import InspectionRound
from flarepath.rounds.schemas import InspectionRoundReply, InspectionRoundRequest

MAX_AGE_IN_FIRST_DOWNLOAD = timedelta(days=30)

ROUND_JSON = build_record_json(schemas.InspectionRound, InspectionRound)
ROUND_FEED = ChangeFeed(
    airport_id=InspectionRound.airport_id,
    updated_at=InspectionRound.updated_at,
    item_json=ROUND_JSON,
    first_page_condition=InspectionRound.occurred_at > func.now() - MAX_AGE_IN_FIRST_DOWNLOAD,
)


class InspectionRoundWriter(RecordWriter[InspectionRoundRequest]):
    model = InspectionRound
    request_schema = InspectionRoundRequest
    reply_statement = select_replies(InspectionRoundReply, InspectionRound)

    def find_airport_ids(self, requests: Sequence[InspectionRoundRequest]) -> set[UUID]:
        statement = select(Airport.id).where(
            match_any_id(Airport.id, (request.airport_id for request in requests)),
            Airport.organization_id == self.upload.user.organization_id,
        )
        return set(self.session.scalars(statement))

    def apply_request(self, request: InspectionRoundRequest) -> RecordRow:
        if request.airport_id not in self.change_timestamps:
            raise AirportNotFoundError(request.airport_id)
        return {"airport_id": request.airport_id, "updated_at": self.change_timestamps[request.airport_id]}

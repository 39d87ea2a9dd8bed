from uuid import UUID

from fastapi import APIRouter

from flarepath.api.dependencies import Database
from flarepath.api.responses import JsonResponse
from flarepath.exemptions.schemas import TorqueExemptionReply, TorqueExemptionRequest
from flarepath.exemptions.service import TorqueExemptionWriter
from flarepath.records.routing import RecordBody, describe_record_route, store_record
from flarepath.records.upload import CurrentUpload

router = APIRouter(tags=["lights"])


@router.post("/lights/{light_id}/torque-exemptions", **describe_record_route(TorqueExemptionReply))
def create_torque_exemption(
    light_id: UUID, body: RecordBody[TorqueExemptionRequest], upload: CurrentUpload, database: Database
) -> JsonResponse:
    """Mark the light as never torqued, or lift the mark. Supervisors only."""
    return store_record(TorqueExemptionWriter, database, upload, body, lightId=light_id)

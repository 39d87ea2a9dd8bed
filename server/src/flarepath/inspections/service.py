from flarepath.inspections.models import Inspection
from flarepath.inspections.schemas import InspectionReply, InspectionRequest
from flarepath.photos.service import claim_photo_keys
from flarepath.records.light_writer import LightRecordWriter
from flarepath.records.serialization import select_replies
from flarepath.records.writer import RecordRow


class InspectionWriter(LightRecordWriter[InspectionRequest]):
    model = Inspection
    request_schema = InspectionRequest
    reply_statement = select_replies(InspectionReply, Inspection)

    def apply_request(self, request: InspectionRequest) -> RecordRow:
        airport_id = self.get_light(request).airport_id
        claim_photo_keys(self.session, user=self.upload.user, airport_id=airport_id, keys=request.photo_keys)
        return {"airport_id": airport_id}

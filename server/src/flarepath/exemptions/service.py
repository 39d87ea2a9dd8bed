from flarepath.auth.sessions import require_supervisor
from flarepath.exemptions.models import TorqueExemption
from flarepath.exemptions.schemas import LightExemptionRequest, TorqueExemptionReply
from flarepath.records.light_writer import LightRecordWriter
from flarepath.records.serialization import select_replies
from flarepath.records.writer import RecordRow


class TorqueExemptionWriter(LightRecordWriter[LightExemptionRequest]):
    model = TorqueExemption
    request_schema = LightExemptionRequest
    reply_statement = select_replies(TorqueExemptionReply, TorqueExemption)

    def apply_request(self, request: LightExemptionRequest) -> RecordRow:
        light = self.get_light(request)
        require_supervisor(self.upload.user)
        return {"airport_id": light.airport_id}

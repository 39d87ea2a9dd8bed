from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import Field

from flarepath.airports.service import get_accessible_airport
from flarepath.api.dependencies import Database
from flarepath.api.schemas import ApiModel, CalendarDate, TrimmedText
from flarepath.auth.dependencies import CurrentUser
from flarepath.auth.sessions import require_supervisor
from flarepath.reports.rendering import PackRenderer
from flarepath.reports.request import PackFormat, PackRequest, Period
from flarepath.reports.scope import check_pack_request

MEDIA_TYPES = {
    PackFormat.PDF: "application/pdf",
    PackFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

router = APIRouter(tags=["reports"])


class AuditPackQuery(ApiModel):
    first_day: CalendarDate = Field(alias="from", description="The first day, at the airport.")
    last_day: CalendarDate = Field(alias="to", description="The last day, which is included.")
    format: PackFormat
    surface_designator: TrimmedText | None = Field(
        default=None, description="A runway, direction or taxiway."
    )
    circuit_id: TrimmedText | None = None


@router.get(
    "/airports/{airport_id}/audit-pack",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
async def export_audit_pack(
    airport_id: UUID,
    query: Annotated[AuditPackQuery, Query()],
    user: CurrentUser,
    database: Database,
    http_request: Request,
) -> Response:
    """Return the audit pack as a file. Supervisors only."""

    def prepare_request() -> tuple[PackRequest, str]:
        with database.begin() as session:
            airport = get_accessible_airport(session, user=user, airport_id=airport_id)
            require_supervisor(user)
            period = Period(query.first_day, query.last_day, ZoneInfo(airport.time_zone))
            request = PackRequest(
                airport.id,
                period,
                query.format,
                query.surface_designator,
                query.circuit_id,
                user.display_name,
            )
            check_pack_request(session, request=request)
        return request, f"{airport.icao}-audit-pack-{query.first_day}-to-{query.last_day}.{query.format}"

    request, file_name = await run_in_threadpool(prepare_request)
    renderer: PackRenderer = http_request.state.pack_renderer
    # Both formats are already compressed. Naming an encoding stops the gzip middleware from trying.
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"', "Content-Encoding": "identity"}
    return Response(
        await renderer.render_pack(request), media_type=MEDIA_TYPES[query.format], headers=headers
    )

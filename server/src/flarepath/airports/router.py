from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from flarepath.airports.schemas import Airport, AirportList
from flarepath.airports.service import describe_airport, find_airports, get_accessible_airport
from flarepath.api.dependencies import Database
from flarepath.api.schemas import ShortText
from flarepath.auth.dependencies import CurrentUser

router = APIRouter(prefix="/airports", tags=["airports"])


@router.get("")
def list_airports(
    user: CurrentUser,
    database: Database,
    icao: ShortText | None = None,
    tenant_id: Annotated[ShortText | None, Query(alias="tenantId")] = None,
) -> AirportList:
    """List the airports of the caller's organisation."""
    with database.begin() as session:
        airports = find_airports(session, user=user, icao=icao, tenant_id=tenant_id)
        return AirportList(items=[describe_airport(session, airport=airport) for airport in airports])


@router.get("/{airport_id}")
def get_airport(airport_id: UUID, user: CurrentUser, database: Database) -> Airport:
    with database.begin() as session:
        airport = get_accessible_airport(session, user=user, airport_id=airport_id)
        return describe_airport(session, airport=airport)

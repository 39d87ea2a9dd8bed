"""Administration of airports, for the `flarepath` command."""

from collections.abc import Mapping
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport, RunwayOperation
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.errors import CommandError
from flarepath.organizations.models import Organization


def create_airport(
    session: Session, *, organization: Organization, icao: str, name: str, time_zone: str
) -> Airport:
    if _find_airport(session, organization, icao):
        raise CommandError(f"{organization.name} already has the airport {icao}")
    airport = Airport(organization_id=organization.id, icao=icao, name=name, time_zone=time_zone)
    session.add(airport)
    session.flush()
    return airport


def get_airport(session: Session, *, organization: Organization, icao: str) -> Airport:
    airport = _find_airport(session, organization, icao)
    if airport is None:
        raise CommandError(f"{organization.name} has no airport {icao}: run `flarepath airport create`")
    return airport


def list_airports(session: Session, *, organization: Organization) -> list[Airport]:
    statement = select(Airport).filter_by(organization_id=organization.id).order_by(Airport.icao)
    return list(session.scalars(statement))


def update_airport(session: Session, *, airport: Airport, values: Mapping[str, object]) -> None:
    """Set the columns in `values`, and notify connected phones."""
    allocate_change_timestamp(session, airport_id=airport.id)
    session.execute(update(Airport).filter_by(id=airport.id).values(**values))


def update_runway_operations(
    session: Session, *, airport: Airport, changes: Mapping[str, list[RunwayOperation]]
) -> None:
    """Replace the operations of the directions in `changes`. An empty list removes its direction."""
    allocate_change_timestamp(session, airport_id=airport.id)
    session.refresh(airport)
    merged = {**airport.runway_operations, **changes}
    airport.runway_operations = {
        direction: merged[direction] for direction in sorted(merged) if merged[direction]
    }


def rotate_dataset_ids(session: Session) -> None:
    for airport in session.scalars(select(Airport).order_by(Airport.id)):
        update_airport(session, airport=airport, values={"dataset_id": uuid4()})


def _find_airport(session: Session, organization: Organization, icao: str) -> Airport | None:
    return session.scalar(select(Airport).filter_by(organization_id=organization.id, icao=icao))

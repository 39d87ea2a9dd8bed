"""Administration of airports, for the `flarepath` command."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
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


def _find_airport(session: Session, organization: Organization, icao: str) -> Airport | None:
    return session.scalar(select(Airport).filter_by(organization_id=organization.id, icao=icao))

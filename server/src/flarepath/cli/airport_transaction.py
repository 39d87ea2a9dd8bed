from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from flarepath.airports.administration import get_airport
from flarepath.airports.models import Airport
from flarepath.cli.transaction import open_transaction
from flarepath.organizations.administration import get_organization


@contextmanager
def open_airport_transaction(icao: str, tenant_id: str | None) -> Iterator[tuple[Session, Airport]]:
    """Like `open_transaction`, but also yield the airport that --icao and --tenant-id select."""
    with open_transaction() as session:
        organization = get_organization(session, tenant_id=tenant_id)
        yield session, get_airport(session, organization=organization, icao=icao)

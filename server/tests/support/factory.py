from flarepath.airports.models import Airport
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.lights.models import Light
from flarepath.lights.state import derive_light_states
from flarepath.organizations.models import Organization, User


class Factory:
    """Inserts and commits rows. Keyword arguments override column values."""

    def __init__(self, session_factory):
        self._session_factory = session_factory

    def create_organization(self, **columns):
        return self._insert(Organization(**{"name": "Example Airports", "tenant_id": "t_123", **columns}))

    def create_user(self, organization, **columns):
        defaults = {"email": "engineer@airport.example", "display_name": "Demo Engineer"}
        return self._insert(User(organization_id=organization.id, **defaults | columns))

    def create_airport(self, organization, **columns):
        defaults = {"icao": "EGXX", "name": "Example International", "time_zone": "Europe/London"}
        return self._insert(Airport(organization_id=organization.id, **defaults | columns))

    def create_light(self, airport, code="RCL-001", **columns):
        return self.create_lights(airport, [code], **columns)[0]

    def create_lights(self, airport, codes, **columns):
        """Insert one light per code, all with the same change timestamp."""
        columns = {"lat": 51.5, "lon": -0.5, "required_torque_nm": 40, **columns}
        with self._session_factory.begin() as session:
            changed_at = allocate_change_timestamp(session, airport_id=airport.id)
            lights = [
                Light(airport_id=airport.id, code=code, updated_at=changed_at, **columns) for code in codes
            ]
            session.add_all(lights)
            session.flush()
            derive_light_states(session, light_ids=[light.id for light in lights], changed_at=changed_at)
        return lights

    def _insert(self, row):
        with self._session_factory.begin() as session:
            session.add(row)
        return row

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.imports.register.fields import list_register_fields
from flarepath.lights.models import Light
from flarepath.spreadsheets.sheet import Sheet


def export_register(session: Session, *, airport: Airport) -> Sheet:
    """Return the lights in service under the import's headers, with their current state."""
    fields = list_register_fields()
    statement = (
        select(*(Light.__table__.c[field.key.removeprefix("register_")] for field in fields))
        .where(Light.airport_id == airport.id, Light.decommissioned_at.is_(None))
        .order_by(Light.code)
    )
    return Sheet("Lights", [field.name for field in fields], session.execute(statement).all())

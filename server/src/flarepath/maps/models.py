from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base


class AirportPlan(Base):
    __tablename__ = "airport_plans"

    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id), primary_key=True)
    # A serialised FeatureCollection, served unchanged.
    geojson: Mapped[str]

from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base


class AirportPlan(Base):
    __tablename__ = "airport_plans"

    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id), primary_key=True)
    # A serialised FeatureCollection, served unchanged.
    geojson: Mapped[str]


class AirportImagery(Base):
    """Describes the airport's tiles. The bounds are WGS 84 degrees."""

    __tablename__ = "airport_imagery"

    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id), primary_key=True)
    # A digest of the tiles.
    version: Mapped[str]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
    min_zoom: Mapped[int]
    max_zoom: Mapped[int]
    tile_size: Mapped[int]
    tile_count: Mapped[int]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    attribution: Mapped[str | None]


class ImageryTile(Base):
    """`y` counts from the north, as in tile URLs."""

    __tablename__ = "imagery_tiles"

    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id), primary_key=True)
    z: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    data: Mapped[bytes]

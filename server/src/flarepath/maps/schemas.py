from enum import StrEnum, auto
from typing import Any, Literal

from pydantic import BaseModel, Field

from flarepath.api.schemas import ApiModel

MAX_ZOOM = 24

Bounds = tuple[float, float, float, float]


class PlanLayer(StrEnum):
    """In drawing order. Labels are points, and the other layers are polygons."""

    APRON = auto()
    TAXIWAY = auto()
    RUNWAY = auto()
    RUNWAY_MARKING = auto()
    RUNWAY_LABEL = auto()
    TAXIWAY_LABEL = auto()


class PlanProperties(BaseModel):
    layer: PlanLayer
    designator: str | None


class PlanGeometry(BaseModel):
    type: Literal["Point", "Polygon", "MultiPolygon"]
    coordinates: list[Any]


class PlanFeature(BaseModel):
    type: Literal["Feature"]
    properties: PlanProperties
    geometry: PlanGeometry


class Plan(BaseModel):
    """A GeoJSON FeatureCollection of an airport's pavement, runway markings and labels."""

    type: Literal["FeatureCollection"]
    features: list[PlanFeature]


class Imagery(ApiModel):
    version: str = Field(description="Changes with the tiles. It is the `v` parameter of tile URLs.")
    bounds: Bounds = Field(description="West, south, east and north, in degrees.")
    min_zoom: int
    max_zoom: int
    tile_size: int = Field(description="The width and height of a tile, in pixels.")
    tile_count: int
    byte_count: int
    attribution: str | None = Field(description="Plain text to show with the imagery.")


class RasterSource(ApiModel):
    type: Literal["raster"]
    tiles: list[str]
    bounds: Bounds
    minzoom: int
    maxzoom: int
    tile_size: int


class RasterLayer(ApiModel):
    id: str
    type: Literal["raster"]
    source: str


class MapStyle(ApiModel):
    """A MapLibre style with only the imagery, from which a phone builds its offline pack."""

    version: Literal[8]
    sources: dict[str, RasterSource]
    layers: list[RasterLayer]

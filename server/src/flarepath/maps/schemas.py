from enum import StrEnum, auto
from typing import Any, Literal

from pydantic import BaseModel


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

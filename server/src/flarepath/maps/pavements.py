"""Selects the runways, taxiways and aprons among the features of a GeoJSON file."""

import re
from dataclasses import dataclass
from pathlib import Path

import shapely

from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.parsers.text import normalize_key
from flarepath.imports.readers.geojson_reader import Feature, read_features
from flarepath.maps.schemas import PlanLayer

METRES_PER_FOOT = 0.3048
MIN_WIDTH_M = 1
MAX_WIDTH_M = 300

_DEFAULT_WIDTHS_M = {PlanLayer.RUNWAY: 45, PlanLayer.TAXIWAY: 23, PlanLayer.APRON: 23}
_LAYERS_BY_KIND = {
    "runway": PlanLayer.RUNWAY,
    "taxiway": PlanLayer.TAXIWAY,
    "taxilane": PlanLayer.TAXIWAY,
    "apron": PlanLayer.APRON,
    # Drawn as plain pavement: it has neither markings nor a label.
    "stopway": PlanLayer.APRON,
}
_WIDTH = re.compile(r"(\d+(?:[.,]\d+)?)\s*(?:m|(ft|'))?", re.IGNORECASE)


@dataclass(frozen=True)
class Pavement:
    """`geometry` is a centre line with `width_m`, or an outline with `width_m` None."""

    layer: PlanLayer
    designator: str | None
    geometry: shapely.Geometry
    width_m: float | None


def read_pavements(path: Path, *, encoding: str | None) -> tuple[list[Pavement], int]:
    """Return the pavements of the file, and the number of features that are not pavement."""
    features = read_features(path, encoding=encoding)
    pavements, problems = [], []
    for feature in features:
        try:
            if pavement := _parse_pavement(feature):
                pavements.append(pavement)
        except ValueError as error:
            problems.append(Problem(feature.number, str(error)))
    raise_on_problems(problems, item_name=f"{path.name}, feature")
    return pavements, len(features) - len(pavements)


def _parse_pavement(feature: Feature) -> Pavement | None:
    tags = {normalize_key(key): str(value).strip() for key, value in feature.properties.items() if value}
    layer = _LAYERS_BY_KIND.get(normalize_key(tags.get("aeroway") or tags.get("layer", "")))
    geometry = feature.geometry
    dimension_count = shapely.get_dimensions(geometry)
    if layer is None or geometry.is_empty or dimension_count == 0:
        return None
    if not shapely.box(-180, -90, 180, 90).covers(geometry.envelope):
        raise ValueError(f"coordinates {geometry.bounds[:2]} are not WGS 84 longitude and latitude")
    designator = (tags.get("ref") or tags.get("designator", "")).upper() or None
    width_m = _parse_width(tags.get("width"), layer) if dimension_count == 1 else None
    return Pavement(layer, designator, geometry, width_m)


def _parse_width(text: str | None, layer: PlanLayer) -> float:
    if not text:
        return _DEFAULT_WIDTHS_M[layer]
    if match := _WIDTH.fullmatch(text):
        width_m = float(match[1].replace(",", ".")) * (METRES_PER_FOOT if match[2] else 1)
        if MIN_WIDTH_M <= width_m <= MAX_WIDTH_M:
            return width_m
    raise ValueError(f"width {text!r} is not a length from {MIN_WIDTH_M} to {MAX_WIDTH_M} m")

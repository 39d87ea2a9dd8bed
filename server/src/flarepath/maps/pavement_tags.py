"""Reads a pavement's layer, designator and width from the properties that OSM, GIS and CAD exports use."""

import re
from collections.abc import Mapping

from flarepath.imports.parsers.text import normalize_key
from flarepath.maps.schemas import PlanLayer

Tags = dict[str, str]

METRES_PER_FOOT = 0.3048
MIN_WIDTH_M = 2
# Just below 100, so that the common 100 and 150 ft are refused when their unit is missing.
MAX_WIDTH_M = 99

_LAYER_KEYS = ("layer", "type", "featuretype", "feattype", "kind", "class", "fclass", "category")
_DESIGNATOR_KEYS = ("ref", "designator", "designation", "idrwy", "idlin", "ident", "label", "name")
_UNIT_KEYS = ("widthunit", "dimuom", "uom", "unit", "units")
_UNITS_BY_WIDTH_KEY = {"width": None, "widthm": "m", "widthft": "ft", "widthfeet": "ft"}
_METRES_PER_UNIT = {
    **dict.fromkeys(("m", "metre", "metres", "meter", "meters"), 1.0),
    **dict.fromkeys(("ft", "feet", "foot", "'"), METRES_PER_FOOT),
}
_EMPTY_VALUES = {"", "-", "n/a", "nan", "none", "null", "<null>", "unk", "$unk", "unknown"}

_LAYERS_BY_WORD = {
    **dict.fromkeys(("runway", "rwy"), PlanLayer.RUNWAY),
    **dict.fromkeys(("taxiway", "taxilane", "twy"), PlanLayer.TAXIWAY),
    # A stopway is drawn as plain pavement: it has neither markings nor a label.
    **dict.fromkeys(("apron", "ramp", "stopway"), PlanLayer.APRON),
}
# These turn a name such as "runway strip" into something on or around the pavement.
_NON_PAVEMENT_WORDS = {
    *("light", "lighting", "marking", "sign", "hold", "holding", "cable", "duct"),
    *("strip", "shoulder", "edge", "safety", "protection", "zone"),
}

_WORD = re.compile(r"[A-Z]+(?![a-z])|[A-Z]?[a-z]+")
_DESIGNATOR = re.compile(
    r"(?:(?:RUNWAY|RWY|TAXIWAY|TAXILANE|TWY)\W*)?+([A-Z0-9]{1,5}(?: ?[ /.-] ?[A-Z0-9]{1,5})?)"
)
_WIDTH = re.compile(r"(\d+(?:[.,]\d+)?)\s*(\D*)")


def normalize_tags(properties: Mapping[str, object]) -> Tags:
    """Return the properties that have a value, as text under their normalised keys."""
    texts = {normalize_key(key): " ".join(str(value).split()) for key, value in properties.items() if value}
    return {key: text for key, text in texts.items() if text.casefold() not in _EMPTY_VALUES}


def get_osm_kind(tags: Tags) -> str | None:
    return tags.get("aeroway") or tags.get("areaaeroway")


def find_layer_in_name(name: str) -> PlanLayer | None:
    """Return the one layer that a name such as "RunwayElement" or "EGXX_taxiways" refers to."""
    words = {word.casefold().removesuffix("s") for word in _WORD.findall(name)}
    layers = {_LAYERS_BY_WORD[word] for word in words if word in _LAYERS_BY_WORD}
    return layers.pop() if len(layers) == 1 and words.isdisjoint(_NON_PAVEMENT_WORDS) else None


def find_layer(tags: Tags) -> PlanLayer | None:
    if osm_kind := get_osm_kind(tags):
        return find_layer_in_name(osm_kind)
    return next(filter(None, (find_layer_in_name(tags.get(key, "")) for key in _LAYER_KEYS)), None)


def find_designator(tags: Tags) -> str | None:
    """Return a designator such as "09L/27R" or "A2". A description or a junction's id ("A_A1") is none."""
    matches = (_DESIGNATOR.fullmatch(tags.get(key, "").upper()) for key in _DESIGNATOR_KEYS)
    return next((match[1] for match in matches if match), None)


def find_width_m(tags: Tags) -> float | None:
    """Return the stated width. Its unit is in the value, the key or another property, or else is metres."""
    key = next((key for key in _UNITS_BY_WIDTH_KEY if key in tags), None)
    if key is None:
        return None
    if match := _WIDTH.fullmatch(tags[key]):
        unit = match[2] or _UNITS_BY_WIDTH_KEY[key] or next(filter(None, map(tags.get, _UNIT_KEYS)), "m")
        if metres_per_unit := _METRES_PER_UNIT.get(unit.casefold()):
            width_m = float(match[1].replace(",", ".")) * metres_per_unit
            # GIS exports write 0 for an unknown width.
            if width_m == 0 or MIN_WIDTH_M <= width_m <= MAX_WIDTH_M:
                return width_m or None
    raise ValueError(
        f"width {tags[key]!r} is not a length from {MIN_WIDTH_M} to {MAX_WIDTH_M} m; write feet as '150 ft'"
    )

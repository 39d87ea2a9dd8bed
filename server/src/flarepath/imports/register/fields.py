"""The columns of a light register. Each `Field.key` is a column of the lights table."""

from flarepath.imports.columns import EMPTY_MARKERS, Field
from flarepath.imports.parsers.dates import create_date_parser, create_timestamp_parser
from flarepath.imports.parsers.numbers import NumberFormat
from flarepath.imports.parsers.text import parse_boolean, parse_text

_LATITUDE = NumberFormat(-90, 90, unit_pattern="°")
_LONGITUDE = NumberFormat(-180, 180, unit_pattern="°")
_TORQUE = NumberFormat(0.01, 500, unit_pattern=r"N[·. -]?m")
_INTENSITY = NumberFormat(0, 1_000_000, unit_pattern="cd")
_INDEX = NumberFormat(0, 1_000_000, is_integer=True)
_BOLT_COUNT = NumberFormat(1, 99, is_integer=True)


def _create_text_field(name: str, key: str, *aliases: str) -> Field:
    # NA is a valid name for a taxiway or a circuit.
    return Field(name, key, lambda _context: parse_text, aliases, empty_markers=EMPTY_MARKERS - {"na"})


REGISTER_FIELDS = (
    _create_text_field("code", "code", "Light ID", "Light code"),
    Field("lat", "lat", _LATITUDE.create_parser, ("Latitude",), is_required=True),
    Field("lon", "lon", _LONGITUDE.create_parser, ("Longitude", "Long", "Lng"), is_required=True),
    _create_text_field("type", "type"),
    _create_text_field("manufacturer", "manufacturer"),
    _create_text_field("model", "model"),
    _create_text_field("serial", "register_serial", "Serial number"),
    Field("installDate", "install_date", create_date_parser),
    _create_text_field("circuitId", "circuit_id", "Circuit"),
    _create_text_field("ccr", "ccr"),
    _create_text_field("loop", "loop"),
    Field("seriesPos", "series_pos", _INDEX.create_parser, ("Series position",)),
    Field("requiredTorqueNm", "required_torque_nm", _TORQUE.create_parser),
    Field("boltCount", "bolt_count", _BOLT_COUNT.create_parser),
    Field("torqueNever", "register_torque_never", lambda _context: parse_boolean, default=False),
    Field("lastTorqueAt", "register_last_torque_at", create_timestamp_parser),
    Field("lastTorqueNm", "register_last_torque_nm", _TORQUE.create_parser),
    Field("lastInspectedAt", "register_last_inspected_at", create_timestamp_parser),
    Field("photometricMinCd", "photometric_min_cd", _INTENSITY.create_parser),
    Field("lastIntensityCd", "register_last_intensity_cd", _INTENSITY.create_parser),
    Field("photometricDate", "register_photometric_date", create_date_parser),
    _create_text_field("lightingSystem", "lighting_system", "Kind"),
    _create_text_field("surfaceDesignator", "surface_designator"),
    _create_text_field("lightRowId", "light_row_id"),
    Field("lightRowIndex", "light_row_index", _INDEX.create_parser),
    _create_text_field("barretteId", "barrette_id"),
    Field("barretteIndex", "barrette_index", _INDEX.create_parser),
)

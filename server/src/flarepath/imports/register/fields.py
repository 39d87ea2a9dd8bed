"""The columns of a light register. Each `Field.key` is a column of the lights table."""

from flarepath.imports.columns import Field
from flarepath.imports.parsers.coordinates import LATITUDE, LONGITUDE
from flarepath.imports.parsers.dates import create_date_parser, create_timestamp_parser
from flarepath.imports.parsers.numbers import NumberFormat, create_intensity_parser, create_torque_parser
from flarepath.imports.parsers.text import parse_boolean
from flarepath.imports.parsers.units import INTENSITY_UNITS, TORQUE_UNITS
from flarepath.imports.readers.geojson_reader import FEATURE_ID_HEADER

INTENSITY_ALIASES = (
    "Last intensity, Intensity, Measured intensity, Average intensity, Avg intensity, Candela, cd"
)
PHOTOMETRIC_DATE_ALIASES = (
    "Photometric date, Photometry date, Measurement date, Date measured, Measured on, Test date"
)

_INDEX = NumberFormat(0, 1_000_000, is_integer=True)
_BOLT_COUNT = NumberFormat(1, 99, is_integer=True)
_CODE_ALIASES = ",".join(
    f"{noun} {suffix}"
    for noun in ("Light", "Asset", "Fitting", "Fixture", "AGL")
    for suffix in ("ID", "No", "code", "ref", "reference", "tag")
)
# Columns that hold both coordinates.
_POSITION_HEADERS = "WKT, wkt_geom, Geometry, Coordinates, GPS, Lat/Lon, Lat/Long"

CODE_FIELD = Field(
    "code",
    "code",
    aliases=_CODE_ALIASES,
    fallbacks=f"Tag, Tag No, Identifier, Unit ID, Reference, Ref, ID, {FEATURE_ID_HEADER}, Light",
)
DEGREE_FIELDS = (
    Field(
        "lat",
        "lat",
        LATITUDE.create_degree_parser,
        "Latitude, GPS lat, GPS latitude, WGS84 lat, Latitude N, Latitude S",
        f"Y, Point Y, Y coord, Y coordinate, {_POSITION_HEADERS}, Northing, Northings",
        is_required=True,
    ),
    Field(
        "lon",
        "lon",
        LONGITUDE.create_degree_parser,
        "Longitude, Long, Lng, GPS lon, GPS long, GPS longitude, WGS84 lon, Longitude E, Longitude W",
        f"X, Point X, X coord, X coordinate, {_POSITION_HEADERS}, Easting, Eastings",
        is_required=True,
    ),
)
GRID_FIELDS = (
    Field(
        "lat",
        "lat",
        LATITUDE.create_grid_parser,
        "Northing, Northings",
        "North, N, Y, Point Y, Y coord, Y coordinate, WKT, wkt_geom, Geometry, lat",
        is_required=True,
    ),
    Field(
        "lon",
        "lon",
        LONGITUDE.create_grid_parser,
        "Easting, Eastings",
        "East, E, X, Point X, X coord, X coordinate, WKT, wkt_geom, Geometry, lon",
        is_required=True,
    ),
)
ATTRIBUTE_FIELDS = (
    Field("type", "type", aliases="Light type, Fitting type, Fixture type", fallbacks="Type, Asset type"),
    Field("manufacturer", "manufacturer", aliases="Make, Maker, Mfr, Mfg, Brand, MANUFACTUR"),
    Field("model", "model", aliases="Model No, Model name", fallbacks="Part No"),
    Field("serial", "register_serial", aliases="Serial No, S/N"),
    Field(
        "installDate",
        "install_date",
        create_date_parser,
        "Installation date, Date installed, Installed, Installed on, INSTALL_DA",
    ),
    Field(
        "circuitId",
        "circuit_id",
        aliases="Circuit No, Circuit ref",
        fallbacks="Circuit, Circuit name, Cct, Ckt",
    ),
    Field("ccr", "ccr", aliases="CCR ID, CCR No, Regulator"),
    Field("loop", "loop", aliases="Loop ID, Loop No"),
    Field("seriesPos", "series_pos", _INDEX.create_parser, "Series position, Circuit position"),
    Field(
        "requiredTorqueNm",
        "required_torque_nm",
        create_torque_parser,
        "Required torque, Req torque, Torque required, Target torque, Torque setting, Torque spec",
        "Bolt torque, Torque",
        TORQUE_UNITS,
    ),
    Field("boltCount", "bolt_count", _BOLT_COUNT.create_parser, "Bolts, No of bolts, Number of bolts"),
    Field(
        "torqueNever",
        "register_torque_never",
        lambda _context: parse_boolean,
        "Never torqued, Never torque, Torque exempt",
        default=False,
    ),
    Field(
        "lastTorqueAt",
        "register_last_torque_at",
        create_timestamp_parser,
        "Last torque date, Last torqued, Torque date, Date torqued",
    ),
    Field(
        "lastTorqueNm",
        "register_last_torque_nm",
        create_torque_parser,
        "Last torque, Last torque value, Measured torque, Applied torque, Actual torque",
        units=TORQUE_UNITS,
    ),
    Field(
        "lastInspectedAt",
        "register_last_inspected_at",
        create_timestamp_parser,
        "Last inspected, Last inspection, Last inspection date, Inspection date",
    ),
    Field(
        "photometricMinCd",
        "photometric_min_cd",
        create_intensity_parser,
        "Photometric min, Min intensity, Minimum intensity, Required intensity, Min cd",
        units=INTENSITY_UNITS,
    ),
    Field(
        "lastIntensityCd",
        "register_last_intensity_cd",
        create_intensity_parser,
        INTENSITY_ALIASES,
        units=INTENSITY_UNITS,
    ),
    Field("photometricDate", "register_photometric_date", create_date_parser, PHOTOMETRIC_DATE_ALIASES),
    Field(
        "lightingSystem",
        "lighting_system",
        aliases="Light system, Light kind",
        fallbacks="navigationaid, Kind, System, Function, Service, light:aviation",
    ),
    Field(
        "surfaceDesignator",
        "surface_designator",
        aliases="Runway/Taxiway, RWY/TWY",
        fallbacks="Runway, Taxiway",
    ),
    Field("lightRowId", "light_row_id", aliases="Light row"),
    Field("lightRowIndex", "light_row_index", _INDEX.create_parser),
    Field("barretteId", "barrette_id", aliases="Barrette"),
    Field("barretteIndex", "barrette_index", _INDEX.create_parser),
)


def list_register_fields(*, is_grid: bool = False) -> list[Field]:
    """With `is_grid`, the fields lat and lon read a northing and an easting."""
    return [CODE_FIELD, *(GRID_FIELDS if is_grid else DEGREE_FIELDS), *ATTRIBUTE_FIELDS]

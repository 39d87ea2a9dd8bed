"""Imports photometric readings."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.errors import CommandError
from flarepath.imports.columns import ColumnMapping, Field, HeaderMatcher
from flarepath.imports.errors import format_list
from flarepath.imports.options import ImportOptions
from flarepath.imports.parsers.dates import create_datetime_parser, get_local_date, has_time_of_day
from flarepath.imports.parsers.numbers import create_intensity_parser
from flarepath.imports.parsers.units import INTENSITY_UNITS
from flarepath.imports.readers.formats import read_table
from flarepath.imports.register.fields import CODE_FIELD, INTENSITY_ALIASES, PHOTOMETRIC_DATE_ALIASES
from flarepath.imports.rows import ParsedRow, parse_rows
from flarepath.lights.administration import load_light_ids
from flarepath.photometry.service import Reading, store_readings

PHOTOMETRY_FIELDS = (
    replace(CODE_FIELD, is_required=True),
    Field(
        "candela",
        "intensity_cd",
        create_intensity_parser,
        INTENSITY_ALIASES,
        "Measured, Average, Reading, Value",
        INTENSITY_UNITS,
        is_required=True,
    ),
    Field(
        "date",
        "measured_at",
        create_datetime_parser,
        PHOTOMETRIC_DATE_ALIASES,
        "Date, Date and time, Date time, Timestamp",
        is_required=True,
    ),
)


@dataclass(frozen=True)
class PhotometrySummary:
    mappings: list[ColumnMapping]
    added_count: int
    repeated_count: int
    warnings: list[str]


def import_photometry(
    session: Session, *, airport: Airport, paths: list[Path], options: ImportOptions
) -> PhotometrySummary:
    """Store the readings of known lights. An invalid file raises CommandError before any is written."""
    time_zone = ZoneInfo(airport.time_zone)
    files = [_read_file(path, options, time_zone) for path in paths]
    rows = [row.values for _, file_rows in files for row in file_rows]
    ids_by_code = load_light_ids(session, airport_id=airport.id)
    readings = [
        _create_reading(light_id, row["measured_at"], row["intensity_cd"], time_zone)
        for row in rows
        if (light_id := ids_by_code.get(row["code"].casefold()))
    ]
    unknown_codes = sorted({row["code"] for row in rows if row["code"].casefold() not in ids_by_code})
    if not readings:
        raise CommandError(format_list(f"none of the codes is a light at {airport.icao}:", unknown_codes))

    added_count = store_readings(session, airport=airport, readings=readings)
    heading = "readings with these unknown codes were not imported:"
    warning = format_list(heading, unknown_codes, max_item_count=len(unknown_codes))
    return PhotometrySummary(
        mappings=[mapping for mapping, _ in files],
        added_count=added_count,
        repeated_count=len(readings) - added_count,
        warnings=[warning] if unknown_codes else [],
    )


def _create_reading(
    light_id: UUID, measured_at: datetime, intensity_cd: float, time_zone: ZoneInfo
) -> Reading:
    timestamp = measured_at.astimezone(UTC) if has_time_of_day(measured_at) else None
    return Reading(light_id, get_local_date(measured_at, time_zone), intensity_cd, timestamp)


def _read_file(
    path: Path, options: ImportOptions, time_zone: ZoneInfo
) -> tuple[ColumnMapping, list[ParsedRow]]:
    matcher = HeaderMatcher(PHOTOMETRY_FIELDS, options.column_overrides)
    try:
        table = read_table(path, options=options, matcher=matcher)
        mapping = matcher.map_columns(table.headers)
        return mapping, parse_rows(table, mapping.columns, options=options, time_zone=time_zone)
    except CommandError as error:
        raise CommandError(f"in {path.name}, {error}") from error

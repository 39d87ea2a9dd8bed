"""The stages of a register import that need no database."""

from collections import Counter
from dataclasses import dataclass, replace
from pathlib import Path
from zoneinfo import ZoneInfo

from flarepath.errors import CommandError
from flarepath.imports.columns import ColumnMapping, HeaderMatcher
from flarepath.imports.crs import is_grid_crs
from flarepath.imports.errors import format_counts, format_list
from flarepath.imports.options import ImportOptions
from flarepath.imports.readers.formats import read_table
from flarepath.imports.register.fields import list_register_fields
from flarepath.imports.register.kinds import select_light_rows
from flarepath.imports.register.lighting_systems import resolve_lighting_systems
from flarepath.imports.register.location import check_location, convert_positions
from flarepath.imports.rows import ParsedRow, parse_rows


@dataclass(frozen=True)
class Register:
    rows: list[ParsedRow]
    mapping: ColumnMapping
    item_name: str
    sheet_title: str | None
    skipped_counts: Counter[str]
    unresolved_kind_counts: Counter[str]


def read_register(path: Path, *, options: ImportOptions, time_zone: ZoneInfo) -> Register:
    crs = options.crs
    matcher = HeaderMatcher(list_register_fields(is_grid=is_grid_crs(crs)), options.column_overrides)
    table = read_table(path, options=options, matcher=matcher)
    if table.has_geometry:
        # The reader has converted the geometry, which takes precedence over coordinates in properties.
        crs = None
        geometry_columns = {"lon": table.headers[0], "lat": table.headers[1]}
        matcher = HeaderMatcher(list_register_fields(), {**geometry_columns, **options.column_overrides})
    mapping = matcher.map_columns(table.headers)

    light_rows, non_light_counts = select_light_rows(table, mapping)
    skipped_counts = table.skipped_counts + non_light_counts
    if not light_rows and (skipped_counts or table.has_geometry):
        heading = f"{path.name} has no lights. Skipped: {skipped_counts.total():,}"
        raise CommandError(format_list(heading, format_counts(skipped_counts)))
    rows = parse_rows(replace(table, rows=light_rows), mapping.columns, options=options, time_zone=time_zone)
    convert_positions(rows, crs=crs)
    check_location(rows, time_zone=time_zone, crs=options.crs)
    unresolved_kind_counts = resolve_lighting_systems(rows)
    return Register(rows, mapping, table.item_name, table.sheet_title, skipped_counts, unresolved_kind_counts)

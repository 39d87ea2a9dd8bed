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
from flarepath.imports.readers.table import Table
from flarepath.imports.register.coordinate_columns import join_coordinate_columns
from flarepath.imports.register.fields import list_register_fields
from flarepath.imports.register.kinds import list_removed_codes, select_light_rows
from flarepath.imports.register.lighting_systems import parse_kinds
from flarepath.imports.register.location import check_location, convert_positions
from flarepath.imports.register.vague_columns import check_torque_column, find_name_header
from flarepath.imports.rows import ParsedRow, parse_rows


@dataclass(frozen=True)
class Register:
    rows: list[ParsedRow]
    mapping: ColumnMapping
    item_name: str
    sheet_title: str | None
    skipped_counts: Counter[str]
    unresolved_kind_counts: Counter[str]
    removed_codes: set[str]


def read_register(path: Path, *, options: ImportOptions, time_zone: ZoneInfo) -> Register:
    table, mapping, removed_codes = _read_light_table(path, options)
    mapping = join_coordinate_columns(table, mapping)
    rows = parse_rows(table, mapping.columns, options=options, time_zone=time_zone)
    check_torque_column(rows, mapping)
    convert_positions(rows, crs=None if table.has_geometry else options.crs, item_name=table.item_name)
    check_location(rows, time_zone=time_zone, crs=options.crs)
    kind_counts = parse_kinds(rows)
    return Register(
        rows, mapping, table.item_name, table.sheet_title, table.skipped_counts, kind_counts, removed_codes
    )


def _read_light_table(path: Path, options: ImportOptions) -> tuple[Table, ColumnMapping, set[str]]:
    fields, overrides = list_register_fields(is_grid=is_grid_crs(options.crs)), options.column_overrides
    table = read_table(path, options=options, matcher=HeaderMatcher(fields, overrides))
    if table.has_geometry:
        # The reader has converted the geometry, which takes precedence over coordinates in properties.
        fields = list_register_fields()
        overrides = {"lon": table.headers[0], "lat": table.headers[1], **overrides}
    mapping = HeaderMatcher(fields, overrides).map_columns(table.headers)

    light_rows, skipped_counts = select_light_rows(table, mapping)
    skipped_counts += table.skipped_counts
    if not light_rows and (skipped_counts or table.has_geometry):
        heading = f"{path.name} has no lights. Skipped: {skipped_counts.total():,}"
        raise CommandError(format_list(heading, format_counts(skipped_counts)))
    light_table = replace(table, rows=light_rows, skipped_counts=skipped_counts)
    if name_header := find_name_header(light_table, mapping):
        mapping = HeaderMatcher(fields, {"code": name_header, **overrides}).map_columns(table.headers)
    return light_table, mapping, list_removed_codes(table, mapping)

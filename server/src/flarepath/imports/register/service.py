from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.imports.columns import ColumnMapping, create_header_counter, map_columns
from flarepath.imports.options import ImportOptions
from flarepath.imports.readers.csv_reader import read_csv
from flarepath.imports.register.codes import assign_codes
from flarepath.imports.register.fields import REGISTER_FIELDS
from flarepath.imports.register.lighting_systems import resolve_lighting_systems
from flarepath.imports.register.positions import Outlier, find_outliers
from flarepath.imports.register.writer import load_stored_lights, upsert_lights
from flarepath.imports.rows import ParsedRow, parse_rows


@dataclass(frozen=True)
class RegisterSummary:
    mapping: ColumnMapping
    added_count: int
    changed_count: int
    unchanged_count: int
    # Stored lights that the file does not list. They are left as they are.
    unlisted_count: int
    generated_code_count: int
    unresolved_kinds: Counter[str]
    outliers: list[Outlier]


def import_register(
    session: Session, *, airport: Airport, path: Path, options: ImportOptions
) -> RegisterSummary:
    """Add and update the airport's lights. An invalid file raises CommandError before any is written."""
    mapping, rows = read_register(path, options=options, time_zone=ZoneInfo(airport.time_zone))
    unresolved_kinds = resolve_lighting_systems(rows)

    # Takes the airport's write lock, so that the comparison below stays valid until the commit.
    allocate_change_timestamp(session, airport_id=airport.id)
    stored_lights = load_stored_lights(session, airport_id=airport.id, keys=rows[0].values)
    code_header = next((column.header for column in mapping.columns if column.field.key == "code"), None)
    generated_code_count = assign_codes(rows, stored_lights, code_header=code_header)

    stored_by_code = {light["code"]: light for light in stored_lights}
    added_lights, changed_lights = [], []
    for row in rows:
        stored_light = stored_by_code.pop(row.values["code"], None)
        if stored_light is None:
            added_lights.append(row.values)
        elif not row.values.items() <= stored_light.items():
            changed_lights.append(row.values)
    upsert_lights(session, airport_id=airport.id, lights=added_lights + changed_lights)

    return RegisterSummary(
        mapping=mapping,
        added_count=len(added_lights),
        changed_count=len(changed_lights),
        unchanged_count=len(rows) - len(added_lights) - len(changed_lights),
        unlisted_count=len(stored_by_code),
        generated_code_count=generated_code_count,
        unresolved_kinds=unresolved_kinds,
        outliers=find_outliers(rows),
    )


def read_register(
    path: Path, *, options: ImportOptions, time_zone: ZoneInfo
) -> tuple[ColumnMapping, list[ParsedRow]]:
    count_headers = create_header_counter(REGISTER_FIELDS, options.column_overrides)
    table = read_csv(path, encoding=options.encoding, count_headers=count_headers)
    mapping = map_columns(table.headers, REGISTER_FIELDS, options.column_overrides)
    return mapping, parse_rows(table, mapping.columns, options=options, time_zone=time_zone)

"""Settles, by their values, the columns whose headers have two usual meanings."""

from itertools import pairwise

from flarepath.errors import CommandError
from flarepath.imports.columns import ColumnMapping
from flarepath.imports.parsers.text import normalize_key
from flarepath.imports.readers.table import Table
from flarepath.imports.rows import ParsedRow

# Required torques of different fixtures differ by more than this; measurements of one do not.
SIMILAR_TORQUE_RATIO = 1.05


def find_name_header(table: Table, mapping: ColumnMapping) -> str | None:
    """Return a column that names every light uniquely, if the codes are absent or only a numeric ID."""
    if column := mapping.find_column("code"):
        is_numeric = all(str(row.cells[column.index]).isdigit() for row in table.rows)
        if normalize_key(column.header) != "id" or not is_numeric:
            return None
    for index, header in enumerate(table.headers):
        if header in mapping.ignored_headers and normalize_key(header) in ("name", "label"):
            names = {row.cells[index] for row in table.rows} - {""}
            if len(names) == len(table.rows):
                return header
    return None


def check_torque_column(rows: list[ParsedRow], mapping: ColumnMapping) -> None:
    """Refuse a plain "Torque" column that may hold measurements rather than the requirement."""
    column = mapping.find_column("required_torque_nm")
    if column is None or not column.is_fallback or mapping.find_column("register_last_torque_nm"):
        return
    date_column = mapping.find_column("register_last_torque_at")
    has_own_date = date_column is not None and "last" not in date_column.header.casefold()
    torques = sorted(filter(None, {row.values["required_torque_nm"] for row in rows}))
    if has_own_date or any(high / low < SIMILAR_TORQUE_RATIO for low, high in pairwise(torques)):
        raise CommandError(
            f"column {column.header!r} could be the required or the last torque: "
            "pass --column requiredTorqueNm=HEADER or --column lastTorqueNm=HEADER"
        )

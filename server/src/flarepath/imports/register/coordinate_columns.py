"""Joins a coordinate that is spread over several columns, or whose hemisphere is in its header."""

import re
from dataclasses import replace
from itertools import takewhile

from flarepath.errors import CommandError
from flarepath.imports.columns import Column, ColumnMapping
from flarepath.imports.readers.table import Table

_SUBDIVISION_HEADER = re.compile(
    r"(?:(?:lat|lon)[a-z]*)?[\W_]*(?:min(?:ute)?s?|sec(?:ond)?s?)\W*", re.IGNORECASE
)
_NEGATIVE_HEMISPHERE_HEADER = re.compile(r"[\s_(\[°]([SW])(?:outh|est)?[)\]]?$", re.IGNORECASE)
_HEMISPHERE_HEADER = re.compile(r"^(?:lat|lon|hem)|^(?:n\W?s|e\W?w|w\W?e)$", re.IGNORECASE)
_PACKED_HEADER = re.compile(r"d[.,]mm", re.IGNORECASE)
_HEMISPHERE_LETTERS = {
    name: word[0] for word in ("NORTH", "SOUTH", "EAST", "WEST") for name in (word, word[0])
}


def join_coordinate_columns(table: Table, mapping: ColumnMapping) -> ColumnMapping:
    """Complete the lat and lon cells in place. Return `mapping` without the joined columns as ignored."""
    joined_headers = set()
    for column in filter(None, map(mapping.find_column, ("lat", "lon"))):
        if _PACKED_HEADER.search(column.header):
            raise CommandError(f"column {column.header!r} has packed minutes: write 51.2839 as 51 28 39")
        indices = _find_part_indices(table, column)
        header_hemisphere = "".join(_NEGATIVE_HEMISPHERE_HEADER.findall(column.header))
        joined_headers |= {table.headers[index] for index in indices}
        if indices or header_hemisphere:
            for row in table.rows:
                parts = [str(row.cells[index]) for index in (column.index, *indices)]
                letters = (_HEMISPHERE_LETTERS.get(part.upper(), part) for part in parts)
                row.cells[column.index] = " ".join([*letters, header_hemisphere]).strip() if parts[0] else ""
    return replace(
        mapping, ignored_headers=[name for name in mapping.ignored_headers if name not in joined_headers]
    )


def _find_part_indices(table: Table, column: Column) -> list[int]:
    """Return the minute and second columns that follow `column`, and the column of its hemispheres."""
    following_indices = range(column.index + 1, len(table.headers))
    indices = list(
        takewhile(lambda index: _SUBDIVISION_HEADER.fullmatch(table.headers[index]), following_indices)
    )
    letters = {"N", "S"} if column.field.key == "lat" else {"E", "W"}
    for index, header in enumerate(table.headers):
        is_adjacent = index in (column.index - 1, column.index + len(indices) + 1)
        if _HEMISPHERE_HEADER.search(header) or (is_adjacent and not header):
            values = (str(row.cells[index]).upper() for row in table.rows if row.cells[index])
            is_all_letters = all(_HEMISPHERE_LETTERS.get(value) in letters for value in values)
            if is_all_letters and any(row.cells[index] for row in table.rows):
                return [*indices, index]
    return indices

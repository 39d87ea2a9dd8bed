import re
import warnings
import zlib
from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from itertools import islice
from pathlib import Path
from typing import Any, NamedTuple
from zipfile import BadZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import range_boundaries
from openpyxl.utils.escape import unescape

from flarepath.errors import CommandError
from flarepath.imports.columns import HeaderMatcher
from flarepath.imports.limits import check_expanded_size, check_file_size, check_table_size
from flarepath.imports.progress import track_progress
from flarepath.imports.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    Cell,
    Row,
    Table,
    collect_rows,
    create_table,
    get_header_score,
)

MAX_SHEET_ROW_COUNT = 1_048_576
# Has the form of a spreadsheet's error values, so that a mapped column refuses it.
UNCALCULATED_FORMULA = "#UNCALCULATED!"

# openpyxl has no exception type for a damaged workbook.
_DAMAGED_WORKBOOK_ERRORS = (BadZipFile, zlib.error, OSError, SyntaxError, LookupError, TypeError, ValueError)

# In read-only mode, which large sheets need, openpyxl reports none of these three.
_NON_EMPTY_ROW_END = re.compile(rb"</c>(?:<c [^<>]*/>)*</row>")
_MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')
_FORMULA_WITHOUT_RESULT = re.compile(
    rb'<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f(?:[^<>]*/>|[^<]*</f>)(?:<v ?/>|<v></v>)?</c>'
)


class _SheetScan(NamedTuple):
    row_count: int
    merged_ranges: list[str]
    uncalculated_coordinates: set[str]


def read_xlsx(path: Path, *, sheet_title: str | None, matcher: HeaderMatcher) -> Table:
    """Read the sheet `sheet_title`, or else the only visible one that has the required columns."""
    check_file_size(path)
    try:
        # openpyxl warns of the features that it does not load, such as conditional formatting.
        with warnings.catch_warnings(action="ignore"):
            title, rows = _read_workbook(path, sheet_title, matcher)
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise CommandError(
            f"{path.name} is damaged, password-protected or not an XLSX workbook: {error}"
        ) from error
    return replace(create_table(rows, matcher), sheet_title=title)


def _read_workbook(path: Path, sheet_title: str | None, matcher: HeaderMatcher) -> tuple[str, list[Row]]:
    reader = ExcelReader(path, read_only=True, data_only=True, keep_links=False)
    with closing(reader.archive) as archive:
        check_expanded_size(path, sum(member.file_size for member in archive.infolist()))
        scans = {name: _scan_sheet(archive.read(name)) for name in archive.namelist()}
        reader.read()
        worksheet = _select_sheet(reader.wb.worksheets, sheet_title, matcher)
        scan = next(
            scans[link.target] for sheet, link in reader.parser.find_sheets() if sheet.name == worksheet.title
        )
        cell_rows = _read_cells(worksheet, scan.uncalculated_coordinates)
        rows = collect_rows(track_progress(cell_rows, "Reading", total=scan.row_count))
    return worksheet.title, _apply_merged_ranges(rows, scan.merged_ranges)


def _scan_sheet(xml: bytes) -> _SheetScan:
    row_count = sum(1 for _ in _NON_EMPTY_ROW_END.finditer(xml))
    check_table_size(row_count - 1)
    coordinates = _FORMULA_WITHOUT_RESULT.findall(xml) if b"</f>" in xml else []
    return _SheetScan(
        row_count, list(map(bytes.decode, _MERGED_RANGE.findall(xml))), set(map(bytes.decode, coordinates))
    )


def _select_sheet(worksheets: list[Any], title: str | None, matcher: HeaderMatcher) -> Any:
    if title is not None:
        for worksheet in worksheets:
            if worksheet.title.strip().casefold() == title.strip().casefold():
                return worksheet
        raise CommandError(f"--sheet {title!r} is not one of {_list_titles(worksheets)}")

    scores = {sheet: _score_sheet(sheet, matcher) for sheet in worksheets if sheet.sheet_state == "visible"}
    importable_sheets = [
        sheet for sheet, (has_required_fields, _, _) in scores.items() if has_required_fields
    ]
    if len(importable_sheets) > 1:
        raise CommandError(
            f"several sheets have data: pass --sheet with one of {_list_titles(importable_sheets)}"
        )
    return max(scores, key=lambda sheet: scores[sheet])


def _score_sheet(worksheet: Any, matcher: HeaderMatcher) -> tuple[bool, int, int]:
    first_rows = islice(_read_cells(worksheet, set()), HEADER_SEARCH_ROW_COUNT)
    return max((get_header_score(cells, matcher) for cells in first_rows), default=(False, 0, 0))


def _list_titles(worksheets: list[Any]) -> str:
    return ", ".join(repr(worksheet.title) for worksheet in worksheets)


def _read_cells(worksheet: Any, uncalculated_coordinates: set[str]) -> Iterator[list[Cell]]:
    # Some programs declare a wrong extent, at which openpyxl would stop.
    worksheet.reset_dimensions()
    for cells in islice(worksheet.iter_rows(), MAX_SHEET_ROW_COUNT):
        values = [_convert_cell(cell, uncalculated_coordinates) for cell in cells]
        while values and values[-1] == "":
            values.pop()
        yield values


def _convert_cell(cell: Any, uncalculated_coordinates: set[str]) -> Cell:
    value = cell.value
    if isinstance(value, str):
        return str(unescape(value))
    if value is None:
        is_uncalculated = (
            uncalculated_coordinates and getattr(cell, "coordinate", "") in uncalculated_coordinates
        )
        return UNCALCULATED_FORMULA if is_uncalculated else ""
    if cell.data_type != "n":
        return str(value)
    number_format = cell.number_format
    if number_format.endswith("%"):
        return f"{value:%}"
    if value % 1:
        return float(value)
    # A format such as 00000 shows leading zeros, which are part of a code or serial.
    return str(int(value)).zfill(0 if number_format.strip("0") else len(number_format))


def _apply_merged_ranges(rows: list[Row], merged_ranges: list[str]) -> list[Row]:
    """Repeat a merged value in each row that it spans, and drop rows that are only a merged heading."""
    rows_by_number = {row.number: row for row in rows}
    for first_column, first_number, last_column, last_number in map(range_boundaries, merged_ranges):
        first_row = rows_by_number.get(first_number)
        if first_row is None or first_column > len(first_row.cells):
            continue
        if last_column > first_column and len(first_row.cells) == 1:
            del rows_by_number[first_number]
        for row in filter(
            None, map(rows_by_number.get, range(first_number + 1, min(last_number, rows[-1].number) + 1))
        ):
            row.cells.extend([""] * (first_column - len(row.cells)))
            row.cells[first_column - 1] = first_row.cells[first_column - 1]
    return list(rows_by_number.values())

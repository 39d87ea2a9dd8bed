import warnings
import zlib
from dataclasses import replace
from itertools import islice
from pathlib import Path
from zipfile import BadZipFile

from openpyxl.utils import range_boundaries

from flarepath.errors import CommandError
from flarepath.imports.columns import HeaderMatcher
from flarepath.imports.limits import check_file_size
from flarepath.imports.progress import track_progress
from flarepath.imports.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    Row,
    Table,
    collect_rows,
    create_table,
    get_header_score,
)
from flarepath.imports.readers.xlsx_workbook import Workbook, Worksheet

# openpyxl has no exception type for a damaged workbook.
_DAMAGED_WORKBOOK_ERRORS = (
    BadZipFile,
    zlib.error,
    OSError,
    EOFError,
    RuntimeError,
    SyntaxError,
    LookupError,
    AttributeError,
    TypeError,
    ValueError,
)


def read_xlsx(path: Path, *, sheet_title: str | None, matcher: HeaderMatcher) -> Table:
    """Read the sheet `sheet_title`, or else the only visible one that has the required columns."""
    check_file_size(path)
    try:
        # openpyxl warns of the features that it does not load, such as some defined names.
        with warnings.catch_warnings(action="ignore"):
            title, rows = _read_workbook(path, sheet_title, matcher)
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise CommandError(
            f"{path.name} is damaged, password-protected or not an XLSX workbook: {error}"
        ) from error
    return replace(create_table(rows, matcher), sheet_title=title)


def _read_workbook(path: Path, sheet_title: str | None, matcher: HeaderMatcher) -> tuple[str, list[Row]]:
    merged_ranges: list[str] = []
    with path.open("rb") as file:
        workbook = Workbook(file)
        worksheet = _get_sheet(workbook, sheet_title) if sheet_title else _select_sheet(workbook, matcher)
        numbered_rows = workbook.read_rows(worksheet, merged_ranges)
        rows = collect_rows(track_progress(numbered_rows, "Reading", total=worksheet.estimated_row_count))
    return worksheet.title, _apply_merged_ranges(rows, merged_ranges)


def _get_sheet(workbook: Workbook, title: str) -> Worksheet:
    for worksheet in workbook.worksheets:
        if worksheet.title.strip().casefold() == title.strip().casefold():
            return worksheet
    raise CommandError(f"--sheet {title!r} is not one of {_list_titles(workbook.worksheets)}")


def _select_sheet(workbook: Workbook, matcher: HeaderMatcher) -> Worksheet:
    def get_score(worksheet: Worksheet) -> tuple[bool, int, int]:
        first_rows = islice(workbook.read_rows(worksheet, []), HEADER_SEARCH_ROW_COUNT)
        return max((get_header_score(cells, matcher) for _, cells in first_rows), default=(False, 0, 0))

    scores = {worksheet: get_score(worksheet) for worksheet in workbook.worksheets if worksheet.is_visible}
    candidates = [
        worksheet for worksheet, (has_required_fields, _, _) in scores.items() if has_required_fields
    ]
    if len(candidates) > 1:
        raise CommandError(f"several sheets have data: pass --sheet with one of {_list_titles(candidates)}")
    return max(scores, key=lambda worksheet: scores[worksheet])


def _list_titles(worksheets: list[Worksheet]) -> str:
    return ", ".join(repr(worksheet.title) for worksheet in worksheets)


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

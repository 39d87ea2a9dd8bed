from collections.abc import Iterable
from datetime import datetime
from io import BytesIO
from typing import Any
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from flarepath.spreadsheets.sheet import FORMULA_PREFIX, Sheet, Value, replace_illegal_characters

WIDTH_SAMPLE_ROW_COUNT = 200
MAX_COLUMN_WIDTH = 50


def render_xlsx(sheets: Iterable[Sheet], *, time_zone: ZoneInfo) -> bytes:
    """Return a workbook with frozen, filterable headers. Timestamps become local times in `time_zone`."""
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.title)
        _append_headers(worksheet, sheet)
        for row in sheet.rows:
            worksheet.append([_convert_to_xlsx(worksheet, value, time_zone) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _convert_to_xlsx(worksheet: Any, value: Value, time_zone: ZoneInfo) -> object:
    if isinstance(value, str):
        text = replace_illegal_characters(value)
        # openpyxl stores a text such as "#REF!" as an error value.
        return _create_text_cell(worksheet, text) if FORMULA_PREFIX.match(text) or text[:1] == "#" else text
    return value.astimezone(time_zone).replace(tzinfo=None) if isinstance(value, datetime) else value


def _create_text_cell(worksheet: Any, text: str) -> Any:
    cell = WriteOnlyCell(worksheet, text)
    cell.data_type = "s"
    # Keeps the cell text when someone edits it.
    cell.quotePrefix = True
    return cell


def _append_headers(worksheet: Any, sheet: Sheet) -> None:
    sample_columns = zip(sheet.headers, *sheet.rows[:WIDTH_SAMPLE_ROW_COUNT], strict=True)
    for number, values in enumerate(sample_columns, start=1):
        text_length = max(len(str(value)) for value in values)
        worksheet.column_dimensions[get_column_letter(number)].width = min(text_length + 4, MAX_COLUMN_WIDTH)
    worksheet.freeze_panes = "A2"
    worksheet.auto_filter.ref = f"A1:{get_column_letter(len(sheet.headers))}{len(sheet.rows) + 1}"
    cells = [_create_text_cell(worksheet, header) for header in sheet.headers]
    for cell in cells:
        cell.font = Font(bold=True)
    worksheet.append(cells)

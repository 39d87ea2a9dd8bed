from collections.abc import Sequence
from datetime import date, datetime
from io import BytesIO
from typing import Any
from zoneinfo import ZoneInfo

from xlsxwriter import Workbook

from flarepath.spreadsheets.sheet import FORMULA_PREFIX, Sheet, Value, replace_illegal_characters

WIDTH_SAMPLE_ROW_COUNT = 200
MAX_COLUMN_WIDTH = 50
TIMESTAMP_WIDTH = 20
# Larger workbooks are streamed. That stores texts inline, which some viewers do not show.
MAX_BUFFERED_ROW_COUNT = 100_000


def render_xlsx(sheets: Sequence[Sheet], *, time_zone: ZoneInfo) -> bytes:
    """Return a workbook with frozen, filterable headers. Timestamps become local times in `time_zone`."""
    output = BytesIO()
    is_streamed = sum(len(sheet.rows) for sheet in sheets) > MAX_BUFFERED_ROW_COUNT
    with Workbook(output, {"constant_memory": is_streamed, "in_memory": not is_streamed}) as workbook:
        for sheet in sheets:
            _SheetWriter(workbook, sheet.title, time_zone).write_sheet(sheet)
    return output.getvalue()


class _SheetWriter:
    def __init__(self, workbook: Any, title: str, time_zone: ZoneInfo) -> None:
        self._worksheet = workbook.add_worksheet(title)
        self._time_zone = time_zone
        self._header_format = workbook.add_format({"bold": True, "bottom": 1})
        self._date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
        self._timestamp_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm:ss"})
        # Keeps the cell text when someone edits it.
        self._quoted_format = workbook.add_format({"quote_prefix": True})

    def write_sheet(self, sheet: Sheet) -> None:
        for column, values in enumerate(
            zip(sheet.headers, *sheet.rows[:WIDTH_SAMPLE_ROW_COUNT], strict=True)
        ):
            text_length = max(len(str(value)) for value in values)
            # A column that is empty in the sample may hold timestamps, which show as ### if too narrow.
            min_width = 0 if any(values[1:]) else TIMESTAMP_WIDTH
            self._worksheet.set_column(column, column, min(max(text_length + 4, min_width), MAX_COLUMN_WIDTH))
            self._worksheet.write_string(0, column, sheet.headers[column], self._header_format)
        self._worksheet.freeze_panes(1, 0)
        self._worksheet.autofilter(0, 0, len(sheet.rows), len(sheet.headers) - 1)
        for row, row_values in enumerate(sheet.rows, start=1):
            for column, value in enumerate(row_values):
                if value is not None and value != "":
                    self._write_cell(row, column, value)

    def _write_cell(self, row: int, column: int, value: Value) -> None:
        if isinstance(value, str):
            self._write_text(row, column, value)
        elif isinstance(value, datetime):
            local_time = value.astimezone(self._time_zone).replace(tzinfo=None)
            self._worksheet.write_datetime(row, column, local_time, self._timestamp_format)
        elif isinstance(value, date):
            self._worksheet.write_datetime(row, column, value, self._date_format)
        elif isinstance(value, bool):
            self._worksheet.write_boolean(row, column, value)
        else:
            self._worksheet.write_number(row, column, value)

    def _write_text(self, row: int, column: int, text: str) -> None:
        if not text.isprintable():
            text = replace_illegal_characters(text)
        if text[0].isalnum():
            self._worksheet.write_string(row, column, text)
        elif text.startswith("<r>"):
            # write_string would copy "<r>...</r>" into the file as XML. Fragments are escaped.
            self._worksheet.write_rich_string(row, column, text[0], text[1], text[2:])
        else:
            cell_format = self._quoted_format if FORMULA_PREFIX.match(text) else None
            self._worksheet.write_string(row, column, text, cell_format)

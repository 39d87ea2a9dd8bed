import csv
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from flarepath.spreadsheets.sheet import FORMULA_PREFIX, Sheet, Value, replace_illegal_characters


def render_csv(sheet: Sheet, *, time_zone: ZoneInfo) -> bytes:
    """Return UTF-8 with the byte order mark that Excel needs. Formula-like text gets an apostrophe."""
    output = StringIO()
    rows = ([_convert_to_csv(value, time_zone) for value in row] for row in (sheet.headers, *sheet.rows))
    csv.writer(output).writerows(rows)
    return output.getvalue().encode("utf-8-sig")


def unescape_formula(text: str) -> str:
    """Remove the apostrophe that `render_csv` adds."""
    return text.removeprefix("'") if FORMULA_PREFIX.match(text) else text


def _convert_to_csv(value: Value, time_zone: ZoneInfo) -> Value:
    if isinstance(value, str):
        text = replace_illegal_characters(value)
        return f"'{text}" if FORMULA_PREFIX.match(text) else text
    if isinstance(value, float) and len(str(value).partition(".")[2]) == 3:
        # "2.125" could be read as 2125 with digit grouping.
        return f"{value:.4f}"
    return value.astimezone(time_zone).isoformat() if isinstance(value, datetime) else value

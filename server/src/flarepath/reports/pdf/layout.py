"""Page geometry, text styles and tables of the audit pack."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import CondPageBreak, Flowable, LongTable

from flarepath.pdf import (
    BOLD_FONT,
    PRIMARY_COLOR,
    SECONDARY_TEXT_COLOR,
    TEXT_COLOR,
    can_render_text,
    create_paragraph,
    create_text_style,
)
from flarepath.reports.wording import format_date, format_duration

MARGIN = 18 * mm
CONTENT_WIDTH = A4[0] - 2 * MARGIN
CELL_PADDING = 4
MAX_TABLE_ROW_COUNT = 500

GAP_COLOR = HexColor("#B3040B")
RULE_COLOR = HexColor("#D9DDE3")
TINT_COLOR = HexColor("#EEF3F8")

BODY_STYLE = create_text_style(9, spaceAfter=6)
NOTE_STYLE = create_text_style(8, textColor=SECONDARY_TEXT_COLOR, spaceBefore=4, spaceAfter=4)
SUBHEADING_STYLE = create_text_style(10, font_name=BOLD_FONT, spaceBefore=12, spaceAfter=5)
CELL_STYLE = create_text_style(7.5)
_GAP_CELL_STYLE = create_text_style(7.5, font_name=BOLD_FONT, textColor=GAP_COLOR)


class Column(NamedTuple):
    """`weight` is the column's share of the page width. A header may have several lines."""

    header: str
    weight: float
    is_numeric: bool = False


class Flagged(NamedTuple):
    """A cell value that is a gap. Unless it is zero, it is printed bold and red."""

    value: object


def format_value(value: object, time_zone: ZoneInfo) -> str:
    match value:
        case None:
            return "–"
        case datetime():
            local_time = value.astimezone(time_zone)
            return f"{format_date(local_time)}, {local_time:%H:%M}"
        case date():
            return format_date(value)
        case timedelta():
            return format_duration(value)
        case int():
            return f"{value:,}"
        case float():
            return f"{value:g}"
    return str(value)


def get_printable_text(text: str) -> str:
    """Replace text that would be printed as boxes or backwards."""
    is_printable = can_render_text("".join(text.split()), CELL_STYLE)
    if is_printable:
        return text.replace("\t", " ")
    words = (word if can_render_text(word, CELL_STYLE) else "[…]" for word in text.split())
    return f"{' '.join(words)} (full text in the workbook)"


def create_subheading(text: str) -> list[Flowable]:
    return [CondPageBreak(28 * mm), create_paragraph(text, SUBHEADING_STYLE)]


def create_table(
    columns: Sequence[Column],
    rows: Sequence[Sequence[object]],
    time_zone: ZoneInfo,
    *,
    max_row_count: int = MAX_TABLE_ROW_COUNT,
) -> Iterator[Flowable]:
    """Yield a table that repeats its header on each page, and a note if rows were left out."""
    if not rows:
        yield create_paragraph("None.", NOTE_STYLE)
        return
    widths = [CONTENT_WIDTH * column.weight / sum(item.weight for item in columns) for column in columns]
    commands = _list_style_commands(columns)
    cells: list[list[object]] = [[column.header for column in columns]]
    for row_index, row in enumerate(rows[:max_row_count], start=1):
        cells.append(
            [_create_cell(value, width, time_zone) for value, width in zip(row, widths, strict=True)]
        )
        for position in ((index, row_index) for index, value in enumerate(row) if _is_gap(value)):
            commands += [
                ("FONTNAME", position, position, BOLD_FONT),
                ("TEXTCOLOR", position, position, GAP_COLOR),
            ]
    yield LongTable(cells, widths, style=commands, repeatRows=1, splitInRow=1, spaceAfter=4)
    if len(rows) > max_row_count:
        yield create_paragraph(
            f"{max_row_count:,} of {len(rows):,} rows are shown. The workbook has them all.", NOTE_STYLE
        )


def _is_gap(value: object) -> bool:
    return isinstance(value, Flagged) and bool(value.value)


def _create_cell(value: object, width: float, time_zone: ZoneInfo) -> object:
    if isinstance(value, Flowable):
        return value
    style = _GAP_CELL_STYLE if _is_gap(value) else CELL_STYLE
    text = get_printable_text(format_value(value.value if isinstance(value, Flagged) else value, time_zone))
    # A plain string is laid out many times faster than a paragraph, but does not wrap.
    if "\n" not in text and stringWidth(text, style.fontName, style.fontSize) <= width - 2 * CELL_PADDING:
        return text
    return create_paragraph(text, style)


def _list_style_commands(columns: Sequence[Column]) -> list[tuple[object, ...]]:
    table, header = ((0, 0), (-1, -1)), ((0, 0), (-1, 0))
    numeric_areas = [((index, 0), (index, -1)) for index, column in enumerate(columns) if column.is_numeric]
    return [
        ("FONT", *table, CELL_STYLE.fontName, CELL_STYLE.fontSize, CELL_STYLE.leading),
        ("TEXTCOLOR", *table, TEXT_COLOR),
        ("VALIGN", *table, "TOP"),
        ("LEFTPADDING", *table, CELL_PADDING),
        ("RIGHTPADDING", *table, CELL_PADDING),
        ("LINEBELOW", *table, 0.4, RULE_COLOR),
        ("FONT", *header, BOLD_FONT, 7, 9),
        ("TEXTCOLOR", *header, PRIMARY_COLOR),
        ("BACKGROUND", *header, TINT_COLOR),
        ("VALIGN", *header, "BOTTOM"),
        *(("ALIGN", *area, "RIGHT") for area in numeric_areas),
        # Keeps a figure clear of the text in the next column.
        *(("RIGHTPADDING", *area, 2 * CELL_PADDING) for area in numeric_areas),
    ]

"""The first page, which is enough to judge the period by."""

from collections import Counter
from collections.abc import Iterator

from reportlab.lib.colors import white
from reportlab.platypus import Flowable, HRFlowable, Table

from flarepath.pdf import (
    ACCENT_COLOR,
    BOLD_FONT,
    PRIMARY_COLOR,
    SECONDARY_TEXT_COLOR,
    create_paragraph,
    create_text_style,
)
from flarepath.reports.coverage import Evidence
from flarepath.reports.faults import get_median_repair_time
from flarepath.reports.gaps import list_gaps
from flarepath.reports.pack import AuditPack
from flarepath.reports.pdf.layout import (
    CONTENT_WIDTH,
    TINT_COLOR,
    Column,
    Flagged,
    create_subheading,
    create_table,
    format_value,
    get_printable_text,
)
from flarepath.reports.wording import format_percentage

_KICKER_STYLE = create_text_style(10, textColor=SECONDARY_TEXT_COLOR)
_TITLE_STYLE = create_text_style(26, font_name=BOLD_FONT, textColor=PRIMARY_COLOR)
_LABEL_STYLE = create_text_style(7.5, textColor=SECONDARY_TEXT_COLOR)
_FACT_STYLE = create_text_style(9.5, font_name=BOLD_FONT)
_FIGURE_STYLE = create_text_style(16, font_name=BOLD_FONT, textColor=PRIMARY_COLOR)


def create_cover(pack: AuditPack) -> Iterator[Flowable]:
    time_zone = pack.records.period.time_zone
    yield create_paragraph("Airfield ground lighting maintenance", _KICKER_STYLE)
    yield create_paragraph(f"{pack.records.airport.icao} audit pack", _TITLE_STYLE)
    yield HRFlowable(
        width="100%", thickness=2, color=ACCENT_COLOR, spaceBefore=4, spaceAfter=8, lineCap="butt"
    )
    yield _create_fact_grid(
        {name: format_value(value, time_zone) for name, value in pack.list_facts().items()}, column_count=2
    )
    yield _create_tiles(pack)

    yield from create_subheading("Gaps")
    columns = [
        Column("What was looked for", 11),
        Column("Found", 2, is_numeric=True),
        Column("", 0.6),
        Column("Section", 6.4),
    ]
    rows = [
        (gap.description, Flagged(gap.item_count), "", gap.section.numbered_title) for gap in list_gaps(pack)
    ]
    yield from create_table(columns, rows, time_zone)

    counts = pack.count_records()
    yield from create_subheading(f"Records in the period: {sum(counts.values()):,}")
    yield _create_fact_grid({name: f"{count:,}" for name, count in counts.items()}, column_count=5)
    yield _create_signature_lines()


def _create_signature_lines() -> Table:
    lines = [("LINEABOVE", (index, 0), (index, 0), 0.6, SECONDARY_TEXT_COLOR) for index in (0, 2, 4)]
    style = [
        ("FONT", (0, 0), (-1, 0), _LABEL_STYLE.fontName, _LABEL_STYLE.fontSize),
        ("LEFTPADDING", (0, 0), (-1, 0), 0),
        *lines,
    ]
    widths = [CONTENT_WIDTH * share for share in (0.37, 0.03, 0.37, 0.03, 0.2)]
    return Table([["Reviewed by", "", "Signature", "", "Date"]], widths, style=style, spaceBefore=55)


def _create_fact_grid(facts: dict[str, str], *, column_count: int) -> Table:
    cells = [
        [create_paragraph(name, _LABEL_STYLE), create_paragraph(get_printable_text(text), _FACT_STYLE)]
        for name, text in facts.items()
    ]
    rows = [cells[start : start + column_count] for start in range(0, len(cells), column_count)]
    style = [("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)]
    return Table(rows, CONTENT_WIDTH / column_count, style=style)


def _create_tiles(pack: AuditPack) -> Table:
    repair_time = get_median_repair_time(pack.faults)
    resolved_count = sum(
        item.resolution is not None and not item.is_resolution_voided for item in pack.faults
    )
    round_day_count, day_count = sum(pack.has_round_by_day.values()), len(pack.has_round_by_day)
    tiles = [
        ("Torque recorded", *_describe_share(pack.torque_counts)),
        ("Inspection recorded", *_describe_share(pack.inspection_counts)),
        (
            "Median time to repair",
            format_value(repair_time, pack.records.period.time_zone),
            f"{resolved_count:,} of {len(pack.faults):,} resolved",
        ),
        (
            "Days with a round",
            format_percentage(round_day_count, day_count),
            f"{round_day_count:,} of {day_count:,}",
        ),
    ]
    cells = [list(map(create_paragraph, tile, (_LABEL_STYLE, _FIGURE_STYLE, _LABEL_STYLE))) for tile in tiles]
    area = (0, 0), (-1, -1)
    paddings = [(f"{side}PADDING", *area, 9) for side in ("TOP", "BOTTOM", "LEFT")]
    style = [
        ("BACKGROUND", *area, TINT_COLOR),
        ("INNERGRID", *area, 4, white),
        ("VALIGN", *area, "TOP"),
        *paddings,
    ]
    return Table([cells], CONTENT_WIDTH / len(cells), style=style, spaceBefore=10)


def _describe_share(counts: Counter[Evidence]) -> tuple[str, str]:
    recorded_count, due_count = counts[Evidence.RECORDED], counts.total() - counts[Evidence.EXEMPT]
    register_count = counts[Evidence.REGISTER_ONLY]
    note = f"\n+ {register_count:,} register only" if register_count else ""
    return format_percentage(recorded_count, due_count), f"{recorded_count:,} of {due_count:,} lights{note}"

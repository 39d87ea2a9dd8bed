import textwrap
from collections.abc import Iterator
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CallerMacro,
    CondPageBreak,
    Flowable,
    Frame,
    HRFlowable,
    PageBreak,
    PageTemplate,
)

from flarepath.actions.torque import TOLERANCE_PERCENT
from flarepath.pdf import (
    ACCENT_COLOR,
    BOLD_FONT,
    PRIMARY_COLOR,
    REGULAR_FONT,
    SECONDARY_TEXT_COLOR,
    create_paragraph,
    create_text_style,
)
from flarepath.reports.gaps import Section
from flarepath.reports.pack import AuditPack
from flarepath.reports.pdf.cover import create_cover
from flarepath.reports.pdf.fault_section import create_faults
from flarepath.reports.pdf.layout import CONTENT_WIDTH, MARGIN, Column, create_table, get_printable_text
from flarepath.reports.pdf.light_sections import create_coverage, create_exemptions, create_missing_torques
from flarepath.reports.pdf.record_sections import (
    create_corrections,
    create_follow_up,
    create_rounds,
    create_wrenches,
)

FOOTER_Y = 11 * mm
FOOTER_FONT_SIZE = 7.5
MAX_FOOTER_SCOPE_LENGTH = 50

_HEADING_STYLE = create_text_style(14, font_name=BOLD_FONT, textColor=PRIMARY_COLOR, spaceBefore=18)
_DEFINITIONS = {
    "Period": "A record belongs to the period by when the work was performed. Work that a phone had not "
    "uploaded when this pack was generated is not in it.",
    "Times": "Times are the airport's. They come from the phone, corrected by the server if they lay in the "
    "future. The workbook also gives the time at which each record was received.",
    "Lights": "Coverage counts the lights of today's register, less those decommissioned before the period "
    "ended. Required torques are also today's.",
    "Complete torque": f"A torque within ±{TOLERANCE_PERCENT} % of the value required when it was received, "
    "or any torque if none was set.",
    "Register only": "The imported register gives a date in the period, but there is no record of the work.",
    "Time to repair": "From the report to the last resolution, so a reopened fault counts in full.",
    "Permanence": "Flarepath never changes or deletes a record. A mistake is corrected by a void, which is "
    "itself a record.",
}


def render_pdf(pack: AuditPack) -> bytes:
    facts = pack.list_facts()
    scope = textwrap.shorten(
        get_printable_text(str(facts["Scope"])), MAX_FOOTER_SCOPE_LENGTH, placeholder="…"
    )
    title = f"{pack.records.airport.icao} audit pack · {facts['Period']} · {scope}"

    def draw_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
        _set_footer_font(canvas)
        canvas.drawString(MARGIN, FOOTER_Y, title)
        canvas.doForm(f"page{canvas.getPageNumber()}")

    output = BytesIO()
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, A4[1] - 2 * MARGIN, 0, 0, 0, 0)
    template = PageTemplate(frames=[frame], onPage=draw_footer)
    document = BaseDocTemplate(
        output, pagesize=A4, pageTemplates=[template], title=title, author="Flarepath", lang="en-GB"
    )
    document.build([*create_cover(pack), PageBreak(), *_create_sections(pack)], canvasmaker=_NumberedCanvas)
    return output.getvalue()


def _create_sections(pack: AuditPack) -> Iterator[Flowable]:
    builders = {
        Section.COVERAGE: create_coverage,
        Section.MISSING_TORQUES: create_missing_torques,
        Section.FOLLOW_UP: create_follow_up,
        Section.WRENCHES: create_wrenches,
        Section.EXEMPTIONS: create_exemptions,
        Section.FAULTS: create_faults,
        Section.ROUNDS: create_rounds,
        Section.CORRECTIONS: create_corrections,
        Section.METHOD: _create_method,
    }
    for section, create_content in builders.items():
        yield CondPageBreak((85 if section is Section.METHOD else 62) * mm)
        yield _create_bookmark(section)
        yield create_paragraph(section.numbered_title, _HEADING_STYLE)
        yield HRFlowable(
            width="100%", thickness=1, color=ACCENT_COLOR, spaceBefore=2, spaceAfter=6, lineCap="butt"
        )
        yield from create_content(pack)


def _create_method(pack: AuditPack) -> Iterator[Flowable]:
    columns = [Column("Term", 1), Column("Meaning", 5)]
    return create_table(columns, list(_DEFINITIONS.items()), pack.records.period.time_zone)


def _create_bookmark(section: Section) -> Flowable:
    def add_outline_entry(macro: CallerMacro) -> None:
        macro.canv.bookmarkPage(section.name)
        macro.canv.addOutlineEntry(section.numbered_title, section.name)

    return CallerMacro(add_outline_entry)


def _set_footer_font(canvas: Canvas) -> None:
    canvas.setFont(REGULAR_FONT, FOOTER_FONT_SIZE)
    canvas.setFillColor(SECONDARY_TEXT_COLOR)


class _NumberedCanvas(Canvas):  # type: ignore[misc]
    """Defines the form that each footer refers to, once the number of pages is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for number in range(1, page_count + 1):
            self.beginForm(f"page{number}")
            _set_footer_font(self)
            self.drawRightString(MARGIN + CONTENT_WIDTH, FOOTER_Y, f"Page {number} of {page_count}")
            self.endForm()
        super().save()

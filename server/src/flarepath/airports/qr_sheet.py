"""A printable page with an airport's QR code and how to use it."""

import json
from io import BytesIO

from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, HRFlowable, Image, KeepInFrame, SimpleDocTemplate

from flarepath.airports.models import Airport
from flarepath.airports.qr_code import render_qr_png
from flarepath.pdf import (
    ACCENT_COLOR,
    BOLD_FONT,
    MONOSPACE_FONT,
    PRIMARY_COLOR,
    SECONDARY_TEXT_COLOR,
    can_render_text,
    create_paragraph,
    create_text_style,
)

QR_CODE_SIDE = 115 * mm
VERTICAL_MARGIN = 18 * mm

_STEPS = [
    "1. Open Flarepath and sign in with your work e-mail.",
    "2. On the Airports screen, tap Scan.",
    "3. Point the camera at this code, and stay online until the lights load.",
]
_MANUAL_ENTRY_HINT = "No camera? Enter this text on the Scan QR screen. It holds no password."

_BRAND_STYLE = create_text_style(16, font_name=BOLD_FONT, textColor=PRIMARY_COLOR)
_ICAO_STYLE = create_text_style(48, font_name=BOLD_FONT, textColor=PRIMARY_COLOR, alignment=TA_CENTER)
_NAME_STYLE = create_text_style(20, alignment=TA_CENTER, spaceAfter=2 * mm)
_STEP_STYLE = create_text_style(12, spaceBefore=2.5 * mm)
_HINT_STYLE = create_text_style(9.5, textColor=SECONDARY_TEXT_COLOR, spaceBefore=9 * mm, spaceAfter=2 * mm)
_PAYLOAD_STYLE = create_text_style(9.5, font_name=MONOSPACE_FONT)


def render_qr_sheet(airport: Airport, payload: str) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        topMargin=VERTICAL_MARGIN,
        bottomMargin=VERTICAL_MARGIN,
        title=f"Flarepath QR code for {airport.icao}",
        author="Flarepath",
    )
    # A very long name shrinks the content rather than start a second page.
    document.build(
        [KeepInFrame(document.width, document.height, _build_content(airport, payload), mode="shrink")]
    )
    return output.getvalue()


def _build_content(airport: Airport, payload: str) -> list[Flowable]:
    # Lines must break only between fields, or copied text is invalid JSON. The app takes the name from the
    # server, so the ICAO code stands in for a name that could wrap or need escapes.
    payload_lines = json.dumps({**json.loads(payload), "name": airport.icao}, separators=(",\n", ":"))
    return [
        create_paragraph("Flarepath", _BRAND_STYLE),
        HRFlowable(width="100%", thickness=2, color=ACCENT_COLOR, spaceBefore=2 * mm, spaceAfter=8 * mm),
        create_paragraph(airport.icao, _ICAO_STYLE),
        create_paragraph(airport.name if can_render_text(airport.name, _NAME_STYLE) else "", _NAME_STYLE),
        Image(BytesIO(render_qr_png(payload)), QR_CODE_SIDE, QR_CODE_SIDE),
        *(create_paragraph(step, _STEP_STYLE) for step in _STEPS),
        create_paragraph(_MANUAL_ENTRY_HINT, _HINT_STYLE),
        create_paragraph(payload_lines, _PAYLOAD_STYLE),
    ]

"""Fonts, colours and text for the PDFs that the server writes."""

import unicodedata
from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

import matplotlib
from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import getFont, registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"
MONOSPACE_FONT = "DejaVuSansMono"
LINE_HEIGHT = 1.35

PRIMARY_COLOR = HexColor("#003F75")
ACCENT_COLOR = HexColor("#C9980A")
TEXT_COLOR = HexColor("#111827")
SECONDARY_TEXT_COLOR = HexColor("#4B5563")


def create_text_style(size: float, *, font_name: str = REGULAR_FONT, **attributes: object) -> ParagraphStyle:
    _register_font(font_name)
    defaults = {
        "fontName": font_name,
        "fontSize": size,
        "leading": size * LINE_HEIGHT,
        "textColor": TEXT_COLOR,
    }
    return ParagraphStyle(font_name, **{**defaults, **attributes})


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Lay out `text` literally. ReportLab would otherwise parse it as markup."""
    return Paragraph(escape(text).replace("\n", "<br/>"), style)


def can_render_text(text: str, style: ParagraphStyle) -> bool:
    """Return False if the font lacks a character, or if the text runs from right to left."""
    glyphs = getFont(style.fontName).face.charToGlyph
    return all(
        ord(character) in glyphs and unicodedata.bidirectional(character) not in {"R", "AL"}
        for character in text
    )


@cache
def _register_font(font_name: str) -> None:
    """Use the DejaVu fonts that Matplotlib ships, because the standard PDF fonts end at Latin-1."""
    registerFont(TTFont(font_name, Path(matplotlib.get_data_path(), "fonts", "ttf", f"{font_name}.ttf")))

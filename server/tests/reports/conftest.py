from io import BytesIO

import pytest
from openpyxl import load_workbook
from pypdf import PdfReader


@pytest.fixture
def light(factory, airport):
    return factory.create_light(airport, "A1", bolt_count=6)


@pytest.fixture
def export_pack(run_command, airport, tmp_path):
    """Return the pack for March 2024. Further arguments override the period."""

    def export_pack(suffix, *arguments):
        path = tmp_path / f"pack{suffix}"
        period = "--from", "2024-03-01", "--to", "2024-03-31"
        result = run_command("report", "export", "--icao", "EGXX", *period, "--output", path, *arguments)
        assert result.stderr == ""
        return BytesIO(path.read_bytes())

    return export_pack


@pytest.fixture
def export_sheets(export_pack):
    """Return each sheet's rows as dictionaries."""

    def export_sheets(*arguments):
        tables = {
            sheet.title: list(sheet.values) for sheet in load_workbook(export_pack(".xlsx", *arguments))
        }
        return {
            title: [dict(zip(headers, row, strict=True)) for row in rows]
            for title, (headers, *rows) in tables.items()
        }

    return export_sheets


@pytest.fixture
def export_summary(export_sheets):
    return lambda *arguments: {row["Item"]: row["Value"] for row in export_sheets(*arguments)["Summary"]}


@pytest.fixture
def export_text(export_pack):
    """Return the PDF's text with single spaces."""

    def export_text(*arguments):
        pages = PdfReader(export_pack(".pdf", *arguments)).pages
        return " ".join(word for page in pages for word in page.extract_text().split())

    return export_text

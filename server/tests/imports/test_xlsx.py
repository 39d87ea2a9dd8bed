from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import Workbook

from flarepath.errors import CommandError
from flarepath.imports import limits

POSITION = {"lat": 51.5, "lon": -0.5}


def add_register(sheet, header, *values):
    sheet.append([*POSITION, header])
    for value in values:
        sheet.append([*POSITION.values(), value])


@pytest.fixture
def workbook():
    return Workbook()


@pytest.fixture
def sheet(workbook):
    return workbook.active


@pytest.fixture
def parse_values(workbook, parse_register):
    """Save the workbook, and return the value of the third column in each row."""

    def parse_values(**options):
        output = BytesIO()
        workbook.save(output)
        return [list(values.values())[2] for values in parse_register(output.getvalue(), ".xlsx", **options)]

    return parse_values


@pytest.mark.parametrize(
    ("header", "value", "expected_value"),
    [
        ("installDate", date(2024, 2, 1), date(2024, 2, 1)),
        ("lastIntensityCd", 2.125, 2.125),
        ("lastIntensityCd", "2 500", 2500),
        ("torqueNever", True, True),
        ("serial", 123456789012, "123456789012"),
        ("code", 1.101, "1.101"),
    ],
)
def test_typed_cell_keeps_its_value(sheet, parse_values, header, value, expected_value):
    add_register(sheet, header, value)

    assert parse_values() == [expected_value]


@pytest.mark.parametrize(
    ("header", "value", "number_format", "expected_value"),
    [
        ("serial", 123, "00000", "00123"),
        ("serial", 123, '"SN-"00000', "SN-00123"),
        ("code", 1.1, "0.00", "1.10"),
        ("requiredTorqueNm", 40.25, "0.0", 40.25),
        ("requiredTorqueNm", 185, '0" in-lb"', 20.902),
    ],
)
def test_number_format_adds_zeros_prefixes_and_units(
    sheet, parse_values, header, value, number_format, expected_value
):
    add_register(sheet, header, value)
    sheet["C2"].number_format = number_format

    assert parse_values() == [expected_value]


@pytest.mark.parametrize("value", [date(2024, 2, 1), 1.23456789012346e17])
def test_text_that_a_spreadsheet_has_converted_is_refused(sheet, parse_values, value):
    add_register(sheet, "serial", value)

    with pytest.raises(CommandError, match="was made a date or rounded by a spreadsheet"):
        parse_values()


def test_partly_converted_date_column_is_refused(sheet, parse_values):
    add_register(sheet, "installDate", date(2024, 1, 2), "25/02/2024")

    with pytest.raises(CommandError, match=r"row 2.*may have day and month swapped"):
        parse_values()


def test_rows_that_span_read_chunks_are_whole(sheet, parse_values):
    add_register(sheet, "seriesPos", *range(2000))

    assert parse_values() == list(range(2000))


def test_merged_value_applies_to_each_of_its_rows(sheet, parse_values):
    add_register(sheet, "Circuit", "A", None, None)
    sheet.merge_cells("C2:C3")

    assert parse_values() == ["A", "A", None]


def test_merged_section_heading_is_skipped(sheet, parse_values):
    add_register(sheet, "code", "A1")
    sheet.append(["Taxiway B"])
    sheet.merge_cells("A3:C3")
    add_register(sheet, "code", "B1")

    assert parse_values() == ["A1", "B1"]


def test_formula_without_a_saved_result_is_refused(sheet, parse_values):
    add_register(sheet, "requiredTorqueNm", "=20*2")

    with pytest.raises(
        CommandError, match=r"row 2, column 'requiredTorqueNm'.*formula without a valid result"
    ):
        parse_values()


def test_cover_and_hidden_sheets_are_passed_over(workbook, sheet, parse_values):
    sheet.append(["Circuit", "CCR", "Manufacturer", "Model"])
    add_register(workbook.create_sheet("Old"), "code", "OLD")
    workbook["Old"].sheet_state = "hidden"
    add_register(workbook.create_sheet("Lights"), "code", "A1")

    assert parse_values() == ["A1"]


def test_several_registers_need_the_sheet_option(workbook, parse_values):
    add_register(workbook.create_sheet("Runway"), "code", "R1")
    add_register(workbook.create_sheet("Taxiway"), "code", "T1")

    with pytest.raises(CommandError, match="pass --sheet with one of 'Runway', 'Taxiway'"):
        parse_values()
    assert parse_values(sheet_title="taxiway") == ["T1"]


def test_file_that_is_not_a_workbook_is_refused(parse_register):
    with pytest.raises(CommandError, match="is damaged, password-protected or not an XLSX workbook"):
        parse_register("lat,lon\n51.5,-0.5\n", ".xlsx")


@pytest.mark.parametrize(
    ("name", "limit", "expected_cause"),
    [
        ("MAX_ROW_COUNT", 99, "limit of 99 rows"),
        ("MAX_EXPANDED_WORKBOOK_MEGABYTES", 1, "1 MB when uncompressed"),
    ],
)
def test_workbook_past_a_limit_is_refused(sheet, parse_values, monkeypatch, name, limit, expected_cause):
    monkeypatch.setattr(limits, name, limit)
    add_register(sheet, "Remarks", *(f"{number}" + "x" * 20_000 for number in range(100)))

    with pytest.raises(CommandError, match=expected_cause):
        parse_values()


def test_workbook_with_an_unknown_compression_method_is_refused(parse_register):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("[Content_Types].xml", "")
        archive.infolist()[0].compress_type = 99

    with pytest.raises(CommandError, match="is damaged"):
        parse_register(output.getvalue(), ".xlsx")

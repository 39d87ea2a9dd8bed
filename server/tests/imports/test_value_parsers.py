from datetime import UTC, date, datetime

import pytest

from flarepath.errors import CommandError
from flarepath.imports.options import DateOrder, DecimalSeparator, TorqueUnit


@pytest.mark.parametrize(
    "text", ["2500.5", "2500,5", "2,500.5", "2.500,5", "2 500,5", "2'500.5", "2500.5 cd"]
)
def test_number_notations_give_the_same_value(parse_column, text):
    assert parse_column("lastIntensityCd", text) == [2500.5]


def test_range_settles_an_ambiguous_number(parse_column):
    assert parse_column("requiredTorqueNm", "40,125") == [40.125]


def test_other_cells_settle_an_ambiguous_number(parse_column):
    assert parse_column("lastIntensityCd", "2.500", "12,5") == [2500, 12.5]


def test_comma_groups_digits_in_a_file_with_decimal_points(parse_column):
    assert parse_column("lastIntensityCd", "2,500") == [2500]


def test_decimal_separator_option_settles_an_ambiguous_number(parse_column):
    assert parse_column("lastIntensityCd", "2.500", decimal_separator=DecimalSeparator.POINT) == [2.5]


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-25",
        "2024/3/25",
        "20240325",
        "1711324800000",
        "25/03/2024",
        "3/25/2024",
        "25.03.2024",
        "25-Mar-24",
        "March 25, 2024",
    ],
)
def test_date_spellings_give_the_same_date(parse_column, text):
    assert parse_column("installDate", text) == [date(2024, 3, 25)]


def test_other_cells_settle_an_ambiguous_date(parse_column):
    assert parse_column("installDate", "01/02/2024", "03/25/2024") == [date(2024, 1, 2), date(2024, 3, 25)]


def test_date_order_option_settles_an_ambiguous_date(parse_column):
    assert parse_column("installDate", "01/02/24", date_order=DateOrder.DMY) == [date(2024, 2, 1)]


def test_date_order_option_does_not_affect_iso_dates(parse_column):
    assert parse_column("installDate", "2024-01-02", date_order=DateOrder.DMY) == [date(2024, 1, 2)]


def test_date_that_contradicts_the_date_order_option_is_refused(parse_column):
    with pytest.raises(CommandError, match="'03/25/2024' is not a date in dmy order"):
        parse_column("installDate", "03/25/2024", date_order=DateOrder.DMY)


def test_column_with_both_date_orders_is_refused(parse_column):
    with pytest.raises(CommandError, match="mixes day-first and month-first dates"):
        parse_column("installDate", "25/03/2024", "03/25/2024", "01/02/2024")


@pytest.mark.parametrize(
    "text",
    ["2024-07-25T01:30:00Z", "2024-07-25 02:30", "25/07/2024 2:30 AM", "25 July 2024 03:30 UTC+2"],
)
def test_timestamp_without_an_offset_is_in_the_airport_time_zone(parse_column, text):
    assert parse_column("lastTorqueAt", text) == [datetime(2024, 7, 25, 1, 30, tzinfo=UTC)]


def test_boolean_spellings_are_recognised(parse_column):
    assert parse_column("torqueNever", "TRUE", "Yes", "1", "no", "") == [True, True, True, False, False]


def test_empty_markers_give_no_value(parse_column):
    assert parse_column("requiredTorqueNm", "", "n/a", "NA", "-") == [None, None, None, None]


def test_text_is_not_interpreted(parse_column):
    assert parse_column("circuitId", "007", "NA", "=A1", "1-2") == ["007", "NA", "=A1", "1-2"]


@pytest.mark.parametrize(
    ("header", "text", "expected_cause"),
    [
        ("requiredTorqueNm", "4,0,5", "is not a number"),
        ("requiredTorqueNm", "30 psi", "is not a number"),
        ("requiredTorqueNm", "0", "is not greater than 0: leave the cell empty for no torque"),
        ("requiredTorqueNm", "1e999", "is not a number from 0 to 500 N·m"),
        ("boltCount", "2.5", "is not a whole number from 1 to 99"),
        ("lastIntensityCd", "2.500", "could be 2.5 or 2500: pass --decimal-separator point or comma"),
        ("installDate", "01/02/2024", "could be 2024-01-02 or 2024-02-01: pass --date-order dmy or mdy"),
        ("installDate", "March 2024", "is not a complete date, such as 2024-03-31"),
        ("installDate", "2024", "is not a complete date, such as 2024-03-31"),
        ("installDate", "30/02/2024", "is not a complete date, such as 2024-03-31"),
        ("installDate", "45376", "is a number, not a date: format the column as dates, such as 2024-03-31"),
        ("installDate", "1900-01-01", "is before 1950"),
        ("lastTorqueAt", "2999-01-01", "is in the future"),
        (
            "lastTorqueAt",
            "2024-03-25 10:00 CST",
            "has the time zone abbreviation CST: write an offset, such as +01:00",
        ),
        ("torqueNever", "maybe", "is not one of true, false, yes, no, 1 or 0"),
        ("serial", "1.23E+11", "is a number that a spreadsheet has rounded: format the column as text"),
        ("serial", "#REF!", "is a formula without a valid result: correct it and save the file"),
        ("Torque", "185", "has no unit: name one in the header, or pass --torque-unit"),
        ("serial", "A\x00", "contains a control character"),
    ],
)
def test_invalid_cell_is_refused_with_row_column_and_cause(parse_column, header, text, expected_cause):
    with pytest.raises(CommandError) as error_info:
        parse_column(header, text)

    assert str(error_info.value).endswith(f"row 2, column {header!r}: {text!r} {expected_cause}")


@pytest.mark.parametrize(
    ("header", "text", "expected_nm"),
    [
        ("Torque (in-lb)", "185", 20.902),
        ("Required torque [lbf·ft]", "30", 40.675),
        ("TORQUE_FT_LBS", "30", 40.675),
        ("Torque (daN.m)", "4", 40),
        ("REQUIREDTORQUENM", "40", 40),
        ("Torque", "185 in-lbs", 20.902),
        ("Torque (in-lb)", "40Nm", 40),
    ],
)
def test_torque_is_converted_from_the_unit_in_the_cell_or_header(parse_column, header, text, expected_nm):
    assert parse_column(header, text) == [expected_nm]


def test_torque_unit_option_applies_only_where_no_unit_is_named(parse_column):
    assert parse_column("Torque", "185", "40 N·m", torque_unit=TorqueUnit.LBF_IN) == [20.902, 40]


@pytest.mark.parametrize(
    ("time", "expected_hour"), [("12:30 AM", 0), ("12:30 PM", 12), ("1:30:00 PM", 13), ("12:30", 12)]
)
def test_twelve_hour_clock_is_read(parse_column, time, expected_hour):
    assert parse_column("lastTorqueAt", f"25/01/2024 {time}") == [
        datetime(2024, 1, 25, expected_hour, 30, tzinfo=UTC)
    ]

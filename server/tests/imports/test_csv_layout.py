import os

import pytest

from flarepath.errors import CommandError

LAYOUTS = {
    "plain": "code,lat,lon\nA1,51.5,-0.5\n",
    "byte_order_mark_and_crlf": "\ufeffcode,lat,lon\r\nA1,51.5,-0.5\r\n",
    "semicolons_and_decimal_commas": "code;lat;lon\nA1;51,5;-0,5\n",
    "tabs": "code\tlat\tlon\nA1\t51.5\t-0.5\n",
    "other_header_spellings": "Light ID,LATITUDE,Longitude\nA1,51.5,-0.5\n",
    "other_column_order": "lon,code,lat\n-0.5,A1,51.5\n",
    "padded_cells": 'code , lat , lon\n "A1", 51.5 , -0.5 \n',
    "title_and_empty_rows": "Register, March, draft, v2\n\ncode;lat;lon\n;;\nA1;51.5;-0.5\n\n",
    "repeated_header": "code,lat,lon\nA1,51.5,-0.5\ncode,lat,lon\n",
    "total_row": "code,lat,lon\nA1,51.5,-0.5\nTotal,51.5,-0.5\n",
    "trailing_separator": "code,lat,lon,\nA1,51.5,-0.5,\n",
    "section_and_subtotal_rows": "code,lat,lon\nTaxiway A\nA1,51.5,-0.5\nSubtotal TCL,1\n",
}


@pytest.mark.parametrize("content", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_does_not_change_the_values(parse_register, content):
    assert parse_register(content) == [{"code": "A1", "lat": 51.5, "lon": -0.5}]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("\n\n", "the file is empty"),
        ("lat,lon\n", "the file has no rows below its header"),
        ("code;north;lon\nA1;51.5;-0.5\n", "no column matches lat.*'code', 'north', 'lon'"),
        ("lat,Latitude,lon\n51,1,1\n", "the columns 'lat' and 'Latitude' both match lat"),
        ('lat,lon,type\n51,1,"Inset\n2,2,Elevated\n', "row 2 has an unbalanced quotation mark"),
        ('lat,lon,type\n51,1,"\n2,2,"\n', "row 2 has an unbalanced quotation mark"),
        ("lat,lat,lon\n51,1,1\n", "two columns are called 'lat'"),
        ("lat,lon\n51,5,-0,5\n", "row 2: has more cells than the header's 2"),
        ("lat,lon,requiredTorqueNm,boltCount\n51,1,40,\n2,2,40,5,\n", "row 3: has more cells"),
        ("lat,lon,type\n51,1,Encastré\n".encode("cp1252"), "is not UTF-8 text.*--encoding"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(parse_register, content, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        parse_register(content)


def test_encoding_option_decodes_the_file(parse_register):
    content = "lat,lon,type\n51,1,Encastré\n".encode("cp1252")

    assert parse_register(content, encoding="cp1252")[0]["type"] == "Encastré"


def test_column_override_replaces_the_recognised_header(parse_register):
    rows = parse_register("code,Tag,lat,lon\n7,A1,51,2\n", column_overrides={"code": "tag"})

    assert rows == [{"code": "A1", "lat": 51, "lon": 2}]


def test_empty_column_override_ignores_the_column(parse_register):
    assert parse_register("code,lat,lon\n7,51,2\n", column_overrides={"code": ""}) == [{"lat": 51, "lon": 2}]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [({"colour": "lat"}, "unknown field 'colour'"), ({"code": "Tag"}, "code=Tag matches no column")],
)
def test_invalid_column_override_is_refused(parse_register, overrides, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        parse_register("lat,lon\n51,2\n", column_overrides=overrides)


def test_row_numbers_count_title_and_empty_rows(parse_register):
    with pytest.raises(CommandError, match="row 5, column 'Latitude': a value is required"):
        parse_register("Register\n\nLatitude,lon\n\n,2\n")


def test_error_lists_twenty_problems_and_counts_the_rest(parse_register):
    with pytest.raises(CommandError, match=r"row 21, column 'lat': 'x' is not a coordinate.*\n  and 5 more$"):
        parse_register("lat,lon\n" + "x,1\n" * 25)


def test_file_past_the_size_limit_is_refused(run_command, airport, write_register):
    path = write_register("")
    os.truncate(path, 200_000_001)

    assert "exceeds the limit of 200 MB" in run_command("lights", "import", path, "--icao", "EGXX").stderr


def test_file_past_the_row_limit_is_refused(parse_register):
    with pytest.raises(CommandError, match="exceeds the limit of 250,000 rows"):
        parse_register("lat,lon\n" + "51,1\n" * 250_001)

"""A register is either imported or refused with a message. Any other exception fails these tests."""

import json
from contextlib import suppress
from io import BytesIO
from zipfile import ZipFile
from zoneinfo import ZoneInfo

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from flarepath.errors import CommandError
from flarepath.imports.options import ImportOptions
from flarepath.imports.register.fields import list_register_fields
from flarepath.imports.register.service import import_register
from flarepath.spreadsheets.sheet import Sheet
from flarepath.spreadsheets.xlsx_writer import render_xlsx

ROW = {"code": "A1", "lat": 51.5, "lon": -0.5}
TOKENS = [
    *("0", "1", "12", "31", "51", "2024", "9999", "9" * 40, "e999", "²", "٣", "\0", "\ud800", "NaN", "inf"),
    *("2024-03-01", "0001-01-01", "9999-12-31", " 23:59", "+23:59", "+99", "Mar", "UTC", "PM", "Nm", "lb-ft"),
    *" .,:/-+°'\"TNWZ()",
]
CELLS = st.lists(st.sampled_from(TOKENS), min_size=1, max_size=6).map("".join) | st.text(st.characters())
JSON_VALUES = st.recursive(
    CELLS | st.floats() | st.integers() | st.booleans() | st.none(),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(CELLS, values, max_size=2),
    max_leaves=4,
)


def create_geojson(*, crs=None, **feature_members):
    feature = {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [-0.5, 51.5]},
        **feature_members,
    }
    return json.dumps({"type": "FeatureCollection", "crs": crs, "features": [feature]}).encode()


FILES = {
    ".csv": b'code,lat,lon,installDate\n"A1",51.5,-0.5,25/03/2024\n',
    ".geojson": create_geojson(properties={"code": "A1"}),
    ".xlsx": render_xlsx([Sheet("Lights", list(ROW), [list(ROW.values())])], time_zone=ZoneInfo("UTC")),
}


@st.composite
def damage_bytes(draw, content):
    start = draw(st.integers(0, len(content)))
    patch = draw(st.binary(max_size=3) | st.sampled_from([b"9" * 12, b"-1", b"e999", b'"', b"\n"]))
    return content[:start] + patch + content[start + draw(st.integers(0, 3)) :]


@pytest.fixture
def check_import(session_factory, airport, write_register):
    def check_import(content, suffix):
        path = write_register(content, suffix)
        with session_factory() as session, suppress(CommandError):
            summary = import_register(session, airport=airport, path=path, options=ImportOptions())
            assert all(
                abs(light["lat"]) <= 90 and abs(light["lon"]) <= 180 for light in summary.changes.added_lights
            )

    return check_import


@pytest.mark.parametrize(
    "name",
    [
        "code",
        "lat",
        "lon",
        "seriesPos",
        "requiredTorqueNm",
        "lastIntensityCd",
        "installDate",
        "lastTorqueAt",
        "kind",
    ],
)
@given(cell=CELLS)
def test_any_cell_is_imported_or_refused(check_import, name, cell):
    row = ROW | {name: cell}
    text = "\t".join(row) + "\n" + "\t".join(map(str, row.values()))

    check_import(text.encode(errors="surrogatepass"), ".csv")


@given(name=st.sampled_from([field.name for field in list_register_fields()]) | CELLS, value=JSON_VALUES)
@example(name="code", value="\ud800")
def test_any_geojson_member_is_imported_or_refused(check_import, name, value):
    check_import(create_geojson(properties={name: value}), ".geojson")
    check_import(create_geojson(id=value, properties=value), ".geojson")
    check_import(create_geojson(geometry=value), ".geojson")
    check_import(create_geojson(geometry={"type": "Point", "coordinates": [value, 51.5]}), ".geojson")
    check_import(create_geojson(crs={"properties": {"name": value}}), ".geojson")


@pytest.mark.parametrize("suffix", FILES)
@given(data=st.data())
def test_damaged_file_is_imported_or_refused(check_import, suffix, data):
    check_import(data.draw(damage_bytes(FILES[suffix])), suffix)


@pytest.mark.parametrize("member", ["workbook", "styles", "sharedStrings", "worksheets/sheet1"])
@given(data=st.data())
def test_workbook_with_damaged_xml_is_imported_or_refused(check_import, member, data):
    output = BytesIO()
    with ZipFile(BytesIO(FILES[".xlsx"])) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, data.draw(damage_bytes(content)) if name == f"xl/{member}.xml" else content)

    check_import(output.getvalue(), ".xlsx")
